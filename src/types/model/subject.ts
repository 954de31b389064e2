export const AFFECTED_SIDES = ['left', 'right', 'both', 'unknown'] as const;
export type AffectedSide = (typeof AFFECTED_SIDES)[number];

/** Times in every model are milliseconds since 1970, UTC. */
export interface Subject {
  id: string;
  code: string;
  conditionNote: string | null;
  affectedSide: AffectedSide;
  createdAt: number;
  updatedAt: number;
}
