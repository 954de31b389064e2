import './polyfills';
import { create, type Font } from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';

export const MISSING_MARK = '□';

export interface Typeface {
  font: PDFFont;
  /** On one line, with accents composed and a mark for each character that the font lacks. */
  printable(text: string): string;
  widthOf(text: string, size: number): number;
}

/** With one glyph for each character, a line is as wide as its characters are. */
const PLAIN = { calt: false, ccmp: false, kern: false, mark: false, mkmk: false };

/** Soft hyphens, joiners, direction marks and variation selectors. */
const INVISIBLE = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]|[\uFE00-\uFE0F]/g;

export async function embedTypeface(pdf: PDFDocument, bytes: Uint8Array): Promise<Typeface> {
  const glyphs = create(bytes) as Font;
  pdf.registerFontkit({ create });
  const font = await pdf.embedFont(bytes, { subset: true, features: PLAIN });
  const widths = new Map<string, number | null>();

  /** In ems; null where there is no glyph. */
  function advance(character: string): number | null {
    if (!widths.has(character)) {
      const glyph = glyphs.glyphForCodePoint(character.codePointAt(0)!);
      widths.set(character, glyph?.id ? glyph.advanceWidth / glyphs.unitsPerEm : null);
    }
    return widths.get(character) ?? null;
  }

  function characters(text: string): string[] {
    const plain = text.normalize('NFC').replace(INVISIBLE, '').replace(/\s+/g, ' ');
    return Array.from(plain, character => (advance(character) === null ? MISSING_MARK : character));
  }

  return {
    font,
    printable: text => characters(text).join(''),
    widthOf: (text, size) =>
      size * characters(text).reduce((sum, character) => sum + advance(character)!, 0),
  };
}
