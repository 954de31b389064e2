import { STARTING_ROUTINE } from '../../domain/practice/routine';
import type { Exercise, Practice } from '../../types/model/practice';
import type { AffectedSide, Subject } from '../../types/model/subject';
import type { Database } from '../database/database';
import { listPractices } from '../database/practices';
import { routines, saveRoutine } from '../database/routines';
import { findSubject, getSubject, saveSubject } from '../database/subjects';

export const OWN_CODE = 'Me';

export interface Practiser {
  subject: Subject;
  /** Null until practice has been set up for this subject. */
  exercises: Exercise[] | null;
}

export async function loadPractiser(
  db: Database,
  subjectId: string | null,
): Promise<Practiser | null> {
  const subject = subjectId === null ? null : await getSubject(db, subjectId);
  return subject && { subject, exercises: (await routines.get(db, subject.id))?.exercises ?? null };
}

export async function loadDiary(
  db: Database,
  subjectId: string,
): Promise<{ subject: Subject; practices: Practice[] } | null> {
  const subject = await getSubject(db, subjectId);
  return subject && { subject, practices: await listPractices(db, subjectId) };
}

/** Gives the subject, or else the person's own, an affected side and a routine. Doubt erases no side. */
export async function setUpPractice(
  db: Database,
  chosen: Subject | null,
  answer: AffectedSide,
): Promise<Subject> {
  const existing = chosen ?? (await findSubject(db, OWN_CODE));
  const { code = OWN_CODE, conditionNote = null } = existing ?? {};
  const affectedSide = answer === 'unknown' && existing ? existing.affectedSide : answer;
  const subject = await saveSubject(db, { code, conditionNote, affectedSide }, existing);
  if (!(await routines.get(db, subject.id))) {
    await saveRoutine(db, subject.id, STARTING_ROUTINE);
  }
  return subject;
}
