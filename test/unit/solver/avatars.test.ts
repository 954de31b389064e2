import { CHANNEL } from '../../../src/domain/frame';
import { LOCATIONS, PAIRS } from '../../../src/domain/locations';
import { SOLVER_LIMITS } from '../../../src/domain/solver/solver';
import { reading, solveAvatars, weakShare } from '../../support/avatarScores';
import {
  AJAR,
  GAZES,
  GRADED_PAIRS,
  POSES,
  STRENGTHS,
  TURNS,
  sided,
} from '../../support/studio/poses';

const { unmeasured, coupled } = SOLVER_LIMITS;
const measured = LOCATIONS.filter(({ key }) => !unmeasured.includes(key));

const expectNear = (value: number, truth: number, tolerance: number) =>
  expect(value).toBeCloseTo(truth, -Math.log10(2 * tolerance));

const closures = (pose: Parameters<typeof solveAvatars>[0]) =>
  solveAvatars(pose).flatMap(frame => [frame[CHANNEL.eyeBlinkLeft], frame[CHANNEL.eyeBlinkRight]]);

test.each(measured)('$key follows its movement', ({ key, pair, kind }) => {
  const [half, full] = (kind === 'gaze' ? [0.4, 0.8] : [0.5, 1]).map(value =>
    reading(
      kind === 'expression' ? sided(pair!, value, value) : POSES.find(pose => pose[key] === value)!,
      key,
    ),
  );
  expect(full).toBeGreaterThan(0.3);
  expect(half).toBeGreaterThan(0.25 * full);
  expect(half).toBeLessThan(0.85 * full);
});

test('locations that are not measured hold 0 whatever the face does', () => {
  const frames = POSES.flatMap(solveAvatars);
  expect(unmeasured.filter(key => frames.some(frame => frame[CHANNEL[key]] !== 0))).toEqual([]);
});

test.each(
  PAIRS.filter(({ key, kind }) => kind === 'expression' && !unmeasured.includes(`${key}Left`)),
)('$key keeps its sides apart, or is declared coupled', ({ key }) =>
  expect(weakShare(key, 0)).toBeLessThan(coupled.includes(key) ? 0.7 : 0.15),
);

describe.each(GRADED_PAIRS)('a weak %s', key => {
  test.each([0, ...STRENGTHS])('reads in proportion at strength %d', strength => {
    expectNear(weakShare(key, strength), strength, 0.04 + strength / 8);
  });
});

test('shut eyes read 0.95 or more, and lids 2 mm apart do not', () => {
  expect(Math.min(...closures(sided('eyeBlink', 1, 1)))).toBeGreaterThanOrEqual(0.95);
  expect(Math.max(...closures(AJAR))).toBeLessThan(0.95);
});

test('an open jaw neither hides a smile nor makes one', () => {
  const smile = sided('mouthSmile', 1, 0);
  expectNear(
    reading({ ...smile, jawOpen: 0.4 }, 'mouthSmileLeft'),
    reading(smile, 'mouthSmileLeft'),
    0.2,
  );
  expect(reading({ ...smile, jawOpen: 0.4 }, 'mouthSmileRight')).toBeLessThan(0.1);
});

test('a mouth pulled aside is not a smile', () => {
  expect(reading({ mouthLeft: 1 }, 'mouthSmileLeft')).toBeLessThan(0.15);
  expect(reading({ mouthRight: 1 }, 'mouthSmileRight')).toBeLessThan(0.15);
});

test.each(GAZES)('eyes at pitch $eyeLeftPitch and yaw $eyeLeftYaw', gaze => {
  for (const eye of ['eyeLeft', 'eyeRight'] as const) {
    expectNear(reading(gaze, `${eye}Yaw`), gaze.eyeLeftYaw!, 6);
    expectNear(
      reading(gaze, `${eye}Pitch`),
      gaze.eyeLeftPitch!,
      7 + Math.abs(gaze.eyeLeftPitch!) / 4,
    );
  }
});

describe.each(TURNS)('a head at %j', turn => {
  test('gives its pose', () => {
    for (const key of ['headPitch', 'headYaw', 'headRoll'] as const) {
      expectNear(reading(turn, key) - reading({}, key), turn[key] ?? 0, 4);
    }
  });

  test('reads as hardly any movement', () => {
    for (const pair of GRADED_PAIRS) {
      expect(reading(turn, `${pair}Left`)).toBeLessThan(0.2);
      expect(reading(turn, `${pair}Right`)).toBeLessThan(0.2);
    }
  });
});
