import { LOCATIONS, LOCATION_COUNT, type LocationKey } from './locations';

/** Degrees. Yaw is positive to the subject's left, pitch down, roll to the right shoulder. */
export const ANGLE_KEYS = [
  'eyeLeftPitch',
  'eyeLeftYaw',
  'eyeRightPitch',
  'eyeRightYaw',
  'headPitch',
  'headYaw',
  'headRoll',
] as const;

/** A channel is one of the 52 locations or one of the 7 angles. */
export type ChannelKey = LocationKey | (typeof ANGLE_KEYS)[number];

export const CHANNEL_KEYS: readonly ChannelKey[] = [
  ...LOCATIONS.map(location => location.key),
  ...ANGLE_KEYS,
];
export const CHANNEL_COUNT = 59;

/** Where each channel stands in a frame: `frame[CHANNEL.jawOpen]`. */
export const CHANNEL = Object.fromEntries(CHANNEL_KEYS.map((key, at) => [key, at])) as Record<
  ChannelKey,
  number
>;
/** Where a frame holds its whole milliseconds since the first frame of its take. */
export const T_MS = 59;
/** Where a frame holds 1 if a face was tracked. An untracked frame's channels are all 0. */
export const TRACKED = 60;
export const FRAME_SIZE = 61;

/** The channels, then the time and the tracked flag. Stored and replayed in this same layout. */
export type Frame = Float32Array;

export const newFrame = (): Frame => new Float32Array(FRAME_SIZE);

export function markUntracked(frame: Frame): void {
  frame.fill(0, 0, CHANNEL_COUNT);
  frame[TRACKED] = 0;
}

/** Clamps the values to 0–1. A frame that holds anything but finite numbers becomes untracked. */
export function cleanFrame(frame: Frame): void {
  let sum = 0;
  for (let at = 0; at < CHANNEL_COUNT; at++) {
    const value = frame[at];
    sum += value;
    if ((value < 0 || value > 1) && at < LOCATION_COUNT) {
      frame[at] = value < 0 ? 0 : 1;
    }
  }
  if (frame[TRACKED] !== 1 || !Number.isFinite(sum)) {
    markUntracked(frame);
  }
}
