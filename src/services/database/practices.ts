import type { Practice } from '../../types/model/practice';
import type { Database } from './database';
import { defineTable } from './table';

const practices = defineTable<Practice>('practices', ['tracker', 'movements']);

/** Oldest first. */
export function listPractices(db: Database, subjectId: string): Promise<Practice[]> {
  return practices.where(db, 'subjectId = ? ORDER BY startedAt', [subjectId]);
}

export function savePractice(db: Database, practice: Omit<Practice, 'updatedAt'>): Promise<void> {
  return db.write([practices.save({ ...practice, updatedAt: Date.now() })]);
}

export const deletePractice = (db: Database, id: string): Promise<void> =>
  db.erase([practices.remove(id)]);
