import { hold, type FaceScript } from '../../test/standins/faceScript';
import { scriptedTracker } from '../../test/standins/scriptedTracker';
import type { Face, FaceContext } from '../face';

const script: FaceScript = tMs => ({ mouthSmileLeft: 0.85 * hold(tMs % 4000, 300, 3300) });

/** Smiles on the subject's left only, relaxing briefly every four seconds. */
export default ({ speed }: FaceContext): Face => ({ tracker: scriptedTracker(script, { speed }) });
