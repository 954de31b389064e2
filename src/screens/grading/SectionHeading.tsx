import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { SECTIONS, type SectionKey } from '../../domain/sunnybrook/form';

export function SectionHeading({
  section,
  children,
}: {
  section: SectionKey;
  children?: ReactNode;
}): ReactNode {
  const { title, guidance, weight } = SECTIONS[section];
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Text variant="label" level={2}>
          {title}
        </Text>
        <Text variant="caption" colour="secondary">
          {weight > 1 ? `${guidance}. Total\u00A0×\u00A0${weight}` : guidance}
        </Text>
      </View>
      {children}
    </View>
  );
}
