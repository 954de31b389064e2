import type { Interruption } from '../../types/model/recording';
import type { Unsubscribe } from '../../utils/signal';
import type { LiveFace } from '../tracking/liveFace';
import type { Capture } from './capture';

const TICK_MS = 500;
/** Counted in ticks, not time, so that a stall of our own is not taken for the tracker's. */
const SILENT_TICKS = 6;

export type StopReason = Interruption | 'limit';

/** Feeds the live face to a capture until it is unsubscribed, or something else ends it. */
export function captureLive(
  live: LiveFace,
  capture: Capture,
  onStopped: (reason: StopReason) => void,
): Unsubscribe {
  let quietTicks = 0;
  const watchdog = setInterval(() => {
    if (++quietTicks > SILENT_TICKS) {
      stop('silent');
      live.restart();
    }
  }, TICK_MS);
  const subscriptions = [
    live.hold(),
    live.onInterruption(stop),
    live.feed.subscribe((frame, timestampMs) => {
      quietTicks = 0;
      if (!capture.add(frame, timestampMs)) {
        stop('limit');
      }
    }),
  ];

  function unsubscribe(): void {
    clearInterval(watchdog);
    subscriptions.splice(0).forEach(end => end());
  }

  function stop(reason: StopReason): void {
    unsubscribe();
    onStopped(reason);
  }

  return unsubscribe;
}
