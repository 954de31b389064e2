import { measureExpression } from '../../domain/assessment/measureExpression';
import { measureRest } from '../../domain/assessment/measureRest';
import { readExpressions } from '../../domain/assessment/reading';
import type { ExpressionMeasures } from '../../domain/assessment/results';
import { EXPRESSIONS, type Expression } from '../../domain/expressions';
import type { Take } from '../../domain/take';
import type { AssessmentResults } from '../../types/model/assessment';
import type { Recording } from '../../types/model/recording';
import { assessments, listAssessments } from '../database/assessments';
import type { Database } from '../database/database';
import { listRecordings } from '../database/recordings';
import { getSubject } from '../database/subjects';
import { loadTake, takeKey } from '../database/takes';

/** A hundred visits' steps: more than one subject has, and a small, fixed cost in a study export. */
const REMEMBERED_STEPS = 600;

const memories = new WeakMap<Database, Map<string, unknown>>();

/** Measures are by left and right, so only a side correction can change them. */
async function measured<Measures>(
  db: Database,
  recording: Recording,
  measure: (take: Take) => Measures,
): Promise<Measures> {
  const memory = memories.get(db) ?? new Map<string, unknown>();
  memories.set(db, memory);
  let key = takeKey(recording);
  let measures = memory.get(key) as Measures | undefined;
  if (!measures) {
    const take = await loadTake(db, recording);
    key = takeKey(recording, take);
    measures = measure(take);
  }
  // Put last, so that the first is always the longest unused.
  memory.delete(key);
  memory.set(key, measures);
  if (memory.size > REMEMBERED_STEPS) {
    memory.delete(memory.keys().next().value!);
  }
  return measures;
}

export function measureStep(
  db: Database,
  recording: Recording,
  expression: Expression,
): Promise<ExpressionMeasures> {
  return measured(db, recording, take => measureExpression(take, expression, recording.cues));
}

/** Each step's latest recording that ran to its end. */
export async function finishedSteps(
  db: Database,
  assessmentId: string,
): Promise<AssessmentResults['recordings']> {
  const steps: AssessmentResults['recordings'] = {};
  for (const recording of await listRecordings(db, { assessmentId })) {
    if (recording.step && recording.status === 'complete') {
      steps[recording.step] ??= recording;
    }
  }
  return steps;
}

/** Null when the assessment is gone. Frames are read only the first time that it is asked for. */
export async function loadAssessmentResults(
  db: Database,
  id: string,
): Promise<AssessmentResults | null> {
  const assessment = await assessments.get(db, id);
  const subject = assessment && (await getSubject(db, assessment.subjectId));
  if (!assessment || !subject) {
    return null;
  }
  const recordings = await finishedSteps(db, id);
  const tracker = Object.values(recordings)[0]?.tracker ?? null;
  const atRest = recordings.rest;
  const measures = await Promise.all(
    EXPRESSIONS.flatMap(expression => {
      const recording = recordings[expression];
      return recording ? measureStep(db, recording, expression) : [];
    }),
  );
  return {
    ...assessment,
    subject,
    tracker,
    recordings,
    rest: atRest ? await measured(db, atRest, take => measureRest(take, atRest.restGeometry)) : [],
    ...readExpressions(measures, subject.affectedSide, tracker, assessment.confirmedSide),
  };
}

/** One at a time, so that the screen answers touches in between. Any that are gone are left out. */
export async function loadEachAssessment(
  db: Database,
  ids: string[],
): Promise<AssessmentResults[]> {
  const all: (AssessmentResults | null)[] = [];
  for (const id of ids) {
    all.push(await loadAssessmentResults(db, id));
  }
  return all.filter(results => results !== null);
}

/** All of a subject's assessments, oldest first. */
export async function listAssessmentResults(
  db: Database,
  subjectId: string,
): Promise<AssessmentResults[]> {
  const ids = (await listAssessments(db, subjectId)).map(({ id }) => id);
  return loadEachAssessment(db, ids);
}
