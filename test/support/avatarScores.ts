import { CHANNEL, newFrame, type ChannelKey } from '../../src/domain/frame';
import { PAIR, type PairKey } from '../../src/domain/locations';
import { median } from '../../src/domain/measures/statistics';
import { restOf } from '../../src/domain/solver/restingFace';
import { createSolver } from '../../src/domain/solver/solver';
import type { Pose } from '../standins/faceScript';
import { sided, type AJAR } from './studio/poses';
import { loadSightings } from './studio/sightings';

export const SEEN_AVATARS = loadSightings();

const solvers = SEEN_AVATARS.map(seen => createSolver(restOf(seen({})), 'faceMesh'));

/** The solver's frame for each avatar in this pose. */
export const solveAvatars = (pose: Pose | typeof AJAR) =>
  SEEN_AVATARS.map((seen, at) => {
    const frame = newFrame();
    solvers[at](seen(pose), frame);
    return frame;
  });

/** The median over the avatars. */
export const reading = (pose: Pose, key: ChannelKey) =>
  median(solveAvatars(pose).map(frame => frame[CHANNEL[key]]));

/** What a side moving at this strength reads ÷ what the other reads at full strength. */
export function weakShare(key: PairKey, strength: number) {
  const { left, right } = PAIR[key];
  return median([
    ...solveAvatars(sided(key, strength, 1)).map(frame => frame[left] / frame[right]),
    ...solveAvatars(sided(key, 1, strength)).map(frame => frame[right] / frame[left]),
  ]);
}

/** The smaller side ÷ the larger, for an even smile and brow raise on a turned head. */
export function turnedBalance(key: PairKey, degrees: number) {
  const { left, right } = PAIR[key];
  const even = { ...sided('mouthSmile', 1, 1), ...sided('browOuterUp', 1, 1) };
  const frames = [degrees, -degrees].flatMap(headYaw => solveAvatars({ ...even, headYaw }));
  return median(frames.map(at => Math.min(at[left], at[right]) / Math.max(at[left], at[right])));
}
