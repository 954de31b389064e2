import fc from 'fast-check';
import { safeFileName } from '../../../src/domain/formats/fileName';
import { readTake } from '../../../src/domain/formats/readTake';
import { csvLines } from '../../../src/domain/formats/write/columns';
import { analysisJson, recordingJson } from '../../../src/domain/formats/write/recordingJson';
import { summaryCsv } from '../../../src/domain/formats/write/summaryCsv';
import { CHANNEL_KEYS, FRAME_SIZE } from '../../../src/domain/frame';
import { LOCATION_COUNT } from '../../../src/domain/locations';
import type { Take } from '../../../src/domain/take';
import { newRecording } from '../../../src/services/database/takes';
import { SCRIPTED, hold, scriptedTake } from '../../standins/faceScript';
import { csvOf, patchyFace, tableIn, textOf } from '../../support/takeFiles';

const SEEDED = { seed: 6, numRuns: 15 };
const recordingOf = (take: Take) => ({
  ...newRecording(take, { subjectId: 's' }),
  subjectCode: 'P-001',
});
const jsonOf = (take: Take) => textOf(recordingJson(take, recordingOf(take)));
const read = (text: string) => readTake(Buffer.from(text), 'take');

const takes = fc
  .tuple(
    fc.nat(),
    fc.constantFrom(24, 30, 60, 120),
    fc.subarray([...CHANNEL_KEYS], { maxLength: 30 }),
  )
  .map(([seed, rateHz, unmeasured]) => {
    const face = patchyFace(seed);
    const unseen = Object.fromEntries(unmeasured.map(key => [key, 0]));
    const seen = (tMs: number) => {
      const pose = face(tMs + (seed % 2) * 500);
      return pose && { ...pose, ...unseen };
    };
    return scriptedTake(seen, 1000, { rateHz, tracker: { ...SCRIPTED, unmeasured } });
  });

test('a CSV gives its take back to four decimals, and then itself exactly', () => {
  fc.assert(
    fc.property(takes, take => {
      const csv = csvOf(take);
      const back = read(csv).take;
      const tolerance = (at: number) => (at % FRAME_SIZE < LOCATION_COUNT ? 0.0000501 : 0.00501);
      expect(
        take.data.findIndex((value, at) => !(Math.abs(value - back.data[at]) < tolerance(at))),
      ).toBe(-1);
      expect(back.tracker.unmeasured).toEqual(take.tracker.unmeasured);
      expect(csvOf(back)).toBe(csv);
    }),
    SEEDED,
  );
});

test('a JSON file gives its take and its analysis back exactly', () => {
  fc.assert(
    fc.property(takes, take => {
      const json = jsonOf(take);
      const { frames, ...analysis } = JSON.parse(json);
      const back = read(json);
      expect(frames).toHaveLength(take.frameCount);
      expect(take.data.findIndex((value, at) => value !== back.take.data[at])).toBe(-1);
      expect(JSON.parse(analysisJson(back.take, back.labels))).toEqual(analysis);
    }),
    SEEDED,
  );
});

describe('a weak right smile on a tracker with coupled brows and no tongue', () => {
  const take = scriptedTake(
    tMs => {
      const level = hold(tMs % 2000, 500, 1200);
      const blink = hold(tMs, 1600, 1700, 80);
      const brows = { browOuterUpLeft: level, browOuterUpRight: level };
      return tMs === 0
        ? null
        : {
            ...brows,
            mouthSmileLeft: 0.8 * level,
            mouthSmileRight: 0.4 * level,
            eyeBlinkLeft: blink,
            headYaw: -0.001,
          };
    },
    4000,
    { tracker: { ...SCRIPTED, unmeasured: ['tongueOut'], coupled: ['browOuterUp'] } },
  );

  test('its frames CSV leaves untracked and unmeasured cells empty', () => {
    const [header, lost, first] = csvOf(take).split('\n');
    expect(header).toBe(`index,tMs,tracked,${CHANNEL_KEYS}`);
    expect(lost).toBe(`0,0,0${','.repeat(59)}`);
    expect(first).toBe(`1,17,1${',0.0000'.repeat(51)},${',0.00'.repeat(7)}`);
  });

  test('its JSON holds the measures, with null for what cannot be taken', () => {
    expect(JSON.parse(jsonOf(take))).toMatchObject({
      format: 'mimetry-recording',
      version: 1,
      recording: { frameCount: 240, trackedCount: 239, sampleRateHz: 60, sidesChecked: false },
      tracker: { id: 'scripted' },
      locations: {
        mouthSmileLeft: { max: 0.8, movementBalance: 0.5, weakerSide: 'right', coupled: false },
        browOuterUpRight: { movementBalance: 1, weakerSide: null, coupled: true },
        noseSneerLeft: { movementBalance: null, balanceReason: 'tooLittleMovement' },
        jawOpen: { symmetryIndex: null },
        tongueOut: null,
      },
      blinks: { left: { count: 1 }, right: { count: 0, medianDepth: null } },
      gaze: { left: { up: 0 } },
      repetitions: { mouthSmileRight: { count: 2, each: [{ size: 0.4 }, { size: 0.4 }] } },
    });
  });

  test('its summary CSV has a row for each location', () => {
    const rows = tableIn(summaryCsv(take, recordingOf(take)));
    expect(rows).toHaveLength(52);
    expect(rows[44]).toMatchObject({
      location: 'mouthSmileRight',
      side: 'right',
      max: '0.4',
      movementBalance: '0.5',
      sidesChecked: 'FALSE',
    });
    expect(rows[3]).toMatchObject({ location: 'browOuterUpLeft', coupled: 'TRUE' });
    expect(rows[51]).toMatchObject({ location: 'tongueOut', max: '', reason: 'notMeasured' });
  });

  test.each<[string, (json: string) => string]>([
    ['The JSON is damaged or cut off', json => json.slice(0, -100)],
    ['A newer Mimetry wrote this file', json => json.replace('"version": 1', '"version": 2')],
    ['This is not a recording exported by Mimetry', () => '{"name": "other"}'],
    ['The file holds a summary, but no frames', () => analysisJson(take, {})],
    [
      'frame 1: browDownLeft is not a number from 0 to 1',
      json => json.replace('"values":[0,', '"values":[7,'),
    ],
    [
      'frame 1: A tracked frame needs 52 values',
      json => json.replace('"values":[0,', '"values":['),
    ],
    ['frame 2: The time goes backwards', json => json.replace('"tMs":33', '"tMs":3')],
  ])('its JSON, spoilt: %s', (message, spoil) => {
    expect(() => read(spoil(jsonOf(take)))).toThrow(message);
  });
});

test('no text starts a formula, and negative numbers stay numbers', () => {
  expect(csvLines([['=1+1', '+1', '-x', '@a', ' =1', '=1\n+1', 'a=1', -15]])).toBe(
    `"'=1+1","'+1","'-x","'@a","' =1","'=1\n+1",a=1,-15\n`,
  );
});

test('a file name is never a path, whatever the text', () => {
  expect(safeFileName(['../x', 'Zoë, "B"', null, new Date(2027, 0, 7, 9, 41)], 'csv')).toBe(
    'x_Zoe-B_2027-01-07-094100.csv',
  );
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), fc.string(), (a, b) => {
      expect(safeFileName([a, b], 'csv')).toMatch(/^[A-Za-z0-9][\w-]{0,100}\.csv$/);
    }),
    { seed: 6 },
  );
});
