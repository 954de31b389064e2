import { readTake } from '../src/domain/formats/readTake';
import type { Take } from '../src/domain/take';

/** Kept in the browser's cache, since changing the face loads the page again. */
const KEY = 'chosen-take';

const takeIn = async (file: Blob | Response, name: string): Promise<Take> =>
  readTake(new Uint8Array(await file.arrayBuffer()), name).take;

/** Throws, and keeps nothing, if the file cannot be read. */
export async function keepChosenTake(file: File): Promise<void> {
  await takeIn(file, file.name);
  await (await caches.open(KEY)).put(KEY, new Response(file));
}

export async function chosenTake(): Promise<Take> {
  const kept = await caches.match(KEY);
  if (!kept) {
    throw new Error('Choose a file with “Play a take as the face” in the panel.');
  }
  return takeIn(kept, KEY);
}

export const forgetChosenTake = (): Promise<boolean> => caches.delete(KEY);
