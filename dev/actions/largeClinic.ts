import { TASKS } from '../../src/domain/tasks';
import { chunkStatements, toChunks } from '../../src/services/database/chunks';
import { recordings } from '../../src/services/database/recordings';
import { saveSubject } from '../../src/services/database/subjects';
import { newRecording } from '../../src/services/database/takes';
import { scriptedTake } from '../../test/standins/faceScript';
import { livelyFace } from '../../test/standins/livelyFace';
import type { PanelAction } from '../action';
import { query } from '../face';

const RECORDINGS_EACH = 20;
const HOUR_MS = 3_600_000;

/** `?subjects=` changes how many. Each has twenty one-second recordings. */
export default {
  label: 'Load a large clinic',
  restarts: true,
  async run({ openDb }) {
    const db = await openDb();
    const subjectCount = Number(query.get('subjects') ?? 500);
    const take = scriptedTake(livelyFace(), 1020);
    const chunks = toChunks(take.data);
    for (let number = 1; number <= subjectCount; number++) {
      const code = `L-${String(number).padStart(3, '0')}`;
      const subject = await saveSubject(db, { code, affectedSide: 'right', conditionNote: null });
      const made = Array.from({ length: RECORDINGS_EACH }, (_, visit) =>
        newRecording(take, {
          subjectId: subject.id,
          taskLabel: TASKS[visit % TASKS.length].label,
          startedAt: Date.now() - (visit * subjectCount + number) * HOUR_MS,
        }),
      );
      await db.write(
        made.flatMap(row => [recordings.save(row), ...chunkStatements(row.id, chunks)]),
      );
    }
  },
} satisfies PanelAction;
