import { useMemo, type ReactNode } from 'react';
import { FigureTable, SIDE_COLUMNS } from '../../components/charts/FigureTable';
import { TakeChart } from '../../components/charts/TakeChart';
import { Card } from '../../components/ui/Card';
import { findBlinks, summariseBlinks } from '../../domain/measures/blinks';
import { SITE } from '../../domain/measures/sites';
import { blinkRows } from '../../domain/measures/tables';
import { Explanations } from './Explanations';
import type { PanelProps } from './panel';

export function Blinks({ take }: PanelProps): ReactNode {
  const rows = useMemo(() => blinkRows(summariseBlinks(take)), [take]);
  const marks = useMemo(() => Object.values(findBlinks(take)).flat(), [take]);
  return (
    <>
      <Card>
        <FigureTable label="Blinks of each eye" columns={SIDE_COLUMNS} rows={rows} />
      </Card>
      <Card>
        <TakeChart take={take} site={SITE.eyeBlink} marks={marks} />
      </Card>
      <Explanations terms={['Blinks', 'Depth as the other blinks']} />
    </>
  );
}
