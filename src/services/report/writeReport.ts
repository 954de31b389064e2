import { safeFileName } from '../../domain/formats/fileName';
import type { Subject } from '../../types/model/subject';
import type { Work } from '../../utils/work';
import { listAssessmentResults } from '../assessment/results';
import type { Database } from '../database/database';
import { listEvents } from '../database/events';
import { listGradings } from '../database/gradings';
import { writeOutgoing } from '../export/writeOutgoing';
import type { Files, OutgoingFile } from '../files/files';
import { drawReport } from './drawReport';

export async function writeReport(
  db: Database,
  files: Files,
  subject: Subject,
  work: Work,
): Promise<OutgoingFile> {
  const madeAt = Date.now();
  const history = {
    visits: await listAssessmentResults(db, subject.id),
    gradings: await listGradings(db, subject.id),
    events: await listEvents(db, subject.id),
  };
  await work.step(0.4);
  const bytes = await drawReport(subject, history, madeAt, files);
  await work.step(0.9);
  const name = safeFileName([subject.code, 'report', new Date(madeAt)], 'pdf');
  return writeOutgoing(files, name, file => file.append(bytes));
}
