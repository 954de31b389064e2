import type { ReactNode } from 'react';
import { FigureTable } from '../../components/charts/FigureTable';
import { Card } from '../../components/ui/Card';
import { LETTERS } from '../../domain/comparison/choices';
import type { FigureRow } from '../../domain/measures/figure';

interface Props {
  label: string;
  rows: FigureRow[];
  /** False leaves out the change, as between different trackers. */
  comparable: boolean;
}

const COLUMNS = [...LETTERS, 'Change'].map(name => ({ name }));

export function DifferenceTable({ label, rows, comparable }: Props): ReactNode {
  const shown = comparable ? 3 : 2;
  return (
    <Card title={label}>
      <FigureTable
        label={label}
        heading="Measure"
        columns={COLUMNS.slice(0, shown)}
        rows={rows.map(row => ({ ...row, cells: row.cells.slice(0, shown) }))}
      />
    </Card>
  );
}
