import { strFromU8, unzipSync } from 'fflate';
import type { Field } from '../../../src/domain/formats/write/columns';
import type { Database } from '../../../src/services/database/database';
import { saveGrading } from '../../../src/services/database/gradings';
import { saveTake } from '../../../src/services/database/takes';
import { MAX_STUDY_FRAMES, exportStudy } from '../../../src/services/export/exportStudy';
import { studySize } from '../../../src/services/export/studyScope';
import { zipWriter } from '../../../src/services/export/zipWriter';
import type { Recording } from '../../../src/types/model/recording';
import { scriptedTake } from '../../standins/faceScript';
import { addSubject, memoryDatabase } from '../../standins/memoryDatabase';
import { memoryFiles, unwatched } from '../../standins/memoryFiles';
import { addSampleCase } from '../../standins/sampleClinic';
import { scoresOf } from '../../support/gradings';
import { AWKWARD_CODES, csvOf, patchyFace, tableIn } from '../../support/takeFiles';

const device = { model: 'Test', appVersion: '1.0.0' };
const take = scriptedTake(patchyFace(1), 1000);
const SPELLINGS = {
  string: /./,
  number: /^-?\d+(\.\d+)?$/,
  integer: /^-?\d+$/,
  boolean: /^(TRUE|FALSE)$/,
  date: /^\d{4}-\d\d-\d\d$/,
  datetime: /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/,
};

async function exported(from: Database, request = {}) {
  const files = memoryFiles();
  const { name } = await exportStudy(
    from,
    { files, device },
    { frames: false, personal: false, ...request },
    unwatched,
  );
  const zip = unzipSync(files.bytesOf(name));
  const { resources } = JSON.parse(Buffer.from(zip['datapackage.json']).toString());
  const text = Buffer.concat(Object.values(zip)).toString();
  return {
    name,
    paths: Object.keys(zip),
    resources,
    text,
    rows: (table: string) => tableIn(zip[`${table}.csv`]),
  };
}

let db: Database;
let study: Awaited<ReturnType<typeof exported>>;
const awkward: Recording[] = [];

beforeAll(async () => {
  db = await memoryDatabase();
  const { id } = await addSampleCase(db, {
    code: 'P-001',
    affectedSide: 'right',
    conditionNote: 'private condition',
    events: [{ daysAgo: 9, kind: 'onset', note: 'private event' }],
    visits: [{ daysAgo: 2, right: { strength: { smile: 0.5 } } }],
  });
  await saveGrading(db, id, {
    ...scoresOf('wide absent drooped 11111 33333'),
    gradedSide: 'right',
    gradedAt: Date.UTC(2027, 0, 7, 9, 41),
    recordingId: null,
    assessmentId: null,
    rater: 'private rater',
    note: 'private grading',
  });
  for (const code of AWKWARD_CODES) {
    const subjectId = (await addSubject(db, code)).id;
    awkward.push(
      await saveTake(db, take, {
        subjectId,
        taskLabel: code,
        notes: 'private recording,\n"two" lines',
      }),
    );
  }
  study = await exported(db, { personal: true });
});

test('datapackage.json describes every file, column, cell and key', () => {
  expect(study.paths).toEqual([
    'datapackage.json',
    ...study.resources.map((resource: { path: string }) => resource.path),
  ]);
  for (const { name, schema } of study.resources) {
    const rows = study.rows(name);
    expect(Object.keys(rows[0])).toEqual(schema.fields.map((field: Field) => field.name));
    for (const field of schema.fields as Field[]) {
      const fits = (cell: string) =>
        field.constraints?.enum.includes(cell) ?? SPELLINGS[field.type].test(cell);
      expect(rows.map(row => row[field.name]).filter(cell => cell && !fits(cell))).toEqual([]);
    }
    expect(
      new Set(rows.map(row => `${schema.primaryKey.map((key: string) => row[key])}`)).size,
    ).toBe(rows.length);
    for (const { fields, reference } of schema.foreignKeys ?? []) {
      const known = study.rows(reference.resource).map(row => row[fields]);
      expect(rows.filter(row => !known.includes(row[fields]))).toEqual([]);
    }
  }
});

