import type { ReactNode } from 'react';

export function SubjectScreen(): ReactNode {
  return null;
}
