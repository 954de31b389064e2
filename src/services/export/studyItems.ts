import type { ItemKind, StudyItems } from '../../domain/formats/study/table';
import type { RecordingWithSubject } from '../../types/model/recording';
import type { Subject } from '../../types/model/subject';
import { loadAssessmentResults } from '../assessment/results';
import { listAssessments } from '../database/assessments';
import { inBatches, inPages } from '../database/batches';
import type { Database } from '../database/database';
import { listEvents } from '../database/events';
import { listGradings } from '../database/gradings';
import { listRecordings } from '../database/recordings';
import { loadTakes } from '../database/takes';
import { studySelection, type StudyScope } from './studyScope';

/** Visits each item in turn, when `done` of `count` subjects or recordings are behind it. */
type Walk<Item> = (
  visit: (item: Item, done: number, count: number) => Promise<void>,
) => Promise<void>;

export type StudyWalks = { [Kind in ItemKind]: Walk<StudyItems[Kind]> };

const RECORDINGS_A_PAGE = 100;

/** Settles what the study holds, so that every table covers the same, and gives a walk over each kind. */
export async function studyWalks(db: Database, scope: StudyScope): Promise<StudyWalks> {
  const { subjects, recordingIds, assessmentIds } = await studySelection(db, scope);

  function ofEachSubject<Part, Item>(
    list: (db: Database, subjectId: string) => Promise<Part[]>,
    itemOf: (subject: Subject, part: Part) => Promise<Item | null> | Item,
  ): Walk<Item> {
    return async visit => {
      for (const [done, subject] of subjects.entries()) {
        for (const part of await list(db, subject.id)) {
          const item = await itemOf(subject, part);
          if (item) {
            await visit(item, done, subjects.length);
          }
        }
      }
    };
  }

  function ofEachRecording<Item>(
    itemsOf: (batch: RecordingWithSubject[]) => Promise<Item[]> | Item[],
  ): Walk<Item> {
    return async visit => {
      let done = 0;
      for (const ids of inPages(recordingIds, RECORDINGS_A_PAGE)) {
        const oldestFirst = (await listRecordings(db, { ids })).reverse();
        for (const batch of inBatches(oldestFirst)) {
          for (const item of await itemsOf(batch)) {
            await visit(item, done++, recordingIds.length);
          }
        }
      }
    };
  }

  return {
    subject: ofEachSubject(
      async () => [null],
      subject => ({ subject }),
    ),
    recording: ofEachRecording(batch => batch.map(recording => ({ recording }))),
    take: ofEachRecording(async batch =>
      (await loadTakes(db, batch)).map((take, at) => ({ recording: batch[at], take })),
    ),
    assessment: ofEachSubject(listAssessments, async (subject, { id }) => {
      const assessment = assessmentIds.has(id) ? await loadAssessmentResults(db, id) : null;
      return assessment && { subject, assessment };
    }),
    grading: ofEachSubject(listGradings, (subject, grading) => ({ subject, grading })),
    event: ofEachSubject(listEvents, (subject, event) => ({ subject, event })),
  };
}
