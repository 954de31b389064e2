import type { Recording, RecordingWithSubject } from '../../types/model/recording';
import type { Subject } from '../../types/model/subject';
import type { Work } from '../../utils/work';
import type { Database } from '../database/database';
import { findSubject, saveSubject } from '../database/subjects';
import { saveTake } from '../database/takes';
import type { Candidate } from './previewFiles';
import { readPicked } from './readPicked';

/** Where an imported take is filed. A subject is added if none has the code. */
export interface Filing extends Pick<Recording, 'taskLabel' | 'startedAt'> {
  subjectCode: string;
}

async function subjectCoded(db: Database, code: string): Promise<Subject> {
  const subject = await findSubject(db, code);
  return subject ?? saveSubject(db, { code, affectedSide: 'unknown', conditionNote: null });
}

/** Stores the file as a recording, once all of it has been read. */
export async function importFile(
  db: Database,
  { file, options }: Candidate,
  { subjectCode, taskLabel, startedAt }: Filing,
  work: Work,
): Promise<RecordingWithSubject> {
  const { take, sides, labels } = await readPicked(file, options, work);
  const subject = await subjectCoded(db, subjectCode);
  const recording = await saveTake(db, take, {
    subjectId: subject.id,
    taskLabel,
    startedAt,
    status: 'imported',
    notes: `Imported from ${file.name}`,
    sidesMadeWith: sides,
    sidesChecked: labels.sidesChecked ? sides : null,
  });
  return { ...recording, subjectCode: subject.code };
}
