import type { CameraPermission } from '../../src/services/tracking/faceTracker';
import type { Face, FaceContext } from '../face';
import demo from './demo';

/** The camera has not been asked for yet. */
export default (context: FaceContext): Face => {
  let access: CameraPermission = 'undetermined';
  return {
    tracker: {
      ...demo(context).tracker,
      permission: async () => access,
      requestPermission: async () => (access = 'granted'),
    },
  };
};
