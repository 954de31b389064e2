export function inPages<Item>(items: Item[], size: number): Item[][] {
  const length = Math.ceil(items.length / size);
  return Array.from({ length }, (_, page) => items.slice(page * size, (page + 1) * size));
}

/** A minute at 60 Hz, which is under a megabyte. */
const FRAMES_A_BATCH = 3600;

/** Puts short recordings together, to share a trip to the disk. A long one stands alone. */
export function inBatches<Item extends { frameCount: number }>(recordings: Item[]): Item[][] {
  const batches: Item[][] = [];
  let frameCount = Infinity;
  for (const recording of recordings) {
    frameCount += recording.frameCount;
    if (frameCount > FRAMES_A_BATCH) {
      batches.push([]);
      frameCount = recording.frameCount;
    }
    batches[batches.length - 1].push(recording);
  }
  return batches;
}
