import type { ReactNode } from 'react';

export function RoutineScreen(): ReactNode {
  return null;
}
