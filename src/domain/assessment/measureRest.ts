import type { RestGeometry } from '../../types/model/recording';
import { PAIR, bySide, type PairKey } from '../locations';
import { traceOf, trackedFrames, whyUnreadable } from '../measures/trace';
import type { Take } from '../take';
import { blinkFilter, levelIn } from './levels';
import type { Figure, RestLevel } from './results';

const PAIRS_AT_REST: PairKey[] = [
  'eyeBlink',
  'eyeWide',
  'browOuterUp',
  'browDown',
  'mouthSmile',
  'mouthFrown',
];

const GEOMETRY: [keyof RestGeometry, string][] = [
  ['lidGapMm', 'Eye, opening'],
  ['browHeightMm', 'Brow, above the eye'],
  ['mouthCornerDropMm', 'Mouth corner, below the eye'],
];

/** A tracker that zeroes on the resting face would show any face as even, so its geometry is used. */
export function measureRest(take: Take, geometry: RestGeometry | null): RestLevel[] {
  if (geometry) {
    return GEOMETRY.map(([key, label]) => ({ key, label, unit: 'mm', ...geometry[key] }));
  }
  const tracked = trackedFrames(take);
  const unblinking = blinkFilter(take)({ startMs: 0, endMs: Infinity });
  const levelOf = (channel: number): Figure =>
    whyUnreadable(tracked, channel) ?? levelIn(traceOf(tracked, channel), unblinking);
  return PAIRS_AT_REST.map(key => {
    return { key, label: PAIR[key].label, unit: null, ...bySide(side => levelOf(PAIR[key][side])) };
  });
}
