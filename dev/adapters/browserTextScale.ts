import { useCell } from '../../src/hooks/useCell';
import { createCell } from '../../src/utils/cell';

const USUAL_REM_PX = 16;
const root = document.documentElement;
const measure = (): number => parseFloat(getComputedStyle(root).fontSize) / USUAL_REM_PX;
const scale = createCell(measure());

// No event reports a change of font size, so something one rem wide is watched.
const probe = root.appendChild(document.createElement('div'));
probe.style.cssText = 'position: fixed; width: 1rem';
new ResizeObserver(() => scale.set(measure())).observe(probe);

/** The page's font size stands for a phone's text size. */
export const useBrowserTextScale = (): number => useCell(scale);

export function setBrowserTextScale(wanted: number): void {
  root.style.fontSize = `${wanted * USUAL_REM_PX}px`;
  scale.set(wanted);
}
