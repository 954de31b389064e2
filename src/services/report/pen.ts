import { colorString, type Color, type PDFPage } from '@cantoo/pdf-lib';
import { inks, sheet, type Ink } from '../../config/print';
import type { Typeface } from './typeface';

export interface Type {
  size?: number;
  bold?: boolean;
  ink?: Ink;
  align?: 'left' | 'centre' | 'right';
}

interface Stroke {
  ink?: Ink;
  weight?: number;
  dashes?: number[];
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Draws in points from the top left of the page. Text stands on its baseline. */
export interface Pen {
  text(text: string, x: number, y: number, type?: Type): void;
  widthOf(text: string, type?: Type): number;
  /** Breaks at spaces, and inside a word that is wider than a line. */
  wrap(text: string, width: number, type?: Type): string[];
  line(points: [x: number, y: number][], stroke?: Stroke): void;
  rule(from: number, to: number, y: number, stroke?: Stroke): void;
  box(box: Box, fill: Ink, border?: Ink): void;
  disc(x: number, y: number, radius: number, fill: Ink, border?: Ink): void;
}

const BODY_SIZE = 8.5;
const SHIFTS = { left: 0, centre: 0.5, right: 1 };

const colourOf = (ink: Ink): Color => colorString(inks[ink]).rgb;

export function penFor(page: PDFPage, regular: Typeface, bold: Typeface): Pen {
  const faceOf = (type: Type): Typeface => (type.bold ? bold : regular);
  const paint = (fill: Ink, border?: Ink) => ({
    color: colourOf(fill),
    ...(border && { borderColor: colourOf(border), borderWidth: 0.8 }),
  });

  const pen: Pen = {
    widthOf: (text, type = {}) => faceOf(type).widthOf(text, type.size ?? BODY_SIZE),
    text(text, x, y, type = {}) {
      const { size = BODY_SIZE, ink = 'text', align = 'left' } = type;
      const { font, printable } = faceOf(type);
      const start = x - SHIFTS[align] * pen.widthOf(text, type);
      page.drawText(printable(text), {
        x: start,
        y: sheet.height - y,
        size,
        font,
        color: colourOf(ink),
      });
    },
    wrap(text, width, type = {}) {
      const lines: string[] = [];
      let line = '';
      let used = 0;
      for (const character of faceOf(type).printable(text)) {
        const advance = pen.widthOf(character, type);
        if (used + advance > width && character !== ' ') {
          const cut = line.lastIndexOf(' ') + 1 || line.length;
          lines.push(line.slice(0, cut));
          line = line.slice(cut);
          used = pen.widthOf(line, type);
        }
        line += character;
        used += advance;
      }
      return [...lines, line].map(each => each.trimEnd());
    },
    line(points, { ink = 'rule', weight = 0.5, dashes } = {}) {
      page.drawSvgPath(`M${points.join('L')}`, {
        x: 0,
        y: sheet.height,
        borderColor: colourOf(ink),
        borderWidth: weight,
        borderDashArray: dashes,
      });
    },
    rule: (from, to, y, stroke) =>
      pen.line(
        [from, to].map(x => [x, y]),
        stroke,
      ),
    box: (box, fill, border) =>
      page.drawRectangle({ ...box, y: sheet.height - box.y - box.height, ...paint(fill, border) }),
    disc: (x, y, size, fill, border) =>
      page.drawCircle({ x, y: sheet.height - y, size, ...paint(fill, border) }),
  };
  return pen;
}
