import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

export const formatDate = (time: number): string => format(time, 'd MMM yyyy');
export const formatDateTime = (time: number): string => format(time, 'd MMM yyyy, HH:mm');

export function formatDay(time: number): string {
  if (isToday(time)) {
    return 'Today';
  }
  return isYesterday(time) ? 'Yesterday' : formatDate(time);
}

/** "2:31", to the nearest second. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "1 recording", "2 recordings". */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "a, b and c". */
export function listOf(items: string[]): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');
}
