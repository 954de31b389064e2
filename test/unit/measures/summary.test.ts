import fc from 'fast-check';
import { CHANNEL, TRACKED, T_MS } from '../../../src/domain/frame';
import { LOCATIONS, PAIRS, otherSide } from '../../../src/domain/locations';
import { median, percentile } from '../../../src/domain/measures/statistics';
import { summariseTake } from '../../../src/domain/measures/summary';
import { frameAt, type Take } from '../../../src/domain/take';
import { SCRIPTED, hold, scriptedTake, seededRandom } from '../../standins/faceScript';
import { mirrored } from './mirrored';

const sorted = (values: number[]) => [...values].sort((a, b) => a - b);
const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
const near = (value: number) => expect.closeTo(value, 9);

/** Coarse values make ties, and small ones put pairs on either side of "too little movement". */
const takes = fc
  .record({
    seed: fc.nat(),
    frames: fc.integer({ min: 1, max: 80 }),
    lost: fc.constantFrom(0, 0.3),
    levels: fc.constantFrom(3, 1000),
  })
  .map(({ seed, frames, lost, levels }) => {
    const random = seededRandom(seed);
    const sizes = LOCATIONS.map(() => random() ** 2);
    const value = (index: number) => (sizes[index] * Math.round(random() * levels)) / levels;
    const pose = () => Object.fromEntries(LOCATIONS.map(({ key, index }) => [key, value(index)]));
    return scriptedTake(tMs => (tMs > 0 && random() < lost ? null : pose()), (frames * 1000) / 60);
  });

function column(take: Take, at: number) {
  const frames = Array.from({ length: take.frameCount }, (_, index) => frameAt(take, index));
  return frames.filter(frame => frame[TRACKED]).map(frame => frame[at]);
}

function plainBalance(left: number[], right: number[]) {
  const [a, b] = [left, right].map(values => {
    const rest = sorted(values)[Math.floor(0.1 * (values.length - 1))];
    return values.map(value => Math.max(0, value - rest));
  });
  const active = a.map((value, at) => [value, b[at]]).filter(both => Math.max(...both) >= 0.15);
  if (active.length < 3) {
    return { balance: 'tooLittleMovement', weakerSide: null };
  }
  const [l, r] = [0, 1].map(side => sum(active.map(both => both[side])));
  return {
    balance: near(
      sum(active.map(both => Math.min(...both))) / sum(active.map(both => Math.max(...both))),
    ),
    weakerSide: l < 0.8 * r ? 'left' : r < 0.8 * l ? 'right' : null,
  };
}

test('percentile and median agree with sorting, and leave their input alone', () => {
  const lists = fc.array(fc.integer({ min: -9, max: 9 }), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  const agrees = fc.property(lists, fc.nat(100), (values, percent) => {
    const [before, inOrder, last] = [[...values], sorted(values), values.length - 1];
    expect(percentile(values, percent / 100)).toBe(inOrder[Math.floor((percent / 100) * last)]);
    expect(median(values)).toBe((inOrder[Math.floor(last / 2)] + inOrder[Math.ceil(last / 2)]) / 2);
    expect(values).toEqual(before);
  });
  fc.assert(agrees, { seed: 1, numRuns: 300 });
});

test('the summary agrees with a plain reading of the definitions', () => {
  const agrees = fc.property(takes, take => {
    const { locations, pairs } = summariseTake(take);
    const times = column(take, T_MS);
    expect(locations).toEqual(
      LOCATIONS.map(({ index }) => {
        const values = column(take, index);
        const [min, max] = [Math.min(...values), Math.max(...values)];
        const mean = near(sum(values) / values.length);
        return { min, max, mean, range: max - min, peakTMs: times[values.indexOf(max)] };
      }),
    );
    for (const pair of PAIRS) {
      const [left, right] = [column(take, pair.left), column(take, pair.right)];
      const indices = left.map(
        (l, at) => 1 - Math.abs(l - right[at]) / Math.max(l, right[at], 0.01),
      );
      expect(pairs[pair.key]).toMatchObject({
        symmetryIndex: near(sum(indices) / indices.length),
        ...(pair.kind === 'gaze' ? { balance: 'notApplicable' } : plainBalance(left, right)),
      });
    }
  });
  fc.assert(agrees, { seed: 2, numRuns: 40 });
});

test('swapping the sides swaps the summary exactly', () => {
  const swaps = fc.property(takes, take => {
    const swapped = summariseTake(mirrored(take)).pairs;
    const expected = Object.values(summariseTake(take).pairs).map(pair => ({
      ...pair,
      left: pair.right,
      right: pair.left,
      weakerSide: pair.weakerSide && otherSide(pair.weakerSide),
    }));
    expect(Object.values(swapped)).toEqual(expected);
  });
  fc.assert(swaps, { seed: 3, numRuns: 40 });
});

test('a held uneven smile has an index, but no balance and no weaker side', () => {
  const take = scriptedTake(() => ({ mouthSmileLeft: 0.8, mouthSmileRight: 0.4 }), 1000);
  expect(summariseTake(take).pairs.mouthSmile).toMatchObject({
    symmetryIndex: 0.5,
    balance: 'tooLittleMovement',
    weakerSide: null,
  });
});

test('more rest changes the index and not the balance', () => {
  const smile = (tMs: number) => ({
    mouthSmileLeft: 0.8 * hold(tMs, 500, 2000),
    mouthSmileRight: 0.4 * hold(tMs, 500, 2000),
  });
  const [brief, long] = [3000, 12000].map(
    ms => summariseTake(scriptedTake(smile, ms)).pairs.mouthSmile,
  );
  expect([brief.balance, long.balance, long.weakerSide]).toEqual([0.5, 0.5, 'right']);
  expect(Number(long.symmetryIndex) - Number(brief.symmetryIndex)).toBeGreaterThan(0.2);
});

test('what cannot be measured gives its reason', () => {
  const tracker = { ...SCRIPTED, unmeasured: ['tongueOut' as const, 'noseSneerLeft' as const] };
  const partial = summariseTake(scriptedTake(() => ({}), 1000, { tracker }));
  expect(partial.locations[CHANNEL.tongueOut]).toBe('notMeasured');
  expect(partial.pairs.noseSneer).toMatchObject({
    symmetryIndex: 'notMeasured',
    balance: 'notMeasured',
    right: { max: 0 },
  });
  const lost = summariseTake(scriptedTake(() => null, 1000));
  expect(new Set([...lost.locations, lost.pairs.mouthSmile.balance])).toEqual(
    new Set(['faceLost']),
  );
});

test.each([
  [0.7, { coupled: true, weakerSide: null }],
  [0.3, { coupled: false, weakerSide: 'right' }],
])('a coupled pair at 0.7 and %d is flagged only when it is even', (right, expected) => {
  const brows = (tMs: number) =>
    tMs < 500 ? {} : { browOuterUpLeft: 0.7, browOuterUpRight: right };
  const take = scriptedTake(brows, 1000, { tracker: { ...SCRIPTED, coupled: ['browOuterUp'] } });
  expect(summariseTake(take).pairs.browOuterUp).toMatchObject(expected);
});
