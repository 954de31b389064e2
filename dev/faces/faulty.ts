import type { Interruption } from '../../src/types/model/recording';
import { livelyFace } from '../../test/standins/livelyFace';
import { scriptedTracker } from '../../test/standins/scriptedTracker';
import type { Face, FaceContext } from '../face';

/**
 * Stops on `dispatchEvent(new CustomEvent('fault', { detail }))`, where the detail is `interrupted`,
 * `permission` or `silent`. Its camera view throws.
 */
export default ({ speed }: FaceContext): Face => {
  let fault: Interruption | undefined;
  const tracker = scriptedTracker(livelyFace(), {
    speed,
    permission: async () => (fault === 'permission' ? 'denied' : 'granted'),
  });
  window.addEventListener('fault', event => {
    fault = (event as CustomEvent<Interruption>).detail;
    tracker.halt(fault === 'silent' ? undefined : fault);
  });
  return {
    tracker,
    CameraView() {
      throw new Error('The faulty face has no camera view');
    },
  };
};
