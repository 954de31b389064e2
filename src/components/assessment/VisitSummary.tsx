import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import type { ExpressionResult } from '../../domain/assessment/results';
import {
  SHORT_NAMES,
  describeMovement,
  figureText,
  leadText,
  ratioBasis,
} from '../../domain/assessment/wording';
import { EXPRESSIONS } from '../../domain/expressions';
import { numberOf } from '../../domain/measures/figure';
import { hasUncheckedSides } from '../../domain/progress/visits';
import { useTextScale } from '../../hooks/useTextScale';
import type { AssessmentResults } from '../../types/model/assessment';
import { SideBars } from '../charts/SideBars';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const LEAST_BAR_POINTS = 56;

function ExpressionLine({ result }: { result: ExpressionResult }): ReactNode {
  const name = SHORT_NAMES[result.expression];
  const eyes = result.expression === 'eyeClosure';
  const { left, right } = eyes ? result.reached : result.excursion;
  const barred = typeof left === 'number';
  const brief = barred && (eyes || typeof result.ratio === 'number');
  // The columns grow with the text, so that every line wraps alike and the bars share one scale.
  const textScale = useTextScale();
  const figureWidth = 84 * textScale;
  const figureStyle = [styles.figure, { minWidth: figureWidth }];
  // Left to its content, a phone's layout would give this row the whole line.
  const flexBasis = LEAST_BAR_POINTS + space.sm + figureWidth;
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}. ${describeMovement(result)}`}
      style={layout.spread}
    >
      <Text variant="small" style={{ minWidth: `${Math.min(100, 33 * textScale)}%` }}>
        {name}
      </Text>
      {barred && (
        <View style={[layout.row, styles.measured, { flexBasis }]}>
          <View style={styles.bars}>
            <SideBars label={name} left={left} right={numberOf(right)} />
          </View>
          <Text variant="label" tabular style={figureStyle}>
            {eyes ? `${figureText(left)} / ${figureText(right)}` : brief && leadText(result)}
          </Text>
        </View>
      )}
      {!brief && (
        <Text variant="caption" colour="secondary" style={figureStyle}>
          {leadText(result)}
        </Text>
      )}
    </View>
  );
}

/** A line for each expression, for a card. */
export function VisitSummary({ results }: { results: AssessmentResults }): ReactNode {
  return (
    <>
      {EXPRESSIONS.map(expression => (
        <ExpressionLine key={expression} result={results.expressions[expression]} />
      ))}
      <Text variant="caption" colour="secondary">
        <Text variant="caption" colour="left">
          Left
        </Text>{' '}
        bar above{' '}
        <Text variant="caption" colour="right">
          right
        </Text>
        . {ratioBasis(results.subject.affectedSide)}; for the eyes, the level reached, left / right.
        {hasUncheckedSides(results) && ' Sides unchecked.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  measured: { flexGrow: 1, maxWidth: '100%' },
  bars: { flexGrow: 1, minWidth: LEAST_BAR_POINTS },
  figure: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
});
