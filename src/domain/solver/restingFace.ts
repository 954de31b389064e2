import type { RestGeometry } from '../../types/model/recording';
import { bySide } from '../locations';
import { median } from '../measures/statistics';
import { newHead, readHead, type Head } from './head';
import { SIDE_PLACES, Y, meanOf, type SidePlaces } from './points';
import type { Sighting } from './sighting';

/** The face that every movement is measured from. It stays in memory and is never stored. */
export interface Rest extends Head {
  blendShapes: number[];
}

export function restOf(sighting: Sighting): Rest {
  const head = newHead();
  readHead(sighting, head);
  return { ...head, blendShapes: Array.from(sighting.blendShapes ?? []) };
}

/** Leaves out jitter and the odd blink. */
export function medianRest(rests: Rest[]): Rest {
  const middle = (valueOf: (rest: Rest) => number): number => median(rests.map(valueOf));
  return {
    points: rests[0].points.map((_, at) => middle(rest => rest.points[at])),
    blendShapes: rests[0].blendShapes.map((_, at) => middle(rest => rest.blendShapes[at])),
    pitch: middle(rest => rest.pitch),
    yaw: middle(rest => rest.yaw),
    roll: middle(rest => rest.roll),
  };
}

/** What zeroing on the resting face would otherwise hide: a droop, a low brow, a wide eye. */
export function restGeometry({ points }: Rest): RestGeometry {
  const heightOf = (top: keyof SidePlaces, bottom: keyof SidePlaces): RestGeometry['lidGapMm'] =>
    bySide(side => {
      const places = SIDE_PLACES[side];
      return meanOf(points, places[top], Y) - meanOf(points, places[bottom], Y);
    });
  return {
    lidGapMm: heightOf('upperLid', 'lowerLid'),
    browHeightMm: heightOf('outerBrow', 'eyeCorners'),
    mouthCornerDropMm: heightOf('eyeCorners', 'mouthCorner'),
  };
}
