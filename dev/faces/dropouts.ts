import { hold, type FaceScript } from '../../test/standins/faceScript';
import { scriptedTracker } from '../../test/standins/scriptedTracker';
import type { Face, FaceContext } from '../face';

const script: FaceScript = tMs => {
  const smile = hold(tMs % 3000, 300, 1400);
  return tMs % 3000 >= 2000 ? null : { mouthSmileLeft: 0.7 * smile, mouthSmileRight: 0.35 * smile };
};

/** The face is lost for one second in every three. */
export default ({ speed }: FaceContext): Face => ({ tracker: scriptedTracker(script, { speed }) });
