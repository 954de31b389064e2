import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { STEP_NAMES } from '../../src/domain/assessment/protocol';
import { SIDES } from '../../src/domain/locations';
import { UNSWAPPED } from '../../src/domain/sides';
import { createAssessment } from '../../src/services/database/assessments';
import type { Database } from '../../src/services/database/database';
import { saveEvent } from '../../src/services/database/events';
import { saveGrading } from '../../src/services/database/gradings';
import { saveSubject } from '../../src/services/database/subjects';
import { saveTake } from '../../src/services/database/takes';
import { scoresOf } from '../support/gradings';
import type { SampleCase, SampleVisit } from './sampleCases';
import { assessmentTakes } from './scriptedPerson';

const STEP_MS = 16_000;

const morningOf = (daysAgo: number) =>
  set(subDays(Date.now(), daysAgo), { hours: 9, minutes: 30 }).getTime();

async function addVisit(db: Database, subjectId: string, visit: SampleVisit) {
  const { daysAgo, graded, note = null, tracker, sidesChecked = UNSWAPPED } = visit;
  const takes = assessmentTakes({ seed: daysAgo, ...visit }, { tracker });
  const startedAt = morningOf(daysAgo);
  const finishedAt = startedAt + takes.length * STEP_MS;
  const { id: assessmentId } = await createAssessment(db, { subjectId, startedAt, finishedAt });
  for (const [at, { step, cues, take }] of takes.entries()) {
    await saveTake(db, take, {
      subjectId,
      assessmentId,
      step,
      cues,
      sidesChecked,
      taskLabel: STEP_NAMES[step],
      startedAt: startedAt + at * STEP_MS,
      viewMode: 'mask',
      deviceModel: 'Sample',
    });
  }
  for (const gradedSide of SIDES) {
    if (graded?.[gradedSide]) {
      const details = {
        gradedSide,
        gradedAt: finishedAt,
        assessmentId,
        recordingId: null,
        rater: null,
        note,
      };
      await saveGrading(db, subjectId, { ...scoresOf(graded[gradedSide]), ...details });
    }
  }
}

/** Stores only frames and scores, so every measure that is shown comes from the real analysis. */
export async function addSampleCase(db: Database, { visits, events, ...details }: SampleCase) {
  const subject = await saveSubject(db, details);
  for (const visit of visits) {
    await addVisit(db, subject.id, visit);
  }
  for (const { daysAgo, kind, note = null } of events) {
    await saveEvent(db, subject.id, { kind, note, happenedAt: morningOf(daysAgo) });
  }
  return subject;
}
