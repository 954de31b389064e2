export const NOT_ENOUGH_SPACE = 'Not enough space';
export const OWNER_DELETED = 'The subject or visit that this belongs to has been deleted.';

/** SQLite, Android and iOS each say it in their own words, and give no common code. */
const FULL = /disk is full|ENOSPC|no space left|out of space|enough space/i;

/** What to tell the user about whatever was thrown. */
export function messageOf(cause: unknown): string {
  const message = String((cause as Partial<Error> | null)?.message ?? cause);
  if (/FOREIGN KEY constraint/i.test(message)) {
    return OWNER_DELETED;
  }
  return FULL.test(message) ? NOT_ENOUGH_SPACE : message;
}
