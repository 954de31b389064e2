import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import licences from '../../assets/licences.json';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { layout } from '../../components/ui/layout';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { CREDITS } from './credits';

export function CreditsCard(): ReactNode {
  const [reading, setReading] = useState(false);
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
      <Button label="Read the licences" onPress={() => setReading(true)} />
      <Sheet title="Licences" visible={reading} onClose={() => setReading(false)}>
        {Object.entries(licences).map(([name, paragraphs]) => (
          <View key={name} style={layout.stack}>
            <Text variant="strong" level={3}>
              {name}
            </Text>
            {paragraphs.map(words => (
              <Text key={words} variant="small" colour="secondary">
                {words}
              </Text>
            ))}
          </View>
        ))}
      </Sheet>
    </Card>
  );
}
