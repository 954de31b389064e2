import { markUntracked, newFrame } from '../../domain/frame';
import { restGeometry } from '../../domain/solver/restingFace';
import { createRestTaker, type RestTaker } from '../../domain/solver/restTaker';
import type { LandmarkModel, Sighting } from '../../domain/solver/sighting';
import { SOLVER_LIMITS, createSolver, type Solver } from '../../domain/solver/solver';
import type { RestGeometry } from '../../types/model/recording';
import { createCell } from '../../utils/cell';
import { createSignal, type Unsubscribe } from '../../utils/signal';
import type { FaceTracker, FrameListener, RestState } from './faceTracker';

/** A camera that finds landmarks and leaves their meaning to the solver. */
export interface LandmarkSource extends Omit<FaceTracker, 'profile' | 'restingFace' | 'onFrame'> {
  id: string;
  name: string;
  model: LandmarkModel;
  /** The sighting is lent, and null while no face is found. */
  onSighting(listener: (sighting: Sighting | null, timestampMs: number) => void): Unsubscribe;
}

/** A camera that starts this long after it last saw a face starts a new visit. */
const VISIT_GAP_MS = 5 * 60 * 1000;
/** As long as it takes to turn a phone from one person to another. */
const HANDOVER_MS = 1000;
/** The guide's progress moves in this many steps, so that it does not render for every frame. */
const PROGRESS_STEPS = 8;

export function createLandmarkTracker(source: LandmarkSource): FaceTracker {
  const { id, name, model, onSighting, ...camera } = source;
  const frames = createSignal<Parameters<FrameListener>>();
  const frame = newFrame();
  const state = createCell<RestState>({ subjectId: null, advice: 'noFace', share: 0 });
  let watch: RestTaker = createRestTaker();
  let taken: { solve: Solver; geometry: RestGeometry } | null = null;
  let lastSeenAt = 0;
  let lostAtMs: number | null = null;

  function take(subjectId: string | null): void {
    taken = null;
    watch = createRestTaker();
    state.set({ subjectId, advice: 'noFace', share: 0 });
  }

  function watchForRest(sighting: Sighting | null, timestampMs: number): void {
    const { advice, rest, ...progress } = watch(sighting, timestampMs);
    const share = Math.floor(progress.share * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (rest) {
      taken = { solve: createSolver(rest, model), geometry: restGeometry(rest) };
    }
    if (advice !== state.get().advice || share !== state.get().share) {
      state.set({ ...state.get(), advice, share });
    }
  }

  function noteAbsence(timestampMs: number): void {
    lostAtMs ??= timestampMs;
    if (taken && timestampMs - lostAtMs >= HANDOVER_MS && !state.get().inDoubt) {
      state.set({ ...state.get(), inDoubt: true });
    }
  }

  onSighting((sighting, timestampMs) => {
    if (!taken) {
      watchForRest(sighting, timestampMs);
    }
    if (sighting && taken) {
      taken.solve(sighting, frame);
      lastSeenAt = Date.now();
      lostAtMs = null;
    } else {
      markUntracked(frame);
      noteAbsence(timestampMs);
    }
    frames.emit(frame, timestampMs);
  });

  return {
    ...camera,
    profile: { id, name, ...SOLVER_LIMITS },
    restingFace: { state, take, geometry: () => taken?.geometry ?? null },
    onFrame: frames.subscribe,
    start() {
      if (Math.abs(Date.now() - lastSeenAt) > VISIT_GAP_MS) {
        take(state.get().subjectId);
      }
      return camera.start();
    },
  };
}
