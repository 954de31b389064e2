import type { LandmarkEvent, Spec } from '../../../specs/NativeFaceTracker';
import { pitchOf, rollOf, yawOf } from '../../domain/rotation';
import { LANDMARK_COUNT, type Sighting } from '../../domain/solver/sighting';
import type { FaceTracker } from './faceTracker';
import { createLandmarkTracker } from './landmarkTracker';
import { nativeCamera } from './nativeCamera';

function sightingOf(event: LandmarkEvent): Sighting | null {
  const { landmarks, blendShapes, width, height, head } = event;
  if (landmarks.length !== LANDMARK_COUNT * 3) {
    return null;
  }
  // ARCore may lose a face that the landmarker still follows; the solver then fits the pose.
  const headPose =
    head.length > 0 ? { pitch: pitchOf(head), yaw: yawOf(head), roll: rollOf(head) } : undefined;
  return { landmarks, blendShapes, width, height, headPose };
}

export function createArcoreTracker(native: Spec): FaceTracker {
  return createLandmarkTracker({
    ...nativeCamera(native),
    id: 'arcore',
    name: 'ARCore and MediaPipe',
    model: 'landmarker',
    onSighting(listener) {
      const events = native.onLandmarks(event => listener(sightingOf(event), event.timestampMs));
      return () => events.remove();
    },
  });
}
