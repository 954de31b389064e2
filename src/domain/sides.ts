import type { RestGeometry } from '../types/model/recording';
import { CHANNEL, FRAME_SIZE } from './frame';
import { PAIRS, type BySide } from './locations';

/** Which parts of a source's output are exchanged left for right. Each can be wrong by itself. */
export interface SideMapping {
  /** The 18 left/right pairs. */
  pairs: boolean;
  /** Jaw and mouth to the left and to the right. */
  directions: boolean;
  /** The two eyes' angles, and the signs of every yaw and of head roll. */
  angles: boolean;
}

export const UNSWAPPED: SideMapping = { pairs: false, directions: false, angles: false };
export const MIRRORED: SideMapping = { pairs: true, directions: true, angles: true };

/** The swap that turns frames made with one mapping into frames made with the other. */
export function mappingBetween(from: SideMapping, to: SideMapping): SideMapping {
  return {
    pairs: from.pairs !== to.pairs,
    directions: from.directions !== to.directions,
    angles: from.angles !== to.angles,
  };
}

const PAIRED = PAIRS.flatMap(pair => [pair.left, pair.right]);
const DIRECTIONS = [CHANNEL.jawLeft, CHANNEL.jawRight, CHANNEL.mouthLeft, CHANNEL.mouthRight];
const EYES = [CHANNEL.eyeLeftPitch, CHANNEL.eyeRightPitch, CHANNEL.eyeLeftYaw, CHANNEL.eyeRightYaw];
const SIGNED = [CHANNEL.eyeLeftYaw, CHANNEL.eyeRightYaw, CHANNEL.headYaw, CHANNEL.headRoll];

function exchange(data: Float32Array, start: number, couples: number[]): void {
  for (let i = 0; i < couples.length; i += 2) {
    const a = start + couples[i];
    const b = start + couples[i + 1];
    const held = data[a];
    data[a] = data[b];
    data[b] = held;
  }
}

/** Applies a mapping, in place, to one frame or to a whole take's data. */
export function swapSides(data: Float32Array, { pairs, directions, angles }: SideMapping): void {
  if (!pairs && !directions && !angles) {
    return;
  }
  for (let start = 0; start < data.length; start += FRAME_SIZE) {
    if (pairs) {
      exchange(data, start, PAIRED);
    }
    if (directions) {
      exchange(data, start, DIRECTIONS);
    }
    if (angles) {
      exchange(data, start, EYES);
      for (let i = 0; i < SIGNED.length; i++) {
        // Subtracting, unlike negating, never gives −0.
        data[start + SIGNED[i]] = 0 - data[start + SIGNED[i]];
      }
    }
  }
}

export function swapGeometry(
  rest: RestGeometry | null,
  { pairs }: SideMapping,
): RestGeometry | null {
  if (!rest || !pairs) {
    return rest;
  }
  const swapped = ({ left, right }: BySide<number>): BySide<number> => ({
    left: right,
    right: left,
  });
  return {
    lidGapMm: swapped(rest.lidGapMm),
    browHeightMm: swapped(rest.browHeightMm),
    mouthCornerDropMm: swapped(rest.mouthCornerDropMm),
  };
}
