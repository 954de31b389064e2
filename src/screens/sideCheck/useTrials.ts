import { useEffect, useEffectEvent, useState } from 'react';
import type { Phase } from '../../domain/assessment/cueRunner';
import { MOVES, type Move } from '../../domain/sideCheck/moves';
import { createTrial, type Seen } from '../../domain/sideCheck/trial';
import type { Findings } from '../../domain/sideCheck/verdict';
import { useCue } from '../../hooks/useCue';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLiveFace } from '../../hooks/useLiveFace';
import { useServices } from '../../hooks/useServices';

export interface Moment {
  move: Move;
  phase: Phase;
}

interface Trials {
  /** The movements still to be made. */
  waiting: Move[];
  /** Null unless one is under way. */
  moment: Moment | null;
  findings: Findings;
  start(): void;
  repeat(moves: Move[]): void;
}

/** Cues the movements in turn. An interruption stops it, and costs only the one under way. */
export function useTrials(moves: Move[]): Trials {
  const { feed, onInterruption } = useLiveFace();
  const { speech } = useServices();
  const cue = useCue();
  const [waiting, setWaiting] = useState(moves);
  const [running, setRunning] = useState(false);
  const [moment, setMoment] = useState<Moment | null>(null);
  const [findings, setFindings] = useState<Findings>({});
  const current = running ? waiting.at(0) : undefined;

  const onPhase = useEffectEvent((move: Move, phase: Phase, seen: () => Seen[]) => {
    const { instruction, call, release } = MOVES[move];
    if (phase.kind === 'done') {
      setFindings(before => ({ ...before, [move]: seen() }));
      setWaiting(before => before.filter(other => other !== move));
      return;
    }
    setMoment({ move, phase });
    if (phase.kind === 'intro') {
      cue(instruction);
    } else if (phase.kind === 'move') {
      cue(call, 'firm');
    } else if (phase.kind === 'relax') {
      cue(release, 'light');
    }
  });

  useEffect(() => {
    if (current) {
      const trial = createTrial(current);
      return feed.subscribe((frame, timestampMs) => {
        const phase = trial.advance(frame, timestampMs);
        if (phase) {
          onPhase(current, phase, trial.seen);
        }
      });
    }
  }, [feed, current]);
  useEffect(() => onInterruption(() => setRunning(false)), [onInterruption]);
  useEffect(() => () => speech.stop(), [speech]);
  useKeepAwake(current !== undefined);

  return {
    waiting,
    moment: current ? moment : null,
    findings,
    start() {
      setMoment(null);
      setRunning(true);
    },
    repeat(again) {
      setRunning(false);
      setWaiting(again);
    },
  };
}
