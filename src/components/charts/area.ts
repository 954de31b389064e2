import type { Range } from '../../domain/charts/trend';

/** A drawing's size and scales, named as Victory's components take them. */
export interface Area {
  width: number;
  height: number;
  padding: { top: number; bottom: number; left: number; right: number };
  domain: { x: [number, number]; y: [number, number] };
}

/** `margin` leaves room above and below for the thickness of a line or marker. */
export function areaOf(width: number, height: number, x: Range, y: Range, margin: number): Area {
  const padding = { top: margin, bottom: margin, left: 0, right: 0 };
  return { width, height, padding, domain: { x: [...x], y: [...y] } };
}

export function xIn({ width, domain: { x } }: Area, value: number): number {
  return (width * (value - x[0])) / (x[1] - x[0]);
}

export function yIn({ height, padding, domain: { y } }: Area, value: number): number {
  const share = (y[1] - value) / (y[1] - y[0]);
  return padding.top + share * (height - padding.top - padding.bottom);
}
