import type { RestState } from '../services/tracking/faceTracker';
import { createCell } from '../utils/cell';
import { useCell } from './useCell';
import { useServices } from './useServices';

const NOT_NEEDED = createCell<RestState | null>(null);

/** Null for a tracker that needs no resting face. */
export function useRestState(): RestState | null {
  return useCell(useServices().tracker.restingFace?.state ?? NOT_NEEDED);
}
