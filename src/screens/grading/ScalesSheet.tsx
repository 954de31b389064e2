import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { layout } from '../../components/ui/layout';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { NON_AFFILIATION } from '../../domain/statements';
import { SCALES } from '../../domain/sunnybrook/form';
import { SectionHeading } from './SectionHeading';

export function ScalesSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <Sheet title="About the scales" onClose={onClose}>
      <Text variant="small" colour="secondary">
        The composite is voluntary movement less resting symmetry and synkinesis, from −15 to 100.
        Every score is your own judgement: none is filled in from a measurement.
      </Text>
      {(['voluntary', 'synkinesis'] as const).map(scale => (
        <Card key={scale}>
          <SectionHeading section={scale} />
          {SCALES[scale].map(({ score, label, detail }) => (
            <View key={score} accessible style={layout.row}>
              <Badge label={String(score)} />
              <View style={layout.fill}>
                <Text variant="small">{label}</Text>
                <Text variant="caption" colour="secondary">
                  {detail}
                </Text>
              </View>
            </View>
          ))}
        </Card>
      ))}
      <Text variant="caption" colour="secondary">
        {NON_AFFILIATION}
      </Text>
    </Sheet>
  );
}
