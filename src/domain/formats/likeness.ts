import { LOCATIONS } from '../locations';
import { frameAt, takeFacts, type Take } from '../take';

const SAMPLED_FRAMES = 12;
/** Two values, each rounded to four decimals. */
const ROUNDING = 1.1e-4;

/** A few numbers that tell one take from another, in any format and with its sides either way. */
export function likenessOf(take: Take): Float32Array {
  const { frameCount, trackedCount, durationMs } = takeFacts(take);
  const samples = Array.from({ length: SAMPLED_FRAMES }, (_, sample) => {
    const frame = frameAt(take, Math.floor(((sample + 0.5) * frameCount) / SAMPLED_FRAMES));
    return LOCATIONS.map(({ index, pairIndex, kind }) =>
      kind === 'direction' ? 0 : frame[index] + frame[pairIndex ?? index],
    );
  });
  return Float32Array.of(frameCount, trackedCount, durationMs, ...samples.flat());
}

export function isSameTake(a: Float32Array, b: Float32Array): boolean {
  return a.every((value, at) => Math.abs(value - b[at]) <= ROUNDING);
}
