import { PROTOCOL, STEPS, STEP_NAMES } from '../../../src/domain/assessment/protocol';
import { beginAssessment, isBadlyTracked } from '../../../src/services/assessment/progress';
import {
  listAssessmentResults,
  loadAssessmentResults,
} from '../../../src/services/assessment/results';
import {
  changeAssessment,
  createAssessment,
  deleteAssessment,
  retireAttempts,
} from '../../../src/services/database/assessments';
import {
  deleteRecordings,
  moveRecordings,
  sideCheckStatements,
} from '../../../src/services/database/recordingEdits';
import { listRecordings } from '../../../src/services/database/recordings';
import { saveSubject } from '../../../src/services/database/subjects';
import { saveTake } from '../../../src/services/database/takes';
import type { RecordingStatus } from '../../../src/types/model/recording';
import { SCRIPTED, scriptedTake } from '../../standins/faceScript';
import { addSubject, memoryDatabase } from '../../standins/memoryDatabase';
import { assessmentTakes } from '../../standins/scriptedPerson';

const TAKES = assessmentTakes({ right: { strength: 0.5 } });
const SMILE = PROTOCOL[STEPS.indexOf('smile')];

async function assessed(takes = TAKES) {
  const db = await memoryDatabase();
  const subject = await addSubject(db, 'P-001', 'right');
  const { id } = await createAssessment(db, { subjectId: subject.id });
  function record(
    { take, step, cues }: (typeof TAKES)[number],
    status: RecordingStatus = 'complete',
  ) {
    const details = {
      subjectId: subject.id,
      assessmentId: id,
      installId: 'here',
      taskLabel: STEP_NAMES[step],
    };
    return saveTake(db, take, { ...details, step, cues, status });
  }
  const ids = (await Promise.all(takes.map(take => record(take)))).map(recording => recording.id);
  const results = async () => (await loadAssessmentResults(db, id))!;
  const smile = async () => (await results()).expressions.smile;
  return { db, subject, id, ids, record, results, smile };
}

test('results follow an edited affected side without reading a frame again', async () => {
  const { db, subject, id, results, smile } = await assessed();
  expect((await smile()).ratio).toBeCloseTo(0.5, 1);
  const select = jest.spyOn(db, 'select');
  await saveSubject(db, { ...subject, affectedSide: 'left' }, subject);
  expect((await results()).sideInDoubt).toBe(true);
  await changeAssessment(db, id, { confirmedSide: 'left' });
  expect((await smile()).ratio).toBeCloseTo(2, 1);
  expect(select.mock.calls.filter(([sql]) => sql.includes('chunks'))).toEqual([]);
});

test('results follow a side correction', async () => {
  const { db, smile } = await assessed();
  const { left, right } = (await smile()).excursion;
  await db.write(
    sideCheckStatements('here', SCRIPTED.id, { pairs: true, directions: true, angles: true }),
  );
  expect((await smile()).excursion).toEqual({ left: right, right: left });
});

test('results follow moved and deleted recordings', async () => {
  const { db, subject, ids, results, smile } = await assessed();
  const other = await addSubject(db, 'P-002', 'both');
  await moveRecordings(db, ids, other.id);
  expect(await listAssessmentResults(db, subject.id)).toEqual([]);
  expect((await smile()).ratioOf).toBe('weaker');
  await moveRecordings(db, [ids[STEPS.indexOf('smile')]], subject.id);
  expect((await smile()).ratio).toBe('notRecorded');
  await deleteRecordings(db, [ids[0]]);
  expect((await results()).rest).toEqual([]);
});

test('a redone step counts, and its earlier attempt is kept', async () => {
  const { db, id, record, smile } = await assessed();
  const [better] = assessmentTakes({ right: { strength: 0.9 } }, {}, [SMILE]);
  await record(better, 'backgrounded');
  expect((await smile()).ratio).toBeCloseTo(0.5, 1);
  await retireAttempts(db, id, 'smile', (await record(better)).id);
  expect((await smile()).ratio).toBeCloseTo(0.9, 1);
  expect(
    await listRecordings(db, { taskLabel: 'Open mouth smile (earlier attempt)' }),
  ).toHaveLength(2);
  await deleteAssessment(db, id);
  expect(await loadAssessmentResults(db, id)).toBeNull();
  expect(await listRecordings(db)).toEqual([]);
});

test('resuming starts at the step that was cut short, and later offers the skipped ones', async () => {
  const { db, subject, id, record } = await assessed(TAKES.slice(0, 2));
  await changeAssessment(db, id, { skipped: ['eyeClosure'] });
  await record(TAKES[3], 'recovered');
  expect(await beginAssessment(db, subject.id, id)).toMatchObject({
    id,
    step: 'smile',
    skipped: ['eyeClosure'],
  });
  await changeAssessment(db, id, { finishedAt: 1 });
  expect(await beginAssessment(db, subject.id, id)).toMatchObject({
    step: 'eyeClosure',
    skipped: [],
  });
});

test('a step is badly tracked when a hold is lost, but not for brief dropouts', async () => {
  const { db, record } = await assessed([]);
  const [brief] = assessmentTakes({ dropouts: true }, {}, [SMILE]);
  expect(await isBadlyTracked(db, await record(brief))).toBe(false);
  const take = scriptedTake(tMs => (tMs > 1200 && tMs < 3000 ? null : {}), SMILE.durationMs);
  expect(await isBadlyTracked(db, await record({ ...brief, take }))).toBe(true);
});
