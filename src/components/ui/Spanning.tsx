import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { TextLimit, useTextScale } from '../../hooks/useTextScale';

interface Props {
  /** The narrowest screen that the row fits at the usual text size. */
  points: number;
  children: ReactNode;
}

/** For a row that must stay one row: its text grows until the row spans the screen. */
export function Spanning({ points, children }: Props): ReactNode {
  const limit = useTextScale(useWindowDimensions().width / points);
  return <TextLimit value={limit}>{children}</TextLimit>;
}
