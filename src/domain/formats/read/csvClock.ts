import { bare, type CsvHeader } from './csvHeader';
import { numberIn } from './csvText';
import { TIME_UNITS, TIME_UNIT_KEYS, type ReadOptions, type TimeUnit } from './options';
import { ReadError } from './reading';

/** How a file's rows are placed in time. */
export interface Clock {
  /** The column that it reads, or −1. */
  at: number;
  /** From any origin. NaN when the cell is not a time. */
  msOf(cell: string, frameIndex: number): number;
  /** Whether it starts again at midnight. */
  daily?: boolean;
  remark?: string;
}

const TIME = '(t|time|timestamp|timecode|datetime|elapsed|elapsedtime|frametime)';
const NAMES_UNIT: Record<TimeUnit, RegExp> = {
  ms: new RegExp(`^${TIME}?(in)?(ms|msec|millis|milliseconds)$`),
  // "ts", "times" and "timestamps" say nothing of seconds.
  s: new RegExp(`^${TIME}?(in)?(secs?|seconds)$`),
  us: new RegExp(`^${TIME}(in)?([uµ]s|usec|micros|microseconds)$`),
  ns: new RegExp(`^${TIME}(in)?(ns|nsec|nanos|nanoseconds)$`),
};
const NAMES_TIME = new RegExp(`^${TIME}s?$`);
const NAMES_FRAME = /^frame(index|idx|number|no|id)?$/;

/** `H:MM:SS:FF.sss`, or a time of day with or without its date. */
const TIME_OF_DAY =
  /(?:^|[\sT])(\d+):(\d\d?):(\d\d?(?:[.,]\d+)?)(?::(\d\d?(?:[.,]\d+)?))?(?:$|[\sZ+-])/;
const ZONE = /([+-])(\d\d):?(\d\d)?\s*$/;
const THOUSANDS = /^[1-9]\d{0,2}\W+\d{3}$/;
/** Live Link Face counts sixtieths at every frame rate. */
const TIMECODE_BASE = 60;
/** Face trackers run at 4 to 330 Hz. Units differ a thousandfold, so at most one of them fits. */
const LIKELY_STEP_MS = { least: 3, most: 250 };

/** The unit that a cell such as "ms" or "(seconds)" names. */
export function timeUnitIn(cell = ''): TimeUnit | undefined {
  // Cells hold UTF-8 bytes, and these two are the Greek mu.
  const name = bare(cell.replace('\xce\xbc', 'u'));
  return TIME_UNIT_KEYS.find(unit => name === unit || NAMES_UNIT[unit].test(`time${name}`));
}

export function isTimeOrNumber(cell: string): boolean {
  return TIME_OF_DAY.test(cell) || !Number.isNaN(numberIn(cell));
}

function timeOfDayMs(cell: string): number {
  const parts = TIME_OF_DAY.exec(cell);
  if (!parts) {
    return NaN;
  }
  const seconds = numberIn(parts[3]) + numberIn(parts[4] ?? '0') / TIMECODE_BASE;
  const zone = ZONE.exec(cell);
  const zoneMinutes = zone ? +`${zone[1]}1` * (60 * +zone[2] + +(zone[3] ?? 0)) : 0;
  return 1000 * (3600 * +parts[1] + 60 * (+parts[2] - zoneMinutes) + seconds);
}

function scaled(at: number, msPerCount: number, remark?: string): Clock {
  let last = 0;
  function msOf(cell: string): number {
    const plain = numberIn(cell);
    // "1,017" is a thousand and more after 1000, but little over one after 1.
    const grouped = last > 100 && THOUSANDS.test(cell) ? +cell.replace(/\D/g, '') : plain;
    last = Math.abs(plain - last) <= Math.abs(grouped - last) ? plain : grouped;
    return last * msPerCount;
  }
  return { at, msOf, remark };
}

function onlyLikelyUnit(cells: string[]): TimeUnit | undefined {
  const times = cells.map(numberIn).filter(Number.isFinite);
  const steps = times.slice(1).map((time, before) => time - times[before]);
  return TIME_UNIT_KEYS.find(unit => {
    const likely = steps
      .map(step => step * TIME_UNITS[unit].ms)
      .filter(stepMs => stepMs >= LIKELY_STEP_MS.least && stepMs <= LIKELY_STEP_MS.most);
    return likely.length > steps.length / 2;
  });
}

function ownClock(
  names: string[],
  units: string[],
  sample: string[][],
  timeUnit?: TimeUnit,
): Clock | undefined {
  for (const [key, pattern] of Object.entries(NAMES_UNIT)) {
    const at = names.findIndex(name => pattern.test(name));
    if (at >= 0) {
      const titled = TIME_UNITS[key as TimeUnit];
      const stated = timeUnitIn(units[at]);
      if (stated && stated !== key) {
        throw new ReadError(
          `The time column’s title says ${titled.name}, but its unit says ${TIME_UNITS[stated].name}. Correct one of them.`,
        );
      }
      return scaled(at, titled.ms);
    }
  }
  for (const [at, name] of names.entries()) {
    if (NAMES_TIME.test(name)) {
      const cells = sample.map(row => row[at] ?? '');
      if (cells.some(cell => TIME_OF_DAY.test(cell))) {
        return { at, msOf: timeOfDayMs, daily: true };
      }
      const unit =
        timeUnit ?? (bare(units[at] ?? '') ? timeUnitIn(units[at]) : onlyLikelyUnit(cells));
      if (unit) {
        return scaled(at, TIME_UNITS[unit].ms, `Times were read as ${TIME_UNITS[unit].name}.`);
      }
    }
  }
  return undefined;
}

/** The file's own times where they are clear from the header, its units and the first rows. */
export function clockOf(
  { names, row }: CsvHeader,
  units: string[],
  sample: string[][],
  options: ReadOptions,
): Clock {
  const own = ownClock(names, units, sample, options.timeUnit);
  if (own) {
    return own;
  }
  if (options.rateHz) {
    const stepMs = 1000 / options.rateHz;
    const remark = `Times were worked out from the rate given, ${options.rateHz} frames a second.`;
    const at = names.findIndex(name => NAMES_FRAME.test(name));
    return at >= 0 ? scaled(at, stepMs, remark) : { at, msOf: (_, i) => i * stepMs, remark };
  }
  const place = `row ${row}`;
  throw names.some(name => NAMES_TIME.test(name))
    ? new ReadError('The unit of the time column is unclear.', { place, question: 'timeUnit' })
    : new ReadError('There is no time column, such as tMs.', { place, question: 'rateHz' });
}
