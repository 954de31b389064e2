import type { Expression } from '../expressions';
import { CHANNEL, CHANNEL_KEYS } from '../frame';
import { PAIR, SIDES, bySide, type BySide, type PairKey } from '../locations';
import { isMeasured, type TrackerProfile } from '../take';

/** A pucker is one unpaired location, so it has no sides to compare. */
type PairedExpression = Exclude<Expression, 'pucker'>;

const MOVES: Record<PairedExpression, readonly PairKey[]> = {
  forehead: ['browOuterUp'],
  eyeClosure: ['eyeBlink'],
  smile: ['mouthSmile'],
  snarl: ['noseSneer', 'mouthUpperUp'],
};

/** Where each expression is watched for synkinesis. */
export const WATCHED: Record<Expression, readonly PairKey[]> = {
  forehead: ['mouthSmile', 'cheekSquint', 'eyeSquint'],
  eyeClosure: ['mouthSmile', 'mouthDimple', 'mouthStretch', 'mouthUpperUp'],
  smile: ['eyeBlink', 'eyeSquint'],
  snarl: ['eyeBlink', 'eyeSquint'],
  pucker: ['eyeBlink', 'eyeSquint', 'cheekSquint'],
};

export function seesPair(tracker: TrackerProfile, pair: PairKey): boolean {
  return SIDES.every(side => isMeasured(tracker, CHANNEL_KEYS[PAIR[pair][side]]));
}

/**
 * The channels whose mean is each side's intended movement, or null if the tracker sees none.
 * A pucker's two sides are the same channel.
 */
export function movingChannels(
  expression: Expression,
  tracker: TrackerProfile,
): BySide<number[]> | null {
  if (expression === 'pucker') {
    return isMeasured(tracker, 'mouthPucker') ? bySide(() => [CHANNEL.mouthPucker]) : null;
  }
  const pairs = MOVES[expression].filter(pair => seesPair(tracker, pair));
  return pairs.length > 0 ? bySide(side => pairs.map(pair => PAIR[pair][side])) : null;
}

export function isCoupled(expression: Expression, tracker: TrackerProfile): boolean {
  return expression !== 'pucker' && MOVES[expression].some(pair => tracker.coupled.includes(pair));
}
