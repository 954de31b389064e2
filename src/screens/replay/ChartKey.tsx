import type { ReactNode } from 'react';
import { Text } from '../../components/ui/Text';
import { SIDE_NAMES } from '../../domain/locations';
import type { Site } from '../../domain/measures/sites';

/** Says what the small chart shows. It stands inside a line of text. */
export function ChartKey({ site }: { site: Site }): ReactNode {
  return (
    <>
      {site.label}
      {site.indices.length > 1 && (
        <>
          <Text variant="caption" colour="left">{` —\u00a0${SIDE_NAMES.left}`}</Text>
          <Text
            variant="caption"
            colour="right"
          >{`\u00a0\u2011\u2011\u00a0${SIDE_NAMES.right}`}</Text>
        </>
      )}
    </>
  );
}
