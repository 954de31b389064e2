import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { space } from '../../config/theme';
import { useDatabase } from '../../hooks/useDatabase';
import { OWN_CODE, setUpPractice } from '../../services/practice/practiser';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { subjectActivated } from '../../store/slices/activeSubject';
import { practiceChanged } from '../../store/slices/practice';
import { AFFECTED_SIDES, type AffectedSide, type Subject } from '../../types/model/subject';
import { shortCode } from '../../utils/shortCode';
import { Advice } from './Advice';
import { SideCheckButton } from './SideCheckButton';

const ANSWERS: Record<AffectedSide, { title: string; subtitle?: string }> = {
  left: { title: 'My left', subtitle: 'The same side as my left hand' },
  right: { title: 'My right', subtitle: 'The same side as my right hand' },
  both: { title: 'Both sides' },
  unknown: { title: 'I am not sure' },
};

/** One question, then the advice if it has never been shown. */
export function FirstTime({
  active,
  onStart,
}: {
  active: Subject | null;
  onStart(): void;
}): ReactNode {
  const db = useDatabase();
  const dispatch = useAppDispatch();
  const advised = useAppSelector(state => state.practice.advised);
  const [code, setCode] = useState(active?.code ?? OWN_CODE);
  const [answer, setAnswer] = useState<AffectedSide>();
  const chosen = code === active?.code ? active : null;

  async function start(side: AffectedSide): Promise<void> {
    onStart();
    const subject = await setUpPractice(db, chosen, side);
    dispatch(practiceChanged({ advised: true, mirrored: true }));
    dispatch(subjectActivated(subject.id));
  }

  if (answer) {
    return (
      <Advice
        affectedSide={answer === 'unknown' && chosen ? chosen.affectedSide : answer}
        onChangeSide={() => setAnswer(undefined)}
        onStart={() => start(answer)}
      />
    );
  }
  return (
    <Screen title="Practice" leading="close" footer={advised && <SideCheckButton />}>
      <Text variant="title" level={2}>
        Which side of your face is affected?
      </Text>
      <Text colour="secondary">
        A mask will copy your better side, so that you see an even face move. You never have to see
        your own picture.
      </Text>
      {active && active.code !== OWN_CODE && (
        <Card>
          <ChipGroup<string>
            label="Who is practising?"
            options={[active.code, OWN_CODE].map(value => ({ value, label: shortCode(value) }))}
            value={code}
            onChoose={setCode}
          />
        </Card>
      )}
      <View style={styles.answers}>
        {AFFECTED_SIDES.map(side => (
          <Row
            key={side}
            {...ANSWERS[side]}
            value={side !== 'unknown' && side === chosen?.affectedSide ? 'As saved' : undefined}
            onPress={() => (advised ? start(side) : setAnswer(side))}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ answers: { gap: space.sm, marginTop: space.sm } });
