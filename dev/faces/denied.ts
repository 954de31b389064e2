import type { CameraPermission } from '../../src/services/tracking/faceTracker';
import type { Face, FaceContext } from '../face';
import demo from './demo';

/** The camera is refused until "Open settings", which grants it and returns to the app. */
export default (context: FaceContext): Face => {
  let access: CameraPermission = 'denied';
  const permission = async (): Promise<CameraPermission> => access;
  return {
    tracker: { ...demo(context).tracker, permission, requestPermission: permission },
    openSettings() {
      access = 'granted';
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
};
