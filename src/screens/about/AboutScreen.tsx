import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { DISCLAIMER, NON_AFFILIATION } from '../../domain/statements';
import { useCanTrack } from '../../hooks/useCanTrack';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { checkedSides } from '../../store/slices/preferences';
import type { ScreenProps } from '../../types/navigation';
import { CreditsCard } from './CreditsCard';

const PRIVACY = [
  'The camera’s pictures are measured on this device and never stored. Only numbers are kept, with the codes and notes that you type, until you delete them.',
  'Mimetry has no account and no server. Nothing leaves this device unless you share an export, a report or a backup.',
];

/** Google asks for this notice wherever ARCore is used. */
const ARCORE_NOTICE =
  'This application runs on Google Play Services for AR (ARCore), which is provided by Google LLC and governed by the Google Privacy Policy.';

function Statement({ title, paragraphs }: { title: string; paragraphs: string[] }): ReactNode {
  return (
    <Card title={title}>
      {paragraphs.map(words => (
        <Text key={words} variant="small" colour="secondary">
          {words}
        </Text>
      ))}
    </Card>
  );
}

export function AboutScreen({ navigation: { navigate } }: ScreenProps<'About'>): ReactNode {
  const { device, tracker } = useServices();
  const checked = useAppSelector(state => Boolean(checkedSides(state.preferences, tracker)));
  const canTrack = useCanTrack();
  return (
    <Screen title="About" subtitle={`Mimetry · Version ${device.appVersion}`}>
      <Row
        icon="backup-restore"
        title="Back up and restore"
        subtitle="Everything in one file"
        onPress={() => navigate('Backup')}
      />
      {canTrack && (
        <Row
          icon="swap-horizontal"
          title="Side check"
          subtitle={checked ? 'Checked' : 'Sides unchecked'}
          onPress={() => navigate('SideCheck')}
        />
      )}
      <Statement
        title="Privacy"
        paragraphs={Platform.OS === 'android' ? [...PRIVACY, ARCORE_NOTICE] : PRIVACY}
      />
      <Statement title="Disclaimer" paragraphs={[DISCLAIMER]} />
      <Statement title="Sunnybrook" paragraphs={[NON_AFFILIATION]} />
      <CreditsCard />
    </Screen>
  );
}
