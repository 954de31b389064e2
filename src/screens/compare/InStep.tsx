import { useMemo, useState, type ReactNode } from 'react';
import { Sparkline } from '../../components/charts/Sparkline';
import { Transport } from '../../components/mask/Transport';
import { Toggle } from '../../components/ui/Toggle';
import { highestMs, timelineOf } from '../../domain/charts/timeline';
import { mapBoth, type Both } from '../../domain/comparison/choices';
import { linedUp } from '../../domain/comparison/lineUp';
import type { Site } from '../../domain/measures/sites';
import type { Take } from '../../domain/take';
import { usePlayback } from '../../hooks/usePlayback';
import { Charts } from './Charts';
import { Masks } from './Masks';

interface Props {
  takes: Both<Take>;
  site: Site;
  comparable: boolean;
}

/** Two masks on one clock, and their chart. Reading the chart takes the masks to that moment. */
export function InStep({ takes, site, comparable }: Props): ReactNode {
  const [lineUp, setLineUp] = useState(false);
  const aligned = useMemo(() => (lineUp ? linedUp(takes, site) : takes), [lineUp, takes, site]);
  const shown = aligned ?? takes;
  const [a, b] = useMemo(
    () => mapBoth(shown, take => timelineOf(take, site.indices)),
    [shown, site],
  );
  const playback = usePlayback(Math.max(a.durationMs, b.durationMs), { startMs: highestMs(b) });

  function showMoment(tMs: number): void {
    playback.pause();
    playback.seek(tMs);
  }

  return (
    <>
      <Masks takes={shown} playback={playback} />
      <Transport playback={playback}>
        {comparable && <Sparkline behind={shown[0]} take={shown[1]} indices={site.indices} />}
      </Transport>
      <Charts takes={shown} site={site} comparable={comparable} onRead={showMoment} />
      <Toggle
        label="Line up the first movements"
        hint={
          aligned ? 'Skips the longer wait at the start.' : 'One of the two has no movement here.'
        }
        value={lineUp}
        onChange={setLineUp}
      />
    </>
  );
}
