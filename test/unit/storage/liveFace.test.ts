import { CHANNEL, TRACKED, newFrame } from '../../../src/domain/frame';
import { UNSWAPPED } from '../../../src/domain/sides';
import { createRecorder } from '../../../src/services/recording/recorder';
import { createLiveFace } from '../../../src/services/tracking/liveFace';
import { createSignal } from '../../../src/utils/signal';
import { writePose } from '../../standins/faceScript';
import { addSubject, memoryDatabase } from '../../standins/memoryDatabase';
import { scriptedTracker } from '../../standins/scriptedTracker';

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

async function recording(ms) {
  const db = await memoryDatabase();
  const tracker = smiling();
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
  return { tracker, live, recorder, stopped };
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
