import { z } from 'zod';

/** A form's text that may be left empty, and is then null. */
export function optionalText(maxLength: number): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .transform(text => text || null);
}

/** What two texts share when they differ only in case or in how an accent was typed. */
export const foldCase = (text: string): string => text.trim().normalize('NFC').toLowerCase();
