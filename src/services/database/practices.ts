import { bySide, otherSide } from '../../domain/locations';
import type { Practice } from '../../types/model/practice';
import type { Database } from './database';
import { defineTable } from './table';

const practices = defineTable<Practice>('practices', [
  'tracker',
  'movements',
  'sidesMadeWith',
  'sidesChecked',
]);

function onCheckedSides(practice: Practice): Practice {
  const { sidesChecked, sidesMadeWith } = practice;
  if (!sidesChecked || sidesChecked.pairs === sidesMadeWith.pairs) {
    return practice;
  }
  const movements = practice.movements.map(movement => ({
    ...movement,
    excursion: bySide(side => movement.excursion[otherSide(side)]),
  }));
  return { ...practice, movements };
}

/** Oldest first. */
export async function listPractices(db: Database, subjectId: string): Promise<Practice[]> {
  const stored = await practices.where(db, 'subjectId = ? ORDER BY startedAt', [subjectId]);
  return stored.map(onCheckedSides);
}

export function savePractice(db: Database, practice: Omit<Practice, 'updatedAt'>): Promise<void> {
  return db.write([practices.save({ ...practice, updatedAt: Date.now() })]);
}

export const deletePractice = (db: Database, id: string): Promise<void> =>
  db.erase([practices.remove(id)]);
