import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { layout } from '../../components/ui/layout';
import { ToneIcon } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { SIDE_NAMES } from '../../domain/locations';
import { MOVES, type Move } from '../../domain/sideCheck/moves';
import type { Seen } from '../../domain/sideCheck/trial';
import { verdictOf } from '../../domain/sideCheck/verdict';

const VERDICTS = {
  correct: { word: 'Correct', tone: 'success' },
  reversed: { word: 'Reversed', tone: 'warning' },
  unclear: { word: 'Not clear', tone: 'info' },
} as const;

export function FindingCard({ move, tries }: { move: Move; tries: Seen[] }): ReactNode {
  const { word, tone } = VERDICTS[verdictOf(tries)];
  return (
    <Card
      role="group"
      aria-label={MOVES[move].name}
      title={MOVES[move].name}
      aside={
        <View style={layout.row}>
          <ToneIcon tone={tone} />
          <Text variant="label">{word}</Text>
        </View>
      }
    >
      <View style={[layout.row, styles.tries]}>
        <Text variant="small" colour="secondary">
          Seen as
        </Text>
        {tries.map((seen, at) => (
          <Badge
            key={at}
            glass
            label={seen ? SIDE_NAMES[seen] : 'Neither'}
            colour={seen ?? 'secondary'}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ tries: { flexWrap: 'wrap' } });
