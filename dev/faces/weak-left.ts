import { scriptedTracker } from '../../test/standins/scriptedTracker';
import type { Face, FaceContext } from '../face';
import { following } from '../following';

/** Follows spoken cues with a weak, late left side, and is otherwise still. */
export default ({ speed, heard }: FaceContext): Face => ({
  tracker: scriptedTracker(following(heard, { left: { strength: 0.3, lagMs: 80 } }), { speed }),
});
