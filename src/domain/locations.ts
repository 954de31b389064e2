/** Always the subject's own side. */
export type Side = 'left' | 'right';
export type BySide<Value> = Record<Side, Value>;
export const SIDES: readonly Side[] = ['left', 'right'];
export const SIDE_NAMES: BySide<string> = { left: 'Left', right: 'Right' };
export const otherSide = (side: Side): Side => (side === 'left' ? 'right' : 'left');

export function bySide<Value>(valueOf: (side: Side) => Value): BySide<Value> {
  return { left: valueOf('left'), right: valueOf('right') };
}

export const REGIONS = ['brow', 'eyes', 'cheeks', 'nose', 'mouth', 'jaw'] as const;
export type Region = (typeof REGIONS)[number];

type Entries = Record<string, readonly [label: string, region: Region]>;

const EXPRESSIONS = {
  browDown: ['Brow, lowered', 'brow'],
  browOuterUp: ['Brow, raised', 'brow'],
  cheekSquint: ['Cheek, raised', 'cheeks'],
  eyeBlink: ['Eye, closed', 'eyes'],
  eyeSquint: ['Eye, narrowed', 'eyes'],
  eyeWide: ['Eye, widened', 'eyes'],
  mouthDimple: ['Mouth corner, dimple', 'mouth'],
  mouthFrown: ['Mouth corner, down', 'mouth'],
  mouthLowerDown: ['Lower lip, lowered', 'mouth'],
  mouthPress: ['Lips, pressed', 'mouth'],
  mouthSmile: ['Mouth corner, smile', 'mouth'],
  mouthStretch: ['Mouth corner, stretch', 'mouth'],
  mouthUpperUp: ['Upper lip, raised', 'mouth'],
  noseSneer: ['Nose, wrinkled', 'nose'],
} as const satisfies Entries;

const GAZE = {
  eyeLookDown: ['Gaze, down', 'eyes'],
  eyeLookIn: ['Gaze, inward', 'eyes'],
  eyeLookOut: ['Gaze, outward', 'eyes'],
  eyeLookUp: ['Gaze, up', 'eyes'],
} as const satisfies Entries;

const DIRECTIONS = {
  jawLeft: ['Jaw, to the left', 'jaw'],
  jawRight: ['Jaw, to the right', 'jaw'],
  mouthLeft: ['Mouth, to the left', 'mouth'],
  mouthRight: ['Mouth, to the right', 'mouth'],
} as const satisfies Entries;

const SINGLES = {
  browInnerUp: ['Inner brows, raised', 'brow'],
  cheekPuff: ['Cheeks, puffed', 'cheeks'],
  jawForward: ['Jaw, forward', 'jaw'],
  jawOpen: ['Jaw, open', 'jaw'],
  mouthClose: ['Lips, held together', 'mouth'],
  mouthFunnel: ['Lips, funnel', 'mouth'],
  mouthPucker: ['Lips, pucker', 'mouth'],
  mouthRollLower: ['Lower lip, rolled in', 'mouth'],
  mouthRollUpper: ['Upper lip, rolled in', 'mouth'],
  mouthShrugLower: ['Lower lip, pushed up', 'mouth'],
  mouthShrugUpper: ['Upper lip, pushed up', 'mouth'],
  tongueOut: ['Tongue, out', 'mouth'],
} as const satisfies Entries;

export type PairKey = keyof typeof EXPRESSIONS | keyof typeof GAZE;
export type UnpairedKey = keyof typeof DIRECTIONS | keyof typeof SINGLES;
export type LocationKey = `${PairKey}${'Left' | 'Right'}` | UnpairedKey;

export interface Location {
  index: number;
  key: LocationKey;
  /** Plain words, without the side. */
  label: string;
  region: Region;
  kind: 'expression' | 'gaze' | 'direction' | 'single';
  side: Side | 'none';
  pair: PairKey | null;
  /** The same location on the other side. */
  pairIndex: number | null;
}

type Unnumbered = Omit<Location, 'index' | 'pairIndex'>;

function unpaired(entries: Entries, kind: Location['kind']): Unnumbered[] {
  return Object.entries(entries).map(([key, [label, region]]) => {
    return { key: key as LocationKey, label, region, kind, side: 'none', pair: null };
  });
}

function paired(entries: Entries, kind: Location['kind']): Unnumbered[] {
  return Object.entries(entries).flatMap(([pair, [label, region]]) =>
    SIDES.map(side => {
      const key = (pair + SIDE_NAMES[side]) as LocationKey;
      return { key, label, region, kind, side, pair: pair as PairKey };
    }),
  );
}

/** The 52 locations in their stored order: ARKit's keys, alphabetically. */
export const LOCATIONS: readonly Location[] = [
  ...paired(EXPRESSIONS, 'expression'),
  ...paired(GAZE, 'gaze'),
  ...unpaired(DIRECTIONS, 'direction'),
  ...unpaired(SINGLES, 'single'),
]
  .sort((a, b) => (a.key < b.key ? -1 : 1))
  .map((location, index) => {
    const pairIndex = { left: index + 1, right: index - 1, none: null }[location.side];
    return { ...location, index, pairIndex };
  });

export const LOCATION_COUNT = 52;

/** A left and a right location; `left` and `right` are their indices. */
export interface Pair extends BySide<number>, Pick<Location, 'label' | 'region' | 'kind'> {
  key: PairKey;
}

export const PAIRS: readonly Pair[] = LOCATIONS.flatMap(
  ({ pair, side, index, label, region, kind }) =>
    pair && side === 'left'
      ? { key: pair, label, region, kind, left: index, right: index + 1 }
      : [],
);

export const PAIR = Object.fromEntries(PAIRS.map(pair => [pair.key, pair])) as Record<
  PairKey,
  Pair
>;

/** "Left · Mouth corner, smile", or the bare label where there is no side. */
export function locationName({ side, label }: Location): string {
  return side === 'none' ? label : `${SIDE_NAMES[side]} · ${label}`;
}
