import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../components/ui/layout';
import { Press } from '../../components/ui/Press';
import { Text } from '../../components/ui/Text';
import { palette, radius, size, space } from '../../config/theme';

interface Props {
  score: number;
  label: string;
  /** Shows the label too, and not only the score. */
  worded?: boolean;
  chosen: boolean;
  onPress(): void;
}

export function ScoreOption({ score, label, worded, chosen, onPress }: Props): ReactNode {
  const colour = chosen ? 'ink' : 'text';
  return (
    <Press
      haptic
      role="radio"
      aria-checked={chosen}
      aria-label={worded ? `${label}, ${score}` : `${score}, ${label}`}
      onPress={onPress}
      style={[layout.row, styles.option, worded && styles.worded, chosen && styles.chosen]}
    >
      {worded && (
        <Text variant="small" colour={colour} style={layout.shrink}>
          {label}
        </Text>
      )}
      <Text variant="strong" colour={colour} tabular>
        {score}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: palette.quiet,
  },
  worded: {
    minWidth: '49%',
    maxWidth: '100%',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
  chosen: { backgroundColor: palette.text },
});
