import { CHANNEL, type ChannelKey, type Frame } from '../frame';
import type { SideMapping } from '../sides';
import { isMeasured, type TrackerProfile } from '../take';

/** Each movement tests one part of the mapping, and is named after it. */
export type Move = keyof SideMapping;

interface MoveFacts {
  name: string;
  /** What a reversal here has affected. */
  covers: string;
  instruction: string;
  call: string;
  release: string;
  needs: ChannelKey;
  /** Positive to the left. A blink, or anything else done on both sides, cancels out. */
  leftwards(frame: Frame): number;
  /** The least change from rest that counts. */
  clearAt: number;
}

export const MOVES: Record<Move, MoveFacts> = {
  pairs: {
    name: 'Left eye closed',
    covers: 'the two sides of the face',
    instruction: 'Next, a wink with your left eye.',
    call: 'Close your left eye',
    release: 'Open it',
    needs: 'eyeBlinkLeft',
    leftwards: frame => frame[CHANNEL.eyeBlinkLeft] - frame[CHANNEL.eyeBlinkRight],
    clearAt: 0.2,
  },
  directions: {
    name: 'Mouth pulled left',
    covers: 'sideways mouth movement',
    instruction: 'Next, your mouth to your left.',
    call: 'Mouth to your left',
    release: 'Relax',
    needs: 'mouthLeft',
    leftwards: frame => frame[CHANNEL.mouthLeft] - frame[CHANNEL.mouthRight],
    clearAt: 0.15,
  },
  angles: {
    name: 'Head turned left',
    covers: 'the direction of a turn',
    instruction: 'Next, a small turn to your left.',
    call: 'Turn to your left',
    release: 'Face the camera',
    needs: 'headYaw',
    leftwards: frame => frame[CHANNEL.headYaw],
    clearAt: 10,
  },
};

export const ALL_MOVES = Object.keys(MOVES) as Move[];

export const movesFor = (tracker: TrackerProfile): Move[] =>
  ALL_MOVES.filter(move => isMeasured(tracker, MOVES[move].needs));
