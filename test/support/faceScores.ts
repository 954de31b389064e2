import { z } from 'zod';
import { caseSchema, pictureSchema, readCases, solveCase } from '../../scripts/solver/landmarkFile';
import { LOCATIONS, PAIR, type PairKey } from '../../src/domain/locations';
import { median } from '../../src/domain/measures/statistics';
import { testDataPath } from './testData';

const labelledSchema = caseSchema.extend({
  pair: z.enum(['mouthSmile', 'browOuterUp', 'eyeBlink']),
  poses: z.array(pictureSchema.extend({ left: z.number(), right: z.number() })),
});
type LabelledCase = z.infer<typeof labelledSchema>;

export const readFaces = (name: 'face-mesh' | 'landmarker') =>
  readCases(testDataPath('faces', `${name}.json`), labelledSchema);

/** Zeroed on the resting face, as ours are. */
export const ownBlendShapes = ({ rest, poses }: LabelledCase) =>
  poses.map(pose =>
    LOCATIONS.map(({ key }) => Math.max(0, pose.blendShapes![key] - rest.blendShapes![key])),
  );

/** Medians over photographed faces whose sides move by known amounts. */
export function scoreFaces(
  cases: LabelledCase[],
  read: (face: LabelledCase) => ArrayLike<number>[] = solveCase,
) {
  const readings = cases.flatMap(face =>
    read(face).map((values, at) => {
      const { left, right } = face.poses[at];
      const sides = [values[PAIR[face.pair].left], values[PAIR[face.pair].right]];
      const leftIsWeaker = left === right ? sides[0] < sides[1] : left < right;
      const [weak, strong] = leftIsWeaker ? sides : sides.reverse();
      return { pair: face.pair, strength: Math.min(left, right), weak, strong };
    }),
  );
  const of = (pair: PairKey, strength: number) =>
    readings.filter(reading => reading.pair === pair && reading.strength === strength);
  const ratio = (pair: PairKey, strength: number) =>
    median(of(pair, strength).map(({ weak, strong }) => weak / strong));
  return {
    smileCrossTalk: ratio('mouthSmile', 0),
    browCrossTalk: ratio('browOuterUp', 0),
    eyeCrossTalk: ratio('eyeBlink', 0),
    halfSmile: ratio('mouthSmile', 0.5),
    twoSidedSmile: ratio('mouthSmile', 1),
    bothEyesShut: median(of('eyeBlink', 1).map(({ weak }) => weak)),
    oneEyeShut: median(of('eyeBlink', 0).map(({ strong }) => strong)),
  };
}
