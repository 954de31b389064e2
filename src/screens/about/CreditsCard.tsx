import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { CREDITS } from './credits';
import { loadLicences, type LicenceFile } from './licences';
import { LicenceSheet } from './LicenceSheet';

export function CreditsCard(): ReactNode {
  const [shown, setShown] = useState<LicenceFile | null>(null);
  return (
    <Card title="Credits and licences">
      {CREDITS.map(({ what, who, licence }) => (
        <View key={what}>
          <Text variant="label">{what}</Text>
          <Text variant="small" colour="secondary">
            {who} · {licence}
          </Text>
        </View>
      ))}
      <Button label="Read the licences" onPress={async () => setShown(await loadLicences())} />
      {shown && <LicenceSheet {...shown} onClose={() => setShown(null)} />}
    </Card>
  );
}
