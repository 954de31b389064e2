import { restoreBackup } from '../../../src/services/backup/restoreBackup';
import { writeBackup } from '../../../src/services/backup/writeBackup';
import { memoryFiles, pickedFile, unwatched } from '../../standins/memoryFiles';

export async function backUp(db, subjectId?) {
  const files = memoryFiles();
  await writeBackup(db, await files.create('a'), unwatched, subjectId);
  return files.bytesOf('a');
}

const unasked = () => Promise.reject(new Error('Asked a question'));

export function restore(db, bytes, answers = {}, work = unwatched) {
  return restoreBackup(db, pickedFile('a.mimetry', bytes), work, {
    isSamePerson: unasked,
    acceptDamage: unasked,
    ...answers,
  });
}
