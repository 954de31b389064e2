import { useContext, useEffect, useRef, useState } from 'react';
import { releaseCall } from '../../domain/assessment/protocol';
import { movementsOf, type EndedBout } from '../../domain/practice/bout';
import { takeFacts } from '../../domain/take';
import { useCue } from '../../hooks/useCue';
import { useDatabase } from '../../hooks/useDatabase';
import { LiveFaceContext } from '../../hooks/useLiveFace';
import { useRecordingCircumstances } from '../../hooks/useRecordingCircumstances';
import { useServices } from '../../hooks/useServices';
import { savePractice } from '../../services/database/practices';
import type { Exercise } from '../../types/model/practice';
import { messageOf } from '../../utils/errors';
import { newId } from '../../utils/ids';
import { toast } from '../../utils/toast';

interface DatedBout extends EndedBout {
  id: string;
  startedAt: number;
  durationMs: number;
}

export interface PracticeRun {
  mode: 'waiting' | 'running' | 'paused' | 'finished';
  /** Which exercise of the routine. */
  at: number;
  bouts: DatedBout[];
  /** Repetitions of this exercise so far. */
  counted: number;
  inDiary: boolean;
  start(): void;
  pause(): void;
  next(): void;
  finish(): void;
  count(): void;
  /** Writes to the diary at once, so that leaving early loses nothing. */
  add(bout: EndedBout): void;
  writeDiary(): Promise<void>;
}

export function usePracticeRun(
  subjectId: string,
  exercises: Exercise[],
  startAtOnce: boolean,
): PracticeRun {
  const db = useDatabase();
  const cue = useCue();
  const circumstances = useRecordingCircumstances();
  const tracker = useServices().tracker.profile;
  const { onInterruption } = useContext(LiveFaceContext)!;
  const [mode, setMode] = useState<PracticeRun['mode']>(startAtOnce ? 'running' : 'waiting');
  const [at, setAt] = useState(0);
  const [bouts, setBouts] = useState<DatedBout[]>([]);
  const [inDiary, setInDiary] = useState(true);
  const [counted, setCounted] = useState(0);
  const latest = useRef(bouts);
  useEffect(
    () => onInterruption(() => setMode(now => (now === 'running' ? 'paused' : now))),
    [onInterruption],
  );

  const exercise = exercises[at];
  const count = (): void => setCounted(before => before + 1);

  async function writeDiary(): Promise<void> {
    const all = latest.current;
    const [{ id, startedAt }] = all;
    const durationMs = all.reduce((sum, bout) => sum + bout.durationMs, 0);
    const { installId, sidesMadeWith, sidesChecked } = circumstances();
    await savePractice(db, {
      id,
      subjectId,
      startedAt,
      durationMs,
      tracker,
      installId,
      sidesMadeWith,
      sidesChecked,
      movements: movementsOf(all),
    });
    setInDiary(true);
  }

  function add(bout: EndedBout): void {
    const { durationMs } = takeFacts(bout.take);
    latest.current = [
      ...latest.current,
      { ...bout, id: newId(), durationMs, startedAt: Date.now() - durationMs },
    ];
    setBouts(latest.current);
    writeDiary().catch(cause => {
      setInDiary(false);
      toast.error(`Not yet in your diary. ${messageOf(cause)}`);
    });
  }

  function finish(): void {
    cue('That is all for now. Well done.', 'success');
    setMode('finished');
  }

  function next(): void {
    if (at + 1 < exercises.length) {
      setAt(at + 1);
      setCounted(0);
      setMode('running');
    } else {
      finish();
    }
  }

  function pause(): void {
    cue(`${releaseCall(exercise.expression)}. Paused.`);
    setMode('paused');
  }

  const start = (): void => (counted < exercise.repetitions ? setMode('running') : next());
  return { mode, at, bouts, counted, inDiary, start, pause, next, finish, count, add, writeDiary };
}
