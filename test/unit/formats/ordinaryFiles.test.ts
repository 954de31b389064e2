import type { ReadOptions } from '../../../src/domain/formats/read/options';
import {
  checkFileEnds,
  checkFileSize,
  readTake,
  readTakeInSteps,
} from '../../../src/domain/formats/readTake';
import { FRAME_SIZE } from '../../../src/domain/frame';
import { timeAt } from '../../../src/domain/take';
import { scriptedTake } from '../../standins/faceScript';
import { csvOf, liveLinkCsv, patchyFace } from '../../support/takeFiles';

// Long enough to be parsed in several chunks.
const clean = csvOf(scriptedTake(patchyFace(1), 6000));
const read = (text: string, options?: ReadOptions) =>
  readTake(Buffer.from(text), 'take.csv', options);
const expected = read(clean).take;
const bytesOf = (data: Float32Array) => Buffer.from(data.slice().buffer).toString('base64');

function withRows(change: (cells: string[], row: number) => (string | number)[]) {
  const rows = clean.trimEnd().split('\n');
  return rows.map((line, at) => `${change(line.split(','), at + 1)}\n`).join('');
}

const withCell = (row: number, column: number, cell: string) =>
  withRows((cells, at) => cells.map((old, i) => (at === row && i === column ? cell : old)));

const withTimes = (title: string, timeOf: (tMs: number) => string | number) =>
  withRows(([, tMs, ...rest], row) => [row === 1 ? title : timeOf(+tMs), ...rest]);

test.each<[string, () => string]>([
  ['semicolons with decimal commas', () => clean.replace(/,/g, ';').replace(/\./g, ',')],
  [
    'quoted decimal commas',
    () => withRows(cells => cells.map(cell => `"${cell.replace('.', ',')}"`)),
  ],
  ['tabs', () => clean.replace(/,/g, '\t')],
  ['a BOM before the time column', () => `\ufeff${withRows(cells => cells.slice(1))}`],
  ['Windows line ends', () => clean.replace(/\n/g, '\r\n')],
  ['old Mac line ends', () => clean.replace(/\n/g, '\r')],
  ['mixed line ends', () => clean.replace(/5\n/g, '5\r\n')],
  ['no last line end', () => clean.trimEnd()],
  ['a header in capitals', () => clean.toUpperCase()],
  ['a header in snake case', () => clean.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)],
  ['reordered columns', () => withRows(cells => cells.reverse())],
  ['Unicode minus signs', () => clean.replace(/-/g, '−').replace(/,0\.0(\d{3})/g, ',$1E−4')],
  ['spaces after commas', () => clean.replace(/,/g, ', ')],
  ['an extra column of text', () => withRows(cells => ['"Zoë, ""B""\nagain"', ...cells])],
  ['empty rows', () => clean.replace(/\n/g, '\n\n,,,\n')],
  ['a title above the header', () => `Visit 2; smile, then rest\n\n${clean}`],
  [
    'R’s row names and NA',
    () => withRows((cells, row) => [`"${row - 1 || ''}"`, ...cells.map(cell => cell || 'NA')]),
  ],
  ['times in seconds, by name', () => withTimes('time (seconds)', tMs => tMs / 1000)],
  ['times in seconds, by their steps', () => withTimes('timestamp', tMs => 1.7e9 + tMs / 1000)],
  ['times with thousands marked', () => withTimes('tMs', tMs => `"${tMs.toLocaleString('en')}"`)],
  ['times in microseconds', () => withTimes('timestamp_us', tMs => tMs * 1000)],
  ['dates and times', () => withTimes('time', tMs => new Date(86399000 + tMs).toISOString())],
  [
    'local times across a change of time zone',
    () =>
      withTimes('time', tMs => {
        const [offset, minutes] = tMs < 3000 ? ['-03:30', -210] : ['+0100', 60];
        return new Date(86399000 + tMs + 60000 * minutes).toISOString().replace('Z', offset);
      }),
  ],
])('%s give the clean file’s take', (_, make) => {
  const { take } = read(make());
  expect(bytesOf(take.data) === bytesOf(expected.data)).toBe(true);
  expect(take.tracker).toEqual(expected.tracker);
});

