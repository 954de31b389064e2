import { sheet } from '../../config/print';
import type { Pen, Type } from './pen';

// Each block takes the height at which it starts, and gives the height at which it ends.

export const FULL_WIDTH = sheet.right - sheet.left;
export const SMALL = { size: 7, ink: 'soft' } satisfies Type;
export const SMALL_LINE = 9.5;

export function drawHeading(pen: Pen, top: number, title: string, aside = ''): number {
  pen.text(title, sheet.left, top + 22, { size: 11, bold: true });
  pen.text(aside, sheet.right, top + 22, { size: 8, ink: 'soft', align: 'right' });
  pen.rule(sheet.left, sheet.right, top + 27, { ink: 'text', weight: 0.8 });
  return top + 30;
}

export function drawSmallPrint(pen: Pen, top: number, text: string, type: Type = SMALL): number {
  const lines = pen.wrap(text, FULL_WIDTH, type);
  lines.forEach((line, order) => pen.text(line, sheet.left, top + (order + 1) * SMALL_LINE, type));
  return top + lines.length * SMALL_LINE;
}

export function drawAbsence(pen: Pen, top: number, title: string, words: string): number {
  return drawSmallPrint(pen, drawHeading(pen, top, title) + 2, words, { ink: 'soft' });
}
