import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Badge } from '../../components/ui/Badge';
import { layout } from '../../components/ui/layout';
import type { PictureInsets } from '../../components/ui/PictureScreen';
import { palette, space } from '../../config/theme';
import type { Move } from '../../domain/sideCheck/moves';

const HEAD =
  'M0 -100C48 -100 76 -64 76 -12C76 52 40 104 0 104S-76 52 -76 -12C-76 -64 -48 -100 0 -100Z';
const BROWS_AND_NOSE = 'M-44 -40q14 -8 28 -2M44 -40q-14 -8 -28 -2M-8 22q8 6 16 0';
const ARROW = 'h-26m10 -10l-10 10l10 10';
const openEye = (x: number): string => `M${x} -20a2 4 0 1 0 .1 0`;

interface Props {
  /** Null for a face at rest. */
  move: Move | null;
  insets: PictureInsets;
}

/** Shows the movement as a mirror would. Not the mask, which may be on the wrong side. */
export function MoveSketch({ move, insets }: Props): ReactNode {
  const strokeFor = (own: Move): string => (move === own ? palette.left : palette.text);
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.veil,
        { paddingTop: insets.top, paddingBottom: insets.bottom + space.xxl },
      ]}
    >
      <Badge label="Left" colour="left" glass />
      <View style={layout.fill}>
        <Svg width="100%" height="100%" viewBox="-84 -140 168 252" style={StyleSheet.absoluteFill}>
          <G
            fill="none"
            stroke={palette.text}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d={HEAD} fill={palette.raised} stroke={strokeFor('angles')} />
            {move === 'angles' && <Path d={`M13 -124${ARROW}`} stroke={palette.left} />}
            <G transform={`translate(${move === 'angles' ? -17 : 0} 0)`}>
              <Path d={BROWS_AND_NOSE + openEye(30)} />
              <Path
                d={move === 'pairs' ? 'M-44 -17q14 12 28 0' : openEye(-30)}
                stroke={strokeFor('pairs')}
              />
              <Path
                d={move === 'directions' ? 'M-42 48q16 12 40 10' : 'M-22 55q22 10 44 0'}
                stroke={strokeFor('directions')}
              />
            </G>
          </G>
        </Svg>
      </View>
      <Badge label="Right" colour="right" glass />
    </View>
  );
}

const styles = StyleSheet.create({
  veil: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: palette.scrim,
  },
});
