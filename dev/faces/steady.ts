import { scriptedTracker } from '../../test/standins/scriptedTracker';
import type { Face, FaceContext } from '../face';

export default ({ speed }: FaceContext): Face => ({
  tracker: scriptedTracker(() => ({ mouthSmileLeft: 0.8, mouthSmileRight: 0.4 }), { speed }),
});
