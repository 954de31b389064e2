import { CHANNEL, TRACKED, markUntracked, type Frame } from './frame';
import { LOCATION_COUNT } from './locations';
import { pitchOf, rollOf, yawOf } from './rotation';
import { MIRRORED, swapSides } from './sides';
import type { TrackerProfile } from './take';

export const ARKIT: TrackerProfile = {
  id: 'arkit',
  name: 'ARKit',
  unmeasured: [],
  coupled: ['browOuterUp', 'eyeWide'],
};

/** Values in the order of the locations, under ARKit's own names, and 4 × 4 matrices by columns. */
type ArkitFace = Record<'blendShapes' | 'head' | 'leftEye' | 'rightEye', readonly number[]>;

/** Writes the face into a frame on the subject's own sides. */
export function writeArkitFrame(face: ArkitFace, frame: Frame): void {
  if (face.blendShapes.length !== LOCATION_COUNT) {
    markUntracked(frame);
    return;
  }
  frame.set(face.blendShapes);
  frame[CHANNEL.eyeLeftPitch] = pitchOf(face.leftEye);
  frame[CHANNEL.eyeLeftYaw] = yawOf(face.leftEye);
  frame[CHANNEL.eyeRightPitch] = pitchOf(face.rightEye);
  frame[CHANNEL.eyeRightYaw] = yawOf(face.rightEye);
  frame[CHANNEL.headPitch] = pitchOf(face.head);
  frame[CHANNEL.headYaw] = yawOf(face.head);
  frame[CHANNEL.headRoll] = rollOf(face.head);
  frame[TRACKED] = 1;
  // ARKit describes the face in the mirror, so what it calls left is the subject's right.
  swapSides(frame, MIRRORED);
}
