import type { Figure, Reason } from './figure';
import { SITES, type Site } from './sites';
import { summariseLocation, summarisePair, type LocationSummary } from './summary';
import type { Balance } from './symmetry';
import { trackedFrames, type Tracked } from './trace';
import type { Take } from '../take';

/** A site's figures as they are shown: the even balance of a coupled pair is its reason. */
export interface SiteSummary extends Balance {
  site: Site;
  /** For each of the site's indices. */
  statistics: LocationSummary[];
  symmetryIndex: Figure;
}

const RANK_GROUPS = ['moving', 'still', 'gaze', 'unpaired', 'unmeasured'] as const;
export type RankGroup = (typeof RANK_GROUPS)[number];
export type RankOrder = 'balance' | 'symmetryIndex';

export function summariseSite(tracked: Tracked, site: Site): SiteSummary {
  if (!site.pair) {
    const statistics = [summariseLocation(tracked, site.indices[0])];
    return {
      site,
      statistics,
      symmetryIndex: 'notApplicable',
      balance: 'notApplicable',
      weakerSide: null,
    };
  }
  const { left, right, coupled, balance, ...rest } = summarisePair(tracked, site.pair);
  return { site, statistics: [left, right], balance: coupled ? 'coupled' : balance, ...rest };
}

export function summariseSites(take: Take): SiteSummary[] {
  const tracked = trackedFrames(take);
  return SITES.map(site => summariseSite(tracked, site));
}

/** Why none of a site's locations has figures, or null if one has. */
export function whyEmpty({ statistics }: SiteSummary): Reason | null {
  return statistics.every(each => typeof each === 'string') ? statistics[0] : null;
}

function groupOf({ site, statistics, balance }: SiteSummary): RankGroup {
  if (statistics.some(each => typeof each === 'string')) {
    return 'unmeasured';
  }
  if (site.pair?.kind !== 'expression') {
    return site.pair ? 'gaze' : 'unpaired';
  }
  return balance === 'tooLittleMovement' ? 'still' : 'moving';
}

/** Lower is less even, and comes first. */
function evenness(summary: SiteSummary, order: RankOrder): number {
  const {
    statistics: [left, right],
    balance,
    symmetryIndex,
  } = summary;
  if (typeof left !== 'object' || typeof right !== 'object' || typeof symmetryIndex !== 'number') {
    return 0;
  }
  if (order === 'symmetryIndex' || balance === 'notApplicable') {
    return symmetryIndex;
  }
  if (balance === 'tooLittleMovement') {
    return -Math.abs(left.mean - right.mean);
  }
  return typeof balance === 'number' ? balance : Number.MAX_VALUE;
}

/** Every site in its group, the least even first. Empty groups are left out. */
export function rankSites(
  summaries: SiteSummary[],
  order: RankOrder,
): { group: RankGroup; rows: SiteSummary[] }[] {
  const ranked = [...summaries].sort((a, b) => evenness(a, order) - evenness(b, order));
  return RANK_GROUPS.map(group => ({
    group,
    rows: ranked.filter(row => groupOf(row) === group),
  })).filter(({ rows }) => rows.length > 0);
}
