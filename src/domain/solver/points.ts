import type { BySide } from '../locations';

/** Landmark numbers whose mean stands for one place on the face. */
export type Place = readonly number[];

const LEFT = {
  eyeCorners: [362, 263],
  outerEyeCorner: [263],
  upperLid: [386],
  lowerLid: [374],
  iris: [473],
  innerBrow: [336, 285],
  outerBrow: [334, 282, 293, 283],
  mouthCorner: [291, 375],
  upperLip: [269, 270, 310],
};

export type SidePlaces = Record<keyof typeof LEFT, Place>;

/** On the subject's own sides, in an unmirrored picture. */
export const SIDE_PLACES: BySide<SidePlaces> = {
  left: LEFT,
  right: {
    eyeCorners: [133, 33],
    outerEyeCorner: [33],
    upperLid: [159],
    lowerLid: [145],
    iris: [468],
    innerBrow: [107, 55],
    outerBrow: [105, 52, 63, 53],
    mouthCorner: [61, 146],
    upperLip: [39, 40, 80],
  },
};

export const MIDLINE = {
  forehead: [10, 151],
  underNose: [2, 98, 327],
  upperLipTop: [0],
  upperLipEdge: [13],
  lowerLipEdge: [14],
  lowerLipBottom: [17],
  chin: [199],
};

const NOSE_BRIDGE = [168, 6, 197, 195, 193, 417, 122, 351, 245, 465];

/** Over bone, where expressions move the skin least. The set is the same on both sides. */
export const ANCHORS: Place = [
  ...SIDE_PLACES.left.eyeCorners,
  ...SIDE_PLACES.right.eyeCorners,
  ...MIDLINE.forehead,
  ...NOSE_BRIDGE,
];

const PLACES = [SIDE_PLACES.left, SIDE_PLACES.right, MIDLINE].flatMap(Object.values<Place>);

/** The only landmarks that the solver reads. */
export const USED_POINTS: Place = [...new Set([...ANCHORS, ...PLACES.flat()])];

export const X = 0;
export const Y = 1;
export const Z = 2;

/** One coordinate of a place, in a flat list of x, y, z. */
export function meanOf(points: ArrayLike<number>, place: Place, axis: number): number {
  let sum = 0;
  for (let i = 0; i < place.length; i++) {
    sum += points[place[i] * 3 + axis];
  }
  return sum / place.length;
}
