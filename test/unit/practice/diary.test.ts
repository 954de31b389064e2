import { createCueRunner } from '../../../src/domain/assessment/cueRunner';
import { newFrame } from '../../../src/domain/frame';
import { createBout, movementsOf } from '../../../src/domain/practice/bout';
import { trendsOf } from '../../../src/domain/practice/diary';
import { STARTING_ROUTINE, minutesOf, newExercise } from '../../../src/domain/practice/routine';
import { describeLatest } from '../../../src/domain/practice/wording';
import { UNSWAPPED } from '../../../src/domain/sides';
import { takeFacts } from '../../../src/domain/take';
import { listPractices, savePractice } from '../../../src/services/database/practices';
import { sideCheckStatements } from '../../../src/services/database/recordingEdits';
import { routines, saveRoutine } from '../../../src/services/database/routines';
import { deleteSubject } from '../../../src/services/database/subjects';
import { loadPractiser, setUpPractice } from '../../../src/services/practice/practiser';
import { SCRIPTED, writePose } from '../../standins/faceScript';
import { addSubject, memoryDatabase } from '../../standins/memoryDatabase';
import { scriptedPerson } from '../../standins/scriptedPerson';

/** Gentle smiles with a weak left side, broken off at a time. */
function smileUntil(endMs: number) {
  const bout = createBout(newExercise('smile'), 'left', SCRIPTED);
  const runner = createCueRunner(bout.step);
  const person = scriptedPerson({ noise: 0, left: { strength: 0.4 } });
  for (const { startMs, endMs: relaxMs } of bout.step.cues) {
    person.move('smile', startMs, true);
    person.relax(relaxMs);
  }
  for (let tMs = -bout.step.introMs; tMs < endMs; tMs += 20) {
    if (runner.advance(tMs, true) && runner.phase.kind === 'relax') {
      bout.judge(runner.phase.repetition);
    }
    if (tMs >= 0) {
      bout.see(writePose(newFrame(), person.script(tMs)), runner.tMs, runner.phase);
    }
  }
  return bout.end();
}

const practiceOf = (subjectId: string, startedAt: number, tracker = SCRIPTED) => ({
  id: `practice ${startedAt}`,
  subjectId,
  startedAt,
  updatedAt: startedAt,
  durationMs: 7000,
  installId: 'here',
  sidesMadeWith: UNSWAPPED,
  sidesChecked: null,
  tracker,
  movements: [smileUntil(7000)!.movement],
});

test('an exercise that is broken off keeps the repetitions that counted', () => {
  expect(smileUntil(3000)).toBeNull();
  const bouts = [smileUntil(10_500)!, smileUntil(14_000)!];
  expect(takeFacts(bouts[0].take)).toMatchObject({ frameCount: 525, sampleRateHz: 50 });
  expect(bouts[0].movement.excursion.right).toBeCloseTo(0.45);
  expect(movementsOf(bouts)).toMatchObject([{ expression: 'smile', repetitions: 3, gentle: 3 }]);
});

test("a trend has each side's points, marked by their tracker", () => {
  const [trend] = trendsOf(
    [practiceOf('a', 1, { ...SCRIPTED, id: 'other' }), practiceOf('a', 2)],
    'left',
  );
  expect(trend.series[0]).toMatchObject({
    side: 'left',
    points: [{ trackerId: 'other' }, { trackerId: 'scripted' }],
  });
  expect(describeLatest(trend.latest)).toBe('Last time: left 18%, right 45% of a full movement.');
});

test("setting up makes the person's own subject once, with a short routine", async () => {
  const db = await memoryDatabase();
  const me = await setUpPractice(db, null, 'left');
  expect((await loadPractiser(db, me.id))?.exercises).toEqual(STARTING_ROUTINE);
  expect(minutesOf(STARTING_ROUTINE)).toBe(2);
  await saveRoutine(db, me.id, [newExercise('snarl')]);
  await setUpPractice(db, null, 'right');
  await setUpPractice(db, null, 'unknown');
  expect(await loadPractiser(db, me.id)).toMatchObject({
    subject: { code: 'Me', affectedSide: 'right' },
    exercises: [{ expression: 'snarl' }],
  });
});

test('the diary and the routine go with their subject', async () => {
  const db = await memoryDatabase();
  const { id } = await setUpPractice(db, await addSubject(db), 'left');
  await savePractice(db, practiceOf(id, 1));
  expect(await listPractices(db, id)).toHaveLength(1);
  await deleteSubject(db, id);
  expect([await listPractices(db, id), await routines.get(db, id)]).toEqual([[], null]);
});

test("a side check corrects this phone's entries, and no other's", async () => {
  const db = await memoryDatabase();
  const { id } = await addSubject(db);
  const practice = practiceOf(id, 1);
  await savePractice(db, practice);
  await savePractice(db, { ...practiceOf(id, 2), installId: 'elsewhere' });
  await db.write(sideCheckStatements('here', SCRIPTED.id, { ...UNSWAPPED, pairs: true }));
  const { left, right } = practice.movements[0].excursion;
  expect((await listPractices(db, id)).map(({ movements }) => movements[0].excursion)).toEqual([
    { left: right, right: left },
    { left, right },
  ]);
});
