import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { palette, radius, space, type Colour } from '../../config/theme';
import type { Frame } from '../../domain/frame';
import type { FrameFeed } from '../../services/tracking/faceTracker';
import { setShape } from '../../utils/setShape';

interface Props {
  feed: FrameFeed;
  /** From 0 to 1. */
  levelOf(frame: Frame): number;
  colour: Colour;
  height?: number;
}

/** Follows every frame without a render. */
export function LiveBar({ feed, levelOf, colour, height = space.sm }: Props): ReactNode {
  const bar = useRef<Rect>(null);
  useEffect(() => {
    let shown = -1;
    return feed.subscribe(frame => {
      const percent = Math.round(200 * Math.max(0, levelOf(frame))) / 2;
      if (percent !== shown) {
        shown = percent;
        setShape(bar.current, { width: `${percent}%` });
      }
    });
  }, [feed, levelOf]);
  return (
    <View aria-hidden style={styles.track}>
      <Svg width="100%" height={height}>
        <Rect ref={bar} width="0%" height={height} rx={height / 2} fill={palette[colour]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: palette.track },
});