test.each([8, 100, 400])(
  'a last row cut short by %i characters is left out, with a remark',
  cut => {
    const { take, remarks } = read(clean.slice(0, -cut));
    expect(bytesOf(take.data) === bytesOf(expected.data.subarray(0, -FRAME_SIZE))).toBe(true);
    expect(remarks).toEqual(['The last row, row 361, is cut off and was left out.']);
  },
);

const withUnits = (csv: string, units: string) => csv.replace('\n', `\n${units}\n`);
const ownUnits = (time: string, value: string, angle: string) =>
  `,${time},,${Array(52).fill(value)},${Array(7).fill(angle)}`;
const summary = (start: string, value: number) => `${start},${Array(60).fill(value)}\n`;

test.each([ownUnits('ms', '0-1', '°'), ownUnits('(ms)', '', ''), ownUnits('-', '-', '-')])(
  'units row %# is left out, with a remark',
  units => {
    const { take, remarks } = read(withUnits(clean, units));
    expect(bytesOf(take.data) === bytesOf(expected.data)).toBe(true);
    expect(remarks).toEqual([
      'Row 2 holds no numbers, so it was read as units and not as a frame.',
    ]);
  },
);

test('summary rows at the end are left out, with a remark each', () => {
  const rows = [summary('Total,1077000', 99), summary('Average:,', 0.2), summary(',MAX', 0.9)];
  const { take, remarks } = read(`${clean}\n${rows.join('')}`);
  expect(bytesOf(take.data) === bytesOf(expected.data)).toBe(true);
  expect(remarks).toEqual([
    'Row 363, “Total”, is a summary and was left out.',
    'Row 364, “Average:”, is a summary and was left out.',
    'Row 365, “MAX”, is a summary and was left out.',
  ]);
});

test('an average is not taken for a frame in a file without times', () => {
  const csv = ',jawOpen,mouthClose\n0,0.2,0\n1,0.4,0\nmean,0.3,0\n';
  expect(read(csv, { rateHz: 30 }).take.frameCount).toBe(2);
});

test.each([
  ['labelled “max”', 'effort,tMs,jawOpen,mouthClose\n50,0,0.4,0\nmax,17,0.9,0\n'],
  ['labelled “max”, with no times', 'effort,jawOpen,mouthClose\n50,0.4,0\nmax,0.9,0\n'],
  ['with only a label, under the header', 'task,jawOpen,mouthClose\nrest,,\nrest,0.1,0\n'],
])('a frame %s is kept', (_, csv) => {
  expect(read(csv, { rateHz: 60 }).take.frameCount).toBe(2);
});

test('a row that repeats a time is left out, with a remark', () => {
  const { take, remarks } = read(clean.replace(/^5,.*\n/m, '$&$&'));
  expect(take.frameCount).toBe(expected.frameCount);
  expect(remarks[0]).toMatch('row 8');
});

