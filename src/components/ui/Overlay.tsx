import { NavigationContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { createCell } from '../../utils/cell';

export interface OverlayProps {
  label: string;
  /** Where it comes to rest. */
  place: 'bottom' | 'centre';
  onClose(): void;
  children: ReactNode;
}

/** Oldest first. */
export const openOverlays = createCell<ReadonlyMap<string, OverlayProps>>(new Map());

/**
 * Hands its children to `OverlayHost`. iOS presents only one `Modal` from a screen, so every sheet
 * and dialog shares that one.
 */
export function Overlay({ children, ...rest }: OverlayProps): ReactNode {
  const id = useId();
  const navigation = useContext(NavigationContext);
  useLayoutEffect(() => {
    const content = <NavigationContext value={navigation}>{children}</NavigationContext>;
    openOverlays.set(new Map(openOverlays.get()).set(id, { ...rest, children: content }));
  });
  useLayoutEffect(
    () => () => openOverlays.set(new Map([...openOverlays.get()].filter(([key]) => key !== id))),
    [id],
  );
  return null;
}