test('the tables hold the measures, on the subject’s sides', () => {
  expect(study.rows('recordings')).toHaveLength(9);
  expect(study.rows('locations')).toHaveLength(9 * 52);
  const smile = study.rows('assessments').find(row => row.expression === 'smile')!;
  expect(smile).toMatchObject({ subjectCode: 'P-001', ratioSide: 'right', repetitions: '3' });
  expect(+smile.ratio).toBeCloseTo(0.5, 1);
  expect(+smile.excursionRight / +smile.excursionLeft).toBeCloseTo(0.5, 1);
  const ofSmile = (table: string) =>
    study
      .rows(table)
      .filter(row => row.recordingId === smile.recordingId && row.location === 'mouthSmileLeft');
  expect(ofSmile('locations')).toMatchObject([{ weakerSide: 'right' }]);
  expect(ofSmile('repetitions')).toHaveLength(3);
});

test('a grading is given item by item, and a negative composite stays a number', () => {
  expect(study.rows('gradings')).toMatchObject([
    { composite: '-15', gradedAt: '2027-01-07T09:41:00Z' },
  ]);
  const items = study.rows('grading_items');
  expect(items.map(row => row.score).join('')).toBe('1211111133333');
  expect(items[1]).toMatchObject({ section: 'resting', item: 'cheek', option: 'absent' });
});

test('notes and raters stay out unless they are asked for', async () => {
  expect(new Set(study.text.match(/private \w+/g)).size).toBe(5);
  expect((await exported(db)).text).not.toMatch(/private|rater/);
});

test.each(AWKWARD_CODES.map((code, at) => [code, at] as const))(
  'the code %s survives as text',
  async (code, at) => {
    const { name, rows } = await exported(db, { subjectId: awkward[at].subjectId });
    const inert = code.replace(/^=/, "'=");
    expect(name).toMatch(/^Mimetry-study_[\w-]+\.zip$/);
    expect(rows('subjects')).toMatchObject([{ subjectCode: inert }]);
    expect(rows('recordings')).toMatchObject([{ subjectCode: inert, taskLabel: inert }]);
  },
);

test('a selection holds only its recordings and their subjects, with frames if wanted', async () => {
  const recordingIds = [awkward[0].id, awkward[2].id];
  const { rows } = await exported(db, { recordingIds, frames: true });
  expect(await studySize(db, { recordingIds })).toEqual({
    subjectCount: 2,
    recordingCount: 2,
    frameCount: 120,
  });
  expect(rows('subjects')).toHaveLength(2);
  expect([...rows('gradings'), ...rows('assessments')]).toEqual([]);
  expect(rows('frames')).toEqual(
    recordingIds.flatMap(recordingId => tableIn(csvOf(take)).map(row => ({ recordingId, ...row }))),
  );
});

test('a cancelled export, or one too large for a zip, leaves no file', async () => {
  const small = await memoryDatabase();
  await saveTake(small, take, { subjectId: (await addSubject(small)).id });
  const files = memoryFiles();
  const request = { frames: true, personal: false };
  const halfWay = {
    step: (share: number) =>
      share > 0.1 ? Promise.reject(new Error('Cancelled')) : Promise.resolve(),
  };
  await expect(exportStudy(small, { files, device }, request, halfWay)).rejects.toThrow(
    'Cancelled',
  );
  await small.write([
    { sql: 'UPDATE recordings SET frameCount = ?', params: [MAX_STUDY_FRAMES + 1] },
  ]);
  await expect(exportStudy(small, { files, device }, request, unwatched)).rejects.toThrow(
    'Too many frames',
  );
  expect(files.cache.size).toBe(0);
});

test('long files that are written side by side come out of the zip whole', async () => {
  const files = memoryFiles();
  const zip = zipWriter(await files.create('a.zip'));
  const paths = ['a', 'b', 'ë'];
  const lines = Array.from({ length: 300 }, (_, at) => `${at},`.repeat(200));
  const entries = paths.map(path => zip.open(path, path));
  for (const line of lines) {
    for (const [at, entry] of entries.entries()) {
      await entry.write(line + paths[at]);
    }
  }
  for (const entry of entries) {
    await entry.close();
  }
  await zip.end();
  const texts = Object.values(unzipSync(files.bytesOf('a.zip'))).map(bytes => strFromU8(bytes));
  expect(texts).toEqual(paths.map(path => path + lines.join(path) + path));
});
