import { swapGeometry } from '../../domain/sides';
import type { TakeFacts } from '../../domain/take';
import type { Recording } from '../../types/model/recording';
import type { Unsubscribe } from '../../utils/signal';
import type { Database } from '../database/database';
import type { RecordingDetails } from '../database/takes';
import type { FaceTracker } from '../tracking/faceTracker';
import type { LiveFace } from '../tracking/liveFace';
import { createCapture, type Capture, type Ending } from './capture';
import { captureLive, type StopReason } from './captureLive';
import { keepCapture } from './keepCapture';

/** Called once what was captured is saved; with null if it was too short, or was discarded. */
export type StopListener = (recording: Recording | null, reason: StopReason) => void;

/** Records the live face, one recording after another. */
export interface Recorder {
  /** The next frame is the recording's time 0. The last recording may still be saving. */
  start(details: RecordingDetails): void;
  /** Saves, offering Retry and Discard on a failure. Null when nothing was kept. */
  stop(ending?: Partial<Ending>): Promise<Recording | null>;
  discard(): Promise<void>;
  /** Null unless it is recording. */
  facts(): TakeFacts | null;
}

export type Circumstances = Pick<
  Recording,
  'viewMode' | 'deviceModel' | 'installId' | 'sidesChecked' | 'sidesMadeWith'
>;

interface Parts {
  db: Database;
  live: LiveFace;
  tracker: FaceTracker;
  circumstances(): Circumstances;
  onStoppedByItself: StopListener;
}

export function createRecorder({
  db,
  live,
  tracker,
  circumstances,
  onStoppedByItself,
}: Parts): Recorder {
  let current: { capture: Capture; unsubscribe: Unsubscribe } | undefined;

  function release(): Capture | undefined {
    const ended = current;
    current = undefined;
    ended?.unsubscribe();
    return ended?.capture;
  }

  async function stop(ending?: Partial<Ending>): Promise<Recording | null> {
    const capture = release();
    return capture ? keepCapture(capture, { status: 'complete', ...ending }) : null;
  }

  return {
    start(details) {
      if (!current) {
        const now = circumstances();
        const restGeometry = swapGeometry(
          tracker.restingFace?.geometry() ?? null,
          now.sidesMadeWith,
        );
        const capture = createCapture(db, tracker.profile, { ...now, restGeometry, ...details });
        const unsubscribe = captureLive(live, capture, async status =>
          onStoppedByItself(await stop({ status }), status),
        );
        current = { capture, unsubscribe };
      }
    },
    stop,
    discard: async () => release()?.discard(),
    facts: () => current?.capture.facts() ?? null,
  };
}
