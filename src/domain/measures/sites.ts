import { CHANNEL } from '../frame';
import { LOCATIONS, PAIR, type Pair, type PairKey, type UnpairedKey } from '../locations';
import { locationForTask } from '../tasks';

/** What a person means by a location: a left and right pair together, or one without sides. */
export interface Site {
  key: PairKey | UnpairedKey;
  label: string;
  pair: Pair | null;
  /** Location indices: left then right, or the only one. */
  indices: number[];
}

/** In the order of their labels. */
export const SITES: readonly Site[] = LOCATIONS.filter(({ side }) => side !== 'right')
  .map(({ key, label, pair, index }): Site =>
    pair
      ? { key: pair, label, pair: PAIR[pair], indices: [PAIR[pair].left, PAIR[pair].right] }
      : { key: key as UnpairedKey, label, pair: null, indices: [index] },
  )
  .sort((a, b) => (a.label < b.label ? -1 : 1));

export const SITE = Object.fromEntries(SITES.map(site => [site.key, site])) as Record<
  Site['key'],
  Site
>;

export function siteForTask(taskLabel: string | null): Site {
  const { pair, key } = LOCATIONS[CHANNEL[locationForTask(taskLabel)]];
  return SITE[pair ?? (key as UnpairedKey)];
}
