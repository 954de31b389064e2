import type { Take } from '../../take';

/** Part of a file. Writers yield these, so that a long file is never held whole. */
export interface Piece {
  text: string;
  /** How much of the file is done after it, from 0 to 1. */
  share: number;
}

const FRAMES_A_PIECE = 300;

export function* inPieces(
  { frameCount }: Take,
  textOf: (index: number) => string,
): Generator<Piece> {
  for (let from = 0; from < frameCount; from += FRAMES_A_PIECE) {
    const length = Math.min(FRAMES_A_PIECE, frameCount - from);
    const text = Array.from({ length }, (_, at) => textOf(from + at)).join('');
    yield { text, share: (from + length) / frameCount };
  }
}
