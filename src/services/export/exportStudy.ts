import { safeFileName } from '../../domain/formats/fileName';
import {
  dataPackage,
  pathOf,
  studyPasses,
  type StudyOptions,
} from '../../domain/formats/study/dataPackage';
import type { StudyTable } from '../../domain/formats/study/table';
import { headerLine } from '../../domain/formats/write/columns';
import type { Work } from '../../utils/work';
import type { Database } from '../database/database';
import { getSubject } from '../database/subjects';
import type { OutgoingFile } from '../files/files';
import type { Services } from '../services';
import { studyWalks, type StudyWalks } from './studyItems';
import { studySize, type StudyScope } from './studyScope';
import { writeOutgoing } from './writeOutgoing';
import { zipWriter, type ZipWriter } from './zipWriter';

/** A plain zip holds files of up to 4 GiB, and a frame's line takes under 480 bytes. */
export const MAX_STUDY_FRAMES = Math.floor(2 ** 32 / 480);
export const TOO_MANY_FRAMES = 'Too many frames for one zip. Export them a subject at a time.';

/** Roughly how long a pass takes, so that the progress bar moves evenly. */
function effortOf([{ name, from }]: StudyTable[]): number {
  return name === 'frames' ? 150 : from === 'take' ? 10 : from === 'assessment' ? 2 : 0.1;
}

async function writePass(
  tables: StudyTable[],
  walks: StudyWalks,
  { personal }: StudyOptions,
  zip: ZipWriter,
  work: Work,
): Promise<void> {
  const entries = tables.map(table => zip.open(pathOf(table), headerLine(table.fields(personal))));
  await walks[tables[0].from](async (item, done, count) => {
    for (const [at, table] of tables.entries()) {
      for (const { text, share } of table.lines(item, personal)) {
        await entries[at].write(text);
        await work.step((done + share) / count);
      }
    }
  });
  for (const entry of entries) {
    await entry.close();
  }
}

/** Writes the study's zip, ready to share. Only a batch of frames is in memory at a time. */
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
  const passes = studyPasses(request);
  const total = passes.reduce((sum, tables) => sum + effortOf(tables), 0);

  return writeOutgoing(
    files,
    safeFileName(['Mimetry study', subject?.code ?? null, now], 'zip'),
    async file => {
      const zip = zipWriter(file);
      await zip.open('datapackage.json', dataPackage(request, device.appVersion, now)).close();
      let done = 0;
      for (const tables of passes) {
        const part: Work = { step: share => work.step((done + share * effortOf(tables)) / total) };
        await writePass(tables, walks, request, zip, part);
        done += effortOf(tables);
      }
      await zip.end();
    },
  );
}
