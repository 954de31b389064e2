import { useMemo, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Loaded } from '../../components/ui/Loaded';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { Toggle } from '../../components/ui/Toggle';
import { trendsOf } from '../../domain/practice/diary';
import { useBackup } from '../../hooks/useBackup';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useDiaryQuery } from '../../store/queries/practices';
import { subjectActivated } from '../../store/slices/activeSubject';
import { practiceChanged } from '../../store/slices/practice';
import type { ScreenProps } from '../../types/navigation';
import { headerCode } from '../../utils/shortCode';
import { TrendCard } from './TrendCard';
import { WeekCard } from './WeekCard';

export function DiaryScreen({ navigation, route }: ScreenProps<'Diary'>): ReactNode {
  const { subjectId } = route.params;
  const dispatch = useAppDispatch();
  const numbersHidden = useAppSelector(state => state.practice.numbersHidden);
  const query = useDiaryQuery(subjectId);
  const backup = useBackup();
  const diary = query.data;
  const trends = useMemo(
    () => (diary ? trendsOf(diary.practices, diary.subject.affectedSide) : []),
    [diary],
  );

  function practise(): void {
    dispatch(subjectActivated(subjectId));
    navigation.popTo('Practice');
  }

  return (
    <Screen title="Diary" subtitle={diary ? headerCode(diary.subject.code) : undefined}>
      <Loaded query={query} noun="subject">
        {({ practices }) => (
          <>
            <WeekCard practices={practices} numbersHidden={numbersHidden} />
            {practices.length === 0 ? (
              <EmptyState icon="calendar-heart" title="Your diary starts with your first practice">
                <Button kind="main" label="Practise" onPress={practise} />
              </EmptyState>
            ) : (
              <Card title="Your movements">
                <Text colour="secondary">
                  In each chart, the closer left is to right, the more evenly you moved. Higher is
                  not better.
                </Text>
                <Toggle
                  label="Hide numbers"
                  value={numbersHidden}
                  onChange={hidden => dispatch(practiceChanged({ numbersHidden: hidden }))}
                />
              </Card>
            )}
            {trends.map(trend => (
              <TrendCard key={trend.expression} trend={trend} numbersHidden={numbersHidden} />
            ))}
            {practices.length > 0 && (
              <Row
                icon="send-outline"
                title="Send to my therapist"
                subtitle="One file with this diary and your recordings"
                onPress={() => backup.send(subjectId)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
