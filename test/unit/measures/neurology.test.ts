import { CHANNEL } from '../../../src/domain/frame';
import { findBlinks, summariseBlinks } from '../../../src/domain/measures/blinks';
import { gazeRange } from '../../../src/domain/measures/gaze';
import { findRepetitions, type Repetitions } from '../../../src/domain/measures/repetitions';
import { SCRIPTED, hold, scriptedTake, seededRandom } from '../../standins/faceScript';
import { livelyFace } from '../../standins/livelyFace';
import { mirrored } from './mirrored';

const SMILE = [CHANNEL.mouthSmileLeft, CHANNEL.mouthSmileRight];

/** Shut in 80 ms and open again in 160, so 120 ms wide at half depth. */
const blink = (tMs: number, peakMs: number) =>
  hold(tMs, peakMs - 80, Infinity, 80) - hold(tMs, peakMs, Infinity, 160);
const bothEyes = (level: number) => ({ eyeBlinkLeft: level, eyeBlinkRight: level });
const within = (value: number, error: number) => expect.closeTo(value, -Math.log10(2 * error));

describe.each([30, 60, 240])('at %d Hz', rateHz => {
  test.each([1, 2, 3])(
    'full and partial blinks count on a drifting rest, and held closures do not (seed %d)',
    seed => {
      const random = seededRandom(seed);
      const blinks = [0.6, 0.2, 0.65, 0.3, 0.2, 0.6, 0.45].map((depth, order) => ({
        depth,
        atMs: 700 + 1500 * order + 600 * random(),
      }));
      const lid = (tMs: number) =>
        0.17 +
        0.15 * Math.sin(tMs / 3000 + seed) +
        0.03 * (random() - 0.5) +
        blinks.reduce((level, { depth, atMs }) => level + depth * blink(tMs, atMs), 0) +
        0.65 * (hold(tMs, 12000, 12700, 100) + hold(tMs, 14000, 17000, 100));
      const found = findBlinks(scriptedTake(tMs => bothEyes(lid(tMs)), 18000, { rateHz }));
      const expected = blinks.map(({ depth, atMs }) => ({
        peakMs: within(atMs, 45),
        depth: within(depth, 0.06),
        durationMs: within(120, 30),
      }));
      expect(found).toMatchObject({ left: expected, right: expected });
    },
  );

  test('a glitch, a slow droop and a wavering closure are not blinks, and a quick two are two', () => {
    const lid = (tMs: number) =>
      (tMs === 1000 ? 0.9 : 0) +
      0.2 * hold(tMs, 2000, 2400) +
      hold(tMs, 4000, 7000) * (0.86 + 0.12 * Math.sin(tMs / 50)) +
      0.8 * (blink(tMs, 9000) + blink(tMs, 9280));
    const { left } = findBlinks(scriptedTake(tMs => bothEyes(lid(tMs)), 10000, { rateHz }));
    expect(left.map(each => each.peakMs)).toEqual([within(9000, 34), within(9280, 34)]);
  });

  test('a brief closure of one eye alone is its blink, and a held wink is not', () => {
    const script = (tMs: number) => ({
      eyeBlinkLeft: 0.9 * (blink(tMs, 1000) + hold(tMs, 3000, 4200, 100)),
    });
    expect(findBlinks(scriptedTake(script, 6000, { rateHz }))).toMatchObject({
      left: [{ peakMs: within(1000, 34) }],
      right: [],
    });
  });

  test('an eye that barely closes is shallow, and the rate counts tracked time only', () => {
    const script = (tMs: number) => {
      const shut = blink(tMs % 2000, 1000);
      return tMs > 6000 ? null : { eyeBlinkLeft: 0.9 * shut, eyeBlinkRight: 0.05 + 0.1 * shut };
    };
    expect(summariseBlinks(scriptedTake(script, 12000, { rateHz }))).toMatchObject({
      left: { count: 3, ratePerMin: 30, medianDepth: within(0.9, 0.02) },
      right: { count: 0, medianDepth: 'tooLittleMovement', depthDuringOther: within(0.1, 0.01) },
    });
  });

  test('gaze range keeps the directions apart, without stray frames or blinks', () => {
    const script = (tMs: number) => {
      const shut = hold(tMs, 7000, 7250, 80);
      const eyeLeftPitch = 25 * hold(tMs, 500, 1300) - 8 * hold(tMs, 2000, 2800) - 40 * shut;
      const eyeLeftYaw = 30 * hold(tMs, 3500, 4300) - 20 * hold(tMs, 5000, 5800);
      return { ...bothEyes(0.6 * shut), eyeLeftPitch, eyeLeftYaw: tMs === 8000 ? 60 : eyeLeftYaw };
    };
    expect(gazeRange(scriptedTake(script, 9000, { rateHz }))).toEqual({
      left: { up: 8, down: 25, left: 30, right: 20 },
      right: { up: 0, down: 0, left: 0, right: 0 },
    });
  });

  test('repetitions that fade are all found, on the weak side too', () => {
    const random = seededRandom(4);
    const sizes = [0.8, 0.7, 0.55, 0.4, 0.2];
    const script = (tMs: number) => {
      const smile = sizes[Math.floor(tMs / 1500)] * hold(tMs % 1500, 300, 900);
      return { mouthSmileLeft: 0.1 + smile + 0.01 * random(), mouthSmileRight: 0.1 * smile };
    };
    expect(findRepetitions(scriptedTake(script, 7500, { rateHz }), SMILE)).toMatchObject([
      {
        // The ramp's steepest slope is 1.5 × size ÷ 0.3 s.
        each: sizes.map(size => ({
          size: within(size, 0.015),
          peakSpeedPerS: within(5 * size, 0.25),
        })),
        sizeChange: within(-0.75, 0.02),
        speedChange: within(-0.75, 0.04),
      },
      {
        each: sizes.map(size => ({ size: within(0.1 * size, 0.005) })),
        sizeChange: 'tooLittleMovement',
      },
    ]);
  });
});

