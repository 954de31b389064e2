export const EVENT_KINDS = ['onset', 'injection', 'surgery', 'therapy', 'other'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** Something in a subject's history that a change in the figures may follow. */
export interface SubjectEvent {
  id: string;
  subjectId: string;
  kind: EventKind;
  note: string | null;
  happenedAt: number;
  updatedAt: number;
}
