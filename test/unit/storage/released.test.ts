import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { CHANNEL } from '../../../src/domain/frame';
import { frameAt, takeFacts } from '../../../src/domain/take';
import { loadAssessmentResults } from '../../../src/services/assessment/results';
import { openDatabase } from '../../../src/services/database/database';
import { listEvents } from '../../../src/services/database/events';
import { listGradings } from '../../../src/services/database/gradings';
import { listPractices } from '../../../src/services/database/practices';
import { listRecordings } from '../../../src/services/database/recordings';
import { routines } from '../../../src/services/database/routines';
import { readSettings } from '../../../src/services/database/settings';
import { listSubjects } from '../../../src/services/database/subjects';
import { loadTake } from '../../../src/services/database/takes';
import { memoryDatabase, memoryDriver } from '../../standins/memoryDatabase';
import { restore } from './backups';

/** The same clinic in each database format. Never write one again: a new format gets a folder. */
const FORMATS = [1, 2];
const fixture = (format, name) => readFileSync(`test/fixtures/format-${format}/${name}`);

const OPENED = {
  database: async format =>
    openDatabase(await memoryDriver(gunzipSync(fixture(format, 'database.sqlite.gz')))),
  async backup(format) {
    const db = await memoryDatabase();
    await restore(db, fixture(format, 'backup.mimetry'));
    return db;
  },
};

const CASES = FORMATS.flatMap(format => Object.keys(OPENED).map(kind => [kind, format]));

test.each(CASES)('a %s of format %i opens whole', async (kind, format) => {
  const db = await OPENED[kind](format);
  const [subject] = await listSubjects(db);
  expect(subject).toMatchObject({ code: 'Zoë-01', affectedSide: 'right', recordingCount: 1 });

  // It was stored with its pairs reversed, which a side check then found.
  const [recording] = await listRecordings(db);
  const take = await loadTake(db, recording);
  const held = frameAt(take, 120);
  expect(recording).toMatchObject({ notes: 'A note', restGeometry: { lidGapMm: { right: 11 } } });
  expect(takeFacts(take)).toEqual({
    frameCount: 240,
    trackedCount: 234,
    durationMs: 3983,
    sampleRateHz: 60,
  });
  expect(
    [CHANNEL.mouthSmileLeft, CHANNEL.mouthSmileRight, CHANNEL.headYaw].map(at => held[at]),
  ).toEqual([0.5, 0.25, -3]);

  const { expressions } = await loadAssessmentResults(db, recording.assessmentId);
  expect(Object.values(expressions)).toContainEqual(
    expect.objectContaining({ expression: 'smile', ratio: 0.5 }),
  );
  expect(await listGradings(db, subject.id)).toMatchObject([
    { composite: 65, recordingId: recording.id, rater: 'R-1' },
  ]);
  expect(await listEvents(db, subject.id)).toMatchObject([{ kind: 'onset', note: 'On waking' }]);
  expect(await routines.get(db, subject.id)).toMatchObject({ exercises: [{ targetPercent: 40 }] });
  expect(await listPractices(db, subject.id)).toMatchObject([
    { movements: [{ excursion: { left: 0.4, right: 0.2 } }] },
  ]);
  expect(await readSettings(db)).toMatchObject({
    mask: { mirrorMode: 'leftToBoth' },
    activeSubject: { id: subject.id },
  });
});
