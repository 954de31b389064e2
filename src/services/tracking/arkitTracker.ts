import type { Spec } from '../../../specs/NativeFaceTracker';
import { ARKIT, writeArkitFrame } from '../../domain/arkit';
import { newFrame } from '../../domain/frame';
import type { FaceTracker } from './faceTracker';
import { nativeCamera } from './nativeCamera';

export function createArkitTracker(native: Spec): FaceTracker {
  return {
    ...nativeCamera(native),
    profile: ARKIT,
    onFrame(listener) {
      const frame = newFrame();
      const subscription = native.onArkitFrame(event => {
        writeArkitFrame(event, frame);
        listener(frame, event.timestampMs);
      });
      return () => subscription.remove();
    },
  };
}
