import { CHANNEL, CHANNEL_KEYS, FRAME_SIZE } from '../../frame';
import { takeOf } from '../../take';
import { clockOf, type Clock } from './csvClock';
import { findHeader } from './csvHeader';
import { Margins } from './csvMargins';
import { sourceOf, trackerOf, type CsvSource } from './csvSource';
import { csvChunks, csvText, isMissing } from './csvText';
import { IncompleteRow, ValueReader } from './csvValues';
import type { ReadOptions } from './options';
import { quoted, rowError, type Reading, type Steps } from './reading';
import { Timeline } from './timeline';

const DAY_MS = 24 * 60 * 60 * 1000;

function rowReader(
  clock: Clock,
  values: ValueReader,
  timeline: Timeline,
): (cells: string[], row: number) => void {
  let count = 0;
  let firstMs: number | undefined;
  return (cells, row) => {
    values.read(cells, row, timeline.data, timeline.end);
    const cell = cells[clock.at] ?? '';
    const timeMs = clock.msOf(cell, count++);
    if (Number.isNaN(timeMs)) {
      const reason = isMissing(cell) ? 'The time is missing.' : `${quoted(cell)} is not a time.`;
      const endsHere = cells.slice(clock.at + 1).every(isMissing);
      throw endsHere ? new IncompleteRow(row, reason) : rowError(row, reason);
    }
    firstMs ??= timeMs;
    const midnights = clock.daily ? Math.round((firstMs - timeMs) / DAY_MS) : 0;
    timeline.add(timeMs + midnights * DAY_MS, row);
  };
}

/** Sets to 0, and returns, the channels that the tracker filled without seeing them. */
function clearDeadChannels(data: Float32Array, { groups, level }: CsvSource['blind']): number[] {
  const isDead = (channel: number): boolean => {
    let at = channel;
    while (at < data.length && Math.abs(data[at]) <= level) {
      at += FRAME_SIZE;
    }
    return at >= data.length;
  };
  const dead = groups
    .map(group => group.map(key => CHANNEL[key]))
    .filter(group => group.every(isDead))
    .flat();
  for (const channel of dead) {
    for (let at = channel; at < data.length; at += FRAME_SIZE) {
      data[at] = 0;
    }
  }
  return dead;
}

/** Reads a CSV on the file's own sides; `sides` says what is still to be exchanged. */
export function* readCsv(bytes: Uint8Array, options: ReadOptions): Steps<Reading> {
  const text = yield* csvText(bytes);
  const header = findHeader(text);
  const source = sourceOf(header, text, options);
  const values = new ValueReader(header, source);
  const timeline = new Timeline('row');
  const margins = new Margins(header);
  const remarks: (string | undefined)[] = [];
  let readRow: ReturnType<typeof rowReader> | undefined;
  let timeAt = -1;
  let incomplete: IncompleteRow | undefined;
  let row = 0;

  for (const { data: rows, errors, meta } of csvChunks(text, header.delimiter)) {
    // An open quote swallows the rows after it, which must not pass for one cut-off row.
    const unclosed = errors.find(error => rows[error.row ?? 0]?.some(cell => /\n./.test(cell)));
    if (unclosed) {
      throw rowError(row + (unclosed.row ?? 0) + 1, 'A quotation mark is not closed.');
    }
    for (let at = 0; at < rows.length; at++) {
      if (++row <= header.row || rows[at].every(isMissing)) {
        continue;
      }
      if (!readRow) {
        if (margins.takesUnits(rows[at], row)) {
          values.checkAngleUnits(margins.units, row);
          continue;
        }
        // Shifted columns would otherwise look like unclear times.
        values.checkNotTooWide(rows[at], row);
        const clock = clockOf(header, margins.units, rows.slice(at), options);
        remarks.push(clock.remark);
        readRow = rowReader(clock, values, timeline);
        timeAt = clock.at;
      }
      if (margins.takesSummary(rows[at], row, timeAt)) {
        continue;
      }
      if (incomplete) {
        throw incomplete;
      }
      try {
        readRow(rows[at], row);
      } catch (error) {
        if (!(error instanceof IncompleteRow) || timeline.end === 0) {
          throw error;
        }
        incomplete = error;
        remarks.push(`The last row, row ${row}, is cut off and was left out.`);
      }
    }
    yield meta.cursor / text.length;
  }

  const { data, remarks: timeRemarks } = timeline.finish();
  const unseen = [...values.absentChannels(), ...clearDeadChannels(data, source.blind)];
  const unmeasured = CHANNEL_KEYS.filter((_, channel) => unseen.includes(channel));
  const take = takeOf(data, trackerOf(source, unmeasured));
  return {
    take,
    ...source.identify(data),
    remarks: [...remarks, ...margins.remarks, ...timeRemarks].filter(
      remark => remark !== undefined,
    ),
    labels: {},
  };
}
