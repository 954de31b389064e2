import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { PractisedList } from '../../components/practice/PractisedList';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { movementsOf } from '../../domain/practice/bout';
import { practiceTask } from '../../domain/tasks';
import { useDatabase } from '../../hooks/useDatabase';
import { useRecordingCircumstances } from '../../hooks/useRecordingCircumstances';
import { saveTake } from '../../services/database/takes';
import type { PracticeRun } from './usePracticeRun';

export function Finished({ subjectId, run }: { subjectId: string; run: PracticeRun }): ReactNode {
  const navigation = useNavigation();
  const db = useDatabase();
  const circumstances = useRecordingCircumstances();
  const [kept, setKept] = useState(false);
  const movements = movementsOf(run.bouts);

  async function keep(): Promise<void> {
    // Each bout keeps its id, so trying again after a full disk doubles nothing.
    for (const { id, take, cues, startedAt, movement } of run.bouts) {
      const taskLabel = practiceTask(movement.expression);
      await saveTake(db, take, {
        ...circumstances(),
        viewMode: 'mask',
        id,
        subjectId,
        startedAt,
        taskLabel,
        cues,
      });
    }
    setKept(true);
  }

  return (
    <Screen
      title="Practice"
      leading="close"
      footer={
        <ButtonRow>
          <Button
            icon="calendar-heart"
            label="Diary"
            grow={1}
            onPress={() => navigation.navigate('Diary', { subjectId })}
          />
          <Button kind="main" label="Done" grow={3} onPress={navigation.goBack} />
        </ButtonRow>
      }
    >
      {movements.length === 0 ? (
        <EmptyState
          icon="flower-tulip-outline"
          title="Nothing was counted this time"
          message="That is quite all right. It helps to sit in good light, with the phone at the height of your face."
        >
          <Button
            label="Start again"
            onPress={() => navigation.dispatch(StackActions.replace('Practice'))}
          />
        </EmptyState>
      ) : (
        <>
          <EmptyState
            icon="flower-tulip-outline"
            title="Well done"
            message="That is enough for now. Let your face rest."
          />
          {!run.inDiary && (
            <Notice
              tone="warning"
              message="This practice could not be saved to your diary. The phone may be full."
            >
              <Button label="Try again" onPress={run.writeDiary} />
            </Notice>
          )}
          <Card title="You practised">
            <PractisedList movements={movements} />
          </Card>
          {kept ? (
            <Notice tone="success" message="Kept. You will find it under Recordings." />
          ) : (
            <Card>
              <Text colour="secondary">
                You can keep these movements to replay, or to show your therapist. No picture is
                kept.
              </Text>
              <Button label="Keep as a recording" onPress={keep} />
            </Card>
          )}
        </>
      )}
    </Screen>
  );
}