test.each<[string, () => string]>([
  [
    'take.csv, row 350: browDownLeft is “high”, which is not a number',
    () => withCell(350, 3, 'high'),
  ],
  ['take.csv, row 9: browDownLeft is 45, but values run from 0 to 1', () => withCell(9, 3, '45')],
  ['take.csv, row 9: browDownLeft has no value', () => withCell(9, 3, '')],
  ['take.csv, row 2: browDownLeft has no value, though row 3', () => withCell(2, 3, '')],
  ['take.csv, row 9: headRoll is “Infinity”', () => withCell(9, 61, 'Infinity')],
  ['take.csv, row 9: The time goes backwards', () => withCell(9, 1, '5')],
  ['take.csv, row 9: “noon” is not a time', () => withCell(9, 1, 'noon')],
  ['take.csv, row 9: The row has 63 cells, but the header has 62', () => withCell(9, 3, '0,5')],
  [
    'take.csv, row 9: The row has 61 cells',
    () => withRows((cells, row) => cells.slice(0, row === 9 ? 61 : 62)),
  ],
  ['take.csv, row 350: A quotation mark is not closed', () => withCell(350, 3, '"0.5')],
  ['take.csv, row 1: Two columns are named jawOpen', () => withCell(1, 3, 'JawOpen')],
  ['take.csv, row 9: “Total” is a summary, but other rows follow', () => withCell(9, 0, 'Total')],
  [
    'take.csv: The time column’s title says milliseconds, but its unit says seconds',
    () => withUnits(clean, ownUnits('s', '', 'deg')),
  ],
  [
    'take.csv, row 2: eyeLeftPitch is in radians, but this kind of file must hold degrees',
    () => withUnits(clean, ownUnits('ms', '', 'rad')),
  ],
  [
    'take.csv, row 2: HeadYaw is in degrees, but this kind of file must hold radians',
    () => withUnits(liveLinkCsv('newer', ['1:00:00:00.000']), `${','.repeat(54)}°`),
  ],
  ['take.csv: The file holds no frames', () => clean.split('\n')[0]],
  ['take.csv: No row names the locations', () => 'a,b\n1,2\n'],
  ['take.csv: The file is empty', () => ''],
])('%s', (message, make) => {
  expect(() => read(make())).toThrow(message);
});

test('a file without times asks for the rate, and then uses it', () => {
  const timeless = withRows(cells => cells.slice(2));
  expect(() => read(timeless)).toThrow(expect.objectContaining({ question: 'rateHz' }));
  expect(timeAt(read(timeless, { rateHz: 25 }).take, 100)).toBe(4000);
  expect(timeAt(read(clean, { rateHz: 25 }).take, 60)).toBe(1000);
});

test('times that fit no unit ask for it, and then use it', () => {
  const slow = withTimes('time', tMs => Math.round(tMs * 0.06));
  expect(() => read(slow)).toThrow(expect.objectContaining({ question: 'timeUnit' }));
  expect(timeAt(read(slow, { timeUnit: 's' }).take, 100)).toBe(100000);
  expect(timeAt(read(withUnits(slow, 's')).take, 100)).toBe(100000);
});

test('a stated unit is followed or asked about, and never guessed past', () => {
  const inUnits = (unit: string, perMs: number) =>
    withUnits(
      withTimes('time', tMs => tMs * perMs),
      unit + ',-'.repeat(60),
    );
  expect(timeAt(read(inUnits('\u03bcs', 1000)).take, 60)).toBe(1000);
  expect(timeAt(read(inUnits('\u00b5s', 1000)).take, 60)).toBe(1000);
  expect(() => read(inUnits('ticks', 1))).toThrow(
    expect.objectContaining({ question: 'timeUnit' }),
  );
});

test('a summary’s word marks a summary only in a column that counts rows', () => {
  const labelled = withRows(([, ...rest], row) => [
    row === 1 ? '' : row < 200 ? 'rest' : 'max',
    ...rest,
  ]);
  expect(read(labelled).take.frameCount).toBe(expected.frameCount);
  const numbered = withCell(1, 0, 'sample') + summary('Total,30090', 1);
  expect(read(numbered).take.frameCount).toBe(expected.frameCount);
});

test('a total row neither hides nor fakes a length over the limit', () => {
  function check(csv: string) {
    const bytes = Buffer.from(csv + summary('Total,1077000', 1));
    checkFileEnds(bytes.subarray(0, 4000), bytes.subarray(-4000), 'take.csv', {});
  }
  expect(() => check(clean)).not.toThrow();
  expect(() => check(withCell(361, 1, '600001'))).toThrow('longer than 10 minutes');
});

test('past the limits, a file is refused without being read to its end', () => {
  expect(() => checkFileSize(100e6 + 1, 'big.csv')).toThrow(
    'big.csv: The file is larger than 100 MB',
  );
  const steps = readTakeInSteps(Buffer.from(withTimes('tMs', tMs => tMs * 600)), 'long.csv');
  const shares: number[] = [];
  expect(() => Array.from(steps, share => shares.push(share))).toThrow(
    'long.csv, row 63: The recording is longer than 10 minutes',
  );
  expect(Math.max(...shares)).toBe(0);
});
