import type { AssessmentStep, Cue } from '../../domain/expressions';
import type { BySide } from '../../domain/locations';
import type { SideMapping } from '../../domain/sides';
import type { TakeFacts, TrackerProfile } from '../../domain/take';

export type ViewMode = 'camera' | 'blurred' | 'mask';

/** Why a tracker stopped by itself. */
export type Interruption = 'backgrounded' | 'interrupted' | 'permission' | 'silent';

/** `capturing` until it is saved, then how it ended. */
export type RecordingStatus =
  'capturing' | 'complete' | 'limit' | 'imported' | 'recovered' | Interruption;

/** The resting face's own measurements, from trackers that zero their values on it. */
export interface RestGeometry {
  lidGapMm: BySide<number>;
  /** Above the line through the eye corners. */
  browHeightMm: BySide<number>;
  /** Below that line. */
  mouthCornerDropMm: BySide<number>;
}

export interface Recording extends TakeFacts {
  id: string;
  subjectId: string;
  taskLabel: string | null;
  notes: string | null;
  startedAt: number;
  updatedAt: number;
  status: RecordingStatus;
  /** Null for an imported take, as are `deviceModel` and `installId`. */
  viewMode: ViewMode | null;
  deviceModel: string | null;
  /** The installation that recorded it, whose side check therefore applies to it. */
  installId: string | null;
  tracker: TrackerProfile;
  /** The side mapping that the frames and `restGeometry` were stored with. */
  sidesMadeWith: SideMapping;
  /** The mapping that a side check found right, applied on reading; null is "sides unchecked". */
  sidesChecked: SideMapping | null;
  restGeometry: RestGeometry | null;
  assessmentId: string | null;
  step: AssessmentStep | null;
  cues: Cue[];
}

export interface RecordingWithSubject extends Recording {
  subjectCode: string;
}
