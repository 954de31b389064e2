import type { Trace } from './trace';

/** Indices into a trace: a peak, and the lowest points between it and its neighbours. */
export interface Peak {
  before: number;
  top: number;
  after: number;
}

/** Every rise of at least `swing` that is followed by a fall of at least `swing`. */
export function findPeaks(values: Float32Array, swing: number): Peak[] {
  const peaks: Peak[] = [];
  const count = values.length;
  let at = 0;

  /** Follows the values one way until they turn back by `swing`, and gives the turning point. */
  function nextTurn(direction: 1 | -1): number {
    let turn = at;
    let furthest = direction * values[at];
    for (; at < count; at++) {
      const value = direction * values[at];
      if (value > furthest) {
        furthest = value;
        turn = at;
      } else if (furthest - value >= swing) {
        break;
      }
    }
    return turn;
  }

  let before = nextTurn(-1);
  while (at < count) {
    const top = nextTurn(1);
    if (at < count) {
      const after = nextTurn(-1);
      peaks.push({ before, top, after });
      before = after;
    }
  }
  return peaks;
}

/** Makes one peak of neighbours that belong together, topped by the higher. */
export function joinPeaks(
  values: Float32Array,
  peaks: Peak[],
  together: (first: Peak, second: Peak) => boolean,
): Peak[] {
  const joined: Peak[] = [];
  for (const peak of peaks) {
    const last = joined[joined.length - 1];
    if (last && together(last, peak)) {
      last.top = values[peak.top] > values[last.top] ? peak.top : last.top;
      last.after = peak.after;
    } else {
      joined.push({ ...peak });
    }
  }
  return joined;
}

/** When the trace first comes down to `level` on its way from `top` to `limit`, between frames. */
export function crossingMs(
  { tMs, values }: Trace,
  top: number,
  limit: number,
  level: number,
): number {
  const step = limit < top ? -1 : 1;
  for (let at = top; at !== limit; at += step) {
    const next = at + step;
    if (values[next] <= level) {
      const share = (values[at] - level) / (values[at] - values[next]);
      return tMs[at] + share * (tMs[next] - tMs[at]);
    }
  }
  return tMs[limit];
}
