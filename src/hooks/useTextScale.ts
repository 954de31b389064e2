import { createContext, useContext } from 'react';
import { textGrowth } from '../config/theme';
import { clamp } from '../domain/measures/statistics';

/** The device's text size, where 1 is the usual one, and its width. One listener serves every row. */
export const Display = createContext({ textScale: 1, width: 0 });
/** How far the text inside it may grow. */
export const TextLimit = createContext<number>(textGrowth.full);

export function useTextScale(ownLimit = Infinity): number {
  return clamp(useContext(Display).textScale, 1, Math.min(useContext(TextLimit), ownLimit));
}

/** The screen's width, as it would be if the text had its usual size. */
export function useTextRoom(): number {
  return useContext(Display).width / useTextScale();
}

const NARROW_POINTS = 260;

/** Whether the text is so large that words need the screen's whole width. */
export function useNarrow(): boolean {
  return useTextRoom() < NARROW_POINTS;
}
