import type { Frame } from '../../domain/frame';
import type { RestProgress } from '../../domain/solver/restTaker';
import type { TrackerProfile } from '../../domain/take';
import type { Interruption, RestGeometry } from '../../types/model/recording';
import type { Cell } from '../../utils/cell';
import type { Unsubscribe } from '../../utils/signal';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

/** The frame is lent: copy it to keep it. The time is on its source's own steady clock. */
export type FrameListener = (frame: Frame, timestampMs: number) => void;

/** Frames as they happen, live or replayed, outside React and Redux. */
export interface FrameFeed {
  subscribe(listener: FrameListener): Unsubscribe;
}

/** Whose resting face is being taken, or is in use once the share is 1. */
export interface RestState extends RestProgress {
  subjectId: string | null;
  /** The face has since left the picture, so the device may have changed hands. */
  inDoubt?: boolean;
}

/** Offered by trackers that measure movement from the person's own resting face. */
interface RestingFace {
  state: Cell<RestState>;
  /** Forgets the last resting face and takes a new one. Frames are untracked until it is done. */
  take(subjectId: string | null): void;
  /** Of the resting face in use, if there is one. */
  geometry(): RestGeometry | null;
}

export interface FaceTracker {
  readonly profile: TrackerProfile;
  /** True where left and right rest on a camera's conventions, which a side check confirms. */
  readonly needsSideCheck: boolean;
  readonly restingFace?: RestingFace;
  isSupported(): Promise<boolean>;
  permission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Frames on the subject's own sides. They keep coming, untracked, while no face is found. */
  onFrame(listener: FrameListener): Unsubscribe;
  onInterruption(listener: (reason: Interruption) => void): Unsubscribe;
}
