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
