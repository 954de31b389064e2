import type { ReactNode } from 'react';

export function MaskSettingsScreen(): ReactNode {
  return null;
}
