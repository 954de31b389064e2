import { useSyncExternalStore, type ReactNode } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { palette, radius, space, textGrowth } from '../../config/theme';
import { SIDE_NAMES, otherSide, type Side } from '../../domain/locations';
import { FRONT_VIEW, viewpointOf, type Orbit } from '../../domain/orbit';
import type { Facing } from '../../types/model/mask';
import type { StageInsets } from '../../types/stage';
import { createCell, type Cell } from '../../utils/cell';
import { Text } from '../ui/Text';

interface Props {
  facing: Facing;
  insets?: StageInsets;
  orbit?: Cell<Orbit>;
  at?: 'bottom';
}

const FIXED = createCell(FRONT_VIEW);

function Label({ side, suffix = '' }: { side: Side; suffix?: string }): ReactNode {
  return (
    <View style={styles.label}>
      <Text variant="tag" colour={side} maxFontSizeMultiplier={textGrowth.overFace}>
        {SIDE_NAMES[side] + suffix}
      </Text>
    </View>
  );
}

/** Names the subject's side at each edge of a picture, or the one side that a profile shows. */
export function SideLabels({ facing, insets, orbit = FIXED, at }: Props): ReactNode {
  const viewpoint = useSyncExternalStore(orbit.subscribe, () => viewpointOf(orbit.get()));
  const first = (facing === 'mirror') === (viewpoint === 'front') ? 'left' : 'right';
  return (
    <View style={[StyleSheet.absoluteFill, styles.edges, at && styles[at], insets]}>
      {viewpoint === 'left' || viewpoint === 'right' ? (
        <Label side={viewpoint} suffix=" profile" />
      ) : (
        <>
          <Label side={first} />
          <Label side={otherSide(first)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  edges: {
    // A right-to-left language reverses rows, but not the face.
    flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    pointerEvents: 'none',
  },
  bottom: { alignItems: 'flex-end', paddingHorizontal: space.xs, paddingBottom: space.xs },
  label: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.capsule,
  },
});
