import { safeFileName } from '../../domain/formats/fileName';
import {
  dataPackage,
  pathOf,
  studyTables,
  type StudyOptions,
} from '../../domain/formats/study/dataPackage';
import type { ItemKind, StudyTable } from '../../domain/formats/study/table';
import { headerLine } from '../../domain/formats/write/columns';
import type { Work } from '../../utils/work';
import type { Database } from '../database/database';
import { getSubject } from '../database/subjects';
import type { OutgoingFile } from '../files/files';
import type { Services } from '../services';
import { studyWalks, type StudyWalks } from './studyItems';
import { studySize, type StudyScope } from './studyScope';
import { writeOutgoing } from './writeOutgoing';
import { zipWriter, type WriteText } from './zipWriter';

/** A plain zip holds files of up to 4 GiB, and a frame's line takes under 480 bytes. */
export const MAX_STUDY_FRAMES = Math.floor(2 ** 32 / 480);
export const TOO_MANY_FRAMES = 'Too many frames for one zip. Export them a subject at a time.';

/** Roughly how long a table takes to write, so that the progress bar moves evenly. */
function effortOf({ name, from }: StudyTable): number {
  return name === 'frames' ? 100 : from === 'take' || from === 'assessment' ? 5 : 0.1;
}

async function writeTable<Kind extends ItemKind>(
  table: StudyTable<Kind>,
  walks: StudyWalks,
  { personal }: StudyOptions,
  write: WriteText,
  work: Work,
): Promise<void> {
  await write(headerLine(table.fields(personal)));
  await walks[table.from](async (item, share) => {
    for (const { text } of table.lines(item, personal)) {
      await write(text);
      await work.step(share);
    }
  });
}

/** Writes the study's zip, ready to share. Each table is a pass of its own, so none is held. */
export async function exportStudy(
  db: Database,
  { files, device }: Pick<Services, 'files' | 'device'>,
  request: StudyScope & StudyOptions,
  work: Work,
): Promise<OutgoingFile> {
  if (request.frames && (await studySize(db, request)).frameCount > MAX_STUDY_FRAMES) {
    throw new Error(TOO_MANY_FRAMES);
  }
  const now = new Date();
  const subject = request.subjectId ? await getSubject(db, request.subjectId) : null;
  const walks = await studyWalks(db, request);
  const tables = studyTables(request);
  const total = tables.reduce((sum, table) => sum + effortOf(table), 0);

  return writeOutgoing(
    files,
    safeFileName(['Mimetry study', subject?.code ?? null, now], 'zip'),
    async file => {
      const zip = zipWriter(file);
      await zip.add('datapackage.json', write =>
        write(dataPackage(request, device.appVersion, now)),
      );
      let done = 0;
      for (const table of tables) {
        const part: Work = { step: share => work.step((done + share * effortOf(table)) / total) };
        await zip.add(pathOf(table), write => writeTable(table, walks, request, write, part));
        done += effortOf(table);
      }
      await zip.end();
    },
  );
}
