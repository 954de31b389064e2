import { hold, type FaceScript } from '../../test/standins/faceScript';
import { scriptedTracker } from '../../test/standins/scriptedTracker';
import type { Face, FaceContext } from '../face';
import { following } from '../following';

const strength = { forehead: 0.36, eyeClosure: 0.74, smile: 0.42, snarl: 0.55, pucker: 0.6 };
const right = { strength, lagMs: 70 };

const idle: FaceScript = tMs => {
  const smile = hold(tMs % 3000, 400, 1900, 600);
  const brow = hold(tMs % 6000, 3600, 4800, 400);
  const blink = hold(tMs % 3700, 3000, 3130, 110);
  return {
    mouthSmileLeft: 0.04 + 0.72 * smile,
    mouthSmileRight: 0.03 + 0.3 * smile,
    cheekSquintLeft: 0.35 * smile,
    cheekSquintRight: 0.14 * smile,
    browOuterUpLeft: 0.7 * brow,
    browOuterUpRight: 0.25 * brow,
    eyeBlinkLeft: 0.95 * blink,
    eyeBlinkRight: 0.7 * blink,
  };
};

/** A weak right side, with blinks and small head movements. It follows spoken cues. */
export default ({ speed, heard }: FaceContext): Face => ({
  tracker: scriptedTracker(following(heard, { right }, idle), { speed }),
});
