import type { ReactNode } from 'react';

export function PracticeScreen(): ReactNode {
  return null;
}
