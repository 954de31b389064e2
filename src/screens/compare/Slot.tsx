import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { recordingTitle } from '../../components/recording/describe';
import { Icon } from '../../components/ui/Icon';
import { layout } from '../../components/ui/layout';
import { Press } from '../../components/ui/Press';
import { Text } from '../../components/ui/Text';
import { space } from '../../config/theme';
import { useTextScale } from '../../hooks/useTextScale';
import type { RecordingWithSubject } from '../../types/model/recording';
import { formatDateTime } from '../../utils/format';
import { shortCode } from '../../utils/shortCode';

interface Props {
  letter: string;
  recording?: RecordingWithSubject;
  onPress(): void;
}

/** Says what A or B is, and opens the choice of another. */
export function Slot({ letter, recording, onPress }: Props): ReactNode {
  // With large text, A stands above B.
  const flexBasis = 120 * useTextScale();
  return (
    <Press
      accessibilityHint="Chooses another"
      onPress={onPress}
      style={[layout.card, styles.slot, { flexBasis }]}
    >
      <View style={layout.row}>
        <Text variant="label" style={layout.fill}>
          {letter} · {recording ? shortCode(recording.subjectCode) : 'Not chosen'}
        </Text>
        <Icon name="chevron-down" size={20} />
      </View>
      {recording && (
        <Text variant="caption" colour="secondary" numberOfLines={5}>
          {`${formatDateTime(recording.startedAt)}\n${recordingTitle(recording)}`}
        </Text>
      )}
    </Press>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 72,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
});
