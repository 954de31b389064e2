import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { space, type Colour } from '../../config/theme';
import { SIDES, SIDE_NAMES } from '../../domain/locations';
import type { FigureRow } from '../../domain/measures/figure';
import { useTextScale } from '../../hooks/useTextScale';
import { Text } from '../ui/Text';

export interface Column {
  name: string;
  colour?: Colour;
}

interface Props {
  label: string;
  /** Stands over the rows' labels, in place of the table's own. */
  heading?: string;
  columns: readonly Column[];
  rows: readonly FigureRow[];
}

export const SIDE_COLUMNS: Column[] = SIDES.map(side => ({ name: SIDE_NAMES[side], colour: side }));

const NONE = '–';
const isReason = (cell: string): boolean => cell !== NONE && !/\d/.test(cell);

/** Reasons are too long for a column, so they stand under their row: "A, B: not measured". */
function reasonsIn({ cells }: FigureRow, columns: readonly Column[]): string[] {
  return [...new Set(cells.filter(isReason))].map(reason => {
    const names = columns.filter((_, at) => cells[at] === reason).map(({ name }) => name);
    return `${names.join(', ')}: ${reason}`;
  });
}

interface CellProps {
  width: number;
  role?: 'cell' | 'columnheader';
}

export function ColumnName({
  name,
  colour = 'secondary',
  width,
  role,
}: Column & CellProps): ReactNode {
  return (
    <Text role={role} variant="caption" colour={colour} style={[styles.cell, { minWidth: width }]}>
      {name}
    </Text>
  );
}

export function FigureCell({ text, width, role }: { text: string } & CellProps): ReactNode {
  return (
    <Text role={role} variant="label" tabular style={[styles.cell, { minWidth: width }]}>
      {isReason(text) ? NONE : text}
    </Text>
  );
}

/** Grows with the text, as far as this many columns fit across a card. */
export function useColumnWidth(count: number): number {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  return Math.min((count > 2 ? 56 : 72) * textScale, (width - 4 * space.gutter) / count);
}

export function FigureTable({ label, heading = label, columns, rows }: Props): ReactNode {
  const width = useColumnWidth(columns.length);
  // A label wraps beside its figures, and takes a line of its own when a word no longer fits.
  const labelStyle = [styles.label, { flexBasis: 72 * useTextScale() }];
  return (
    <View role="table" aria-label={label} style={styles.table}>
      <View role="row" style={styles.row}>
        <Text role="columnheader" variant="caption" colour="secondary" style={labelStyle}>
          {heading}
        </Text>
        <View style={styles.cells}>
          {columns.map(column => (
            <ColumnName key={column.name} role="columnheader" width={width} {...column} />
          ))}
        </View>
      </View>
      {rows.map(row => (
        <View
          key={row.label}
          accessible
          role="row"
          aria-label={`${row.label}: ${row.cells.map((cell, at) => `${columns[at].name} ${cell}`).join(', ')}`}
          style={styles.row}
        >
          <Text role="rowheader" variant="small" style={labelStyle}>
            {row.label}
          </Text>
          <View style={styles.cells}>
            {row.cells.map((cell, at) => (
              <FigureCell key={at} role="cell" text={cell} width={width} />
            ))}
          </View>
          {reasonsIn(row, columns).map(reason => (
            <Text
              key={reason}
              aria-hidden
              variant="caption"
              colour="secondary"
              style={styles.reason}
            >
              {reason}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  label: { flexGrow: 1, minWidth: 'auto' },
  reason: { width: '100%' },
  cells: { maxWidth: '100%', marginLeft: 'auto', flexDirection: 'row', alignItems: 'center' },
  cell: { flexShrink: 0, paddingLeft: space.sm, textAlign: 'right' },
});
