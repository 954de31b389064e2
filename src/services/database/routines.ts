import type { Exercise, Routine } from '../../types/model/practice';
import type { Database } from './database';
import { defineTable } from './table';

export const routines = defineTable<Routine>('routines', ['exercises']);

export function saveRoutine(db: Database, subjectId: string, exercises: Exercise[]): Promise<void> {
  return db.write([routines.save({ id: subjectId, exercises, updatedAt: Date.now() })]);
}
