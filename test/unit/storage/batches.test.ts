import { unzipSync } from 'fflate';
import { MIRRORED } from '../../../src/domain/sides';
import { writeBackup } from '../../../src/services/backup/writeBackup';
import { inBatches } from '../../../src/services/database/batches';
import { openDatabase } from '../../../src/services/database/database';
import { deleteRecordings } from '../../../src/services/database/recordingEdits';
import { listSubjects, subjects } from '../../../src/services/database/subjects';
import { loadTakes, saveTake } from '../../../src/services/database/takes';
import { exportStudy } from '../../../src/services/export/exportStudy';
import { scriptedTake } from '../../standins/faceScript';
import { addSubject, memoryDatabase, memoryDriver } from '../../standins/memoryDatabase';
import { memoryFiles, unwatched } from '../../standins/memoryFiles';
import { tableIn } from '../../support/takeFiles';
import { backUp, restore } from './backups';
import { noisyTake } from './clinic';

/** Every other recording has since been found to be mirrored. */
async function stored(takes) {
  const driver = await memoryDriver();
  const db = await openDatabase(driver);
  const subjectId = (await addSubject(db)).id;
  const recordings = await Promise.all(
    takes.map((take, at) =>
      saveTake(db, take, { subjectId, startedAt: at, sidesChecked: at % 2 ? MIRRORED : null }),
    ),
  );
  return { driver, db, recordings };
}

test('a batch holds a minute of frames, or one longer recording', () => {
  const recordings = [36000, 60, 3540, 1, 36000, 0, 60].map(frameCount => ({ frameCount }));
  const counts = inBatches(recordings).map(batch => batch.map(({ frameCount }) => frameCount));
  expect(counts).toEqual([[36000], [60, 3540], [1], [36000], [0, 60]]);
});

test('in a study of several batches, each recording keeps its own frames and sides', async () => {
  const smiles = Array.from({ length: 105 }, (_, at) => (at + 1) / 1000);
  const { db, recordings } = await stored(
    smiles.map(mouthSmileLeft => scriptedTake(() => ({ mouthSmileLeft }), 1000)),
  );
  const files = memoryFiles();
  const services = { files, device: { model: 'Test', appVersion: '1.0.0' } };
  const { name } = await exportStudy(db, services, { frames: false, personal: false }, unwatched);
  const moved = tableIn(unzipSync(files.bytesOf(name))['locations.csv']).filter(row => +row.max);
  expect(moved.map(row => [row.recordingId, row.side, +row.max])).toEqual(
    recordings.map(({ id }, at) => [id, at % 2 ? 'right' : 'left', smiles[at]]),
  );
});

test('a broken page costs the others in its batch nothing', async () => {
  const takes = [1, 2, 3].map(seed => noisyTake(3000, seed));
  const { driver, recordings } = await stored(takes);
  const file = Buffer.from(driver.bytes());
  const second = Buffer.from(takes[1].data.buffer, 60 * 244, 60 * 244);
  const at = file.indexOf(second.subarray(0, 244));
  file[at + second.findIndex((byte, index) => byte !== file[at + index])] = 0xff;
  const db = await openDatabase(await memoryDriver(file));
  await expect(db.select('SELECT * FROM chunks')).rejects.toThrow('malformed');
  expect((await loadTakes(db, recordings)).map(take => take.frameCount)).toEqual([180, 120, 180]);
});

test('a backup of several megabytes, of long and short recordings, restores exactly', async () => {
  const seconds = [50, 30, 2, 80, ...Array(105).fill(0.5)];
  const { db } = await stored(seconds.map((length, seed) => noisyTake(1000 * length, seed)));
  const [bytes, copy] = [await backUp(db), await memoryDatabase()];
  expect(bytes.length).toBeGreaterThan(3e6);
  await restore(copy, bytes);
  expect((await backUp(copy)).equals(bytes)).toBe(true);
});

test('a backup fails when one recording of a batch is deleted meanwhile', async () => {
  const { db, recordings } = await stored([noisyTake(), noisyTake()]);
  const deleting = { step: () => deleteRecordings(db, [recordings[1].id]) };
  await expect(writeBackup(db, await memoryFiles().create('a'), deleting)).rejects.toThrow(
    'deleted during the backup',
  );
});

test('a newcomer can take the code that a known subject gives up in the same restore', async () => {
  const [home, clinic] = [await memoryDatabase(), await memoryDatabase()];
  const { id, updatedAt } = await addSubject(home, 'A');
  await restore(clinic, await backUp(home));
  await home.write([subjects.update(id, { code: 'B', codeKey: 'b', updatedAt: updatedAt + 1 })]);
  await addSubject(home, 'A');
  await restore(clinic, await backUp(home));
  expect(await listSubjects(clinic)).toEqual(await listSubjects(home));
});
