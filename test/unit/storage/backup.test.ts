import fc from 'fast-check';
import { UNSWAPPED } from '../../../src/domain/sides';
import { getRecording, recordings } from '../../../src/services/database/recordings';
import { openDatabase } from '../../../src/services/database/database';
import { sideCheckStatements } from '../../../src/services/database/recordingEdits';
import { readSettings, settingStatement } from '../../../src/services/database/settings';
import { listSubjects } from '../../../src/services/database/subjects';
import { openTake } from '../../../src/services/database/takes';
import { messageOf } from '../../../src/utils/errors';
import { addSubject, memoryDatabase, memoryDriver } from '../../standins/memoryDatabase';
import { limitStorage } from '../../standins/wasmDriver';
import { dump } from '../../support/databaseChecks';
import { backUp, restore } from './backups';
import { addFullSubject } from './clinic';

async function setUp() {
  const [home, clinic] = [await memoryDatabase(), await memoryDatabase()];
  const made = await addFullSubject(home);
  return { home, clinic, ...made, bytes: await backUp(home), empty: await dump(clinic) };
}

test('a backup restores every table exactly', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), fc.nat(), async (note, seed) => {
      const [from, to] = [await memoryDatabase(), await memoryDatabase()];
      for (const code of ['=1+1', '../x', 'Zoë, "B"']) {
        await addFullSubject(from, code, note, seed);
      }
      expect(await restore(to, await backUp(from))).toEqual({
        subject: 3,
        recording: 3,
        grading: 3,
        practice: 3,
      });
      const tables = await dump(to);
      expect(tables).toEqual(await dump(from));
      expect(Object.keys(tables).filter(name => tables[name].length === 0)).toEqual(['restoring']);
      expect((await readSettings(to)).preferences).not.toEqual(
        (await readSettings(from)).preferences,
      );
    }),
    { seed: 6, numRuns: 8 },
  ));

test('one subject’s file holds nothing of anyone else', async () => {
  const { home, clinic, subject } = await setUp();
  await addFullSubject(home, 'somebody-else');
  const bytes = await backUp(home, subject.id);
  expect(bytes.includes('somebody-else')).toBe(false);
  expect(await restore(clinic, bytes)).toEqual({
    subject: 1,
    recording: 1,
    grading: 1,
    practice: 1,
  });
});

test('newer work wins, whichever side has it, and a side check is never lost', async () => {
  const {
    home,
    clinic,
    bytes,
    recording: { id, updatedAt },
  } = await setUp();
  const sidesChecked = { ...UNSWAPPED, pairs: true };
  await restore(clinic, bytes);
  await home.write([recordings.update(id, { sidesChecked, sidesCheckedAt: updatedAt + 1 })]);
  await clinic.write([recordings.update(id, { notes: 'clinic', updatedAt: updatedAt + 2 })]);
  expect(await restore(clinic, await backUp(home))).toMatchObject({ subject: 0, recording: 0 });
  expect(await getRecording(clinic, id)).toMatchObject({ notes: 'clinic', sidesChecked });
  await restore(home, await backUp(clinic));
  expect(await dump(home)).toEqual(await dump(clinic));
});

