import { AccessibilityInfo } from 'react-native';
import { motionMs } from '../config/theme';
import { createCell } from '../utils/cell';
import { useCell } from './useCell';

const reduced = createCell(false);
AccessibilityInfo.isReduceMotionEnabled().then(reduced.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', reduced.set);

/** How long an animation lasts: 0 under reduced motion. */
export const useMotionMs = (): number => (useCell(reduced) ? 0 : motionMs);
