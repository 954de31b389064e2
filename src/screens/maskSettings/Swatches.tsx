import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ImageSourcePropType } from 'react-native';
import { layout } from '../../components/ui/layout';
import { Press } from '../../components/ui/Press';
import { Text } from '../../components/ui/Text';
import { palette, radius, size, space } from '../../config/theme';

interface Swatch {
  value: string;
  label: string;
  /** The value itself when left out. */
  colour?: string;
  picture?: ImageSourcePropType;
}

interface Props {
  label: string;
  shape: 'disc' | 'tile';
  options: readonly Swatch[];
  value: string;
  onChoose(value: string): unknown;
}

/** A choice among colours or pictures. The chosen one has a ring, and is named. */
export function Swatches({ label, shape, options, value, onChoose }: Props): ReactNode {
  const chosen = options.find(option => option.value === value) ?? options[0];
  return (
    <View style={styles.group}>
      <View style={layout.spread}>
        <Text variant="label" colour="secondary">
          {label}
        </Text>
        <Text variant="caption" colour="secondary" aria-hidden style={layout.shrink}>
          {chosen.label}
        </Text>
      </View>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map(option => (
          <Press
            key={option.label}
            haptic
            role="radio"
            aria-label={option.label}
            aria-checked={option === chosen}
            onPress={() => onChoose(option.value)}
            style={[styles.ring, rings[shape], option === chosen && styles.chosen]}
          >
            <View
              style={[
                styles.face,
                faces[shape],
                { backgroundColor: option.colour ?? option.value },
              ]}
            >
              {option.picture !== undefined && (
                <Image
                  accessibilityIgnoresInvertColors
                  source={option.picture}
                  style={styles.picture}
                />
              )}
            </View>
          </Press>
        ))}
      </View>
    </View>
  );
}

const rings = StyleSheet.create({
  disc: { width: size.touch, height: size.touch, borderRadius: radius.pill },
  tile: { flex: 1, minWidth: size.touch, maxWidth: 58, aspectRatio: 1, borderRadius: radius.card },
});

const faces = StyleSheet.create({
  disc: { borderRadius: radius.pill },
  tile: { borderRadius: radius.field },
});

const styles = StyleSheet.create({
  group: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: palette.text },
  face: { flex: 1, overflow: 'hidden' },
  picture: { width: '100%', height: '100%' },
});
