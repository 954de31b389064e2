import type { ReactNode } from 'react';

export function SideCheckScreen(): ReactNode {
  return null;
}
