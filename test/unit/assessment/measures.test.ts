import { measureExpression } from '../../../src/domain/assessment/measureExpression';
import { measureRest } from '../../../src/domain/assessment/measureRest';
import { PROTOCOL } from '../../../src/domain/assessment/protocol';
import { readExpressions } from '../../../src/domain/assessment/reading';
import {
  describeLag,
  describeMovement,
  describeSynkinesis,
  leadText,
} from '../../../src/domain/assessment/wording';
import { EXPRESSIONS, type Expression } from '../../../src/domain/expressions';
import { SIDES, otherSide, type Side } from '../../../src/domain/locations';
import type { TrackerProfile } from '../../../src/domain/take';
import type { AffectedSide } from '../../../src/types/model/subject';
import { SCRIPTED, hold, scriptedTake, seededRandom } from '../../standins/faceScript';
import {
  FULL_MOVEMENT,
  FULL_PUCKER,
  FULL_PULL,
  assessmentTakes,
  type Traits,
} from '../../standins/scriptedPerson';

const PAIRED = ['forehead', 'eyeClosure', 'smile', 'snarl'] as const;
const CASES = 6;

interface Options {
  only?: readonly Expression[];
  tracker?: TrackerProfile;
  rateHz?: number;
}

function measure(traits: Traits, { only = EXPRESSIONS, ...options }: Options = {}) {
  const steps = PROTOCOL.filter(({ step }) => only.includes(step as Expression));
  return assessmentTakes(traits, options, steps).map(({ step, cues, take }) =>
    measureExpression(take, step as Expression, cues),
  );
}

function assess(traits: Traits, affected: AffectedSide, options: Options = {}) {
  return readExpressions(measure(traits, options), affected, options.tracker ?? SCRIPTED)
    .expressions;
}

function expectNear(figure: unknown, truth: number, within = 0.03) {
  expect(figure).toBeGreaterThanOrEqual(truth - within);
  expect(figure).toBeLessThanOrEqual(truth + within);
}

const towardsLeft = (side: Side) => (side === 'left' ? 1 : -1);

