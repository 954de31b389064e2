import { StyleSheet } from 'react-native';
import { palette, radius, size, space } from '../../config/theme';

/** Arrangements that many parts share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  /** One thing at each end, wrapping when they do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  /** The screen's gutters, and a readable width on a tablet. */
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  /** Touches pass through it to whatever is behind, but not through its children. */
  seeThrough: { pointerEvents: 'box-none' },
});
