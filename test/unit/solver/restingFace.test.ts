import { CHANNEL, TRACKED, newFrame } from '../../../src/domain/frame';
import { createArcoreTracker } from '../../../src/services/tracking/arcoreTracker';
import type { Pose } from '../../standins/faceScript';
import { nativeFaceTracker } from '../../standins/nativeFaceTracker';
import { SEEN_AVATARS } from '../../support/avatarScores';
import { sided } from '../../support/studio/poses';

const [seen] = SEEN_AVATARS;
const SMILE = sided('mouthSmile', 1, 0);
const SHUT = sided('eyeBlink', 1, 1);

function camera() {
  const { native, sendLandmarks } = nativeFaceTracker();
  const tracker = createArcoreTracker(native);
  const frame = newFrame();
  let timestampMs = 0;
  tracker.onFrame(lent => frame.set(lent));

  function show(pose: Pose, forMs: number, place = (value: number) => value) {
    const { width, height, ...face } = seen(pose);
    const placed = Array.from(face.landmarks, place);
    const landmarks = placed.every(Number.isNaN) ? [] : placed;
    for (const endMs = timestampMs + forMs; timestampMs < endMs; timestampMs += 50) {
      sendLandmarks({
        timestampMs,
        width,
        height,
        landmarks,
        blendShapes: new Array(52).fill(0),
        head: [],
      });
    }
  }
  return { tracker, rest: tracker.restingFace!, frame, show };
}

afterEach(() => jest.useRealTimers());

test('frames are untracked until a still second has given the resting face', () => {
  const { rest, frame, show } = camera();
  show({}, 550);
  expect([frame[TRACKED], rest.geometry(), rest.state.get().share]).toEqual([0, null, 0.5]);
  show({}, 550);
  show(SMILE, 3000);
  expect(rest.geometry()!.lidGapMm.left).toBeGreaterThan(7);
  expect(frame[CHANNEL.mouthSmileLeft]).toBeGreaterThan(0.6);
  expect(frame[CHANNEL.mouthSmileRight]).toBeLessThan(0.2);
});

test.each([
  ['noFace', {}, () => NaN],
  ['closer', {}, (value: number) => value / 3],
  ['centre', {}, (value: number) => value + 0.45],
  ['straight', { headYaw: 20 }, undefined],
  ['openEyes', SHUT, undefined],
])('it waits, advising %s', (advice, pose, place) => {
  const { rest, show } = camera();
  show(pose, 3000, place);
  expect(rest.state.get()).toMatchObject({ advice, share: 0 });
});

test('a passing smile starts the second again, and a blink is left out of it', () => {
  const { frame, show } = camera();
  show({}, 600);
  show(SMILE, 600);
  show({}, 500);
  expect(frame[TRACKED]).toBe(0);
  show(SHUT, 200);
  show({}, 400);
  expect(frame[TRACKED]).toBe(1);
  expect(Math.max(...frame.subarray(0, 52))).toBeCloseTo(0);
});

test('a jaw that never stops moving does not lock anyone out', () => {
  const { frame, show } = camera();
  for (let beat = 0; beat < 50; beat++) {
    show({}, 100);
    show({ jawLeft: 1 }, 100);
  }
  expect(frame[TRACKED]).toBe(1);
});

test('taking it for another subject forgets the last one at once', () => {
  const { rest, frame, show } = camera();
  show({}, 1100);
  rest.take('next');
  show(SMILE, 50);
  expect([frame[TRACKED], rest.geometry()]).toEqual([0, null]);
  show(SMILE, 1100);
  expect(rest.state.get()).toMatchObject({ subjectId: 'next', share: 1 });
  expect(frame[CHANNEL.mouthSmileLeft]).toBeCloseTo(0);
});

test('it outlasts a short pause of the camera, but not the visit', async () => {
  jest.useFakeTimers();
  const { tracker, rest, show } = camera();
  show({}, 1100);
  jest.advanceTimersByTime(60_000);
  await tracker.start();
  expect(rest.geometry()).not.toBeNull();
  jest.advanceTimersByTime(5 * 60_000);
  await tracker.start();
  expect(rest.geometry()).toBeNull();
});

test('a face that was away for a second casts doubt on it, but a recording can go on', () => {
  const { rest, frame, show } = camera();
  show({}, 1100);
  show({}, 600, () => NaN);
  show({}, 100);
  show({}, 600, () => NaN);
  expect(rest.state.get().inDoubt).toBeUndefined();
  show({}, 600, () => NaN);
  show(SMILE, 2000);
  expect(rest.state.get().inDoubt).toBe(true);
  expect(frame[CHANNEL.mouthSmileLeft]).toBeGreaterThan(0.6);
});
