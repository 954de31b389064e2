import { strFromU8, strToU8 } from 'fflate';
import { CHANNEL, CHANNEL_KEYS, newFrame } from '../frame';
import { MIRRORED, mappingBetween, swapSides, type SideMapping } from '../sides';
import { takeOf, type Take } from '../take';
import { readCsv } from './read/readCsv';
import type { ReadOptions } from './read/options';
import { ReadError, type Reading, type Steps } from './read/reading';
import { readJson } from './read/readJson';
import { TOO_LONG } from './read/timeline';

const MAX_FILE_BYTES = 100 * 1000 * 1000;

/** Call before loading a file, so that a huge one is refused unread. */
export function checkFileSize(sizeBytes: number, fileName: string): void {
  if (sizeBytes === 0 || sizeBytes > MAX_FILE_BYTES) {
    const reason = sizeBytes === 0 ? 'The file is empty.' : 'The file is larger than 100 MB.';
    throw new ReadError(reason).inFile(fileName);
  }
}

/** Refuses a CSV whose first and last rows are over 10 minutes apart, before the rest is loaded. */
export function checkFileEnds(
  head: Uint8Array,
  tail: Uint8Array,
  fileName: string,
  options: ReadOptions,
): void {
  const wholeLines = [
    ...strFromU8(head, true)
      .split(/[\r\n]/)
      .slice(0, -1),
    ...strFromU8(tail, true)
      .split(/[\r\n]/)
      .slice(1),
  ];
  try {
    readTake(strToU8(wholeLines.join('\n'), true), fileName, options);
  } catch (error) {
    // Any other fault is left to the full reading, which can name its row.
    if (error instanceof ReadError && error.reason === TOO_LONG) {
      throw new ReadError(TOO_LONG).inFile(fileName);
    }
  }
}

/** Swaps in place. An unmeasured channel changes sides with its column. */
function swapped({ data, tracker }: Take, sides: SideMapping): Take {
  const marks = newFrame();
  tracker.unmeasured.forEach(key => (marks[CHANNEL[key]] = 1));
  swapSides(marks, sides);
  swapSides(data, sides);
  return takeOf(data, { ...tracker, unmeasured: CHANNEL_KEYS.filter((_, at) => marks[at]) });
}

/** `readTake`, a little at a time, for callers that keep a screen alive meanwhile. */
export function* readTakeInSteps(
  bytes: Uint8Array,
  fileName: string,
  options: ReadOptions = {},
): Steps<Reading> {
  checkFileSize(bytes.length, fileName);
  try {
    const isJson = /^[^\w"]*\{\s*["}]/.test(strFromU8(bytes.subarray(0, 256), true));
    const reading = yield* isJson ? readJson(bytes) : readCsv(bytes, options);
    const sides = options.swapSides ? mappingBetween(reading.sides, MIRRORED) : reading.sides;
    const labels = options.swapSides ? { ...reading.labels, sidesChecked: false } : reading.labels;
    return { ...reading, take: swapped(reading.take, sides), sides, labels };
  } catch (error) {
    throw error instanceof ReadError ? error.inFile(fileName) : error;
  }
}

/**
 * Reads any file that the app imports, onto the subject's own sides.
 * Throws a `ReadError` whose message names the file, the row and the cause.
 */
export function readTake(bytes: Uint8Array, fileName: string, options?: ReadOptions): Reading {
  const steps = readTakeInSteps(bytes, fileName, options);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
