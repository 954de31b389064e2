import type { ReactNode } from 'react';
import { TakeChart } from '../../components/charts/TakeChart';
import { Card } from '../../components/ui/Card';
import { LETTERS, type Both } from '../../domain/comparison/choices';
import type { Site } from '../../domain/measures/sites';
import type { Take } from '../../domain/take';

interface Props {
  takes: Both<Take>;
  site: Site;
  /** Different trackers get a chart each, since they share no scale. */
  comparable: boolean;
  onRead(tMs: number): void;
}

export function Charts({ takes, site, comparable, onRead }: Props): ReactNode {
  return comparable ? (
    <Card>
      <TakeChart behind={takes[0]} take={takes[1]} site={site} onRead={onRead} />
    </Card>
  ) : (
    takes.map((take, at) => (
      <Card key={at} title={`${LETTERS[at]} · ${take.tracker.name}`}>
        <TakeChart take={take} site={site} onRead={onRead} />
      </Card>
    ))
  );
}