describe('a side check made after a backup', () => {
  const REVERSED = { ...UNSWAPPED, pairs: true };
  const checkSides = (db, sidesChecked) =>
    db.write([
      settingStatement('preferences', { installId: 'home', sidesChecked }),
      ...sideCheckStatements('home', 'scripted', sidesChecked),
    ]);

  async function recordedAtHome() {
    const { home, clinic, recording } = await setUp();
    await home.write([recordings.update(recording.id, { installId: 'home', updatedAt: 1000 })]);
    return { home, clinic, id: recording.id };
  }

  test('corrects this device’s recordings when they come back', async () => {
    const { home, id } = await recordedAtHome();
    const bytes = await backUp(home);
    await home.erase([recordings.remove(id)]);
    await checkSides(home, REVERSED);
    await restore(home, bytes);
    expect((await getRecording(home, id)).sidesChecked).toEqual(REVERSED);
  });

  test('is not undone by a copy that was relabelled under an earlier check', async () => {
    const { home, clinic, id } = await recordedAtHome();
    await checkSides(home, UNSWAPPED);
    await restore(clinic, await backUp(home));
    await checkSides(home, REVERSED);
    await clinic.write([recordings.update(id, { notes: 'clinic', updatedAt: Date.now() + 9 })]);
    await restore(home, await backUp(clinic));
    expect(await getRecording(home, id)).toMatchObject({ notes: 'clinic', sidesChecked: REVERSED });
  });

  test('reaches the clinic without wiping its notes, when it overturns an earlier one too', async () => {
    const { home, clinic, id } = await recordedAtHome();
    await checkSides(home, UNSWAPPED);
    await restore(clinic, await backUp(home));
    await clinic.write([recordings.update(id, { notes: 'clinic', updatedAt: Date.now() + 9000 })]);
    await checkSides(home, REVERSED);
    await restore(clinic, await backUp(home));
    expect(await getRecording(clinic, id)).toMatchObject({
      notes: 'clinic',
      sidesChecked: REVERSED,
    });
  });
});

test.each([
  [true, [['p-001', 1]]],
  [
    false,
    [
      ['p-001', 0],
      ['P-001 (2)', 1],
    ],
  ],
])('two subjects with one code: same person is %s', async (same, expected) => {
  const { clinic, bytes } = await setUp();
  await addSubject(clinic, 'p-001');
  const isSamePerson = jest.fn(async () => same);
  await restore(clinic, bytes, { isSamePerson });
  await restore(clinic, bytes, { isSamePerson });
  expect(isSamePerson).toHaveBeenCalledWith('P-001', 'P-001 (2)');
  expect((await listSubjects(clinic)).map(row => [row.code, row.recordingCount])).toEqual(expected);
});

test('a file that is cut short or changed anywhere stores nothing', async () => {
  const { clinic, bytes, empty } = await setUp();
  const places = fc.oneof(fc.nat(3000), fc.nat(bytes.length - 1));
  await fc.assert(
    fc.asyncProperty(places, fc.boolean(), async (at, cut) => {
      const changed = Buffer.from(bytes);
      changed[at] ^= 0x40;
      await expect(restore(clinic, cut ? bytes.subarray(0, at) : changed)).rejects.toThrow(
        /a\.mimetry|Asked a question/,
      );
      expect(await dump(clinic)).toEqual(empty);
    }),
    { seed: 6, numRuns: 60 },
  );
});

test('a damaged second can be left out, and is mended by a good copy', async () => {
  const { home, clinic, bytes, recording } = await setUp();
  const openedFrames = async () => (await openTake(clinic, recording.id)).take.frameCount;
  const damaged = Buffer.from(bytes);
  damaged[bytes.length - 1000] ^= 1;
  const acceptDamage = jest.fn();
  await restore(clinic, damaged, { acceptDamage });
  expect(acceptDamage).toHaveBeenCalledWith(1);
  expect(await openedFrames()).toBe(120);
  await restore(clinic, bytes);
  expect(await openedFrames()).toBe(180);
  expect(await dump(clinic)).toEqual(await dump(home));
});

test.each([
  ['index,tMs\n', 'is not a Mimetry backup'],
  ['', 'is not a Mimetry backup'],
  ['mimetry-backup 2\n', 'newer version'],
])('refuses %j', async (text, reason) => {
  await expect(restore(await memoryDatabase(), text)).rejects.toThrow(reason);
});

test('a full disk or a cancel midway stores nothing', async () => {
  const { home, empty } = await setUp();
  await addFullSubject(home, 'P-002');
  const bytes = await backUp(home);
  const driver = await memoryDriver();
  const db = await openDatabase(driver);
  const cancelling = { step: async share => share > 0.9 && Promise.reject(new Error('Cancelled')) };
  await limitStorage(driver, 64);
  expect(await restore(db, bytes).catch(messageOf)).toBe('Not enough space');
  expect(await dump(db)).toEqual(empty);
  await limitStorage(driver, 6400);
  await expect(restore(db, bytes, {}, cancelling)).rejects.toThrow('Cancelled');
  expect(await dump(db)).toEqual(empty);
});
