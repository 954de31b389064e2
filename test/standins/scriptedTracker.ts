import { newFrame, type Frame } from '../../src/domain/frame';
import { frameAt, timeAt, type Take } from '../../src/domain/take';
import type { FaceTracker, FrameListener } from '../../src/services/tracking/faceTracker';
import type { Interruption } from '../../src/types/model/recording';
import { createSignal } from '../../src/utils/signal';
import { SCRIPTED, writePose, type FaceScript } from './faceScript';

/** Frames without end, by their number. */
interface FrameSource {
  timeOf(index: number): number;
  frameOf(index: number): Frame;
}

export interface ScriptedTracker extends FaceTracker {
  /** Stops the frames, saying why if there is a reason. */
  halt(reason?: Interruption): void;
}

type Options = Partial<FaceTracker> & { speed?: number };

/** Plays frames at their own times, `speed` times as fast. None is skipped when timers run late. */
function playingTracker(
  source: FrameSource,
  { speed = 1, ...overrides }: Options = {},
): ScriptedTracker {
  const frames = createSignal<Parameters<FrameListener>>();
  const interruptions = createSignal<[Interruption]>();
  let timer: ReturnType<typeof setInterval> | undefined;
  let next = 0;
  return {
    profile: SCRIPTED,
    needsSideCheck: false,
    isSupported: async () => true,
    permission: async () => 'granted',
    requestPermission: async () => 'granted',
    async start() {
      const startedAt = performance.now();
      const fromMs = source.timeOf(next);
      timer = setInterval(() => {
        const dueMs = fromMs + (performance.now() - startedAt) * speed;
        for (; source.timeOf(next) <= dueMs; next++) {
          frames.emit(source.frameOf(next), source.timeOf(next));
        }
      }, 8);
    },
    stop: async () => clearInterval(timer),
    halt(reason) {
      clearInterval(timer);
      if (reason) {
        interruptions.emit(reason);
      }
    },
    onFrame: frames.subscribe,
    onInterruption: interruptions.subscribe,
    ...overrides,
  };
}

/** A scripted face at 60 Hz. The script's time is the frames' timestamp. */
export function scriptedTracker(script: FaceScript, options?: Options): ScriptedTracker {
  const frame = newFrame();
  const timeOf = (index: number) => (index * 1000) / 60;
  return playingTracker(
    { timeOf, frameOf: index => writePose(frame, script(timeOf(index))) },
    options,
  );
}

/** A take as the live face, over and over. */
export function takeTracker(take: Take, options?: Options): ScriptedTracker {
  const { frameCount } = take;
  const loopMs = timeAt(take, frameCount - 1) + timeAt(take, 1);
  const source: FrameSource = {
    timeOf: index => Math.floor(index / frameCount) * loopMs + timeAt(take, index % frameCount),
    frameOf: index => frameAt(take, index % frameCount),
  };
  return playingTracker(source, { profile: take.tracker, ...options });
}
