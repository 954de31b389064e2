import type { ReactNode } from 'react';
import { Point } from 'victory-native';
import type { Stroke } from './strokes';

interface Props {
  x: number;
  y: number;
  stroke: Stroke;
}

export function Marker({ x, y, stroke: { symbol, colour } }: Props): ReactNode {
  const size = symbol === 'circle' ? 4.5 : 3.8;
  return symbol && <Point x={x} y={y} size={size} symbol={symbol} style={{ fill: colour }} />;
}
