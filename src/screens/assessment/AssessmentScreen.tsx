import type { ReactNode } from 'react';

export function AssessmentScreen(): ReactNode {
  return null;
}
