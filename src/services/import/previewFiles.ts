import { isSameTake, likenessOf } from '../../domain/formats/likeness';
import type { ReadOptions } from '../../domain/formats/read/options';
import { ReadError, type Reading } from '../../domain/formats/read/reading';
import { takeFacts, type TakeFacts, type TrackerProfile } from '../../domain/take';
import type { RecordingWithSubject } from '../../types/model/recording';
import type { Work } from '../../utils/work';
import type { Database } from '../database/database';
import { listRecordings } from '../database/recordings';
import { loadTake } from '../database/takes';
import type { PickedFile } from '../files/files';
import { readPicked, shareOf } from './readPicked';

export interface Candidate {
  id: string;
  file: PickedFile;
  options: ReadOptions;
}

/** What a file holds, without its frames, so that many previews take little memory. */
export interface Readable extends Candidate, Omit<Reading, 'take'>, TakeFacts {
  problem: null;
  tracker: TrackerProfile;
  likeness: Float32Array;
  /** The stored recording that it is a copy of. */
  original: RecordingWithSubject | null;
}

interface Unreadable extends Candidate {
  problem: ReadError;
}

export type Preview = Readable | Unreadable;

/** Reads each file in turn, and stores nothing. */
export async function previewFiles(
  db: Database,
  candidates: Candidate[],
  work: Work,
): Promise<Preview[]> {
  const storedLikeness = new Map<string, Float32Array>();

  async function findOriginal(
    facts: TakeFacts,
    likeness: Float32Array,
    part: Work,
  ): Promise<RecordingWithSubject | null> {
    const alike = await listRecordings(db, { frameCount: facts.frameCount });
    for (const recording of alike.filter(({ durationMs }) => durationMs === facts.durationMs)) {
      const stored = storedLikeness.get(recording.id) ?? likenessOf(await loadTake(db, recording));
      storedLikeness.set(recording.id, stored);
      if (isSameTake(stored, likeness)) {
        return recording;
      }
      await part.step(1);
    }
    return null;
  }

  async function preview({ id, file, options }: Candidate, part: Work): Promise<Preview> {
    try {
      const { take, ...reading } = await readPicked(file, options, part);
      const facts = takeFacts(take);
      const likeness = likenessOf(take);
      const original = await findOriginal(facts, likeness, part);
      return {
        id,
        file,
        options,
        ...reading,
        ...facts,
        tracker: take.tracker,
        likeness,
        original,
        problem: null,
      };
    } catch (problem) {
      if (problem instanceof ReadError) {
        return { id, file, options, problem };
      }
      throw problem;
    }
  }

  const previews: Preview[] = [];
  for (const candidate of candidates) {
    previews.push(await preview(candidate, shareOf(work, previews.length, candidates.length)));
  }
  return previews;
}
