import { gradients, palette, sideDashes } from '../../config/theme';
import type { Side } from '../../domain/locations';

export interface Stroke {
  colour: string;
  dashes?: string;
  /** Wide and faint, to lie behind the line that it is compared with. */
  faint?: boolean;
  symbol?: 'circle' | 'square' | 'diamond' | 'triangleUp';
}

export const SIDE_STROKES: Record<Side | 'none', Stroke> = {
  left: { colour: palette.left, dashes: sideDashes.left },
  right: { colour: palette.right, dashes: sideDashes.right },
  none: { colour: palette.accent },
};

const UNSIDED: Stroke[] = [
  { colour: palette.accent, symbol: 'circle' },
  { colour: palette.text, symbol: 'square' },
  { colour: gradients.mark[1], symbol: 'triangleUp' },
  { colour: palette.secondary, symbol: 'diamond' },
];

/** A trend's series differ in their markers too, so that colour is never the only sign. */
export function seriesStroke(side: Side | undefined, order: number): Stroke {
  return side
    ? { ...SIDE_STROKES[side], symbol: side === 'left' ? 'circle' : 'diamond' }
    : UNSIDED[order % UNSIDED.length];
}
