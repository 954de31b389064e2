import { readFaces, scoreFaces } from '../../support/faceScores';
import { hasTestData } from '../../support/testData';

(hasTestData ? test : test.skip).each([
  ['face-mesh', 0.05],
  ['landmarker', 0.1],
] as const)('photographed faces through %s meet the targets', (name, upperFaceCrossTalk) => {
  const scores = scoreFaces(readFaces(name));
  expect(scores.smileCrossTalk).toBeLessThanOrEqual(0.12);
  expect(scores.browCrossTalk).toBeLessThanOrEqual(upperFaceCrossTalk);
  expect(scores.eyeCrossTalk).toBeLessThanOrEqual(upperFaceCrossTalk);
  expect(Math.abs(scores.halfSmile - 0.5)).toBeLessThanOrEqual(0.1);
  expect(scores.twoSidedSmile).toBeGreaterThanOrEqual(0.8);
  expect(Math.min(scores.bothEyesShut, scores.oneEyeShut)).toBeGreaterThanOrEqual(0.95);
});
