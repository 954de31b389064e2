import { unzipSync } from 'fflate';
import { CHANNEL_KEYS } from '../../src/domain/frame';
import { scriptedTake } from '../standins/faceScript';
import { csvOf, liveLinkCsv, patchyFace, tableIn } from '../support/takeFiles';
import { expect, test } from './app';
import type { AppDriver } from './driver';

const file = (name: string, text: string) => ({ name, buffer: Buffer.from(text) });
const ownCsv = csvOf(scriptedTake(patchyFace(1), 2000));

async function exportStudy(app: AppDriver) {
  await app.tab('Recordings');
  await app.press('Export study');
  await app.front.getByRole('switch', { name: 'Include every frame' }).click();
  const [zip] = await app.shared(() => app.press('Export zip'));
  const entries = Object.entries(unzipSync(zip.buffer)).filter(([path]) => path.endsWith('.csv'));
  return Object.fromEntries(entries.map(([path, bytes]) => [path.slice(0, -4), tableIn(bytes)]));
}

test('check 12: a CSV has one header row and a row for each frame @acceptance', async ({ app }) => {
  await app.open({ face: 'steady', speed: 4 });
  await app.addSubject();
  await app.record();
  await app.press('Analysis');
  const frameCount = Number((await app.text(/\d+ frames/).innerText()).match(/(\d+) frames/)![1]);

  const [frames, summary] = (await app.shared(() => app.press('Export', 'Export CSV'), 2)).sort(
    (a, b) => a.name.localeCompare(b.name),
  );
  const [header, ...rows] = frames.buffer.toString().trimEnd().split('\n');
  expect(header).toBe(`index,tMs,tracked,${CHANNEL_KEYS}`);
  expect(rows.map(row => parseInt(row, 10))).toEqual([...Array(frameCount).keys()]);
  expect(tableIn(frames.buffer).at(-1)).toMatchObject({
    mouthSmileLeft: '0.8000',
    mouthSmileRight: '0.4000',
  });
  expect(tableIn(summary.buffer)).toHaveLength(52);

  const [json] = await app.shared(() => app.press('Export', 'Export JSON'));
  const exported = JSON.parse(json.buffer.toString());
  expect(exported.frames).toHaveLength(frameCount);
  expect(exported.locations.mouthSmileLeft.symmetryIndex).toBeCloseTo(0.5);
});

test('a study is imported, relabelled, exported, backed up and restored @study', async ({
  app,
}) => {
  const code = 'Zoë, "B"';
  const older = file(
    'older.csv',
    liveLinkCsv('older', ['9:00:00:00', '9:00:01:00', '9:00:02:00'], { mouthSmileLeft: 0.6 }),
  );
  const card = (name: string) => app.front.getByRole('group', { name });
  await app.open();
  await app.addSubject(code);

  await test.step('import, past a bad file and one without times', async () => {
    await app.tab('Recordings');
    await app.pick(
      () => app.press('Import', 'Choose files'),
      older,
      file('timeless.csv', ownCsv.replace('tMs', 'other')),
      file('bad.csv', ownCsv.replace('\n58,967', '\n58,noon')),
    );
    await expect(card('bad.csv')).toContainText('row 60: “noon” is not a time');
    await expect(card('older.csv')).toContainText('left in the file is the subject’s right');
    await app.fill('Frames a second', '30');
    await app.press('Use this rate');
    await expect(card('timeless.csv')).toContainText('0:04');
    await app.press('Import 2 recordings');
    await expect(card('timeless.csv')).toBeHidden();

    await app.pick(() => app.press('Choose other files'), older);
    await expect(card('older.csv')).toContainText(`This recording is already here: ${code}`);
    await app.press('Close');
  });

  await app.press('Select', 'Select all', 'Relabel');
  await app.select('Task', 'Repeated smiles');
  await app.press('Save');

  const study = await exportStudy(app);
  const labels = { subjectCode: code, taskLabel: 'Repeated smiles', status: 'imported' };
  expect(study.recordings).toMatchObject([labels, labels]);
  expect(study.frames).toHaveLength(123);
  expect(study.frames.at(-1)).toMatchObject({
    mouthSmileLeft: '0.0000',
    mouthSmileRight: '0.6000',
  });

  await app.tab('Subjects');
  const [backup] = await app.shared(() => app.press('Backup', 'Back up now'));
  await app.panel('Reset everything');
  await app.tab('Subjects');
  await expect(app.text('No subjects yet')).toBeVisible();
  await app.pick(() => app.press('Backup', 'Restore from a file'), backup);
  await expect(app.text(/Added .*2 recordings/)).toBeVisible();
  await app.press('Back');
  expect(await exportStudy(app)).toEqual(study);
});
