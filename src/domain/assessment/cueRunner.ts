import type { CuedStep } from './protocol';

export interface Phase {
  kind: 'intro' | 'ready' | 'move' | 'relax' | 'done';
  /** From 1; 0 before the first cue. */
  repetition: number;
  /** In the cues' time, so an introduction starts below 0. */
  startMs: number;
  endMs: number;
}

function phasesOf({ introMs, cues, durationMs }: CuedStep<string>): Phase[] {
  const untilCue = (at: number): number => cues[at]?.startMs ?? durationMs;
  return [
    { kind: 'intro', repetition: 0, startMs: -introMs, endMs: 0 },
    { kind: 'ready', repetition: 0, startMs: 0, endMs: untilCue(0) },
    ...cues.flatMap((cue, at): Phase[] => [
      { kind: 'move', repetition: at + 1, ...cue },
      { kind: 'relax', repetition: at + 1, startMs: cue.endMs, endMs: untilCue(at + 1) },
    ]),
    { kind: 'done', repetition: cues.length, startMs: durationMs, endMs: Infinity },
  ];
}

export interface CueRunner {
  phase: Phase;
  /** In the cues' time. */
  tMs: number;
  /** Takes each frame, and tells whether it began a phase. */
  advance(timestampMs: number, tracked: boolean): boolean;
}

/** Frame timestamps are its only clock, so the cues stay in step with what is recorded. */
export function createCueRunner(step: CuedStep<string>): CueRunner {
  const phases = phasesOf(step);
  let at = -1;
  let originMs = 0;

  function advance(timestampMs: number, tracked: boolean): boolean {
    const before = at;
    if (at < 0) {
      at = 0;
      originMs = timestampMs + step.introMs;
    } else if (at === 0 && timestampMs >= originMs) {
      // The cues wait for a face.
      originMs = timestampMs;
      at = tracked ? 1 : 0;
    }
    runner.tMs = timestampMs - originMs;
    while (at > 0 && runner.tMs >= phases[at].endMs) {
      at++;
    }
    runner.phase = phases[at];
    return at !== before;
  }

  const runner: CueRunner = { phase: phases[0], tMs: -step.introMs, advance };
  return runner;
}
