import { FRAME_SIZE, T_MS } from '../../frame';
import { MAX_DURATION_MS } from '../../take';
import { ReadError } from './reading';

export const TOO_LONG = 'The recording is longer than 10 minutes. Split it into shorter files.';

/** More repeated times than this share means that the clock is too coarse to use. */
const MAX_REPEATED_SHARE = 0.5;

/** Collects a file's frames and holds them to a take's rules of time. */
export class Timeline {
  /** The next frame is written here, from `end`, and then kept by `add`. */
  data = new Float32Array(1024 * FRAME_SIZE);
  end = 0;
  private readonly unit: 'row' | 'frame';
  private originMs = 0;
  private lastMs = -1;
  private repeated = 0;
  private firstRepeat = '';

  constructor(unit: 'row' | 'frame') {
    this.unit = unit;
  }

  /** `timeMs` has any origin; `position` is the row or frame that an error would name. */
  add(timeMs: number, position: number): void {
    if (this.end === 0) {
      this.originMs = timeMs;
    }
    const tMs = Math.round(timeMs - this.originMs);
    if (tMs < this.lastMs || tMs > MAX_DURATION_MS) {
      const reason =
        tMs < this.lastMs
          ? 'The time goes backwards. A file holds one recording, in order of time.'
          : TOO_LONG;
      throw new ReadError(reason, { place: `${this.unit} ${position}` });
    }
    if (tMs === this.lastMs) {
      this.repeated++;
      this.firstRepeat ||= `${this.unit} ${position}`;
      this.data.fill(0, this.end, this.end + FRAME_SIZE);
      return;
    }
    this.data[this.end + T_MS] = this.lastMs = tMs;
    this.end += FRAME_SIZE;
    if (this.end === this.data.length) {
      const grown = new Float32Array(this.end * 2);
      grown.set(this.data);
      this.data = grown;
    }
  }

  finish(): { data: Float32Array; remarks: string[] } {
    const { repeated, unit, firstRepeat, end } = this;
    if (end === 0) {
      throw new ReadError('The file holds no frames.');
    }
    if (repeated > MAX_REPEATED_SHARE * (repeated + end / FRAME_SIZE)) {
      throw new ReadError('Most times repeat the one before. They may have been rounded.', {
        place: firstRepeat,
      });
    }
    const remark =
      repeated === 1
        ? `The time at ${firstRepeat} repeats the one before, so that ${unit} was left out.`
        : `${repeated} ${unit}s repeat the time before and were left out, from ${firstRepeat} on.`;
    return { data: this.data.slice(0, end), remarks: repeated ? [remark] : [] };
  }
}
