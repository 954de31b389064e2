import type { Exercise } from '../../types/model/practice';
import type { AffectedSide } from '../../types/model/subject';
import { LEAST_MOVEMENT } from '../assessment/holds';
import { isCoupled, movingChannels } from '../assessment/movements';
import { excessOf, movementRatio, oneSide } from '../assessment/reading';
import { TRACKED, type Frame } from '../frame';
import { otherSide, type Side } from '../locations';
import { ALIKE_FROM } from '../measures/figure';
import type { TrackerProfile } from '../take';
import { createLiveMovement, type LiveMovement } from './liveMovement';

const CUED_EXCESS = 0.1;
/** Longer than any blink. */
const LASTING_MS = 600;
const SHUT = 0.5;
/** Times the target. */
const FORCED = 1.5;
/** A movement whose peak speed would cover it in less than this is a quick one. */
const SLOW_MS = 330;
/** A stall in the frames says nothing of what the face did meanwhile. */
const LONGEST_FRAME_MS = 200;

export type Hint = 'synkinesis' | 'forced';
export type Verdict = Hint | 'quick' | 'gentle' | 'even' | 'unseen';

export const isGentle = (verdict: Verdict | null): boolean =>
  verdict === 'gentle' || verdict === 'even';

/** Watches one exercise. */
export interface Coach extends Pick<LiveMovement, 'moved'> {
  /** Takes every frame, and gives the hint for the repetition under way, once it has one. */
  see(frame: Frame, tMs: number, cued: boolean): Hint | null;
  /** Ends a repetition. All but an `unseen` one count. */
  judge(): Verdict;
}

const newRepetition = () => ({
  hint: null as Hint | null,
  trackedMs: 0,
  movedMs: 0,
  evenMs: 0,
  forcedMs: 0,
  alongMs: 0,
  peak: 0,
  peakPerMs: 0,
});

export function createCoach(
  { expression, targetPercent }: Exercise,
  affectedSide: AffectedSide,
  tracker: TrackerProfile,
): Coach {
  const { moved, watched, lids, follow } = createLiveMovement(expression, tracker);
  const affected = oneSide(affectedSide);
  const coupled = isCoupled(expression, tracker);
  const closing = expression === 'eyeClosure';
  const hasSides = expression !== 'pucker' && !coupled;
  // With no better side to go by, or a movement that this tracker misses, trying is what counts.
  const tryingCounts = affectedSide === 'both' || !movingChannels(expression, tracker);
  let now = newRepetition();
  let lastMs = -Infinity;
  let lastLarger = 0;

  function movesAlong(side: Side): boolean {
    const other = otherSide(side);
    const { excursion } = moved[side];
    const isBetter = affected
      ? side !== affected
      : excursion >= LEAST_MOVEMENT && moved[other].excursion < ALIKE_FROM * excursion;
    if (isBetter) {
      return false;
    }
    const ratio = movementRatio(excursion, moved[other].excursion, coupled);
    for (let at = 0; at < watched.length; at++) {
      if (
        excessOf(watched[at][side].excursion, watched[at][other].excursion, ratio) > CUED_EXCESS
      ) {
        return true;
      }
    }
    return false;
  }

  function see(frame: Frame, tMs: number, cued: boolean): Hint | null {
    const gapMs = tMs - lastMs;
    if (frame[TRACKED] !== 1 || gapMs <= 0) {
      return now.hint;
    }
    const elapsedMs = Math.min(gapMs, LONGEST_FRAME_MS);
    follow(frame, elapsedMs, !cued);
    const larger = Math.max(moved.left.excursion, moved.right.excursion);
    if (cued) {
      const smaller = Math.min(moved.left.excursion, moved.right.excursion);
      now.trackedMs += elapsedMs;
      now.peak = Math.max(now.peak, larger);
      now.peakPerMs = Math.max(now.peakPerMs, (larger - lastLarger) / gapMs);
      if (larger >= LEAST_MOVEMENT) {
        now.movedMs += elapsedMs;
        now.evenMs += smaller >= ALIKE_FROM * larger ? elapsedMs : 0;
        now.forcedMs += !closing && 100 * larger > FORCED * targetPercent ? elapsedMs : 0;
      } else if (now.movedMs < LASTING_MS) {
        // Blinks and twitches must not add up to a movement.
        now.movedMs = now.evenMs = 0;
      }
      // Synkinesis can shut the affected eye, so only the other one tells of a blink.
      const lid = affected
        ? lids[otherSide(affected)].excursion
        : Math.min(lids.left.excursion, lids.right.excursion);
      if (closing || lid < SHUT) {
        // A squint or a pull on a face that is not making the movement goes along with nothing.
        const moving = tryingCounts || larger >= LEAST_MOVEMENT;
        const along = moving && (movesAlong('left') || movesAlong('right'));
        now.alongMs = along ? now.alongMs + elapsedMs : 0;
      }
      now.hint ??=
        now.alongMs >= LASTING_MS ? 'synkinesis' : now.forcedMs >= 2 * LASTING_MS ? 'forced' : null;
    }
    lastMs = tMs;
    lastLarger = larger;
    return now.hint;
  }

  function judge(): Verdict {
    const { hint, trackedMs, movedMs, evenMs, peak, peakPerMs } = now;
    now = newRepetition();
    if (movedMs < LASTING_MS) {
      return tryingCounts && trackedMs >= LASTING_MS ? (hint ?? 'gentle') : 'unseen';
    }
    if (hint || (!closing && peak < peakPerMs * SLOW_MS)) {
      return hint ?? 'quick';
    }
    return hasSides && evenMs > movedMs / 2 ? 'even' : 'gentle';
  }

  return { moved, see, judge };
}
