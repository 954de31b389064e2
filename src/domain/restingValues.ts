import { LOCATIONS } from './locations';
import { restLevel } from './measures/symmetry';
import { trackedFrames } from './measures/trace';
import type { Take } from './take';

/** Enough for a picture, and as quick for ten minutes as for ten seconds. */
const SAMPLE_COUNT = 600;

/** Each location's level at rest, from frames spread over a take. For drawing, not for figures. */
export function restingValues(take: Take): number[] {
  const { offsets } = trackedFrames(take);
  const every = Math.ceil(offsets.length / SAMPLE_COUNT);
  const sampled = offsets.filter((_, at) => at % every === 0);
  return LOCATIONS.map(({ index }) =>
    sampled.length > 0 ? restLevel(Float32Array.from(sampled, at => take.data[at + index])) : 0,
  );
}
