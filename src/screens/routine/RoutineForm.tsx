import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { Toggle } from '../../components/ui/Toggle';
import { oneSide } from '../../domain/assessment/reading';
import { EXPRESSIONS } from '../../domain/expressions';
import { MOVEMENT_NAMES, newExercise } from '../../domain/practice/routine';
import { describeRoutine } from '../../domain/practice/wording';
import { useDatabase } from '../../hooks/useDatabase';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { saveRoutine } from '../../services/database/routines';
import { saveSubject } from '../../services/database/subjects';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { practiceChanged } from '../../store/slices/practice';
import type { Exercise } from '../../types/model/practice';
import type { Subject } from '../../types/model/subject';
import type { Question } from '../../utils/ask';
import { toast } from '../../utils/toast';
import { ExerciseCard } from './ExerciseCard';

const UNSAVED: Question = {
  title: 'Leave without saving?',
  message: 'Your routine will stay as it was.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep editing',
};

const SIDE_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
  { value: 'both', label: 'Both' },
  { value: 'unknown', label: 'Not sure' },
] as const;

export function RoutineForm({
  subject,
  saved,
}: {
  subject: Subject;
  saved: Exercise[];
}): ReactNode {
  const navigation = useNavigation();
  const db = useDatabase();
  const dispatch = useAppDispatch();
  const before = {
    exercises: saved,
    affectedSide: subject.affectedSide,
    mirrored: useAppSelector(state => state.practice.mirrored),
  };
  const [draft, setDraft] = useState(before);
  const { exercises, affectedSide, mirrored } = draft;
  const allowLeaving = useLeaveGuard(JSON.stringify(draft) !== JSON.stringify(before), UNSAVED);
  const unused = EXPRESSIONS.filter(expression =>
    exercises.every(each => each.expression !== expression),
  );

  function replace(at: number, count: number, ...added: Exercise[]): void {
    setDraft({
      ...draft,
      exercises: [...exercises.slice(0, at), ...added, ...exercises.slice(at + count)],
    });
  }

  async function save(): Promise<void> {
    await saveRoutine(db, subject.id, exercises);
    if (affectedSide !== subject.affectedSide) {
      await saveSubject(db, { ...subject, affectedSide }, subject);
    }
    dispatch(practiceChanged({ mirrored }));
    toast.success('Routine saved');
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title="Routine"
      subtitle={describeRoutine(exercises)}
      leading="close"
      footer={<Button kind="main" label="Save routine" onPress={save} />}
    >
      <Text colour="secondary">
        The target is how much of a full movement to aim for. Smaller is often better.
      </Text>
      {exercises.map((exercise, at) => (
        <ExerciseCard
          key={exercise.expression}
          exercise={exercise}
          onChange={changed => replace(at, 1, changed)}
          onEarlier={at > 0 ? () => replace(at - 1, 2, exercise, exercises[at - 1]) : undefined}
          onRemove={exercises.length > 1 ? () => replace(at, 1) : undefined}
        />
      ))}
      {unused.map(expression => (
        <Row
          key={expression}
          title={`Add ${MOVEMENT_NAMES[expression].toLowerCase()}`}
          endIcon="plus"
          onPress={() => replace(exercises.length, 0, newExercise(expression))}
        />
      ))}
      <Card title="Your face">
        <ChipGroup
          label="Affected side"
          options={SIDE_OPTIONS}
          value={affectedSide}
          onChoose={side => setDraft({ ...draft, affectedSide: side })}
        />
        {oneSide(affectedSide) && (
          <Toggle
            label="Mirror my better side"
            hint="The bars always show each side as it really moves"
            value={mirrored}
            onChange={on => setDraft({ ...draft, mirrored: on })}
          />
        )}
      </Card>
    </Screen>
  );
}
