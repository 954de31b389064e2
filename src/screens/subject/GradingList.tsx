import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { Icon } from '../../components/ui/Icon';
import { layout } from '../../components/ui/layout';
import { LoadedList } from '../../components/ui/LoadedList';
import { Press } from '../../components/ui/Press';
import { Text } from '../../components/ui/Text';
import { space } from '../../config/theme';
import { describeSum, formatScore } from '../../domain/sunnybrook/scores';
import { useGradingsQuery } from '../../store/queries/gradings';
import type { Grading } from '../../types/model/grading';
import { formatDate } from '../../utils/format';

function GradingRow({ grading }: { grading: Grading }): ReactNode {
  const { id, subjectId, gradedAt, gradedSide, composite, rater, note } = grading;
  const navigation = useNavigation();
  const title = `${formatDate(gradedAt)} · ${gradedSide} side`;
  const remarks = [rater, note].filter(Boolean).join(' · ');
  return (
    <Press
      onPress={() => navigation.navigate('Grading', { subjectId, gradingId: id })}
      style={[layout.card, layout.row, styles.row]}
    >
      <View style={[layout.fill, styles.words]}>
        <Text variant="label" colour="secondary">
          {title}
        </Text>
        <Text variant="header" tabular>{`Composite ${formatScore(composite)}`}</Text>
        <Text variant="caption" colour="secondary">
          {describeSum(grading)}
        </Text>
        {remarks !== '' && (
          <Text variant="caption" colour="secondary" numberOfLines={2}>
            {remarks}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" colour="secondary" />
    </Press>
  );
}

export function GradingList({ subjectId }: { subjectId: string }): ReactNode {
  const query = useGradingsQuery(subjectId);
  return (
    <LoadedList
      query={{ ...query, data: query.data?.slice().reverse() }}
      renderItem={({ item }) => <GradingRow grading={item} />}
      empty={
        <EmptyState
          icon="clipboard-check-outline"
          title="No gradings yet"
          message="Score the face on the Sunnybrook form, in person or from a recording."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { padding: space.lg, paddingRight: space.sm },
  words: { gap: space.xs },
});
