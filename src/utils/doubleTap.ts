const WITHIN_MS = 350;
const WITHIN_POINTS = 24;

interface Tap {
  pageX?: number;
  pageY?: number;
  /** A browser's own count of clicks in a row, which is 0 for a key. */
  detail?: number;
}

let last: { pageX: number; pageY: number; atMs: number; control?: object } | undefined;

/**
 * Notes a tap, and tells whether it is only the second half of a double tap, which would land on
 * whatever the first had put there. A control that is meant for quick taps names itself.
 */
export function isStrayTap(tap: Tap | undefined, control?: object): boolean {
  // A key or a screen reader gives no place, which is near to nothing.
  const { pageX = NaN, pageY = NaN, detail = 2 } = tap ?? {};
  const atMs = Date.now();
  if (
    last &&
    detail > 1 &&
    Math.abs(atMs - last.atMs) < WITHIN_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN_POINTS &&
    !(control && control === last.control)
  ) {
    return true;
  }
  last = { pageX, pageY, atMs, control };
  return false;
}
