import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { ALL_MOVES, MOVES, type Move } from '../../domain/sideCheck/moves';
import { correctedMapping, movesFound, type Findings } from '../../domain/sideCheck/verdict';
import { UNSWAPPED } from '../../domain/sides';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sidesConfirmed } from '../../store/thunks';
import { ask, type Question } from '../../utils/ask';
import { listOf } from '../../utils/format';
import { toast } from '../../utils/toast';
import { FindingCard } from './FindingCard';

const OWN_LEFT: Question = {
  title: 'Was it your own left?',
  message:
    'That is the side of your left hand. If so, Mimetry will correct the sides from now on, and in every recording already made with this camera. Files and reports already shared will need making again.',
  confirmLabel: 'Yes, my left',
  cancelLabel: 'Not sure',
};

const LEAVE: Question = {
  title: 'Leave without this result?',
  message: 'It has not been saved, so nothing will change.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

function summaryOf(unclear: Move[], reversed: Move[]): [title: string, message: string] {
  if (unclear.length > 0) {
    return [
      'That was not clear enough',
      'Nothing has changed. Try a larger movement, or ask someone else to do the check.',
    ];
  }
  if (reversed.length > 0) {
    return [
      'Left was seen as right',
      `This camera seems to reverse ${listOf(reversed.map(move => MOVES[move].covers))}.`,
    ];
  }
  return ['Left and right are correct', 'The camera saw each movement on your left.'];
}

interface Props {
  findings: Findings;
  onRepeat(moves: Move[]): void;
}

export function SideCheckResult({ findings, onRepeat }: Props): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const current = useAppSelector(state => state.preferences.sidesChecked) ?? UNSWAPPED;
  const unclear = movesFound(findings, 'unclear');
  const reversed = movesFound(findings, 'reversed');
  const correcting = reversed.length > 0;
  const allowLeaving = useLeaveGuard(unclear.length === 0, LEAVE);
  const [title, message] = summaryOf(unclear, reversed);

  async function keep(): Promise<void> {
    if (!correcting || (await ask(OWN_LEFT))) {
      await dispatch(sidesConfirmed(correctedMapping(current, findings)));
      toast.success(correcting ? 'Sides corrected' : 'Sides checked');
      allowLeaving();
      navigation.goBack();
    }
  }

  const footer =
    unclear.length > 0 ? (
      <Button kind="main" label="Try again" onPress={() => onRepeat(unclear)} />
    ) : (
      <>
        <Button kind="main" label={correcting ? 'Correct the sides' : 'Done'} onPress={keep} />
        {correcting && <Button kind="plain" label="Try again" onPress={() => onRepeat(reversed)} />}
      </>
    );

  return (
    <Screen leading="close" title="Side check" footer={footer}>
      <Text variant="title" level={2}>
        {title}
      </Text>
      <Text colour="secondary">{message}</Text>
      {ALL_MOVES.map(
        move => findings[move] && <FindingCard key={move} move={move} tries={findings[move]} />,
      )}
    </Screen>
  );
}
