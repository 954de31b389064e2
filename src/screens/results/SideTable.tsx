import type { ReactNode } from 'react';
import { FigureTable, SIDE_COLUMNS } from '../../components/charts/FigureTable';
import type { Figure } from '../../domain/assessment/results';
import { figureText } from '../../domain/assessment/wording';
import { SIDES, type BySide } from '../../domain/locations';

interface SideRow extends BySide<Figure> {
  label: string;
  decimals?: number;
}

export function SideTable({ title, rows }: { title: string; rows: SideRow[] }): ReactNode {
  const worded = rows.map(row => ({
    label: row.label,
    cells: SIDES.map(side => figureText(row[side], row.decimals)),
  }));
  return <FigureTable label={title} columns={SIDE_COLUMNS} rows={worded} />;
}
