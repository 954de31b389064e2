/** Cuts the middle out of a long code, since long codes often differ only at the end. */
export function shortCode(code: string, maxLength = 16): string {
  const letters = [...code];
  const kept = Math.floor((maxLength - 1) / 2);
  return letters.length > maxLength
    ? [...letters.slice(0, kept), '…', ...letters.slice(-kept)].join('')
    : code;
}

/** For a line of a header that holds nothing but the code. */
export const headerCode = (code: string): string => shortCode(code, 22);
