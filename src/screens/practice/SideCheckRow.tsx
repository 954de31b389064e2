import type { ReactNode } from 'react';
import { Row } from '../../components/ui/Row';
import { useSideCheckOffer } from '../../hooks/useSideCheckOffer';

/** A camera with reversed sides would have the mask copy the weak one. */
export function SideCheckRow(): ReactNode {
  const offer = useSideCheckOffer();
  return (
    offer && (
      <Row
        icon="swap-horizontal"
        title="Check left and right first"
        subtitle="One minute, once, to be sure that the mask copies your better side"
        onPress={offer.accept}
      />
    )
  );
}
