import fc from 'fast-check';
import { thinTrace } from '../../../src/domain/charts/thinning';
import { spacedOut, timeTicks } from '../../../src/domain/charts/ticks';
import { readAt, timelineOf, windowAt } from '../../../src/domain/charts/timeline';
import { dateRange, linesByTracker, widened } from '../../../src/domain/charts/trend';
import { CHANNEL, FRAME_SIZE } from '../../../src/domain/frame';
import { takeOf, type Take } from '../../../src/domain/take';
import { SCRIPTED, scriptedTake, seededRandom } from '../../standins/faceScript';

function line(take: Take, startMs = 0, endMs = Infinity) {
  const { traces, gaps } = timelineOf(take, [CHANNEL.jawOpen]);
  return { gaps, points: thinTrace(traces[0], gaps, { startMs, endMs }) };
}

describe('ten minutes with one-frame peaks and one-frame gaps', () => {
  const take = scriptedTake(
    tMs => (tMs % 50000 === 21000 ? null : { jawOpen: tMs % 5000 === 2500 ? 1 : 0.25 }),
    600000,
  );

  test('is drawn in 1,000 points with all of them', () => {
    const { points } = line(take);
    expect(points.length).toBeLessThanOrEqual(1000);
    expect(points.filter(point => point.y === 1)).toHaveLength(120);
    expect(points.filter(point => point.y === null)).toHaveLength(12);
  });

  test('shows every frame when zoomed in', () => {
    expect(line(take, 100000, 110000).points).toHaveLength(602);
  });
});

test('however often the face is lost, a line stays in budget and in order, and crosses no gap', () => {
  const holds = fc.property(
    fc.nat(),
    fc.constantFrom(0.002, 0.05, 0.5),
    fc.nat(30000),
    (seed, lost, startMs) => {
      const random = seededRandom(seed);
      const { points, gaps } = line(
        scriptedTake(() => (random() < lost ? null : { jawOpen: random() }), 60000),
        startMs,
      );
      const faults = points.slice(1).filter((point, before) => {
        const { x, y } = points[before];
        const joined = y !== null && point.y !== null;
        return (
          point.x <= x || (joined && gaps.some(gap => gap.startMs >= x && gap.endMs <= point.x))
        );
      });
      expect(faults).toEqual([]);
      expect(points.length).toBeLessThanOrEqual(1000);
    },
  );
  fc.assert(holds, { seed: 1, numRuns: 15 });
});

test('a missing second is a gap, with nothing to read in it', () => {
  const { data } = scriptedTake(() => ({ jawOpen: 0.5 }), 3000);
  const kept = Float32Array.from([
    ...data.subarray(0, 60 * FRAME_SIZE),
    ...data.subarray(120 * FRAME_SIZE),
  ]);
  const timeline = timelineOf(takeOf(kept, SCRIPTED), [CHANNEL.jawOpen]);
  expect(timeline.gaps).toEqual([{ startMs: 983, endMs: 2000 }]);
  expect([983, 1500, 2005].flatMap(tMs => readAt(timeline, tMs))).toEqual([0.5, 'faceLost', 0.5]);
});

test('a window stays inside the take', () => {
  expect(windowAt(9900, 0.5, 2000, 10000)).toEqual({ startMs: 8000, endMs: 10000 });
  expect(windowAt(100, 0.5, 10, 10000)).toEqual({ startMs: 0, endMs: 500 });
  expect(windowAt(100, 0.5, 90000, 10000)).toEqual({ startMs: 0, endMs: 10000 });
});

test('labels are round, and leave each other room', () => {
  expect(timeTicks({ startMs: 86300, endMs: 87900 }, 5).map(tick => tick.label)).toEqual([
    '86.5 s',
    '87.0 s',
    '87.5 s',
  ]);
  expect(spacedOut([0, 0, 1, 5, 9, 10], 3)).toEqual([0, 5, 10]);
});

test('a trend never joins two trackers', () => {
  const points = ['arkit', 'webcam', 'arkit'].map((trackerId, order) => ({
    trackerId,
    at: -order,
    value: order,
  }));
  expect(linesByTracker(points).map(each => each.map(point => point.value))).toEqual([[2, 0], [1]]);
});

test('a trend centres a lone date, and makes room for a negative composite', () => {
  const [from, to] = dateRange([5e9]);
  expect([from < to, (from + to) / 2]).toEqual([true, 5e9]);
  expect(widened([0, 100], [-15, 65])).toEqual([-20, 100]);
});
