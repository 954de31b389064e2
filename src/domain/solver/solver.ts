import { CHANNEL, CHANNEL_COUNT, TRACKED, cleanFrame, type Frame } from '../frame';
import { LOCATIONS, type PairKey, type UnpairedKey } from '../locations';
import type { TrackerProfile } from '../take';
import { solveBrows } from './brows';
import { solveEye } from './eyes';
import { fitterTo, newHead, readHead } from './head';
import { MODEL_FAULTS } from './models';
import { solveMouth } from './mouth';
import type { Rest } from './restingFace';
import type { LandmarkModel, Sighting } from './sighting';

/** These hardly move the landmarks, or move them just as another location does. */
const UNSEEN = new Set<string>([
  'cheekPuff',
  'cheekSquint',
  'jawForward',
  'mouthDimple',
  'mouthLowerDown',
  'mouthPress',
  'mouthShrugUpper',
  'noseSneer',
  'tongueOut',
] satisfies (PairKey | UnpairedKey)[]);

export const SOLVER_LIMITS: Pick<TrackerProfile, 'unmeasured' | 'coupled'> = {
  unmeasured: LOCATIONS.filter(({ key, pair }) => UNSEEN.has(pair ?? key)).map(({ key }) => key),
  coupled: ['mouthUpperUp'],
};

/** Small changes of the lips' shape, with no sides to confuse: blend shapes are steadier there. */
const FROM_BLEND_SHAPES = [CHANNEL.mouthRollLower, CHANNEL.mouthRollUpper, CHANNEL.mouthShrugLower];

/** Writes a sighting's values and angles into a frame. Senseless landmarks leave it untracked. */
export type Solver = (sighting: Sighting, frame: Frame) => void;

export function createSolver(rest: Rest, model: LandmarkModel): Solver {
  const faults = MODEL_FAULTS[model];
  const head = newHead();
  const face = { head, rest };
  const fit = fitterTo(rest.points);

  return (sighting, frame) => {
    readHead(sighting, head);
    fit(head);
    frame.fill(0, 0, CHANNEL_COUNT);
    solveEye(face, 'left', faults, frame);
    solveEye(face, 'right', faults, frame);
    solveBrows(face, faults, frame);
    solveMouth(face, faults, frame);

    const { blendShapes, headPose = head } = sighting;
    for (let i = 0; blendShapes && i < FROM_BLEND_SHAPES.length; i++) {
      const at = FROM_BLEND_SHAPES[i];
      frame[at] = blendShapes[at + 1] - rest.blendShapes[at + 1];
    }
    frame[CHANNEL.headPitch] = headPose.pitch;
    frame[CHANNEL.headYaw] = headPose.yaw;
    frame[CHANNEL.headRoll] = headPose.roll;
    frame[TRACKED] = 1;
    cleanFrame(frame);
  };
}
