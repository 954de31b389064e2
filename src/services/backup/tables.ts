import type { SqlRow } from '../database/sqlDriver';

/** What a backup holds besides frames, parents first, each with the column that names its subject. */
export const SUBJECT_COLUMNS = {
  subjects: 'id',
  assessments: 'subjectId',
  recordings: 'subjectId',
  gradings: 'subjectId',
  events: 'subjectId',
  routines: 'id',
  practices: 'subjectId',
} as const;

type SubjectTable = keyof typeof SUBJECT_COLUMNS;

export const SUBJECT_TABLES = Object.keys(SUBJECT_COLUMNS) as SubjectTable[];

export type TableName = SubjectTable | 'settings';
export type BackupRows = Partial<Record<TableName, SqlRow[]>>;
