import { runInThisContext } from 'node:vm';
import { summaryCsv } from '../../../src/domain/formats/write/summaryCsv';
import { CHANNEL, TRACKED, newFrame } from '../../../src/domain/frame';
import { UNSWAPPED } from '../../../src/domain/sides';
import { timeAt } from '../../../src/domain/take';
import { listRecordings } from '../../../src/services/database/recordings';
import { loadTake, openTake } from '../../../src/services/database/takes';
import { createRecorder } from '../../../src/services/recording/recorder';
import { createLiveFace } from '../../../src/services/tracking/liveFace';
import { createSignal } from '../../../src/utils/signal';
import { writePose } from '../../standins/faceScript';
import { addSubject, memoryDatabase } from '../../standins/memoryDatabase';
import { scriptedTracker } from '../../standins/scriptedTracker';
import { tableIn } from '../../support/takeFiles';

const pass = ms => jest.advanceTimersByTimeAsync(ms);
const smiling = options => scriptedTracker(() => ({ mouthSmileLeft: 1 }), options);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function heardFrom(sent, sides = UNSWAPPED) {
  const source = createSignal();
  const heard = [];
  createLiveFace(smiling({ onFrame: source.subscribe }), () => sides).feed.subscribe(
    (frame, time) => heard.push({ frame: frame.slice(), time }),
  );
  sent.forEach(([pose, time]) => {
    jest.advanceTimersByTime(20);
    source.emit(writePose(newFrame(), pose), time);
  });
  return heard;
}

test('values are clamped, NaN is an untracked frame, and a frame without a time is dropped', () => {
  const heard = heardFrom([
    [{ jawOpen: 1.2, cheekPuff: -0.1, headYaw: -30 }, 0],
    [{ jawOpen: 0.5, headRoll: NaN }, 20],
    [{}, NaN],
  ]);
  const keys = [CHANNEL.jawOpen, CHANNEL.cheekPuff, CHANNEL.headYaw, TRACKED];
  expect(heard.map(({ frame }) => keys.map(key => frame[key]))).toEqual([
    [1, 0, -30, 1],
    [0, 0, 0, 0],
  ]);
});

test('the checked side mapping is applied once', () => {
  const [{ frame }] = heardFrom([[{ mouthSmileLeft: 1 }, 0]], { ...UNSWAPPED, pairs: true });
  expect([frame[CHANNEL.mouthSmileLeft], frame[CHANNEL.mouthSmileRight]]).toEqual([0, 1]);
});

test('a tracker’s clock that leaps either way loses no frame', () => {
  const times = [9000, 9020, 3, 23, 3600000, 3600020, 3600500];
  expect(heardFrom(times.map(time => [{}, time])).map(({ time }) => time)).toEqual([
    9000, 9020, 9040, 9060, 9080, 9100, 9580,
  ]);
});

test('the camera runs only while held and in front, and is handed on without a restart', async () => {
  const calls = [];
  const tracker = smiling({
    start: async () => calls.push('start'),
    stop: async () => calls.push('stop'),
  });
  const live = createLiveFace(tracker, () => UNSWAPPED);
  const first = live.hold();
  await pass(100);
  first();
  await pass(100);
  const second = live.hold();
  await pass(1000);
  expect(calls).toEqual(['start']);
  await live.setForeground(false);
  await live.setForeground(true);
  second();
  await pass(1000);
  expect(calls).toEqual(['start', 'stop', 'start', 'stop']);
});

test('a quick pause and return starts the camera again, as Android has stopped it', async () => {
  const start = jest.fn();
  const live = createLiveFace(smiling({ start }), () => UNSWAPPED);
  live.hold();
  await pass(100);
  await Promise.all([live.setForeground(false), live.setForeground(true)]);
  expect(start).toHaveBeenCalledTimes(2);
});

async function recording(ms, options?) {
  const db = await memoryDatabase();
  const tracker = smiling(options);
  const live = createLiveFace(tracker, () => UNSWAPPED);
  const stopped = jest.fn();
  const recorder = createRecorder({
    db,
    live,
    tracker,
    circumstances: () => ({ sidesMadeWith: UNSWAPPED }),
    onStoppedByItself: stopped,
  });
  recorder.start({ subjectId: (await addSubject(db)).id });
  await pass(ms);
  return { db, tracker, live, recorder, stopped };
}

test.each([
  ['backgrounded', ({ live }) => live.setForeground(false)],
  ['interrupted', ({ tracker }) => tracker.halt('interrupted')],
  ['permission', ({ tracker }) => tracker.halt('permission')],
  ['silent', ({ tracker }) => tracker.halt()],
])('%s: what was captured is saved, with the reason', async (status, interrupt) => {
  const parts = await recording(2000);
  interrupt(parts);
  await pass(5000);
  expect(parts.stopped.mock.calls).toMatchObject([[{ status, frameCount: 121 }, status]]);
});

test('a wall clock that changes, and a second Stop, change nothing', async () => {
  const { recorder } = await recording(1000);
  jest.setSystemTime(Date.now() - 3600000);
  await pass(1000);
  expect(await Promise.all([recorder.stop(), recorder.stop()])).toMatchObject([
    { frameCount: 121, durationMs: 2000 },
    null,
  ]);
});

test('less than a second is not kept', async () => {
  expect(await (await recording(900)).recorder.stop()).toBeNull();
});

test('a time zone that changes moves the day shown, and no instant or frame', async () => {
  // Jest hands tests a copy of the environment, which the clock does not read.
  const env = runInThisContext('process.env');
  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  try {
    env.TZ = 'America/Los_Angeles';
    jest.setSystemTime(Date.parse('2027-01-07T20:00:00Z'));
    expect(new Date().getDate()).toBe(7);
    const { db, recorder } = await recording(1000);
    env.TZ = 'Pacific/Auckland';
    await pass(1000);
    const { take, recording: saved } = await openTake(db, (await recorder.stop()).id);
    expect(saved).toMatchObject({ frameCount: 121, durationMs: 2000 });
    expect(tableIn(summaryCsv(take, saved))[0]).toMatchObject({
      startedAt: '2027-01-07T20:00:00Z',
      date: '2027-01-08',
    });
  } finally {
    env.TZ = zone;
  }
});

test('a phone that cannot track says so, and keeps no empty recording', async () => {
  const { db, live, stopped } = await recording(5000, { isSupported: async () => false });
  expect(live.status.get()).toBe('unsupported');
  expect(stopped.mock.calls).toEqual([[null, 'silent']]);
  expect(await listRecordings(db)).toEqual([]);
});

test('frames that pile up behind a busy app and a slow disk are all kept, at their own times', async () => {
  const source = createSignal();
  const { db, recorder } = await recording(0, { onFrame: source.subscribe });
  const { writeQuietly } = db;
  db.writeQuietly = statements =>
    new Promise(resolve => setTimeout(resolve, 3000)).then(() => writeQuietly(statements));
  for (let index = 0; index < 300; index++) {
    if (index % 100 === 0) {
      await pass(2000);
    }
    source.emit(writePose(newFrame(), {}), 20 * index);
  }
  const saving = recorder.stop();
  await pass(10000);
  const take = await loadTake(db, await saving);
  expect(Array.from({ length: take.frameCount }, (_, index) => timeAt(take, index) / 20)).toEqual([
    ...Array(300).keys(),
  ]);
});
