import type { ItemKind, StudyItems } from '../../domain/formats/study/table';
import type { Subject } from '../../types/model/subject';
import { loadAssessmentResults } from '../assessment/results';
import { listAssessments } from '../database/assessments';
import type { Database } from '../database/database';
import { listEvents } from '../database/events';
import { listGradings } from '../database/gradings';
import { listRecordings } from '../database/recordings';
import { loadTake } from '../database/takes';
import { studySelection, type StudyScope } from './studyScope';

/** Takes each item in turn, with the share of them done. */
type Visit<Item> = (item: Item, share: number) => Promise<void>;

export type StudyWalks = { [Kind in ItemKind]: (visit: Visit<StudyItems[Kind]>) => Promise<void> };

const RECORDINGS_A_PAGE = 100;

/** Settles what the study holds, so that every table covers the same, and gives a walk over each kind. */
export async function studyWalks(db: Database, scope: StudyScope): Promise<StudyWalks> {
  const { subjects, recordingIds, assessmentIds } = await studySelection(db, scope);

  function ofEachSubject<Part, Item>(
    list: (db: Database, subjectId: string) => Promise<Part[]>,
    itemOf: (subject: Subject, part: Part) => Promise<Item | null> | Item,
  ): (visit: Visit<Item>) => Promise<void> {
    return async visit => {
      for (const [done, subject] of subjects.entries()) {
        for (const part of await list(db, subject.id)) {
          const item = await itemOf(subject, part);
          if (item) {
            await visit(item, done / subjects.length);
          }
        }
      }
    };
  }

  const eachRecording: StudyWalks['recording'] = async visit => {
    for (let from = 0; from < recordingIds.length; from += RECORDINGS_A_PAGE) {
      const ids = recordingIds.slice(from, from + RECORDINGS_A_PAGE);
      const oldestFirst = (await listRecordings(db, { ids })).reverse();
      for (const [at, recording] of oldestFirst.entries()) {
        await visit({ recording }, (from + at) / recordingIds.length);
      }
    }
  };

  return {
    subject: ofEachSubject(
      async () => [null],
      subject => ({ subject }),
    ),
    recording: eachRecording,
    take: visit =>
      eachRecording(async ({ recording }, share) =>
        visit({ recording, take: await loadTake(db, recording) }, share),
      ),
    assessment: ofEachSubject(listAssessments, async (subject, { id }) => {
      const assessment = assessmentIds.has(id) ? await loadAssessmentResults(db, id) : null;
      return assessment && { subject, assessment };
    }),
    grading: ofEachSubject(listGradings, (subject, grading) => ({ subject, grading })),
    event: ofEachSubject(listEvents, (subject, event) => ({ subject, event })),
  };
}
