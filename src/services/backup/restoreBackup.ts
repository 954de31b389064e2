import type { Subject } from '../../types/model/subject';
import type { Work } from '../../utils/work';
import type { Database } from '../database/database';
import { settingStatement } from '../database/settings';
import { subjects } from '../database/subjects';
import type { PickedFile } from '../files/files';
import { matchSubjects, type SamePersonQuestion } from './matchSubjects';
import { mergeRows } from './mergeRows';
import { recordReader } from './records';
import { RESTORE_FINISHED, clearUnfinishedRestore, frameRestorer } from './restoreFrames';
import type { BackupRows } from './tables';

/** Either may throw, which calls the restore off. */
export interface RestoreQuestions {
  isSamePerson: SamePersonQuestion;
  acceptDamage(seconds: number): Promise<void>;
}

const COUNTED = ['subject', 'recording', 'grading', 'practice'] as const;

async function countRows(db: Database): Promise<Record<string, number>> {
  const counts = COUNTED.map(noun => `(SELECT count(*) FROM ${noun}s) AS ${noun}`);
  return (await db.select<Record<string, number>>(`SELECT ${counts}`))[0];
}

async function restore(
  db: Database,
  file: PickedFile,
  work: Work,
  questions: RestoreQuestions,
): Promise<void> {
  const rows: BackupRows = {};
  const nextRecord = await recordReader(file);
  let record = await nextRecord();
  async function readOn(): Promise<typeof record> {
    await work.step(record.end / file.sizeBytes);
    return nextRecord();
  }

  for (; record.entry.kind === 'rows'; record = await readOn()) {
    (rows[record.entry.table] ??= []).push(...record.entry.rows);
  }
  const here: Subject[] = await subjects.where(db, '1');
  const match = await matchSubjects(
    here,
    (rows.subjects ?? []).map(subjects.fromRow),
    questions.isSamePerson,
  );

  const frames = frameRestorer(db);
  let damagedSeconds = 0;
  for (; record.entry.kind === 'frames'; record = await readOn()) {
    damagedSeconds += await frames.add(record.entry, record.frames);
  }
  await frames.flush();
  if (damagedSeconds > 0) {
    await questions.acceptDamage(damagedSeconds);
  }

  // A device that is already in use keeps its own settings.
  const settings = (here.length === 0 && rows.settings) || [];
  await db.write([
    ...(await mergeRows(db, rows, match)),
    ...settings.map(({ key, value }) => settingStatement(String(key), JSON.parse(String(value)))),
    RESTORE_FINISHED,
  ]);
}

/** All or nothing. Counts what was added. */
export async function restoreBackup(
  db: Database,
  file: PickedFile,
  work: Work,
  questions: RestoreQuestions,
): Promise<Record<string, number>> {
  const before = await countRows(db);
  try {
    await restore(db, file, work, questions);
  } finally {
    await clearUnfinishedRestore(db);
  }
  const after = await countRows(db);
  return Object.fromEntries(COUNTED.map(noun => [noun, after[noun] - before[noun]]));
}
