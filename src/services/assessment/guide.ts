import { createCueRunner, type CueRunner, type Phase } from '../../domain/assessment/cueRunner';
import { demonstration } from '../../domain/assessment/demonstration';
import type { CuedStep } from '../../domain/assessment/protocol';
import { TRACKED, type Frame } from '../../domain/frame';
import { createCell, type Cell } from '../../utils/cell';
import type { Unsubscribe } from '../../utils/signal';
import type { FrameFeed } from '../tracking/faceTracker';

interface Follower {
  onPhase(phase: Phase): void;
  /** Each frame between the introduction and the end, with the cues' time. */
  onFrame?(frame: Frame, tMs: number, phase: Phase): void;
}

/** Leads the live face through one cued step after another. */
export interface Guide {
  /** Null while no step runs. */
  phase: Cell<Phase | null>;
  /** The live face, or the demonstration while there is one. */
  maskFeed: FrameFeed;
  /** A step's clock starts only after this, so that no demonstration plays to a loading mask. */
  maskShown(): void;
  /** How much of the phase, and of the whole step, has passed. */
  phaseShare(): number;
  stepShare(): number;
  run(step: CuedStep, follower: Follower, demonstrationSize?: number): Unsubscribe;
}

interface Running {
  step: CuedStep;
  runner: CueRunner;
  demonstrate: ((share: number) => Frame) | null;
}

export function createGuide(feed: FrameFeed): Guide {
  const phase = createCell<Phase | null>(null);
  let now: Running | null = null;
  let shown = false;

  const shareOf = (tMs: number, startMs: number, endMs: number): number =>
    Math.min(1, (tMs - startMs) / (endMs - startMs));
  const phaseShare = (): number =>
    now ? shareOf(now.runner.tMs, now.runner.phase.startMs, now.runner.phase.endMs) : 0;

  return {
    phase,
    phaseShare,
    maskShown() {
      shown = true;
    },
    stepShare: () => (now ? shareOf(now.runner.tMs, -now.step.introMs, now.step.durationMs) : 0),
    maskFeed: {
      subscribe: listener =>
        feed.subscribe((frame, timestampMs) =>
          listener(
            now?.demonstrate && now.runner.tMs < 0 ? now.demonstrate(phaseShare()) : frame,
            timestampMs,
          ),
        ),
    },
    run(step, { onPhase, onFrame }, demonstrationSize = 1) {
      const runner = createCueRunner(step);
      const demonstrate = step.step === 'rest' ? null : demonstration(step.step, demonstrationSize);
      now = { step, runner, demonstrate };
      const unsubscribe = feed.subscribe((frame, timestampMs) => {
        if (shown && runner.advance(timestampMs, frame[TRACKED] === 1)) {
          phase.set(runner.phase);
          onPhase(runner.phase);
        }
        if (runner.phase.kind !== 'intro' && runner.phase.kind !== 'done') {
          onFrame?.(frame, runner.tMs, runner.phase);
        }
      });
      return () => {
        unsubscribe();
        now = null;
        phase.set(null);
      };
    },
  };
}
