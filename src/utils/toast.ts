import { createCell } from './cell';
import { messageOf } from './errors';

export type Tone = 'success' | 'info' | 'warning' | 'error';

export const latestToast = createCell<{ tone: Tone; text: string; until: number } | null>(null);

function show(tone: Tone, text: string): void {
  const readingMs = 2000 + 50 * text.length;
  latestToast.set({ tone, text, until: Date.now() + readingMs });
}

export const toast = {
  success: (text: string): void => show('success', text),
  info: (text: string): void => show('info', text),
  warning: (text: string): void => show('warning', text),
  /** Takes words, or whatever was thrown. */
  error: (cause: unknown): void => show('error', messageOf(cause)),
};
