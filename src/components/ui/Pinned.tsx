import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { textGrowth } from '../../config/theme';
import { clamp } from '../../domain/measures/statistics';
import { TextLimit } from '../../hooks/useTextScale';

const FULL_GROWTH_FROM_POINTS = 840;

/**
 * For parts that stay on the screen beside a face or a form. On a short screen their text stops
 * growing sooner, so that the face or the form stays in view.
 */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  const limit = (textGrowth.full * useWindowDimensions().height) / FULL_GROWTH_FROM_POINTS;
  return <TextLimit value={clamp(limit, 1, textGrowth.full)}>{children}</TextLimit>;
}
