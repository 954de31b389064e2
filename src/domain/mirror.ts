import type { MirrorMode } from '../types/model/mask';
import { CHANNEL, type Frame } from './frame';
import { PAIRS, otherSide, type BySide, type Side } from './locations';

export const MIRROR_MODE_NAMES: Record<MirrorMode, string> = {
  off: 'Off',
  leftToBoth: 'Left → both',
  rightToBoth: 'Right → both',
  hideLeft: 'Hide left',
  hideRight: 'Hide right',
};

const COPIED_SIDE: Partial<Record<MirrorMode, Side>> = { leftToBoth: 'left', rightToBoth: 'right' };

export const HIDDEN_SIDE: Partial<Record<MirrorMode, Side>> = {
  hideLeft: 'left',
  hideRight: 'right',
};

// An eye's yaw is copied and not reflected, or the eyes would cross.
const SIDED: BySide<number[]> = {
  left: [...PAIRS.map(pair => pair.left), CHANNEL.eyeLeftPitch, CHANNEL.eyeLeftYaw],
  right: [...PAIRS.map(pair => pair.right), CHANNEL.eyeRightPitch, CHANNEL.eyeRightYaw],
};

/**
 * The frame as a mirror mode shows it. The frame itself is never changed: a mode that copies a
 * side writes to `spare` and returns that.
 */
export function mirrorFrame(frame: Frame, mode: MirrorMode, spare: Frame): Frame {
  const side = COPIED_SIDE[mode];
  if (!side) {
    return frame;
  }
  const from = SIDED[side];
  const to = SIDED[otherSide(side)];
  spare.set(frame);
  for (let i = 0; i < from.length; i++) {
    spare[to[i]] = frame[from[i]];
  }
  // The stronger side pulls the jaw and mouth over, which two equal sides would not.
  spare[CHANNEL.jawLeft] = spare[CHANNEL.jawRight] = 0;
  spare[CHANNEL.mouthLeft] = spare[CHANNEL.mouthRight] = 0;
  return spare;
}
