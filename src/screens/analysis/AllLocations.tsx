import { useMemo, useState, type ReactNode } from 'react';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { rankSites, summariseSites, type RankOrder } from '../../domain/measures/ranking';
import { Explanations } from './Explanations';
import type { PanelProps } from './panel';
import { RankedGroup } from './RankedGroup';

const ORDERS = [
  { value: 'balance', label: 'By balance' },
  { value: 'symmetryIndex', label: 'By index' },
] as const;

export function AllLocations({ take, onChooseSite }: PanelProps): ReactNode {
  const [order, setOrder] = useState<RankOrder>('balance');
  const summaries = useMemo(() => summariseSites(take), [take]);
  return (
    <>
      <ChipGroup<RankOrder>
        label="Least even first"
        options={ORDERS}
        value={order}
        onChoose={setOrder}
      />
      {rankSites(summaries, order).map(({ group, rows }) => (
        <RankedGroup key={group} group={group} rows={rows} onOpen={onChooseSite} />
      ))}
      <Explanations terms={['Movement balance', 'Symmetry index']} />
    </>
  );
}
