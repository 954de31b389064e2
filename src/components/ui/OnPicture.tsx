import { createContext, type ReactNode } from 'react';

const FULL_GROWTH = 2;
const GROWTH_ON_PICTURE = 1.3;

/** How far text grows with the phone's text size. */
export const TextGrowth = createContext(FULL_GROWTH);

/** Text inside it grows only a little, so that the face behind it stays in view. */
export function OnPicture({
  when = true,
  children,
}: {
  when?: boolean;
  children: ReactNode;
}): ReactNode {
  return <TextGrowth value={when ? GROWTH_ON_PICTURE : FULL_GROWTH}>{children}</TextGrowth>;
}
