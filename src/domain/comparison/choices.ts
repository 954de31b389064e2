import type { Recording } from '../../types/model/recording';
import type { AssessmentStep } from '../expressions';

/** What is compared: A, then B. */
export type Both<Value> = readonly [a: Value, b: Value];

export function mapBoth<From, To>(
  [a, b]: Both<From>,
  convert: (value: From, at: 0 | 1) => To,
): Both<To> {
  return [convert(a, 0), convert(b, 1)];
}

export const LETTERS: Both<string> = ['A', 'B'];

/** A step that was cut short is no part of its assessment's results. */
export function assessmentOf({ assessmentId, status }: Recording): string | null {
  return status === 'complete' ? assessmentId : null;
}

/** Each assessment's steps together and each other recording alone, in the order given. */
export function groupVisits<Item extends Recording>(recordings: readonly Item[]): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const recording of recordings) {
    const key = assessmentOf(recording) ?? recording.id;
    groups.set(key, [...(groups.get(key) ?? []), recording]);
  }
  return [...groups.values()];
}

/** The recording that stands for a visit: the step wanted, else the smile, else its first. */
export function recordingOf(visit: readonly Recording[], wanted: AssessmentStep | null): Recording {
  const withStep = (step: AssessmentStep | null): Recording | undefined =>
    visit.find(each => each.step === step);
  return withStep(wanted) ?? withStep('smile') ?? visit[0];
}

/**
 * The ids to start on, earlier first, from recordings listed newest first: the latest two
 * assessments, or else the latest recording and the one before it, of the same task if there is one.
 */
export function latestTwo(recordings: readonly Recording[]): Both<string | undefined> {
  const visits = groupVisits(recordings);
  const assessments = visits.filter(([first]) => assessmentOf(first));
  const [latest, ...before] = assessments.length >= 2 ? assessments : visits;
  if (!latest) {
    return [undefined, undefined];
  }
  const b = recordingOf(latest, null);
  const alike = before
    .flat()
    .find(each => (b.step && each.step === b.step) || each.taskLabel === b.taskLabel);
  return [(alike ?? (before[0] && recordingOf(before[0], null)))?.id, b.id];
}

export function shareTracker([a, b]: Both<Recording>): boolean {
  return a.tracker.id === b.tracker.id;
}

/** The step, when the two recordings are the same step of two assessments. */
export function sharedStep([a, b]: Both<Recording>): AssessmentStep | null {
  return assessmentOf(a) && assessmentOf(b) && a.step === b.step ? a.step : null;
}
