import type { PDFFont } from '@cantoo/pdf-lib';
import { sheet } from '../../src/config/print';
import { DISCLAIMER, NON_AFFILIATION } from '../../src/domain/statements';
import type { TrackerProfile } from '../../src/domain/take';
import { memoryDatabase } from '../standins/memoryDatabase';
import { memoryFiles, unwatched } from '../standins/memoryFiles';
import { SAMPLE_CASES, type SampleCase } from '../standins/sampleCases';
import { addSampleCase } from '../standins/sampleClinic';

const EMPTY: SampleCase = {
  code: 'P-001',
  affectedSide: 'right',
  conditionNote: null,
  visits: [],
  events: [],
};
const COUPLED: TrackerProfile = {
  id: 'coupled',
  name: 'Other',
  unmeasured: [],
  coupled: ['browOuterUp'],
};

/** Gives every piece of text that was drawn, and the box that it fills. */
async function reportOf(sample: Partial<SampleCase>) {
  const db = await memoryDatabase();
  const subject = await addSampleCase(db, { ...EMPTY, ...sample });
  const { PDFDocument, PDFPage } = require('@cantoo/pdf-lib');
  const { writeReport } = require('../../src/services/report/writeReport');
  const drawText = jest.spyOn(PDFPage.prototype, 'drawText');
  const files = memoryFiles();
  const { name } = await writeReport(db, files, subject, unwatched);
  const calls = drawText.mock.calls as [
    string,
    { x: number; y: number; size: number; font: PDFFont },
  ][];
  const pieces = calls.map(([text, { x, y, size, font }]) => {
    return {
      text,
      left: x,
      right: x + font.widthOfTextAtSize(text, size),
      low: y,
      high: y + 0.75 * size,
    };
  });
  drawText.mockRestore();
  const pdf = await PDFDocument.load(new Uint8Array(files.bytesOf(name)));
  expect(pdf.getPageCount()).toBe(1);
  return { name, title: pdf.getTitle(), pieces, text: pieces.map(piece => piece.text).join(' ') };
}

function expectTidy({ pieces }: Awaited<ReturnType<typeof reportOf>>) {
  const outside = pieces.filter(
    ({ left, right, low }) =>
      left < sheet.left - 1 || right > sheet.right + 1 || low < sheet.height - sheet.bottom,
  );
  const overlapping = pieces.filter(a =>
    pieces.some(
      b => a !== b && a.left < b.right && b.left < a.right && a.low < b.high && b.low < a.high,
    ),
  );
  expect([...outside, ...overlapping].map(({ text }) => text)).toEqual([]);
}

beforeAll(async () => {
  await memoryDatabase();
  require('@exodus/bytes/encoding-lite.js');
  // As on Hermes. The two above need Node's own to load, and fontkit is not loaded yet.
  Object.assign(globalThis, { TextDecoder: undefined, structuredClone: undefined });
});

test('a report has the latest grading and results, the trend, the tracker and the statements', async () => {
  const { flaccid } = SAMPLE_CASES;
  const report = await reportOf({ ...flaccid, visits: flaccid.visits.slice(2) });
  expect(report.name).toMatch(/^S-001_report_.*\.pdf$/);
  expect(report.text).toContain('S-001 Right side affected');
  expect(report.text).toContain('Cheek: less pronounced 1 Mouth: normal 0 Total × 5 5');
  expect(report.text).toContain('Composite 77');
  expect(report.text).toMatch(
    /Open mouth smile Left 0\.75 Right 0\.51 68% \S+ \S+ 4\d ms right later 0\.04/,
  );
  expect(report.text).toMatch(/level reached Left 0\.92 Right 0\.87/);
  expect(report.text).toMatch(/Sunnybrook composite .* 57 .* 77 /);
  expect(report.text).toContain('Tracker: Scripted face');
  expect(report.text).toContain(`${DISCLAIMER} ${NON_AFFILIATION}`);
  expect(report.text).not.toMatch(/unchecked|shortened|□/);
  expectTidy(report);
});

test('a subject with no visits gets a page that says so', async () => {
  const { text } = await reportOf({});
  expect(text).toMatch(/No gradings yet.*No guided assessment yet.*A trend needs two/);
});

test('two weak sides show both gradings and both excursions, and no excess', async () => {
  const { bilateral } = SAMPLE_CASES;
  const report = await reportOf({ ...bilateral, visits: bilateral.visits.slice(0, 1) });
  expect(report.text).toMatch(/Right side, .* Composite 20 .* Left side, .*: composite 25\./);
  expect(report.text).toContain('weaker as % of stronger');
  expect(report.text).toMatch(
    /Open mouth smile Left 0\.2[23] Right 0\.21 9\d% right is the smaller \S+ \S+ within a frame/,
  );
  expect(report.text).not.toContain('excess');
  expectTidy(report);
});

test('every doubt about the figures is printed, and long notes still fit', async () => {
  const visit = {
    right: { strength: { smile: 0.05 } },
    graded: {
      left: 'eyelidSurgery absent pulled 11111 33333',
      right: 'wide absent pulled 11111 33333',
    },
  };
  const report = await reportOf({
    code: 'W'.repeat(40),
    conditionNote: 'x'.repeat(2000),
    events: Array.from({ length: 30 }, (_, daysAgo) => ({ daysAgo, kind: 'injection' })),
    visits: [
      { ...visit, daysAgo: 30 },
      { ...visit, daysAgo: 20, tracker: COUPLED },
      {
        ...visit,
        daysAgo: 1,
        tracker: COUPLED,
        sidesChecked: null,
        note: 'One line\n'.repeat(400),
      },
    ],
  });
  expect(report.text).toContain('Composite −15');
  expect(report.text).toContain('Sides unchecked');
  expect(report.text).toContain('Right 0.70 this tracker cannot tell the sides apart');
  expect(report.text).toContain('too little movement');
  expect(report.text).toContain('Left out: 1 assessment made with another tracker');
  expect(report.text.match(/shortened/g)).toHaveLength(3);
  expectTidy(report);
});

test('no ratio is printed while the affected side is in doubt', async () => {
  const { text } = await reportOf({ visits: [{ daysAgo: 1, left: { strength: 0.3 } }] });
  expect(text).toContain('The right side is entered as affected, but it clearly moved more');
  expect(text).not.toMatch(/\d%/);
});

test('accents are printed, and a character that the font lacks is marked and explained', async () => {
  const { text, title } = await reportOf({
    code: 'Zoë 山田',
    conditionNote: 'Łukasz Nguyễn\tЖанна Ζωή cafe\u0301 😀\u200D',
  });
  expect(text).toContain('Zoë □□');
  expect(text).toContain('Łukasz Nguyễn Жанна Ζωή café □');
  expect(text).toContain('□ stands for a character');
  expect(title).toBe('Facial movement report: Zoë 山田');
});

test('events of one day share a marker, clear of a full score', async () => {
  const report = await reportOf({
    visits: [
      { daysAgo: 30, graded: { right: 'wide absent drooped 13212 00000' } },
      { daysAgo: 2, graded: { right: 'normal normal normal 55555 00000' } },
    ],
    events: (['injection', 'surgery', 'therapy'] as const).map(kind => ({ daysAgo: 2, kind })),
  });
  expect(report.pieces.map(({ text }) => text)).toContain('1–3');
  expectTidy(report);
});
