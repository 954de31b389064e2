import type { Spec } from '../../../specs/NativeFaceTracker';
import type { CameraPermission, FaceTracker } from './faceTracker';

/** What the two phones' trackers share: everything but their frames. */
export function nativeCamera(native: Spec): Omit<FaceTracker, 'profile' | 'onFrame'> {
  return {
    needsSideCheck: true,
    isSupported: () => native.isSupported(),
    permission: () => native.permission() as Promise<CameraPermission>,
    requestPermission: async () => ((await native.requestPermission()) ? 'granted' : 'denied'),
    start: () => native.start(),
    stop: () => native.stop(),
    onInterruption(listener) {
      const subscription = native.onInterruption(() => listener('interrupted'));
      return () => subscription.remove();
    },
  };
}
