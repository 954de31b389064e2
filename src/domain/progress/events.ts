import { z } from 'zod';
import { EVENT_KINDS, type EventKind, type SubjectEvent } from '../../types/model/event';
import { optionalText } from '../text';

export const EVENT_NAMES: Record<EventKind, string> = {
  onset: 'Onset',
  injection: 'Injection',
  surgery: 'Surgery',
  therapy: 'Therapy',
  other: 'Other',
};

export const eventForm = z
  .object({ kind: z.enum(EVENT_KINDS), happenedAt: z.number(), note: optionalText(200) })
  .refine(({ kind, note }) => kind !== 'other' || note !== null, {
    path: ['note'],
    error: 'Say what happened',
  });

export type EventDetails = z.output<typeof eventForm>;

/** "Injection: round the left eye". */
export function describeEvent({ kind, note }: SubjectEvent): string {
  return kind === 'other' && note ? note : [EVENT_NAMES[kind], note].filter(Boolean).join(': ');
}
