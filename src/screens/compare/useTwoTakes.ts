import { useState } from 'react';
import { mapBoth, type Both } from '../../domain/comparison/choices';
import { useTake } from '../../hooks/useTake';
import type { OpenedTake } from '../../services/database/takes';
import type { RecordingWithSubject } from '../../types/model/recording';

interface TwoTakes {
  recordings: Both<RecordingWithSubject | undefined>;
  /** The first of the two that is not chosen, or is gone. */
  missing?: 0 | 1;
  /** The last two that were both loaded, so that the masks stay up while others load. */
  data?: Both<OpenedTake>;
  error?: unknown;
  refetch(): void;
}

export function useTwoTakes(ids: Both<string | undefined>): TwoTakes {
  const queries = [useTake(ids[0]), useTake(ids[1])] as const;
  const [data, setData] = useState<Both<OpenedTake>>();
  const [a, b] = mapBoth(queries, query => query.data);
  if (a && b && (a !== data?.[0] || b !== data[1])) {
    setData([a, b]);
  }
  return {
    recordings: [a?.recording, b?.recording],
    missing: ([0, 1] as const).find(at => ids[at] === undefined || queries[at].data === null),
    data,
    error: queries[0].error ?? queries[1].error,
    refetch: () => queries.forEach(query => query.refetch()),
  };
}
