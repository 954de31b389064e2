import { markUntracked, newFrame } from '../../domain/frame';
import { restOf, type Rest } from '../../domain/solver/restingFace';
import type { LandmarkModel, Sighting } from '../../domain/solver/sighting';
import { UNMEASURED, createSolver, type Solver } from '../../domain/solver/solver';
import { createSignal, type Unsubscribe } from '../../utils/signal';
import type { FaceTracker, FrameListener } from './faceTracker';

/** The sighting is lent, and null while no face is found. */
export type SightingListener = (sighting: Sighting | null, timestampMs: number) => void;

/** A camera that finds landmarks and leaves their meaning to the solver. */
export interface LandmarkSource extends Omit<FaceTracker, 'profile' | 'restingFace' | 'onFrame'> {
  id: string;
  name: string;
  model: LandmarkModel;
  onSighting(listener: SightingListener): Unsubscribe;
}

export function createLandmarkTracker(source: LandmarkSource): FaceTracker {
  const { id, name, model, onSighting, ...camera } = source;
  const frames = createSignal<Parameters<FrameListener>>();
  const frame = newFrame();
  let rest: Rest | null = null;
  let solve: Solver | null = null;
  let taken: (() => void) | null = null;

  onSighting((sighting, timestampMs) => {
    if (sighting && taken) {
      rest = restOf(sighting);
      solve = createSolver(rest);
      taken();
      taken = null;
    }
    if (sighting && solve) {
      solve(sighting, frame);
    } else {
      markUntracked(frame);
    }
    frames.emit(frame, timestampMs);
  });

  return {
    ...camera,
    profile: { id, name, unmeasured: UNMEASURED, coupled: [] },
    onFrame: frames.subscribe,
    restingFace: {
      geometry: () => rest?.geometry ?? null,
      take() {
        rest = solve = null;
        return new Promise(resolve => {
          taken = resolve;
        });
      },
    },
  };
}
