import { scriptedTracker } from '../../test/standins/scriptedTracker';
import type { Face, FaceContext } from '../face';
import { following } from '../following';

/** Follows spoken cues. The left eye narrows with the mouth, and the mouth pulls with the eye. */
export default ({ speed, heard }: FaceContext): Face => ({
  tracker: scriptedTracker(following(heard, { left: { strength: 0.7, synkinesis: 0.3 } }), {
    speed,
  }),
});
