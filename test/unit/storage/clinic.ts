import { settingStatement } from '../../../src/services/database/settings';
import { defineTable } from '../../../src/services/database/table';
import { saveTake } from '../../../src/services/database/takes';
import { scriptedTake, seededRandom } from '../../standins/faceScript';
import { addSubject } from '../../standins/memoryDatabase';

export function noisyTake(durationMs = 3000, seed = 1) {
  const random = seededRandom(seed);
  return scriptedTake(
    () => (random() < 0.05 ? null : { mouthSmileLeft: random(), headYaw: 40 * random() - 20 }),
    durationMs,
  );
}

/** A subject with a row in every table, each of which holds `mark`. */
export async function addFullSubject(db, code = 'P-001', mark = code, seed = 1) {
  const subject = await addSubject(db, code);
  const subjectId = subject.id;
  const row = (table, fields) =>
    defineTable(table).save({ id: `${table}-${subjectId}`, updatedAt: 1000, ...fields });
  const assessmentId = `assessments-${subjectId}`;
  await db.write([row('assessments', { subjectId, startedAt: 1, finishedAt: 2, skipped: mark })]);
  const recording = await saveTake(db, noisyTake(3000, seed), {
    subjectId,
    assessmentId,
    step: 'smile',
    taskLabel: mark,
    notes: mark,
  });
  const scores = { restingScores: '{}', voluntaryScores: '{}', synkinesisScores: '{}' };
  const totals = { restingTotal: 10, voluntaryTotal: 80, synkinesisTotal: 5, composite: 65 };
  await db.write([
    row('gradings', {
      subjectId,
      recordingId: recording.id,
      assessmentId,
      gradedSide: 'left',
      ...scores,
      ...totals,
      gradedAt: 3,
      rater: mark,
      note: mark,
    }),
    row('events', { subjectId, kind: 'onset', note: mark, happenedAt: 4 }),
    row('routines', { id: subjectId, exercises: mark }),
    row('practices', { subjectId, startedAt: 5, durationMs: 6, tracker: '{}', movements: mark }),
    settingStatement('mask', { style: 'wireframe' }),
  ]);
  return { subject, recording, assessmentId };
}
