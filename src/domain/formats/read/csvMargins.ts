import { isTimeOrNumber, timeUnitIn } from './csvClock';
import type { CsvHeader } from './csvHeader';
import { isMissing, numberIn } from './csvText';
import { quoted, rowError, type ReadError } from './reading';

const SUMMARY =
  /^\W*((grand |sub-?)?totals?|sum|averages?|avg|mean|median|min(imum)?|max(imum)?|range|count|sd|std|std?[. ]*dev|standard deviation)\W*$/i;

/** Knows the rows that people add around the frames: units above them, and summaries below. */
export class Margins {
  readonly remarks: string[] = [];
  /** The cells of the units row, if there is one. */
  units: string[] = [];
  private readonly header: CsvHeader;
  private lastStart = '';
  private startBefore = '';
  private ifFollowed?: ReadError;

  constructor(header: CsvHeader) {
    this.header = header;
  }

  /** For a row above the first frame. */
  takesUnits(cells: string[], row: number): boolean {
    const { locations, angles } = this.header;
    const namesAUnit =
      cells.some(timeUnitIn) || [...locations, ...angles].some(({ at }) => !isMissing(cells[at]));
    if (this.units.length > 0 || !namesAUnit || cells.some(isTimeOrNumber)) {
      return false;
    }
    this.units = cells;
    this.remarks.push(`Row ${row} holds no numbers, so it was read as units and not as a frame.`);
    return true;
  }

  /**
   * A summary's word stands where a frame has its time or its count, or begins a row with no time.
   * Anywhere else it may be a label that calls a real frame "max".
   */
  takesSummary(cells: string[], row: number, timeAt: number): boolean {
    const time = timeAt >= 0 ? (cells[timeAt] ?? '') : null;
    // In a column that has not been counting rows, "max" is a frame's own label.
    const leads =
      SUMMARY.test(cells[0]) &&
      (numberIn(this.lastStart) > numberIn(this.startBefore) || (time !== null && isMissing(time)));
    const label = leads ? cells[0] : time && SUMMARY.test(time) && time;
    if (label) {
      const word = quoted(label.trim());
      this.remarks.push(`Row ${row}, ${word}, is a summary and was left out.`);
      this.ifFollowed ??= rowError(row, `${word} is a summary, but other rows follow. Remove it.`);
      return true;
    }
    if (this.ifFollowed) {
      throw this.ifFollowed;
    }
    this.startBefore = this.lastStart;
    this.lastStart = cells[0];
    return false;
  }
}
