import { cleanFrame, newFrame } from '../../domain/frame';
import { swapSides, type SideMapping } from '../../domain/sides';
import type { Interruption } from '../../types/model/recording';
import { createCell, type Cell } from '../../utils/cell';
import { messageOf } from '../../utils/errors';
import { createSignal, type Unsubscribe } from '../../utils/signal';
import type { FaceTracker, FrameFeed, FrameListener } from './faceTracker';
import { createSteadyClock } from './steadyClock';

export type LiveStatus =
  'starting' | 'running' | 'unsupported' | 'undetermined' | 'denied' | 'interrupted' | 'failed';

/** The one tracker, shared by every screen and running only while one of them holds it. */
export interface LiveFace {
  status: Cell<LiveStatus>;
  /** Why the status is `failed`. */
  failure(): string;
  /** Clean frames, on their checked sides. */
  feed: FrameFeed;
  hold(): Unsubscribe;
  askPermission(): Promise<void>;
  restart(): Promise<void>;
  setForeground(foreground: boolean): Promise<void>;
  onInterruption(listener: (reason: Interruption) => void): Unsubscribe;
}

/** Long enough for one screen to hand the camera to the next. */
const HANDOVER_MS = 300;

export function createLiveFace(tracker: FaceTracker, sides: () => SideMapping): LiveFace {
  const status = createCell<LiveStatus>('starting');
  const frames = createSignal<Parameters<FrameListener>>();
  const interruptions = createSignal<[Interruption]>();
  const steady = createSteadyClock();
  const frame = newFrame();
  let holders = 0;
  let inForeground = true;
  let started = false;
  let failure = '';
  let queue = Promise.resolve();

  async function stop(): Promise<void> {
    if (started) {
      started = false;
      await tracker.stop();
    }
  }

  async function settle(): Promise<void> {
    if (holders === 0 || !inForeground) {
      return stop();
    }
    const access = (await tracker.isSupported()) ? await tracker.permission() : 'unsupported';
    if (access !== 'granted') {
      await stop();
      status.set(access);
    } else if (!started) {
      await tracker.start();
      started = true;
      status.set('running');
    }
  }

  /** One change at a time, so that a stop never overtakes its start. */
  function change(first?: () => Promise<unknown>): Promise<void> {
    return (queue = queue
      .then(first)
      .then(settle)
      .catch(cause => {
        failure = messageOf(cause);
        status.set('failed');
      }));
  }

  tracker.onFrame((raw, timestampMs) => {
    if (Number.isFinite(timestampMs)) {
      frame.set(raw);
      cleanFrame(frame);
      swapSides(frame, sides());
      if (started) {
        status.set('running');
      }
      frames.emit(frame, steady(timestampMs));
    }
  });

  tracker.onInterruption(reason => {
    interruptions.emit(reason);
    status.set('interrupted');
    change();
  });

  return {
    status,
    failure: () => failure,
    feed: frames,
    hold() {
      holders++;
      change();
      return () => {
        setTimeout(() => {
          holders--;
          change();
        }, HANDOVER_MS);
      };
    },
    askPermission: () => change(() => tracker.requestPermission()),
    restart: () => change(stop),
    setForeground(foreground) {
      inForeground = foreground;
      if (!foreground) {
        interruptions.emit('backgrounded');
      }
      // Android stops the camera at every pause, so even the briefest needs a new start.
      return change(foreground ? undefined : stop);
    },
    onInterruption: interruptions.subscribe,
  };
}
