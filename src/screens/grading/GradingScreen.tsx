import type { ReactNode } from 'react';

export function GradingScreen(): ReactNode {
  return null;
}
