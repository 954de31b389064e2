import type { ReactNode } from 'react';
import { useSideCheckOffer } from '../../hooks/useSideCheckOffer';
import { Button, ButtonRow } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** It never blocks a recording, since a later check corrects earlier ones. */
export function SideCheckOffer(): ReactNode {
  const offer = useSideCheckOffer();
  return (
    offer && (
      <Notice message="Check once that this camera tells left from right. You can also do it later, from About.">
        <ButtonRow>
          <Button label="Not now" grow={1} onPress={offer.decline} />
          <Button label="Check sides" grow={1} onPress={offer.accept} />
        </ButtonRow>
      </Notice>
    )
  );
}
