const KEPT_AT_EACH_END = 7;

/** Cuts the middle out of a long code, since long codes often differ only at the end. */
export function shortCode(code: string, maxLength = 16): string {
  const letters = [...code];
  return letters.length > maxLength
    ? [...letters.slice(0, KEPT_AT_EACH_END), '…', ...letters.slice(-KEPT_AT_EACH_END)].join('')
    : code;
}

/** For a line of a header that holds nothing but the code. */
export const headerCode = (code: string): string => shortCode(code, 22);

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

/** "P-001 · words". A code in Arabic or Hebrew is fenced off, or it would reorder the words. */
export const afterCode = (code: string, words: string): string =>
  `${RIGHT_TO_LEFT.test(code) ? `\u200e\u2068${code}\u2069` : code} · ${words}`;
