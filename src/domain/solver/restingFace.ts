import type { RestGeometry } from '../../types/model/recording';
import { bySide } from '../locations';
import { alignHead, newHead } from './head';
import { SIDE_POINTS } from './points';
import type { Sighting } from './sighting';

export interface Rest {
  points: Float64Array;
  geometry: RestGeometry;
}

export function restOf(sighting: Sighting): Rest {
  const head = newHead();
  alignHead(sighting, head);
  const y = (point: number): number => head.points[point * 3 + 1];
  return {
    points: head.points,
    geometry: {
      lidGapMm: bySide(side => y(SIDE_POINTS[side].upperLid) - y(SIDE_POINTS[side].lowerLid)),
      browHeightMm: bySide(side => y(SIDE_POINTS[side].brow)),
      mouthCornerDropMm: bySide(side => -y(SIDE_POINTS[side].corner)),
    },
  };
}
