import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useSideCheckOffer } from '../../hooks/useSideCheckOffer';

/** A camera with reversed sides would have the mask copy the weak one. */
export function SideCheckButton(): ReactNode {
  const offer = useSideCheckOffer();
  return (
    offer && (
      <>
        <Text variant="small" colour="secondary" centred>
          Some cameras swap left and right.
        </Text>
        <Button label="Check sides first" onPress={offer.accept} />
      </>
    )
  );
}
