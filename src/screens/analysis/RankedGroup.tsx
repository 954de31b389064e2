import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColumnName, FigureCell, useColumnWidth } from '../../components/charts/FigureTable';
import { Card } from '../../components/ui/Card';
import { layout } from '../../components/ui/layout';
import { Press } from '../../components/ui/Press';
import { Text } from '../../components/ui/Text';
import { palette, size, space } from '../../config/theme';
import { REASON_WORDS, figureText, type Figure } from '../../domain/measures/figure';
import type { RankGroup, SiteSummary } from '../../domain/measures/ranking';
import type { Site } from '../../domain/measures/sites';
import { statistic } from '../../domain/measures/summary';

interface Props {
  group: RankGroup;
  rows: SiteSummary[];
  onOpen(site: Site): void;
}

const COLUMNS = {
  Balance: row => row.balance,
  Index: row => row.symmetryIndex,
  Mean: row => statistic(row.statistics[0], 'mean'),
  Peak: row => statistic(row.statistics[0], 'max'),
} satisfies Record<string, (row: SiteSummary) => Figure>;

const GROUPS: Record<
  RankGroup,
  { title: string; note?: string; columns: (keyof typeof COLUMNS)[] }
> = {
  moving: { title: 'Moving pairs', columns: ['Balance', 'Index'] },
  still: {
    title: 'Held or at rest',
    note: 'Too little movement for a balance.',
    columns: ['Index'],
  },
  gaze: {
    title: 'Gaze',
    note: 'A sideways glance is “inward” for one eye only, which lowers the index.',
    columns: ['Index'],
  },
  unpaired: {
    title: 'No left and right',
    note: 'Symmetry is not applicable.',
    columns: ['Mean', 'Peak'],
  },
  unmeasured: {
    title: 'Not measured',
    note: 'This recording’s tracker does not see these.',
    columns: [],
  },
};

function remarkOn({ balance, weakerSide, statistics }: SiteSummary): string | null {
  if (balance === 'tooLittleMovement') {
    const [left, right] = statistics.map(side => figureText(statistic(side, 'mean')));
    return `mean left ${left}, right ${right}`;
  }
  return balance === 'coupled' ? REASON_WORDS.coupled : weakerSide && `${weakerSide} moves less`;
}

export function RankedGroup({ group, rows, onOpen }: Props): ReactNode {
  const { title, note, columns } = GROUPS[group];
  const width = useColumnWidth(3);
  return (
    <Card title={title}>
      {note && (
        <Text variant="small" colour="secondary">
          {note}
        </Text>
      )}
      <View>
        <View style={[styles.cells, styles.headings]}>
          {columns.map(name => (
            <ColumnName key={name} name={name} width={width} />
          ))}
        </View>
        {rows.map(row => {
          const remark = remarkOn(row);
          const figures = columns.map(name => COLUMNS[name](row));
          return (
            <Press
              key={row.site.key}
              accessibilityHint={columns.join(', then ')}
              onPress={() => onOpen(row.site)}
              style={styles.row}
            >
              <View style={styles.line}>
                <Text variant="small" style={layout.shrink}>
                  {row.site.label}
                </Text>
                <View style={styles.cells}>
                  {figures.map((figure, at) => (
                    <FigureCell key={at} text={figureText(figure)} width={at === 0 ? 0 : width} />
                  ))}
                </View>
              </View>
              {remark && (
                <Text variant="caption" colour="secondary">
                  {remark}
                </Text>
              )}
            </Press>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  headings: { marginBottom: space.xs },
  row: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  cells: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center' },
});
