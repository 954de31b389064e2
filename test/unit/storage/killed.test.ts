import { clearUnfinishedRestore } from '../../../src/services/backup/restoreFrames';
import { openDatabase } from '../../../src/services/database/database';
import { MIGRATIONS } from '../../../src/services/database/migrations';
import { deleteRecordings, moveRecordings } from '../../../src/services/database/recordingEdits';
import { deleteSubject } from '../../../src/services/database/subjects';
import { saveTake } from '../../../src/services/database/takes';
import { dyingDriver } from '../../standins/dyingDriver';
import { addSubject, memoryDatabase, memoryDriver } from '../../standins/memoryDatabase';
import { dump } from '../../support/databaseChecks';
import { backUp, restore } from './backups';
import { addFullSubject, noisyTake } from './clinic';

/** Kills the work at each of its writes in turn, and counts the kills. */
async function killEverywhere(driver, work, check) {
  for (let writes = 0; ; writes++) {
    const dying = dyingDriver(driver, writes);
    await work(dying).catch(cause => dying.dead || Promise.reject(cause));
    if (!dying.dead) {
      return writes;
    }
    await check();
  }
}

const WORK = {
  import: (db, { subject }) => saveTake(db, noisyTake(), { subjectId: subject.id }),
  'deleting a subject': (db, { subject }) => deleteSubject(db, subject.id),
  'deleting recordings': (db, { ids }) => deleteRecordings(db, ids),
  move: (db, { ids, other }) => moveRecordings(db, ids, other.id),
  restore: (db, { backup }) => restore(db, backup),
};

test.each(Object.keys(WORK))(
  'killed at any write of %s, the next launch finds all as it was',
  async name => {
    const elsewhere = await memoryDatabase();
    await addFullSubject(elsewhere, 'A');
    await addFullSubject(elsewhere, 'B');
    const driver = await memoryDriver();
    const db = await openDatabase(driver);
    const made = [await addFullSubject(db, 'C'), await addFullSubject(db, 'D')];
    const given = {
      ...made[0],
      ids: made.map(({ recording }) => recording.id),
      other: await addSubject(db),
      backup: await backUp(elsewhere),
    };
    const before = await dump(db);
    const kills = await killEverywhere(
      driver,
      async dying => WORK[name](await openDatabase(dying), given),
      async () => {
        await clearUnfinishedRestore(db);
        expect(await dump(db)).toEqual(before);
      },
    );
    expect(kills).toBeGreaterThan(0);
    expect(await dump(db)).not.toEqual(before);
    expect(await db.select('PRAGMA foreign_key_check')).toEqual([]);
  },
);

test('a migration killed at any write is finished by the next launch', async () => {
  const schemaOf = db => db.select('SELECT sql FROM sqlite_master');
  const whole = await schemaOf(await memoryDatabase());
  for (let writes = 0; writes < MIGRATIONS.flat().length + MIGRATIONS.length; writes++) {
    const driver = await memoryDriver();
    await expect(openDatabase(dyingDriver(driver, writes))).rejects.toThrow('killed');
    expect(await schemaOf(await openDatabase(driver))).toEqual(whole);
  }
});
