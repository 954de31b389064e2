import { LOCATIONS, type Location, type Side } from '../../locations';
import { summariseTake, type Statistics } from '../../measures/summary';
import type { Take } from '../../take';
import { reasonIn, rounded } from './columns';

/** Both sides of a pair carry the pair's figures. */
interface Symmetry {
  symmetryIndex: number | null;
  movementBalance: number | null;
  /** Why there is no movement balance. */
  balanceReason: string | null;
  weakerSide: Side | null;
  coupled: boolean;
}

export interface LocationFigures {
  location: Location;
  /** Null when the location was not measured, or no face was tracked. */
  statistics: Statistics | null;
  reason: string | null;
  symmetry: Symmetry;
}

/** What the JSON, the summary CSV and the study all say of each location. */
export function locationFigures(take: Take): LocationFigures[] {
  const { locations, pairs } = summariseTake(take);
  return LOCATIONS.map(location => {
    const summary = locations[location.index];
    const pair = location.pair && pairs[location.pair];
    return {
      location,
      statistics: typeof summary === 'string' ? null : summary,
      reason: reasonIn(summary),
      symmetry: {
        symmetryIndex: rounded(pair?.symmetryIndex),
        movementBalance: rounded(pair?.balance),
        balanceReason: reasonIn(pair?.balance ?? 'notApplicable'),
        weakerSide: pair?.weakerSide ?? null,
        coupled: pair?.coupled ?? false,
      },
    };
  });
}
