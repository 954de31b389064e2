import { format } from 'date-fns/format';

/** Four such parts and a date fit the 255 bytes that file systems allow. */
const MAX_PART_LENGTH = 48;

function safePart(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_PART_LENGTH)
    .replace(/^-|-$/g, '');
}

/**
 * A name such as `P-001_Open-mouth-smile_2027-01-07-094100.csv`. Only plain letters and digits of
 * users' text are kept, so it is never a path, a hidden file, a command's option or a broken URI.
 */
export function safeFileName(parts: (string | Date | null)[], extension: string): string {
  const stem = parts
    .map(part => (part instanceof Date ? format(part, 'yyyy-MM-dd-HHmmss') : safePart(part ?? '')))
    .filter(Boolean)
    .join('_');
  return `${stem || 'Mimetry'}.${extension}`;
}
