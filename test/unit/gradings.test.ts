import { eventForm } from '../../src/domain/progress/events';
import {
  blankGrading,
  nextUnscored,
  type GradingDetails,
} from '../../src/domain/sunnybrook/grading';
import { deleteEvent, listEvents, saveEvent } from '../../src/services/database/events';
import { deleteGrading, listGradings, saveGrading } from '../../src/services/database/gradings';
import { deleteRecordings, moveRecordings } from '../../src/services/database/recordingEdits';
import { saveTake } from '../../src/services/database/takes';
import { scriptedTake } from '../standins/faceScript';
import { addSubject, memoryDatabase } from '../standins/memoryDatabase';
import { scoresOf } from '../support/gradings';

const DETAILS: GradingDetails = {
  ...scoresOf('wide lessPronounced normal 44444 11111'),
  gradedSide: 'right',
  gradedAt: 2000,
  recordingId: null,
  assessmentId: null,
  rater: 'R-1',
  note: "It's '); DROP TABLE gradings; --",
};

async function setUp() {
  const db = await memoryDatabase();
  const { id: subjectId } = await addSubject(db);
  const { id: recordingId } = await saveTake(
    db,
    scriptedTake(() => ({}), 1100),
    { subjectId },
  );
  return { db, subjectId, recordingId };
}

test('a grading keeps the options chosen, and its totals follow an edit', async () => {
  const { db, subjectId } = await setUp();
  const { id } = await saveGrading(db, subjectId, DETAILS);
  expect(await listGradings(db, subjectId)).toMatchObject([{ ...DETAILS, composite: 65 }]);

  const edited = {
    ...DETAILS,
    ...scoresOf('narrow morePronounced pulled 24333 12213'),
    note: null,
  };
  await saveGrading(db, subjectId, edited, id);
  const earlier = await saveGrading(db, subjectId, { ...DETAILS, gradedAt: 1000 });
  expect(await listGradings(db, subjectId)).toMatchObject([
    earlier,
    { ...edited, id, composite: 36 },
  ]);

  await deleteGrading(db, id);
  expect(await listGradings(db, subjectId)).toEqual([earlier]);
});

test('deleting its recording keeps a grading', async () => {
  const { db, subjectId, recordingId } = await setUp();
  expect(await saveGrading(db, subjectId, { ...DETAILS, recordingId })).toMatchObject({
    recordingId,
  });
  await deleteRecordings(db, [recordingId]);
  expect(await listGradings(db, subjectId)).toMatchObject([{ composite: 65, recordingId: null }]);
});

test.each(['deleted', 'moved'])(
  'a form still saves when its recording was %s meanwhile',
  async fate => {
    const { db, subjectId, recordingId } = await setUp();
    const other = await addSubject(db, 'P-002');
    await (fate === 'moved'
      ? moveRecordings(db, [recordingId], other.id)
      : deleteRecordings(db, [recordingId]));
    await saveGrading(db, subjectId, { ...DETAILS, recordingId, assessmentId: 'gone' });
    expect(await listGradings(db, subjectId)).toMatchObject([
      { composite: 65, recordingId: null, assessmentId: null },
    ]);
  },
);

test('a new form has no score, a side only if one is affected, and the day of its recording', () => {
  const now = Date.UTC(2027, 0, 7, 12);
  const blank = blankGrading('left', {}, now);
  expect([blank.restingScores, blank.voluntaryScores, blank.synkinesisScores]).toEqual([
    {},
    {},
    {},
  ]);
  expect(blank).toMatchObject({ gradedSide: 'left', gradedAt: now });
  expect(blankGrading('both', { recordedAt: 5000 }, now)).toMatchObject({
    gradedSide: undefined,
    gradedAt: 5000,
  });
});

test('the form leads on to whichever section is unfinished', () => {
  expect(nextUnscored({ ...DETAILS, restingScores: {} }, 'voluntary')).toBe('resting');
  expect(nextUnscored({ ...DETAILS, synkinesisScores: {} }, 'resting')).toBe('synkinesis');
  expect(nextUnscored({ ...DETAILS, synkinesisScores: {} }, 'synkinesis')).toBeUndefined();
});

test('events are listed by date, edited and deleted', async () => {
  const { db, subjectId } = await setUp();
  await saveEvent(db, subjectId, { kind: 'surgery', happenedAt: 2000, note: null });
  await saveEvent(db, subjectId, { kind: 'onset', happenedAt: 1000, note: null });
  const [onset, surgery] = await listEvents(db, subjectId);
  expect([onset.kind, surgery.kind]).toEqual(['onset', 'surgery']);
  await saveEvent(db, subjectId, { kind: 'injection', happenedAt: 3000, note: 'Chin' }, surgery.id);
  await deleteEvent(db, onset.id);
  expect(await listEvents(db, subjectId)).toMatchObject([
    { id: surgery.id, kind: 'injection', note: 'Chin' },
  ]);
});

test('only an event of no named kind needs a note', () => {
  expect(eventForm.safeParse({ kind: 'other', happenedAt: 0, note: ' ' }).success).toBe(false);
  expect(eventForm.parse({ kind: 'onset', happenedAt: 0, note: ' ' }).note).toBeNull();
});
