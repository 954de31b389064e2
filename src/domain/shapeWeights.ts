import { CHANNEL } from './frame';
import { LOCATION_COUNT, PAIR, PAIRS, SIDES } from './locations';

const OTHER_LID_PAIRS = PAIRS.filter(pair => pair.region === 'eyes' && pair !== PAIR.eyeBlink);

/** How strongly to draw each of the 52 shapes, so that shapes which overlap do not overshoot. */
export function shapeWeights(values: readonly number[]): number[] {
  const weights = values.slice(0, LOCATION_COUNT);
  for (const side of SIDES) {
    // The other lid shapes share what the blink leaves open, so blink 1 is exactly shut.
    const open = 1 - weights[PAIR.eyeBlink[side]];
    for (const pair of OTHER_LID_PAIRS) {
      weights[pair[side]] *= open;
    }
  }
  // This shape undoes the open jaw at the lips; any more would push them through each other.
  weights[CHANNEL.mouthClose] = Math.min(weights[CHANNEL.mouthClose], weights[CHANNEL.jawOpen]);
  return weights;
}
