import type { ReadOptions } from '../../../src/domain/formats/read/options';
import { CHANNEL } from '../../../src/domain/frame';
import { listRecordings } from '../../../src/services/database/recordings';
import { listSubjects } from '../../../src/services/database/subjects';
import { openTake, saveTake } from '../../../src/services/database/takes';
import { exportRecording } from '../../../src/services/export/exportRecording';
import { afterImport, findCopies } from '../../../src/services/import/copies';
import { importFile } from '../../../src/services/import/importFile';
import { previewFiles, type Readable } from '../../../src/services/import/previewFiles';
import { scriptedTake } from '../../standins/faceScript';
import { addSubject, memoryDatabase } from '../../standins/memoryDatabase';
import { memoryFiles, pickedFile, unwatched } from '../../standins/memoryFiles';
import { AWKWARD_CODES, csvOf, liveLinkCsv, patchyFace, tableIn } from '../../support/takeFiles';

const take = scriptedTake(patchyFace(1), 1000);
const FILING = { subjectCode: 'P-001', taskLabel: null, startedAt: 1e12 };
const candidate = (name: string, content: string | Uint8Array, options: ReadOptions = {}) => ({
  id: name,
  file: pickedFile(name, content),
  options,
});

test('an imported take is stored on the subject’s sides, under the subject with that code', async () => {
  const db = await memoryDatabase();
  const subject = await addSubject(db, 'p-001');
  const csv = liveLinkCsv('older', ['1:00:00:00', '1:00:02:00'], { mouthSmileLeft: 0.5 });
  const { id } = await importFile(db, candidate('a.csv', csv), FILING, unwatched);
  const opened = (await openTake(db, id))!;
  expect(opened.take.data[CHANNEL.mouthSmileRight]).toBe(0.5);
  expect(opened.recording).toMatchObject({
    subjectId: subject.id,
    startedAt: 1e12,
    status: 'imported',
    durationMs: 2000,
    sidesChecked: null,
  });
});

test('a bad, short or cancelled file stores nothing', async () => {
  const db = await memoryDatabase();
  const attempt = (csv: string, work = unwatched) =>
    importFile(db, candidate('a.csv', csv), FILING, work);
  await expect(attempt(csvOf(take).replace('\n58,967', '\n58,x'))).rejects.toThrow('a.csv, row 60');
  await expect(attempt(csvOf(scriptedTake(() => ({}), 900)))).rejects.toThrow(
    'shorter than 1 second',
  );
  await expect(
    attempt(csvOf(take), { step: () => Promise.reject(new Error('Cancelled')) }),
  ).rejects.toThrow('Cancelled');
  expect([...(await listRecordings(db)), ...(await listSubjects(db))]).toEqual([]);
});

test('a huge file is refused unread, and the others are still previewed', async () => {
  const huge = {
    id: 'huge',
    file: { name: 'huge.csv', sizeBytes: 2e9, read: jest.fn() },
    options: {},
  };
  const previews = await previewFiles(
    await memoryDatabase(),
    [huge, candidate('a.csv', csvOf(take))],
    unwatched,
  );
  expect(huge.file.read).not.toHaveBeenCalled();
  expect(previews[0].problem?.reason).toBe('The file is larger than 100 MB.');
  expect(previews[1]).toMatchObject({ problem: null, frameCount: 60, sampleRateHz: 60 });
});

test('a take of over ten minutes is refused from its two ends', async () => {
  const long = candidate('long.csv', csvOf(scriptedTake(() => ({}), 601000, { rateHz: 5 })));
  const read = jest.spyOn(long.file, 'read');
  const [{ problem }] = await previewFiles(await memoryDatabase(), [long], unwatched);
  expect(problem?.message).toMatch('long.csv: The recording is longer than 10 minutes');
  expect(read).toHaveBeenCalledTimes(2);
});

test('the same take is noticed after rounding or a swap, stored or picked twice', async () => {
  const db = await memoryDatabase();
  const stored = await saveTake(db, take, { subjectId: (await addSubject(db)).id });
  const other = csvOf(scriptedTake(patchyFace(2), 1000));
  const candidates = [
    candidate('same', csvOf(take)),
    candidate('swapped', csvOf(take), { swapSides: true }),
    candidate('other', other),
    candidate('twice', other),
  ];
  const previews = await previewFiles(db, candidates, unwatched);
  expect([...findCopies(previews)]).toMatchObject([
    ['same', { id: stored.id }],
    ['swapped', { id: stored.id }],
    ['twice', { name: 'other' }],
  ]);

  const imported = await importFile(db, previews[2], FILING, unwatched);
  expect(findCopies(afterImport(previews, previews[2] as Readable, imported)).get('twice')).toBe(
    imported,
  );
});

test.each(AWKWARD_CODES)('the code %s survives a recording’s exports as text', async code => {
  const db = await memoryDatabase();
  const files = memoryFiles();
  const { id } = await saveTake(db, take, {
    subjectId: (await addSubject(db, code)).id,
    taskLabel: code,
  });
  const opened = (await openTake(db, id))!;
  const [frames, summary] = await exportRecording(files, opened, 'csv', unwatched);
  const [json] = await exportRecording(files, opened, 'json', unwatched);
  for (const { name } of [frames, summary, json]) {
    expect(name).toMatch(/^\w[\w-]+\.(csv|json)$/);
  }
  const inert = code.replace(/^=/, "'=");
  expect(tableIn(files.bytesOf(summary.name))[0]).toMatchObject({
    subjectCode: inert,
    taskLabel: inert,
  });

  const elsewhere = await memoryDatabase();
  const [preview] = await previewFiles(
    elsewhere,
    [candidate(json.name, files.bytesOf(json.name))],
    unwatched,
  );
  await importFile(elsewhere, preview, { ...FILING, ...(preview as Readable).labels }, unwatched);
  expect(await listRecordings(elsewhere)).toMatchObject([
    { subjectCode: code, taskLabel: code, startedAt: opened.recording.startedAt },
  ]);
});
