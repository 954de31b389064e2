import type { ReactNode } from 'react';
import { Text } from '../../components/ui/Text';
import { SIDES, SIDE_NAMES, type BySide } from '../../domain/locations';
import type { Site } from '../../domain/measures/sites';

const LINES: BySide<string> = { left: '—', right: '- -' };

/** Says what the small chart shows. It stands inside a line of text. */
export function ChartKey({ site }: { site: Site }): ReactNode {
  return (
    <>
      {site.indices.length > 1 &&
        SIDES.map(side => (
          <Text key={side} variant="caption" colour={side}>
            {`${LINES[side]} ${SIDE_NAMES[side]}\u2002`}
          </Text>
        ))}
      {site.label}
    </>
  );
}
