import { firstFrom, type Trace } from '../measures/trace';
import type { Hold } from './holds';

export const RISE_SMOOTHING_MS = 35;
const ONSET_SHARE = 0.2;
const RISEN_SHARE = 0.85;
/** A lid that falls back by this much on its way has blinked. */
const FALTER = 0.02;
/** How long before the onset a blink still disturbs it. */
const DISTURBED_MS = 120;

export interface Rise {
  onsetMs: number;
  peakSpeedPerS: number;
}

/** How a smoothed trace rose to a hold. Null when a gap in the tracking or a blink hides its start. */
export function measureRise(
  { tMs, values }: Trace,
  hold: Hold,
  rest: number,
  height: number,
  frameMs: number,
  isLid: boolean,
): Rise | null {
  const onsetLevel = rest + ONSET_SHARE * height;
  const reach = Math.floor(RISE_SMOOTHING_MS / frameMs);
  let fastest = 0;
  let lowest = Infinity;
  let rise: Rise | null = null;
  // Backwards from the hold, so that an earlier twitch is not taken for the onset.
  for (let at = firstFrom(tMs, hold.startMs) - 1; tMs[at] >= hold.earliestMs; at--) {
    if (rise && tMs[at] < rise.onsetMs - DISTURBED_MS) {
      break;
    }
    const perMs = (values[at + 1] - values[at]) / (tMs[at + 1] - tMs[at]);
    const unbroken = tMs[at + 1 + reach] - tMs[at - reach] < (2 * reach + 2.5) * frameMs;
    fastest = unbroken ? Math.max(fastest, perMs) : fastest;
    lowest = Math.min(lowest, values[at + 1]);
    if (isLid && lowest < rest + RISEN_SHARE * height && values[at] > lowest + FALTER) {
      return null;
    }
    if (!rise && values[at] < onsetLevel && values[at + 1] >= onsetLevel) {
      const onsetMs = tMs[at] + (onsetLevel - values[at]) / perMs;
      if (!unbroken) {
        return null;
      }
      rise = { onsetMs, peakSpeedPerS: 1000 * fastest };
    }
  }
  return rise;
}
