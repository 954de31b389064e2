import { CHANNEL } from '../../../src/domain/frame';
import { UNSWAPPED } from '../../../src/domain/sides';
import { timeAt } from '../../../src/domain/take';
import { openDatabase } from '../../../src/services/database/database';
import {
  deleteRecordings,
  moveRecordings,
  sideCheckStatements,
} from '../../../src/services/database/recordingEdits';
import { getRecording, listRecordings } from '../../../src/services/database/recordings';
import { deleteSubject, saveSubject } from '../../../src/services/database/subjects';
import { loadTake, openTake, saveTake } from '../../../src/services/database/takes';
import { scriptedTake } from '../../standins/faceScript';
import { addSubject, memoryDatabase, memoryDriver } from '../../standins/memoryDatabase';
import { dump } from '../../support/databaseChecks';
import { addFullSubject, noisyTake } from './clinic';

test('codes are unique whatever their case or accents’ spelling', async () => {
  const db = await memoryDatabase();
  const subject = await addSubject(db, 'Zoë');
  await expect(addSubject(db, 'ZOE\u0308')).rejects.toThrow('already a subject with the code Zoë');
  await saveSubject(db, { code: 'ZOË', conditionNote: null, affectedSide: 'left' }, subject);
  expect((await dump(db)).subjects).toMatchObject([{ id: subject.id, code: 'ZOË' }]);
});

test('a deleted subject leaves no trace in the file, and takes nobody else’s rows', async () => {
  const driver = await memoryDriver();
  const db = await openDatabase(driver);
  await addFullSubject(db, 'kept');
  const before = await dump(db);
  const { subject, recording } = await addFullSubject(db, 'private-code', 'private-note', 2);
  const frames = Buffer.from(noisyTake(3000, 2).data.buffer, 0, 244);
  const traces = () =>
    ['private-', subject.id, recording.id, frames].map(trace =>
      Buffer.from(driver.bytes()).includes(trace),
    );
  expect(traces()).toEqual([true, true, true, true]);
  await deleteSubject(db, subject.id);
  expect(traces()).toEqual([false, false, false, false]);
  expect(await dump(db)).toEqual(before);
});

test('a database from a newer version is refused untouched', async () => {
  const driver = await memoryDriver();
  await addFullSubject(await openDatabase(driver));
  await driver.query('PRAGMA user_version = 999');
  const before = Buffer.from(driver.bytes());
  await expect(openDatabase(driver)).rejects.toThrow('newer version');
  expect(before.equals(driver.bytes())).toBe(true);
});

describe('damage costs one second only', () => {
  async function secondsAfter(damage) {
    const driver = await memoryDriver();
    const { recording } = await addFullSubject(await openDatabase(driver));
    const file = Buffer.from(driver.bytes());
    damage(file, file.indexOf(Buffer.from(noisyTake().data.buffer, 60 * 244, 244)));
    const take = await loadTake(await openDatabase(await memoryDriver(file)), recording);
    return { frames: take.frameCount, around: [timeAt(take, 59), timeAt(take, 60)] };
  }
  const ONE_LOST = { frames: 120, around: [983, 2000] };

  test('a flipped bit', async () => {
    expect(await secondsAfter((file, at) => (file[at + 3] ^= 0x80))).toEqual(ONE_LOST);
  });

  test('a broken link between the file’s pages', async () => {
    const second = Buffer.from(noisyTake().data.buffer, 60 * 244, 60 * 244);
    const breakLink = (file, at) => {
      // The link to the overflow page stands where the file first parts from the frames.
      file[at + second.findIndex((byte, index) => byte !== file[at + index])] = 0xff;
    };
    expect(await secondsAfter(breakLink)).toEqual(ONE_LOST);
  });
});

test('recordings filter by subject, task and date, newest first', async () => {
  const db = await memoryDatabase();
  const [a, b] = [await addSubject(db, 'A'), await addSubject(db, 'B')];
  await saveTake(db, noisyTake(1100), { subjectId: a.id, startedAt: 1, taskLabel: "x' OR 1" });
  await saveTake(db, noisyTake(1100), { subjectId: a.id, startedAt: 3 });
  await saveTake(db, noisyTake(1100), { subjectId: b.id, startedAt: 2, taskLabel: 'Snarl' });
  const times = async filter => (await listRecordings(db, filter)).map(row => row.startedAt);
  expect(await times({})).toEqual([3, 2, 1]);
  expect(await times({ subjectId: a.id })).toEqual([3, 1]);
  expect(await times({ taskLabel: "x' OR 1" })).toEqual([1]);
  expect(await times({ taskLabel: null })).toEqual([3]);
  expect(await times({ from: 2, to: 2 })).toEqual([2]);
});

test('deleting a recording keeps its grading', async () => {
  const db = await memoryDatabase();
  await deleteRecordings(db, [(await addFullSubject(db)).recording.id]);
  expect(await dump(db)).toMatchObject({
    chunks: [],
    gradings: [{ composite: 65, recordingId: null }],
  });
});

test('an assessment moves with all of its recordings, and not with some', async () => {
  const db = await memoryDatabase();
  const { subject, recording, assessmentId } = await addFullSubject(db);
  const rest = await saveTake(db, noisyTake(1100), {
    subjectId: subject.id,
    assessmentId,
    step: 'rest',
  });
  const other = await addSubject(db, 'P-002');
  await moveRecordings(db, [recording.id, rest.id], other.id);
  expect(await dump(db)).toMatchObject({
    assessments: [{ subjectId: other.id }],
    recordings: [{ assessmentId }, { assessmentId }],
    gradings: [{ subjectId: subject.id, recordingId: null, assessmentId: null }],
  });
  await moveRecordings(db, [rest.id], subject.id);
  expect(await getRecording(db, rest.id)).toMatchObject({
    subjectCode: 'P-001',
    assessmentId: null,
    step: null,
  });
  expect(await getRecording(db, recording.id)).toMatchObject({
    subjectCode: 'P-002',
    assessmentId,
  });
});

test('a side check corrects this device’s earlier recordings, and no others', async () => {
  const db = await memoryDatabase();
  const subjectId = (await addSubject(db)).id;
  const sides = { left: 1, right: 2 };
  const restGeometry = { lidGapMm: sides, browHeightMm: sides, mouthCornerDropMm: sides };
  const record = installId =>
    saveTake(
      db,
      scriptedTake(() => ({ mouthSmileLeft: 1, jawLeft: 1 }), 1100),
      { subjectId, installId, restGeometry },
    );
  const [ours, theirs] = [await record('here'), await record('elsewhere')];
  async function read({ id }) {
    const { take, recording } = await openTake(db, id);
    return [
      take.data[CHANNEL.mouthSmileLeft],
      take.data[CHANNEL.jawLeft],
      recording.restGeometry.lidGapMm.left,
    ];
  }
  expect(await read(ours)).toEqual([1, 1, 1]);
  await db.write(sideCheckStatements('here', 'scripted', { ...UNSWAPPED, pairs: true }));
  expect(await read(ours)).toEqual([0, 1, 2]);
  expect(await read(theirs)).toEqual([1, 1, 1]);
  await db.write(sideCheckStatements('here', 'scripted', UNSWAPPED));
  expect(await read(ours)).toEqual([1, 1, 1]);
});
