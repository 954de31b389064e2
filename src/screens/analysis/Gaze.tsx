import { useMemo, type ReactNode } from 'react';
import { FigureTable, SIDE_COLUMNS } from '../../components/charts/FigureTable';
import { Card } from '../../components/ui/Card';
import { gazeRange } from '../../domain/measures/gaze';
import { gazeRows } from '../../domain/measures/tables';
import { Explanations } from './Explanations';
import type { PanelProps } from './panel';

const EYE_COLUMNS = SIDE_COLUMNS.map(column => ({ ...column, name: `${column.name} eye` }));

export function Gaze({ take }: PanelProps): ReactNode {
  const rows = useMemo(() => gazeRows(gazeRange(take)), [take]);
  return (
    <>
      <Card>
        <FigureTable label="Gaze range" columns={EYE_COLUMNS} rows={rows} />
      </Card>
      <Explanations terms={['Gaze range']} />
    </>
  );
}