describe.each(SIDES)('with the %s side affected', side => {
  const other = otherSide(side);
  const seeds = Array.from({ length: CASES }, (_, at) => 2 * at + (side === 'left' ? 1 : 2));
  const lifelike = { noise: 0.008, lateMs: 900, dropouts: true };

  test.each(seeds)('seeded case %i is measured truly', seed => {
    const random = seededRandom(seed);
    const truth = {
      strength: 0.25 + 0.7 * random(),
      lagMs: 200 * random(),
      synkinesis: 0.3 * random(),
    };
    const rateHz = seed % 3 === 0 ? 30 : 60;
    const results = assess({ ...lifelike, seed, [side]: truth }, side, { rateHz });
    for (const expression of PAIRED) {
      expectNear(results[expression].ratio, truth.strength);
    }
    // Now and then a dropout or a blink hides all three of an expression's starts.
    const lags = PAIRED.map(each => results[each].leftLagMs).filter(lag => lag !== 'unclearStart');
    expect(lags.length).toBeGreaterThanOrEqual(3);
    lags.forEach(lag => expectNear(lag, towardsLeft(side) * truth.lagMs, 1000 / rateHz));
    for (const expression of EXPRESSIONS) {
      expect(results[expression].repetitions).toBe(3);
      expectNear(results[expression].synkinesis, truth.synkinesis);
    }
    expectNear(results.pucker.size, (FULL_PUCKER * (1 + truth.strength)) / 2);
    expectNear(results.pucker.leftPull, towardsLeft(other) * FULL_PULL * (1 - truth.strength));
  });

  test('a healthy face whose eyes narrow as it smiles has no excess', () => {
    const results = assess({ ...lifelike, seed: seeds[0] }, side);
    expectNear(results.smile.watched[1].excursion[side], FULL_MOVEMENT.smile.eyeSquint);
    for (const expression of EXPRESSIONS) {
      expect(describeSynkinesis(results[expression])).toBe(
        'Excess under 0.03 in the locations watched.',
      );
    }
    // A smoothstep over 350 ms peaks at 1.5 times its mean speed.
    expectNear(results.smile.peakSpeedPerS[side], (1.5 * 0.75) / 0.35, 0.3);
  });

  test('a resting droop is not taken for weakness, and shows at rest', () => {
    const traits = {
      [side]: { rest: { mouthSmile: 0.02, mouthFrown: 0.3 } },
      [other]: { rest: { mouthSmile: 0.2 } },
    };
    expectNear(assess(traits, side, { only: ['smile'] }).smile.ratio, 1);
    const [{ take }] = assessmentTakes(traits, {}, PROTOCOL.slice(0, 1));
    const frown = measureRest(take, null).find(level => level.key === 'mouthFrown')!;
    expectNear(frown[side], 0.3);
    expectNear(frown[other], 0);
  });

  test('a narrow eye that shuts leads with equal levels', () => {
    const narrow = { rest: { eyeBlink: 0.48 }, strength: 0.5 };
    const { eyeClosure } = assess({ noise: 0, [side]: narrow }, side, { only: ['eyeClosure'] });
    expect(leadText(eyeClosure)).toBe('reached left 0.92, right 0.92');
    expect(describeMovement(eyeClosure)).toMatch(/^Level reached/);
  });

  test('a wide eye that does not shut shows it, though it travels as far', () => {
    const { eyeClosure } = assess(
      {
        [side]: { rest: { eyeBlink: 0.02, eyeWide: 0.4 }, strength: 0.7 },
        [other]: { rest: { eyeBlink: 0.3 }, strength: 0.7 },
      },
      side,
      { only: ['eyeClosure'] },
    );
    expectNear(eyeClosure.reached[side], 0.64);
    expectNear(eyeClosure.reached[other], 0.92);
    expect(leadText(eyeClosure)).not.toContain('%');
  });

  test('a weak smile with an equal squint has an excess', () => {
    const unearned = 0.6 * FULL_MOVEMENT.smile.eyeSquint;
    const { smile } = assess({ [side]: { strength: 0.4, synkinesis: unearned } }, side, {
      only: ['smile'],
    });
    const { excursion } = smile.watched[1];
    expectNear(excursion.left, excursion.right);
    expectNear(smile.synkinesis, unearned);
    expect(describeSynkinesis(smile)).toContain(`on the ${side} (eye, narrowed)`);
  });

  test('two weak sides show their small excursions beside the ratio', () => {
    const weak = { noise: 0, left: { strength: 0.32 }, right: { strength: 0.32 } };
    expect(describeMovement(assess(weak, side, { only: ['smile'] }).smile)).toBe(
      `Excursion: left 0.24, right 0.24. The affected ${side} side moved 100% as far as the ${other}.`,
    );
    const weaker = { left: { strength: 0.15 }, right: { strength: 0.15 } };
    expect(assess(weaker, side, { only: ['smile'] }).smile.ratio).toBe('tooLittleMovement');
  });

  test('a side that cannot move has a ratio near 0, and no speed or lag', () => {
    const { smile } = assess({ [side]: { strength: 0 } }, side, { only: ['smile'] });
    expectNear(smile.ratio, 0);
    expect(smile.peakSpeedPerS[side]).toBe('tooLittleMovement');
    expect(describeLag(smile)).toBe('Onset not compared: too little movement.');
  });

  test.each([0.5, { smile: 0.3 }])(
    'the side entered wrongly is questioned (strength %j)',
    strength => {
      const measures = measure({ [side]: { strength } }, { only: PAIRED });
      expect(readExpressions(measures, side, SCRIPTED).sideInDoubt).toBe(false);
      const wrong = readExpressions(measures, other, SCRIPTED);
      expect(wrong.sideInDoubt).toBe(true);
      expect(wrong.expressions.smile).toMatchObject({
        ratio: 'sideInDoubt',
        synkinesis: 'sideInDoubt',
      });
      expect(
        readExpressions(measures, other, SCRIPTED, other).expressions.smile.ratio,
      ).toBeGreaterThan(1.9);
    },
  );

  test.each(['both', 'unknown'] as const)(
    'entered as %s, it is named as the weaker, without an excess',
    entered => {
      const { smile } = assess({ [side]: { strength: 0.5, synkinesis: 0.2 } }, entered, {
        only: ['smile'],
      });
      expectNear(smile.ratio, 0.5);
      expect(describeMovement(smile)).toContain(`The weaker ${side} side`);
      expect(smile.synkinesis).toBe('noAffectedSide');
      expectNear(smile.watched[1].excursion[side], 0.32);
    },
  );
});

