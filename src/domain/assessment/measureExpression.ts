import type { Cue, Expression } from '../expressions';
import { CHANNEL } from '../frame';
import { PAIR, bySide, type BySide } from '../locations';
import { median } from '../measures/statistics';
import { smoothed, trackedFrames, valuesBetween, type Span, type Trace } from '../measures/trace';
import { isMeasured, type Take } from '../take';
import { LEAST_MOVEMENT, findHolds } from './holds';
import { blinkFilter, levelIn, meanTrace, peakTimeIn, usualIntervalMs } from './levels';
import { WATCHED, movingChannels, seesPair } from './movements';
import type { ExpressionMeasures, Figure, Withheld } from './results';
import { RISE_SMOOTHING_MS, measureRise, type Rise } from './rise';

/** A hold or a rest needs this much tracked time to be measured. */
const LEAST_SEEN_MS = 200;

export function withheldMeasures(expression: Expression, withheld: Withheld): ExpressionMeasures {
  const both = bySide(() => withheld);
  return {
    expression,
    withheld,
    repetitions: 0,
    peakMs: 0,
    excursion: both,
    reached: both,
    peakSpeedPerS: both,
    leftLagMs: withheld,
    size: withheld,
    sizeSpeedPerS: withheld,
    leftPull: withheld,
    watched: [],
  };
}

/** One trace over the repetitions. */
interface Movement {
  trace: Trace;
  rest: number;
  heights: number[];
  /** Below 0 when it fell. */
  height: number;
}

function medianOfKnown(values: (number | null | undefined)[]): Figure {
  const known = values.filter(value => typeof value === 'number');
  return known.length > 0 ? median(known) : 'unclearStart';
}

function speedOf(rises: (Rise | null)[] | null): Figure {
  return rises ? medianOfKnown(rises.map(rise => rise?.peakSpeedPerS)) : 'tooLittleMovement';
}

function leftLagOf({ left, right }: BySide<(Rise | null)[] | null>): Figure {
  return left && right
    ? medianOfKnown(left.map((rise, at) => rise && right[at] && rise.onsetMs - right[at].onsetMs))
    : 'tooLittleMovement';
}

const excursionOf = ({ height }: Movement): number => Math.max(0, height);

export function measureExpression(
  take: Take,
  expression: Expression,
  cues: readonly Cue[],
): ExpressionMeasures {
  const { tracker } = take;
  const channels = movingChannels(expression, tracker);
  if (!channels) {
    return withheldMeasures(expression, 'notMeasured');
  }
  const tracked = trackedFrames(take);
  const frameMs = usualIntervalMs(tracked.tMs);
  const drive = meanTrace(tracked, [...channels.left, ...channels.right]);
  const found = findHolds(drive, cues, frameMs);
  const unblinking = blinkFilter(take);
  const isSeen = (spans: Span[]): boolean =>
    frameMs *
      spans.reduce(
        (count, span) => count + valuesBetween(drive, span.startMs, span.endMs).length,
        0,
      ) >=
    LEAST_SEEN_MS;
  const rests = found.rests.flatMap(unblinking);
  const holds = found.holds
    .map(hold => ({ ...hold, parts: unblinking(hold) }))
    .filter(({ parts }) => isSeen(parts));
  if (holds.length === 0 || !isSeen(rests)) {
    return withheldMeasures(expression, 'faceLost');
  }

  function movementOf(of: readonly number[]): Movement {
    const trace = meanTrace(tracked, of);
    const rest = levelIn(trace, rests);
    const heights = holds.map(({ parts }) => levelIn(trace, parts) - rest);
    return { trace, rest, heights, height: median(heights) };
  }

  function risesOf({ trace, rest, heights, height }: Movement): (Rise | null)[] | null {
    if (height < LEAST_MOVEMENT) {
      return null;
    }
    const smooth = smoothed(trace, RISE_SMOOTHING_MS);
    return heights.map((each, at) =>
      each < LEAST_MOVEMENT
        ? null
        : measureRise(smooth, holds[at], rest, each, frameMs, expression === 'eyeClosure'),
    );
  }

  const moved = bySide(side => movementOf(channels[side]));
  const rises = bySide(side => risesOf(moved[side]));
  const sizes = holds.map((_, at) => moved.left.heights[at] + moved.right.heights[at]);
  const common = {
    ...withheldMeasures(expression, 'notApplicable'),
    withheld: null,
    repetitions: holds.length,
    peakMs: peakTimeIn(drive, holds[sizes.indexOf(Math.max(...sizes))]),
    watched: WATCHED[expression]
      .filter(pair => seesPair(tracker, pair))
      .map(pair => ({
        pair,
        excursion: bySide(side => excursionOf(movementOf([PAIR[pair][side]]))),
      })),
  };
  if (expression === 'pucker') {
    const seesPull = isMeasured(tracker, 'mouthLeft') && isMeasured(tracker, 'mouthRight');
    return {
      ...common,
      size: excursionOf(moved.left),
      sizeSpeedPerS: speedOf(rises.left),
      leftPull: seesPull
        ? movementOf([CHANNEL.mouthLeft]).height - movementOf([CHANNEL.mouthRight]).height
        : 'notMeasured',
    };
  }
  return {
    ...common,
    excursion: bySide(side => excursionOf(moved[side])),
    reached: bySide(side => moved[side].rest + moved[side].height),
    peakSpeedPerS: bySide(side => speedOf(rises[side])),
    leftLagMs: leftLagOf(rises),
  };
}
