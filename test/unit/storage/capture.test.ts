import { CHANNEL, TRACKED, newFrame } from '../../../src/domain/frame';
import { frameAt, timeAt } from '../../../src/domain/take';
import { openDatabase } from '../../../src/services/database/database';
import { recoverRecordings } from '../../../src/services/database/recordingEdits';
import { listRecordings } from '../../../src/services/database/recordings';
import { loadTake } from '../../../src/services/database/takes';
import { createCapture } from '../../../src/services/recording/capture';
import { messageOf } from '../../../src/utils/errors';
import { SCRIPTED, scriptedTake } from '../../standins/faceScript';
import { addSubject, memoryDriver } from '../../standins/memoryDatabase';
import { freeStorage, limitStorage } from '../../standins/wasmDriver';
import { dump } from '../../support/databaseChecks';
import { noisyTake } from './clinic';

const COMPLETE = { status: 'complete' } as const;

async function setUp() {
  const driver = await memoryDriver();
  const db = await openDatabase(driver);
  const capture = createCapture(db, SCRIPTED, { subjectId: (await addSubject(db)).id });
  async function play(take, from = 0, to = take.frameCount) {
    for (let index = from; index < to; index++) {
      capture.add(frameAt(take, index), 5e8 + timeAt(take, index));
    }
    await new Promise(setImmediate);
  }
  const saved = async () => loadTake(db, await capture.save(COMPLETE));
  return { driver, db, capture, play, saved };
}

const timesOf = take => Array.from({ length: take.frameCount }, (_, index) => timeAt(take, index));

test('stores every frame exactly, a second to a row', async () => {
  const { db, play, saved } = await setUp();
  const take = noisyTake(3500);
  await play(take);
  expect((await saved()).data).toEqual(take.data);
  expect((await dump(db)).chunks.map(chunk => chunk.second)).toEqual([0, 1, 2, 3]);
});

test('a killed recording is recovered, short by less than a second', async () => {
  const { driver, play } = await setUp();
  await play(noisyTake(3900));
  const db = await openDatabase(driver);
  expect(await recoverRecordings(db)).toBe(1);
  const [recording] = await listRecordings(db);
  expect(recording).toMatchObject({ status: 'recovered', frameCount: 180, sampleRateHz: 60 });
  expect((await loadTake(db, recording)).data).toEqual(noisyTake(3000).data);
  expect(await recoverRecordings(db)).toBe(0);
});

test.each([0, 70, 150, 800])(
  'a disk that fills at frame %i loses and repeats nothing',
  async at => {
    const { driver, capture, play, saved } = await setUp();
    const take = noisyTake(14000);
    await play(take, 0, at);
    await limitStorage(driver);
    await play(take, at);
    expect(await capture.save(COMPLETE).catch(messageOf)).toBe('Not enough space');
    await freeStorage(driver);
    expect(Buffer.from((await saved()).data.buffer).equals(Buffer.from(take.data.buffer))).toBe(
      true,
    );
  },
);

test('catches up by itself when space returns', async () => {
  const { driver, db, play } = await setUp();
  const take = noisyTake(6100);
  await limitStorage(driver);
  await play(take, 0, 310);
  await freeStorage(driver);
  await play(take, 310);
  expect((await listRecordings(db))[0].frameCount).toBe(360);
});

test('discarding leaves nothing, on a full disk too', async () => {
  const { driver, db, capture, play } = await setUp();
  await play(noisyTake(3000));
  await limitStorage(driver);
  await capture.discard();
  expect(await dump(db)).toMatchObject({ recordings: [], chunks: [] });
});

test('keeps the tracker’s own times, and drops repeated and out-of-order frames', async () => {
  const { capture, saved } = await setUp();
  [100, 117, 117, 110, 150, 2400, 2433].forEach(time => capture.add(newFrame(), time));
  expect(timesOf(await saved())).toEqual([0, 17, 50, 2300, 2333]);
});

test('a rate that halves is stated, and no frame is invented', async () => {
  const { capture } = await setUp();
  for (let tick = 0; tick <= 240; tick += tick < 120 ? 1 : 2) {
    capture.add(newFrame(), (tick * 1000) / 60);
  }
  expect(await capture.save(COMPLETE)).toMatchObject({
    frameCount: 181,
    trackedCount: 0,
    durationMs: 4000,
    sampleRateHz: 45,
  });
});

test('frames without a face are kept, as untracked', async () => {
  const { play, saved } = await setUp();
  await play(scriptedTake(tMs => (tMs < 1000 ? { jawOpen: 0.5 } : null), 2000));
  const take = await saved();
  expect([59, 60, 119].map(index => frameAt(take, index)[TRACKED])).toEqual([1, 0, 0]);
  expect(frameAt(take, 59)[CHANNEL.jawOpen]).toBe(0.5);
});

test.each([60, 120])('stops at ten minutes at %i Hz', async rateHz => {
  const { capture, saved } = await setUp();
  const frame = newFrame();
  let count = 0;
  while (capture.add(frame, (count * 1000) / rateHz)) {
    count++;
  }
  expect(count).toBe(600 * rateHz);
  expect((await saved()).frameCount).toBe(count);
});
