import { isSameDay } from 'date-fns/isSameDay';
import type { Assessment, AssessmentResults } from '../../types/model/assessment';
import type { SubjectEvent } from '../../types/model/event';
import type { Grading } from '../../types/model/grading';
import { SIDES } from '../locations';

/** Each list is oldest first. */
export interface History<Visit extends Assessment = Assessment> {
  visits: Visit[];
  gradings: Grading[];
  events: SubjectEvent[];
}

/** The last grading of each side that has one, newest first. */
export function latestBySide(gradings: Grading[]): Grading[] {
  const latest = SIDES.map(side => gradings.filter(({ gradedSide }) => gradedSide === side).pop());
  return gradings.filter(grading => latest.includes(grading)).reverse();
}

/** Those made from the visit, or made on its day from no other. */
export function gradingsAt(visit: Assessment, gradings: Grading[]): Grading[] {
  return latestBySide(
    gradings.filter(({ assessmentId, gradedAt }) =>
      assessmentId ? assessmentId === visit.id : isSameDay(gradedAt, visit.startedAt),
    ),
  );
}

export function hasUncheckedSides({ recordings }: AssessmentResults): boolean {
  return Object.values(recordings).some(({ sidesChecked }) => !sidesChecked);
}
