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

const retitled = (csv: string, change: (initial: string) => string) =>
  csv.replace(/.+/, header => header.replace(/\b\w/g, change));
const camelCased = (csv: string) => retitled(csv, initial => initial.toLowerCase());
const pascalCased = (csv: string) => retitled(csv, initial => initial.toUpperCase());

function withColumns(csv: string, titles: string[]) {
  const names = csv.split(/\r?\n/)[0].toLowerCase().split(',');
  const places = titles.map(title => names.indexOf(title.toLowerCase()));
  return csv.replace(/.+/g, line => `${places.map(at => line.split(',')[at])}`);
}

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
      expect(read(csv.replace('Timecode,BlendShapeCount', 'time,other'))).toEqual(take);
    },
  );

  describe.each([
    ['newer', 'older', camelCased],
    ['older', 'newer', pascalCased],
  ] as const)('an edited %s header', (header, other, inOtherCase) => {
    const ASKS = expect.objectContaining({ question: 'liveLinkHeader' });
    const inOtherOrder = (csv: string) =>
      withColumns(csv, liveLinkCsv(other, []).trim().split(','));
    const glance = {
      mouthSmileLeft: 0.8,
      eyeLookOutLeft: 0.5,
      eyeLookInRight: 0.5,
      LeftEyeYaw: header === 'older' ? 0.3 : -0.3,
      RightEyeYaw: header === 'older' ? 0.3 : -0.3,
    };
    const [telling, silent] = [glance, VALUES].map(values => liveLinkCsv(header, TIMES, values));

    test.each<[string, (csv: string) => string]>([
      ['reordered', reversed],
      ['in lower case', csv => csv.toLowerCase()],
      ['in the other header’s case', inOtherCase],
      ['in the other header’s order', inOtherOrder],
      ['reordered, and in the other’s case', csv => inOtherCase(reversed(csv))],
      ['in capitals, and in the other’s order', csv => inOtherOrder(csv).toUpperCase()],
    ])('%s: the eyes settle the sides, or else the user does', (_, edit) => {
      expect(read(edit(telling))).toEqual(read(telling));
      expect(() => read(edit(silent))).toThrow(ASKS);
      expect(read(edit(silent), { liveLinkHeader: header })).toEqual(read(silent));
    });

    test('that passes for the other is asked about when the eyes contradict it', () => {
      const disguised = inOtherOrder(telling).replace(/.+\n/, liveLinkCsv(other, []));
      expect(() => read(disguised)).toThrow(ASKS);
      expect(read(disguised, { liveLinkHeader: header })).toEqual(read(telling));
    });

    test('cut down to one pair is still known by its timecodes', () => {
      const cut = withColumns(silent, ['Timecode', 'mouthSmileLeft', 'mouthSmileRight']);
      expect(() => read(cut)).toThrow(ASKS);
      expect(poseAt(read(cut, { liveLinkHeader: header }))).toMatchObject(SMILES[header]);
    });
  });

  test('the older header’s locations alone are still mirrored', () => {
    const csv = liveLinkCsv('older', TIMES, VALUES);
    const take = read(withColumns(csv, csv.split(',').slice(2, 54)), { rateHz: 60 });
    expect(poseAt(take)).toMatchObject(SMILES.older);
  });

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

test('any raw ARKit pair is mirrored, whichever columns were kept', () => {
  const take = read('tMs,noseSneer_L,noseSneer_R\n0,0.9,0.1\n');
  expect(poseAt(take)).toMatchObject({ noseSneerRight: 0.9, noseSneerLeft: 0.1 });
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

  test.each([
    ['range-of-motion', camelCased],
    ['short-take', camelCased],
    ['neutral-old-header', pascalCased],
    ['resaved-old-header', pascalCased],
  ])('%s keeps its sides in the other header’s case', (name, recased) => {
    const csv = readFileSync(testDataPath('recordings', `${name}.csv`), 'utf8');
    expect(poseAt(read(recased(csv)), 300)).toEqual(poseAt(real(name), 300));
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
