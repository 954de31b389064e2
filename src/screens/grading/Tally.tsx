import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { palette, radius, space, typeScale } from '../../config/theme';
import { SECTION_KEYS } from '../../domain/sunnybrook/form';
import {
  describeSum,
  formatScore,
  sunnybrookScores,
  totalsOf,
  unscoredCount,
  type DraftScores,
} from '../../domain/sunnybrook/scores';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** The running totals above the form's buttons, and the composite once every item is scored. */
export function Tally({
  scores,
  children,
}: {
  scores: DraftScores;
  children: ReactNode;
}): ReactNode {
  const whole = sunnybrookScores.safeParse(scores).data;
  const composite = whole && formatScore(totalsOf(whole).composite);
  const toScore = `${SECTION_KEYS.reduce((sum, section) => sum + unscoredCount(scores, section), 0)} to score`;
  const sum = describeSum(scores);
  const outcome = composite ? `Composite ${composite}` : toScore;
  useAnnouncement(outcome);
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.panel]} />
      <View
        accessible
        role="status"
        aria-label={`${sum}. ${outcome}`}
        style={[layout.row, styles.tally]}
      >
        <Text variant="caption" colour="secondary" tabular style={layout.fill}>
          {sum}
        </Text>
        <Text variant={composite ? 'title' : 'label'} tabular>
          {composite ?? toScore}
        </Text>
      </View>
      <View style={layout.row}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.raised,
  },
  tally: { minHeight: typeScale.title.lineHeight, marginTop: space.xs },
});
