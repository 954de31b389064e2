import type { SubjectDetails } from '../../domain/subject';
import { foldCase } from '../../domain/text';
import type { Subject } from '../../types/model/subject';
import { newId } from '../../utils/ids';
import type { Database } from './database';
import { defineTable } from './table';

export const subjects = defineTable<Subject & { codeKey: string }>('subjects');

export const getSubject = (db: Database, id: string): Promise<Subject | null> =>
  subjects.get(db, id);

/** Whatever the code's case. */
export async function findSubject(db: Database, code: string): Promise<Subject | undefined> {
  return (await subjects.where(db, 'codeKey = ?', [foldCase(code)]))[0];
}

export interface ListedSubject extends Subject {
  recordingCount: number;
}

export function listSubjects(db: Database): Promise<ListedSubject[]> {
  return db.select(
    `SELECT *, (SELECT count(*) FROM recordings WHERE subjectId = subjects.id) AS recordingCount
     FROM subjects ORDER BY codeKey`,
  );
}

export class CodeTakenError extends Error {}

/** Creates a subject, or edits the one given. */
export async function saveSubject(
  db: Database,
  details: SubjectDetails,
  { id, createdAt }: Pick<Subject, 'id' | 'createdAt'> = { id: newId(), createdAt: Date.now() },
): Promise<Subject> {
  const holder = await findSubject(db, details.code);
  if (holder && holder.id !== id) {
    throw new CodeTakenError(`There is already a subject with the code ${holder.code}`);
  }
  const subject = { ...details, id, createdAt, updatedAt: Date.now() };
  await db.write([subjects.save({ ...subject, codeKey: foldCase(details.code) })]);
  return subject;
}

const BELONGINGS = ['recordings', 'gradings', 'events', 'practices'] as const;

/** What deleting the subject would take with it. */
export async function countBelongings(
  db: Database,
  id: string,
): Promise<Record<(typeof BELONGINGS)[number], number>> {
  const counts = BELONGINGS.map(
    name => `(SELECT count(*) FROM ${name} WHERE subjectId = ?) AS ${name}`,
  );
  const [row] = await db.select<Record<string, number>>(
    `SELECT ${counts}`,
    BELONGINGS.map(() => id),
  );
  return row;
}

export const deleteSubject = (db: Database, id: string): Promise<void> =>
  db.erase([subjects.remove(id)]);
