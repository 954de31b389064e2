import { CHANNEL, newFrame, type ChannelKey } from '../../src/domain/frame';
import { PAIR, type PairKey } from '../../src/domain/locations';
import { median } from '../../src/domain/measures/statistics';
import { restOf } from '../../src/domain/solver/restingFace';
import { createSolver } from '../../src/domain/solver/solver';
import type { Pose } from '../standins/faceScript';
import { sided, smileAndBrow, type AJAR } from './studio/poses';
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

/** For each avatar and side, what it reads at this strength ÷ what the other reads at 1. */
function shares(key: PairKey, strength: number, poseOf: (left: number, right: number) => Pose) {
  const { left, right } = PAIR[key];
  return [
    ...solveAvatars(poseOf(strength, 1)).map(frame => frame[left] / frame[right]),
    ...solveAvatars(poseOf(1, strength)).map(frame => frame[right] / frame[left]),
  ];
}

/** The median share, where only this pair moves. */
export const weakShare = (key: PairKey, strength: number, turn: Pose = {}) =>
  median(shares(key, strength, (left, right) => ({ ...turn, ...sided(key, left, right) })));

/** Every share, where smile and brow move together. At strength 1, the smaller side ÷ the larger. */
export function turnedShares(key: PairKey, strength: number, turns: Pose[]) {
  const all = turns.flatMap(turn =>
    shares(key, strength, (left, right) => ({ ...turn, ...smileAndBrow(left, right) })),
  );
  return strength === 1 ? all.map(share => Math.min(share, 1 / share)) : all;
}

export const bothWays = (degrees: number): Pose[] => [{ headYaw: degrees }, { headYaw: -degrees }];
