import { FRAME_SIZE, TRACKED, T_MS, type Frame } from '../../domain/frame';
import {
  MAX_DURATION_MS,
  rateOf,
  takeOf,
  type TakeFacts,
  type TrackerProfile,
} from '../../domain/take';
import type { Recording } from '../../types/model/recording';
import { chunkStatements, toChunks } from '../database/chunks';
import type { Database } from '../database/database';
import { recordings } from '../database/recordings';
import type { Statement } from '../database/sqlDriver';
import { holdTake, newRecording, type RecordingDetails } from '../database/takes';

/** Ten minutes at 60 Hz, taken at the start so that memory stays flat. */
const ROOM = (MAX_DURATION_MS / 1000 + 1) * 60 * FRAME_SIZE;
/** How much a write catches up after failures, so that a full disk costs little each second. */
const SECONDS_A_WRITE = 8;

export type Ending = Pick<Recording, 'status'> & Partial<Pick<Recording, 'cues' | 'taskLabel'>>;

/** One recording in the making. Every frame stays in memory until `save` has succeeded. */
export interface Capture {
  /** False once the time limit is reached. A frame no later than the last is dropped. */
  add(frame: Frame, timestampMs: number): boolean;
  facts(): TakeFacts;
  /** May be called again after a failure. */
  save(ending: Ending): Promise<Recording>;
  discard(): Promise<void>;
}

export function createCapture(
  db: Database,
  tracker: TrackerProfile,
  details: RecordingDetails,
): Capture {
  let data = new Float32Array(ROOM);
  const draft = newRecording(takeOf(new Float32Array(0), tracker), {
    ...details,
    status: 'capturing',
  });
  let frameCount = 0;
  let trackedCount = 0;
  let durationMs = 0;
  let originMs = 0;
  let storedCount = 0;
  /** The facts as they stood at the end of each second that is not yet stored. */
  const waiting: TakeFacts[] = [];
  let writing = Promise.resolve();

  function facts(): TakeFacts {
    return { frameCount, trackedCount, durationMs, sampleRateHz: rateOf(frameCount, durationMs) };
  }

  /** The row and its chunks change together, so that the row is true whenever the app is killed. */
  function statementsUpTo(changes: TakeFacts & Partial<Recording>): Statement[] {
    const unstored = data.subarray(storedCount * FRAME_SIZE, changes.frameCount * FRAME_SIZE);
    return [
      recordings.save({ ...draft, ...changes }),
      ...chunkStatements(draft.id, toChunks(unstored)),
    ];
  }

  async function storeWaiting(): Promise<void> {
    const count = Math.min(waiting.length, SECONDS_A_WRITE);
    if (count > 0) {
      const reached = waiting[count - 1];
      await db.writeQuietly(statementsUpTo(reached));
      storedCount = reached.frameCount;
      waiting.splice(0, count);
    }
  }

  function add(frame: Frame, timestampMs: number): boolean {
    if (frameCount === 0) {
      originMs = timestampMs;
    }
    const tMs = Math.round(timestampMs - originMs);
    if (tMs >= MAX_DURATION_MS) {
      return false;
    }
    if (tMs <= durationMs && frameCount > 0) {
      return true;
    }
    if (tMs - (tMs % 1000) > durationMs) {
      waiting.push(facts());
      // What fails here waits for the next second, and at last for `save`, which reports it.
      writing = writing.then(storeWaiting).catch(() => {});
    }
    const at = frameCount * FRAME_SIZE;
    if (at === data.length) {
      const larger = new Float32Array(2 * at);
      larger.set(data);
      data = larger;
    }
    data.set(frame, at);
    data[at + T_MS] = durationMs = tMs;
    trackedCount += frame[TRACKED];
    frameCount++;
    return true;
  }

  return {
    add,
    facts,
    async save(ending) {
      await writing;
      const changes = { ...facts(), ...ending, updatedAt: Date.now() };
      await db.write(statementsUpTo(changes));
      const recording = { ...draft, ...changes };
      holdTake(db, recording, takeOf(data.subarray(0, frameCount * FRAME_SIZE), tracker));
      return recording;
    },
    async discard() {
      await writing;
      if (storedCount > 0) {
        await db.erase([recordings.remove(draft.id)]);
      }
    },
  };
}
