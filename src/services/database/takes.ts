import { UNSWAPPED, swapSides } from '../../domain/sides';
import { takeFacts, takeOf, type Take, type TakeFacts } from '../../domain/take';
import type { Recording, RecordingWithSubject } from '../../types/model/recording';
import { newId } from '../../utils/ids';
import { chunkStatements, fromChunks, readChunks, toChunks } from './chunks';
import type { Database } from './database';
import { getRecording, recordings, sideCorrection } from './recordings';

export type RecordingDetails = Pick<Recording, 'subjectId'> &
  Partial<Omit<Recording, keyof TakeFacts | 'tracker'>>;

export function newRecording(take: Take, details: RecordingDetails): Recording {
  return {
    id: newId(),
    taskLabel: null,
    notes: null,
    startedAt: Date.now(),
    updatedAt: Date.now(),
    status: 'complete',
    viewMode: null,
    deviceModel: null,
    installId: null,
    sidesMadeWith: UNSWAPPED,
    sidesChecked: null,
    restGeometry: null,
    assessmentId: null,
    step: null,
    cues: [],
    ...details,
    ...takeFacts(take),
    tracker: take.tracker,
  };
}

/** Stores a finished take, all or nothing. */
export async function saveTake(
  db: Database,
  take: Take,
  details: RecordingDetails,
): Promise<Recording> {
  const recording = newRecording(take, details);
  await db.write([
    recordings.save(recording),
    ...chunkStatements(recording.id, toChunks(take.data)),
  ]);
  return recording;
}

/** The frames on their checked sides. There are fewer than a recording counts if any is damaged. */
export async function loadTakes(db: Database, batch: Recording[]): Promise<Take[]> {
  const ids = batch.map(({ id }) => id);
  const chunks = await readChunks(db, ids);
  return batch.map((recording, at) => {
    const data = fromChunks(chunks[at]);
    swapSides(data, sideCorrection(recording));
    return takeOf(data, recording.tracker);
  });
}

export async function loadTake(db: Database, recording: Recording): Promise<Take> {
  return (await loadTakes(db, [recording]))[0];
}

/**
 * Frames never change once saved, so this tells when a loaded take is out of date. A damaged take's
 * key is not its recording's, as a restore may mend it.
 */
export function takeKey(
  recording: Recording,
  { frameCount }: Recording | Take = recording,
): string {
  return JSON.stringify([recording.id, frameCount, sideCorrection(recording)]);
}

/** Record, Replay and Analysis follow one another, and share one copy of the take. */
const latest = new WeakMap<Database, { key: string; take: Take }>();

export function holdTake(db: Database, recording: Recording, take: Take): void {
  latest.set(db, { key: takeKey(recording, take), take });
}

export interface OpenedTake {
  recording: RecordingWithSubject;
  /** Shared: never change it. */
  take: Take;
}

export async function openTake(db: Database, id: string): Promise<OpenedTake | null> {
  const recording = await getRecording(db, id);
  if (!recording) {
    return null;
  }
  const held = latest.get(db);
  const take = held?.key === takeKey(recording) ? held.take : await loadTake(db, recording);
  holdTake(db, recording, take);
  return { recording, take };
}