test('a wavering hold is one repetition, with no change to tell', () => {
  const script = (tMs: number) => ({
    jawOpen: hold(tMs, 1000, 4000) * (0.7 + 0.1 * Math.sin(tMs / 90)),
  });
  const [{ each, sizeChange }] = findRepetitions(scriptedTake(script, 5000), [
    CHANNEL.jawOpen,
  ]) as Repetitions[];
  expect([each.length, sizeChange]).toEqual([1, 'notApplicable']);
});

test('a blink with a frame lost in it counts once', () => {
  const take = scriptedTake(tMs => (tMs === 1000 ? null : bothEyes(blink(tMs, 1000))), 2000);
  expect(findBlinks(take).left).toHaveLength(1);
});

test('swapping the sides swaps every figure exactly', () => {
  const take = scriptedTake(livelyFace(), 20000, { rateHz: 30 });
  const swapped = mirrored(take);
  const blinks = summariseBlinks(take);
  const { left: gaze } = gazeRange(take);
  expect(blinks.left).not.toEqual(blinks.right);
  expect(summariseBlinks(swapped)).toEqual({ left: blinks.right, right: blinks.left });
  expect(gazeRange(swapped).right).toEqual({ ...gaze, left: gaze.right, right: gaze.left });
  expect(findRepetitions(swapped, SMILE)).toEqual([...findRepetitions(take, SMILE)].reverse());
});

test('a lost face and an unmeasured channel give reasons, not zeros', () => {
  const lost = scriptedTake(() => null, 1000);
  expect([
    summariseBlinks(lost).left.count,
    gazeRange(lost).left.up,
    findRepetitions(lost, SMILE),
  ]).toEqual(['faceLost', 'faceLost', 'faceLost']);
  const blind = scriptedTake(() => ({}), 1000, {
    tracker: { ...SCRIPTED, unmeasured: ['eyeBlinkLeft', 'eyeLeftPitch'] },
  });
  expect([summariseBlinks(blind).left.count, gazeRange(blind).left.up]).toEqual([
    'notMeasured',
    'notMeasured',
  ]);
});
