import { strFromU8 } from 'fflate';
import Papa from 'papaparse';
import type { Steps } from './reading';

const CHUNK_CHARACTERS = 128 * 1024;
/** How spreadsheets, R and pandas write a missing value. */
const MISSING = /^\s*(|na|nan|null|none|#?n\/a|<na>)\s*$/i;
/** The UTF-8 bytes of "−", which spreadsheets write in some locales. */
const MINUS_SIGN = /\xe2\x88\x92/g;

/**
 * Titles and numbers are ASCII, so a byte is taken as a character. That suits UTF-8 and
 * Windows code pages alike, and spares a phone decoding UTF-8 in JavaScript.
 */
export function* csvText(bytes: Uint8Array): Steps<string> {
  const pieces: string[] = [];
  for (let at = 0; at < bytes.length; at += CHUNK_CHARACTERS) {
    pieces.push(strFromU8(bytes.subarray(at, at + CHUNK_CHARACTERS), true));
    yield 0;
  }
  return pieces.join('').replace(/\r\n?/g, '\n');
}

/** Parses a little of the text each time it is asked, so that no more than that is held. */
export function* csvChunks(text: string, delimiter: string): Generator<Papa.ParseResult<string[]>> {
  const ready: [Papa.ParseResult<string[]>, Papa.Parser][] = [];
  const config = {
    delimiter,
    newline: '\n' as const,
    chunkSize: CHUNK_CHARACTERS,
    chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
      parser.pause();
      ready.push([result, parser]);
    },
  };
  Papa.parse<string[]>(text, config);
  for (let next = ready.pop(); next; next = ready.pop()) {
    yield next[0];
    next[1].resume();
  }
}

export function isMissing(cell: string | undefined): boolean {
  return !cell || MISSING.test(cell);
}

/** NaN unless the cell holds a finite number, with a decimal point or a decimal comma. */
export function numberIn(cell: string): number {
  const value = +cell || (cell.trim() ? +cell.replace(',', '.') : NaN);
  if (Number.isFinite(value)) {
    return value;
  }
  const hyphened = cell.replace(MINUS_SIGN, '-');
  return hyphened === cell ? NaN : numberIn(hyphened);
}
