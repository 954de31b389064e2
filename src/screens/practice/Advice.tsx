import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';

const POINTS: [IconName, title: string, text: string][] = [
  [
    'flower-tulip-outline',
    'Go gently',
    'Slow, small movements are best. Never force your face, and please follow your therapist’s advice on which exercises to do.',
  ],
  [
    'phone-outline',
    'If weakness comes on suddenly',
    'Sudden weakness of the face needs emergency care. Please call your emergency number straight away.',
  ],
];

export function Advice({ onStart }: { onStart(): Promise<void> }): ReactNode {
  return (
    <Screen
      title="Before you begin"
      leading="close"
      footer={<Button kind="main" label="Start" onPress={onStart} />}
    >
      {POINTS.map(([icon, title, text]) => (
        <Card key={icon} title={title} aside={<Icon name={icon} colour="accent" />}>
          <Text>{text}</Text>
        </Card>
      ))}
      <Text colour="secondary">
        Sit comfortably, and prop the phone up at the height of your face. A voice will guide you.
      </Text>
    </Screen>
  );
}
