import { useMemo, type ReactNode } from 'react';
import { mapBoth, type Both } from '../../domain/comparison/choices';
import { siteDifferences } from '../../domain/comparison/differences';
import { summariseSite } from '../../domain/measures/ranking';
import type { Site } from '../../domain/measures/sites';
import { trackedFrames } from '../../domain/measures/trace';
import type { Take } from '../../domain/take';
import { DifferenceTable } from './DifferenceTable';

interface Props {
  takes: Both<Take>;
  site: Site;
  comparable: boolean;
}

export function SiteDifferences({ takes, site, comparable }: Props): ReactNode {
  const rows = useMemo(
    () => siteDifferences(mapBoth(takes, take => summariseSite(trackedFrames(take), site))),
    [takes, site],
  );
  return <DifferenceTable label={site.label} rows={rows} comparable={comparable} />;
}
