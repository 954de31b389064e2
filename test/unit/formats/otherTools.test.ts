import { readFileSync } from 'node:fs';
import type { ReadOptions } from '../../../src/domain/formats/read/options';
import { readTake } from '../../../src/domain/formats/readTake';
import { analysisJson } from '../../../src/domain/formats/write/recordingJson';
import { CHANNEL_KEYS, TRACKED } from '../../../src/domain/frame';
import { LOCATIONS } from '../../../src/domain/locations';
import { frameAt, indexAtTime, timeAt, type Take } from '../../../src/domain/take';
import { liveLinkCsv } from '../../support/takeFiles';
import { hasTestData, testDataPath } from '../../support/testData';

const read = (text: string, options?: ReadOptions) =>
  readTake(Buffer.from(text), 'take.csv', options).take;
const timesOf = (take: Take) =>
  Array.from({ length: take.frameCount }, (_, at) => timeAt(take, at));
const poseAt = (take: Take, index = 0) =>
  Object.fromEntries(CHANNEL_KEYS.map((key, at) => [key, +frameAt(take, index)[at].toFixed(2)]));
const reversed = (csv: string) => csv.replace(/.+/g, line => `${line.split(',').reverse()}`);

describe('Live Link Face', () => {
  const TIMES = ['10:00:00:00.000', '10:00:00:01.000'];
  const VALUES = {
    mouthSmileLeft: 0.8,
    jawLeft: 0.3,
    LeftEyeYaw: 0.1,
    LeftEyePitch: 0.2,
    HeadPitch: 0.3,
  };
  const SMILES = {
    newer: { mouthSmileLeft: 0.8, mouthSmileRight: 0 },
    older: { mouthSmileLeft: 0, mouthSmileRight: 0.8 },
  };

  test.each(['newer', 'older'] as const)(
    'the %s header is read onto the subject’s sides',
    header => {
      const csv = liveLinkCsv(header, TIMES, VALUES);
      const take = read(csv);
      expect(poseAt(take)).toMatchObject({
        ...SMILES[header],
        jawLeft: 0,
        jawRight: 0.3,
        eyeRightYaw: -5.73,
        eyeRightPitch: 11.46,
        eyeLeftYaw: 0,
        headPitch: -17.19,
      });
      expect(take.tracker.coupled).toEqual(['browOuterUp', 'eyeWide']);
      expect(read(csv.toLowerCase())).toEqual(take);
      expect(read(reversed(csv))).toEqual(take);
      expect(read(csv.replace('Timecode,BlendShapeCount', 'time,other'))).toEqual(take);

      const unclear = reversed(csv).toUpperCase();
      expect(() => read(unclear)).toThrow(expect.objectContaining({ question: 'liveLinkHeader' }));
      expect(read(unclear, { liveLinkHeader: header })).toEqual(take);
    },
  );

  test('the user’s swap turns the whole face round', () => {
    const take = read(liveLinkCsv('newer', TIMES, VALUES), { swapSides: true });
    expect(poseAt(take)).toMatchObject({ ...SMILES.older, jawLeft: 0.3, eyeLeftYaw: 5.73 });
  });

  test.each([
    [['99:59:59:58.500', '100:00:00:00.500', '100:00:00:13.500']],
    [['23:59:59:58.500', '00:00:00:00.500', '00:00:00:13.500']],
  ])('timecodes count sixtieths across the hour: %s', times => {
    expect(timesOf(read(liveLinkCsv('newer', times)))).toEqual([0, 33, 250]);
  });

  test('a two-cell row is a lost face, at the end too', () => {
    const take = read(
      `${liveLinkCsv('newer', TIMES).replace(/(00\.000),61.*/, '$1,0')}10:00:00:02.000,0`,
    );
    expect([0, 1, 2].map(index => frameAt(take, index)[TRACKED])).toEqual([0, 1, 0]);
  });

  test('stray values are clamped, and head angles that are all 0 are not measured', () => {
    const take = read(
      liveLinkCsv('newer', TIMES, { jawOpen: 1.04, cheekPuff: -0.02, tongueOut: '6.4E-01' }),
    );
    expect(poseAt(take)).toMatchObject({ jawOpen: 1, cheekPuff: 0, tongueOut: 0.64 });
    expect(take.tracker.unmeasured).toEqual(['headPitch', 'headYaw', 'headRoll']);
  });
});

test('raw ARKit spellings are mirrored, and a missing column changes sides with them', () => {
  const take = read('tMs,eyeBlink_L,eyeBlink_R,mouthSmile_L\n0,0.9,0.1,0.5\n');
  expect(poseAt(take)).toMatchObject({
    eyeBlinkRight: 0.9,
    eyeBlinkLeft: 0.1,
    mouthSmileRight: 0.5,
  });
  expect(take.tracker.unmeasured).toContain('mouthSmileLeft');
  expect(take.tracker.unmeasured).not.toContain('mouthSmileRight');
});

test('MediaPipe’s blind columns are not measured, but a still side or a still smile is', () => {
  const keys = LOCATIONS.slice(0, -1).map(({ key }) => key);
  const cells = keys.map(key => (key === 'noseSneerLeft' ? 0.4 : 0.001));
  const { tracker } = read(`timestamp_ms,_neutral,${keys}\n0,0,${cells}\n33,0,${cells}\n`);
  expect(tracker.unmeasured.slice(0, -7)).toEqual([
    'cheekPuff',
    'cheekSquintLeft',
    'cheekSquintRight',
    'jawForward',
    'tongueOut',
  ]);
});

(hasTestData ? describe : describe.skip)('real takes', () => {
  const real = (name: string) =>
    readTake(readFileSync(testDataPath('recordings', `${name}.csv`)), name).take;
  const near = (value: number | null) => (value === null ? null : expect.closeTo(value, 3));

  test.each([
    ['range-of-motion', 3809, 126983, [0.893, 0.907, 0.927, 0.916, 0.961, 0.82]],
    ['short-take', 328, 5453, [0.608, 0.523, 0.832, 0.841, 0.998, 1]],
    ['neutral-old-header', 380, 6371, [0.045, 0.04, 0.288, null, 0.997, null]],
    ['resaved-old-header', 1188, 20096, [0.931, 0.93, 0.746, 0.948, 0.961, 0.827]],
  ])('%s agrees with a separate implementation', (name, frameCount, durationMs, figures) => {
    const { recording, locations } = JSON.parse(analysisJson(real(name), {}));
    const { mouthSmileLeft: smile, mouthSmileRight, eyeBlinkLeft: blink } = locations;
    expect(recording).toMatchObject({ frameCount, durationMs });
    expect([
      smile.max,
      mouthSmileRight.max,
      smile.symmetryIndex,
      smile.movementBalance,
      blink.symmetryIndex,
      blink.movementBalance,
    ]).toEqual(figures.map(near));
  });

  test('winks close the correct eye', () => {
    const take = real('range-of-motion');
    const closed = [86700, 88600, 89700, 90800].map(tMs => {
      const { eyeBlinkLeft, eyeBlinkRight } = poseAt(take, indexAtTime(take, tMs));
      return eyeBlinkLeft > eyeBlinkRight ? 'left' : 'right';
    });
    expect(closed).toEqual(['right', 'right', 'left', 'left']);
  });

  test('a MediaPipe take has its times in seconds and its dead columns left out', () => {
    const { recording, locations } = JSON.parse(analysisJson(real('mediapipe-expressions'), {}));
    expect(recording).toMatchObject({ frameCount: 2802, durationMs: 63360 });
    expect(locations).toMatchObject({ noseSneerLeft: null, cheekPuff: null, tongueOut: null });
  });
});
