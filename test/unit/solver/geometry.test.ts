import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CHANNEL, TRACKED, newFrame } from '../../../src/domain/frame';
import { LOCATIONS, LOCATION_COUNT } from '../../../src/domain/locations';
import { median } from '../../../src/domain/measures/statistics';
import { restGeometry, restOf } from '../../../src/domain/solver/restingFace';
import type { Sighting } from '../../../src/domain/solver/sighting';
import { createSolver } from '../../../src/domain/solver/solver';
import { SEEN_AVATARS } from '../../support/avatarScores';
import { sided } from '../../support/studio/poses';

const [seen] = SEEN_AVATARS;
const smile = seen(sided('mouthSmile', 1, 0.5));

function solved(sighting: Sighting, rest = seen({})) {
  const frame = newFrame();
  createSolver(restOf(rest), 'faceMesh')(sighting, frame);
  return frame;
}

const altered = (sighting: Sighting, change: (value: number, at: number) => number) => ({
  ...sighting,
  landmarks: Array.from(sighting.landmarks, change),
});

test('the face’s place and size, and the picture’s shape, change nothing', () => {
  const wide = { width: smile.width * 3, height: smile.height };
  const moved = altered(
    { ...smile, ...wide },
    (value, at) => 0.1 + value * (at % 3 === 1 ? 0.6 : 0.2),
  );
  expect([...solved(moved)]).toEqual(Array.from(solved(smile), value => expect.closeTo(value, 4)));
});

test('a smile beyond full scale still shows its weaker side', () => {
  const rest = seen({}).landmarks;
  const [usual, huge] = [
    smile,
    altered(smile, (value, at) => rest[at] + 2 * (value - rest[at])),
  ].map(each => solved(each));
  expect(huge[CHANNEL.mouthSmileLeft]).toBe(1);
  expect(huge[CHANNEL.mouthSmileRight]).toBeCloseTo(
    usual[CHANNEL.mouthSmileRight] / usual[CHANNEL.mouthSmileLeft],
    1,
  );
});

test.each([NaN, Infinity, 0])('landmarks that are all %d give an untracked frame', value => {
  expect(solved(altered(smile, () => value))).toEqual(newFrame());
});

test('blend shapes give the lips’ roll but never a side, and a source’s pose is kept', () => {
  const scores = (value: number) => new Array(LOCATION_COUNT).fill(value);
  const blendShapes = scores(0.1);
  // Face Landmarker's own places for mouthRollLower and mouthSmileRight.
  blendShapes[40] = blendShapes[45] = 0.9;
  const headPose = { pitch: 1, yaw: 2, roll: 3 };
  const frame = solved(
    { ...seen({}), blendShapes, headPose },
    { ...seen({}), blendShapes: scores(0.1) },
  );
  expect(LOCATIONS.filter(({ index }) => frame[index] > 0.01)).toMatchObject([
    { key: 'mouthRollLower' },
  ]);
  expect([...frame.subarray(CHANNEL.headPitch, CHANNEL.headRoll + 1), frame[TRACKED]]).toEqual([
    1, 2, 3, 1,
  ]);
});

test.each([
  ['mouthCornerDropMm', 'mouthFrown', 3],
  ['lidGapMm', 'eyeWide', 1],
  ['browHeightMm', 'browOuterUp', 3],
] as const)('a resting difference is kept in %s', (measure, pair, atLeastMm) => {
  const leftMore = (left: number, right: number) =>
    median(
      SEEN_AVATARS.map(
        avatar => restGeometry(restOf(avatar(sided(pair, left, right))))[measure],
      ).map(sides => sides.left - sides.right),
    );
  expect(leftMore(1, 0)).toBeGreaterThan(atLeastMm);
  expect(leftMore(0, 1)).toBeLessThan(-atLeastMm);
  expect(Math.abs(leftMore(0, 0))).toBeLessThan(1);
});

test('the solve command prints every location of every pose, or the cause', () => {
  const folder = mkdtempSync(join(tmpdir(), 'mimetry-'));
  const run = (cases: unknown) => {
    writeFileSync(join(folder, 'cases.json'), JSON.stringify(cases));
    return spawnSync('npm', ['run', '-s', 'solve', '--', join(folder, 'cases.json')], {
      encoding: 'utf8',
    });
  };
  const [rest, pose] = [seen({}), smile].map(each => altered(each, value => value || 0));
  const good = run([{ width: rest.width, height: rest.height, rest, poses: [pose] }]);
  const bad = run([{ width: 1, height: 1, rest, poses: [{ landmarks: [1] }] }]);
  rmSync(folder, { recursive: true });

  const [[values]] = JSON.parse(good.stdout);
  expect(Object.keys(values)).toEqual(LOCATIONS.map(({ key }) => key));
  expect(values.mouthSmileLeft).toBeCloseTo(solved(smile)[CHANNEL.mouthSmileLeft], 3);
  expect(values.tongueOut).toBeNull();
  expect(bad).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('poses[0].landmarks'),
  });
});