describe('what cannot be measured gives its reason', () => {
  const { cues, durationMs } = PROTOCOL[3];
  const smiling = (level: number) => ({ mouthSmileLeft: level, mouthSmileRight: level / 2 });

  test('a coupled pair hides an even result, but not a clear difference', () => {
    const options: Options = {
      tracker: { ...SCRIPTED, coupled: ['browOuterUp'] },
      only: ['forehead'],
    };
    expect(assess({ left: { strength: 0.9 } }, 'left', options).forehead).toMatchObject({
      ratio: 'coupled',
      leftLagMs: 'coupled',
    });
    expectNear(assess({ left: { strength: 0.5 } }, 'left', options).forehead.ratio, 0.5);
  });

  test('locations that the tracker misses are left out', () => {
    const unmeasured = [
      'noseSneerLeft',
      'noseSneerRight',
      'eyeSquintLeft',
      'mouthLeft',
      'browOuterUpLeft',
    ] as const;
    const tracker = { ...SCRIPTED, unmeasured: [...unmeasured] };
    const results = assess({ left: { strength: 0.5 } }, 'left', {
      tracker,
      only: ['forehead', 'snarl', 'pucker'],
    });
    expectNear(results.snarl.ratio, 0.5);
    expect(results.snarl.watched.map(({ pair }) => pair)).toEqual(['eyeBlink']);
    expect(results.pucker.leftPull).toBe('notMeasured');
    expect(results.forehead.ratio).toBe('notMeasured');
    expect(results.smile).toMatchObject({ ratio: 'notRecorded', synkinesis: 'notRecorded' });
  });

  test('a take without a face', () => {
    const take = scriptedTake(() => null, durationMs);
    expect(measureExpression(take, 'smile', cues).withheld).toBe('faceLost');
    expect(measureRest(take, null)[0].left).toBe('faceLost');
  });

  test('a repetition lost to the tracker is not counted', () => {
    const take = scriptedTake(
      tMs =>
        tMs > 4500 && tMs < 8000
          ? null
          : smiling(Math.max(...cues.map(cue => 0.6 * hold(tMs, cue.startMs, cue.endMs)))),
      durationMs,
    );
    const { repetitions, excursion } = measureExpression(take, 'smile', cues);
    expect(repetitions).toBe(2);
    expectNear(excursion.left, 0.6, 0.001);
  });

  test('the peak is in the largest repetition, and the excursion is the median one', () => {
    const sizes = [0.4, 0.5, 0.9];
    const take = scriptedTake(
      tMs =>
        smiling(
          Math.max(...cues.map((cue, at) => sizes[at] * hold(tMs - 1000, cue.startMs, cue.endMs))),
        ),
      durationMs,
    );
    const { peakMs, excursion } = measureExpression(take, 'smile', cues);
    expectNear(peakMs, cues[2].startMs + 2150, 850);
    expectNear(excursion.left, 0.5, 0.001);
  });
});

test('a tracker that zeroes on the resting face gives rest from its geometry', () => {
  const sides = { left: 9, right: 11 };
  const geometry = { lidGapMm: sides, browHeightMm: sides, mouthCornerDropMm: sides };
  expect(
    measureRest(
      scriptedTake(() => ({}), 1000),
      geometry,
    )[0],
  ).toMatchObject({ unit: 'mm', ...sides });
});
