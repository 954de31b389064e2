import type { EventDetails } from '../../domain/progress/events';
import type { SubjectEvent } from '../../types/model/event';
import { newId } from '../../utils/ids';
import type { Database } from './database';
import { defineTable } from './table';

const events = defineTable<SubjectEvent>('events');

/** Oldest first. */
export function listEvents(db: Database, subjectId: string): Promise<SubjectEvent[]> {
  return events.where(db, 'subjectId = ? ORDER BY happenedAt, rowid', [subjectId]);
}

/** Creates an event, or edits the one with the id given. */
export function saveEvent(
  db: Database,
  subjectId: string,
  details: EventDetails,
  id: string = newId(),
): Promise<void> {
  return db.write([events.save({ ...details, id, subjectId, updatedAt: Date.now() })]);
}

export const deleteEvent = (db: Database, id: string): Promise<void> =>
  db.erase([events.remove(id)]);
