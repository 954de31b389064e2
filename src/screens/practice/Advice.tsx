import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { AFFECTED_SIDE_PHRASES } from '../../domain/subject';
import { useNarrow } from '../../hooks/useTextScale';
import type { AffectedSide } from '../../types/model/subject';
import { SideCheckButton } from './SideCheckButton';

const POINTS: [IconName, title: string, text: string][] = [
  [
    'flower-tulip-outline',
    'Go gently',
    'Slow, small movements are best. Never force your face, and follow your therapist’s advice on which exercises to do.',
  ],
  [
    'phone-outline',
    'When to get help',
    'Sudden weakness of the face needs emergency care. Please call your emergency number straight away.',
  ],
];

interface Props {
  affectedSide: AffectedSide;
  onChangeSide(): void;
  onStart(): Promise<void>;
}

export function Advice({ affectedSide, onChangeSide, onStart }: Props): ReactNode {
  const narrow = useNarrow();
  return (
    <Screen
      title="Before you begin"
      leading="close"
      footer={
        <>
          <SideCheckButton />
          <Button kind="main" label="Start" onPress={onStart} />
        </>
      }
    >
      {POINTS.map(([icon, title, text]) => (
        <Card key={icon} title={title} aside={!narrow && <Icon name={icon} colour="accent" />}>
          <Text>{text}</Text>
        </Card>
      ))}
      <Text colour="secondary">
        Sit comfortably, and prop the phone up at the height of your face. A voice will guide you.
      </Text>
      <Row title={AFFECTED_SIDE_PHRASES[affectedSide]} value="Change" onPress={onChangeSide} />
    </Screen>
  );
}
