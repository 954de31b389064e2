/** The value that sorting would put at `rank`, found in linear time. It reorders `values`. */
function select(values: Float64Array, rank: number): number {
  let low = 0;
  let high = values.length - 1;
  while (low < high) {
    const pivot = values[(low + high) >> 1];
    let up = low;
    let down = high;
    while (up <= down) {
      while (values[up] < pivot) {
        up++;
      }
      while (values[down] > pivot) {
        down--;
      }
      if (up <= down) {
        const held = values[up];
        values[up++] = values[down];
        values[down--] = held;
      }
    }
    if (down < rank) {
      low = up;
    }
    if (rank < up) {
      high = down;
    }
  }
  return values[rank];
}

/** The sorted value at `floor(fraction × (n − 1))`, or NaN if there is none. */
export function percentile(values: ArrayLike<number>, fraction: number): number {
  const count = values.length;
  return count === 0 ? NaN : select(new Float64Array(values), Math.floor(fraction * (count - 1)));
}

/** The middle value, the mean of the middle two, or NaN if there is none. */
export function median(values: ArrayLike<number>): number {
  const count = values.length;
  const copy = new Float64Array(values);
  return count === 0 ? NaN : (select(copy, (count - 1) >> 1) + select(copy, count >> 1)) / 2;
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}
