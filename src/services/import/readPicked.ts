import type { ReadOptions } from '../../domain/formats/read/options';
import { ReadError, type Reading } from '../../domain/formats/read/reading';
import { checkFileEnds, checkFileSize, readTakeInSteps } from '../../domain/formats/readTake';
import { MIN_DURATION_MS, takeFacts } from '../../domain/take';
import { messageOf } from '../../utils/errors';
import type { Work } from '../../utils/work';
import type { PickedFile } from '../files/files';

const BYTES_A_READ = 512 * 1024;
const END_BYTES = 16 * 1024;
/** How much of the work is loading the bytes. */
const LOADING = 0.4;

function readAt(file: PickedFile, offset: number, length: number): Promise<Uint8Array> {
  return file.read(offset, length).catch(cause => {
    throw new ReadError(`The file could not be opened (${messageOf(cause)}).`).inFile(file.name);
  });
}

async function bytesOf(file: PickedFile, options: ReadOptions, work: Work): Promise<Uint8Array> {
  checkFileSize(file.sizeBytes, file.name);
  if (file.sizeBytes > BYTES_A_READ) {
    const ends = [0, file.sizeBytes - END_BYTES].map(offset => readAt(file, offset, END_BYTES));
    const [head, tail] = await Promise.all(ends);
    checkFileEnds(head, tail, file.name, options);
  }
  const bytes = new Uint8Array(file.sizeBytes);
  for (let at = 0; at < bytes.length; at += BYTES_A_READ) {
    await work.step((LOADING * at) / bytes.length);
    bytes.set(await readAt(file, at, BYTES_A_READ), at);
  }
  return bytes;
}

/** The last file read and no other, so that importing it need not repeat its preview's work. */
let lastRead = new WeakMap<PickedFile, { options: ReadOptions; reading: Reading }>();

/** Throws a `ReadError` unless the file can become a recording. */
export async function readPicked(
  file: PickedFile,
  options: ReadOptions,
  work: Work,
): Promise<Reading> {
  const held = lastRead.get(file);
  if (held?.options === options) {
    return held.reading;
  }
  lastRead = new WeakMap();
  const steps = readTakeInSteps(await bytesOf(file, options, work), file.name, options);
  let step = steps.next();
  while (!step.done) {
    await work.step(LOADING + (1 - LOADING) * step.value);
    step = steps.next();
  }
  const { durationMs, frameCount } = takeFacts(step.value.take);
  // The last frame lasts as long as the others, and its time was rounded.
  if ((durationMs * frameCount) / Math.max(1, frameCount - 1) + 1 < MIN_DURATION_MS) {
    throw new ReadError('The recording is shorter than 1 second.').inFile(file.name);
  }
  lastRead.set(file, { options, reading: step.value });
  return step.value;
}

/** The part of some work that falls to one of several files. */
export function shareOf(work: Work, done: number, count: number): Work {
  return { step: share => work.step((done + share) / count) };
}
