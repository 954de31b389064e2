import { LOCATIONS, PAIRS, type PairKey } from '../../../src/domain/locations';
import type { Pose } from '../../standins/faceScript';

export const sided = (pair: PairKey, left: number, right: number): Pose => ({
  [`${pair}Left`]: left,
  [`${pair}Right`]: right,
});

/** Both eyes turned, with the lids following. A gaze location is 1 at 30°. */
function gaze(pitch: number, yaw: number): Pose {
  const part = (degrees: number) => Math.max(0, degrees / 30);
  return {
    ...{ eyeLeftPitch: pitch, eyeRightPitch: pitch, eyeLeftYaw: yaw, eyeRightYaw: yaw },
    ...sided('eyeLookDown', part(pitch), part(pitch)),
    ...sided('eyeLookUp', part(-pitch), part(-pitch)),
    ...sided('eyeLookOut', part(yaw), part(-yaw)),
    ...sided('eyeLookIn', part(-yaw), part(yaw)),
  };
}

export const GRADED_PAIRS = ['mouthSmile', 'browOuterUp', 'eyeBlink'] as const;
export const STRENGTHS = [0.1, 0.25, 0.5];
export const GAZES = [-24, -12, 12, 24].flatMap(degrees => [gaze(degrees, 0), gaze(0, degrees)]);
export const TURNS: Pose[] = [
  ...[-20, -10, 10, 20].map(headYaw => ({ headYaw })),
  ...[-15, 15].flatMap(degrees => [{ headPitch: degrees }, { headRoll: degrees }]),
  { headYaw: 12, headPitch: 8, headRoll: -6 },
];

/** Turned and tipped at once, at angles that no constant of the solver was chosen on. */
export const OBLIQUE_TURNS: Pose[] = [
  { headYaw: 11, headPitch: 9 },
  { headYaw: -11, headPitch: 9 },
  { headYaw: 19, headPitch: -7 },
  { headYaw: -19, headPitch: -7 },
];

export const smileAndBrow = (left: number, right: number): Pose => ({
  ...sided('mouthSmile', left, right),
  ...sided('browOuterUp', left, right),
});

/** Names the one pose that differs between avatars: lids 2 mm apart. */
export const AJAR = 'ajar';

/** Everything that the avatars are photographed doing. */
export const POSES: Pose[] = [
  {},
  ...PAIRS.filter(pair => pair.kind === 'expression').flatMap(({ key }) => [
    sided(key, 1, 0),
    sided(key, 0, 1),
    sided(key, 1, 1),
    sided(key, 0.5, 0.5),
  ]),
  ...LOCATIONS.filter(location => location.side === 'none').flatMap(({ key }) =>
    [0.5, 1].map(value => ({ [key]: value, ...(key === 'mouthClose' && { jawOpen: value }) })),
  ),
  ...GRADED_PAIRS.flatMap(pair =>
    STRENGTHS.flatMap(weak => [sided(pair, weak, 1), sided(pair, 1, weak)]),
  ),
  ...[sided('mouthSmile', 1, 0), sided('mouthSmile', 0, 1), sided('mouthSmile', 1, 1)].map(
    smile => ({ ...smile, jawOpen: 0.4 }),
  ),
  ...GAZES,
  ...TURNS.flatMap(turn => [turn, { ...turn, ...smileAndBrow(1, 1) }]),
  ...[{}, ...OBLIQUE_TURNS].flatMap(turn =>
    [
      smileAndBrow(1, 1),
      ...[0, ...STRENGTHS].flatMap(weak => [smileAndBrow(weak, 1), smileAndBrow(1, weak)]),
    ].map(expression => ({ ...turn, ...expression })),
  ),
  ...OBLIQUE_TURNS.flatMap(turn => [
    turn,
    { ...turn, ...sided('mouthStretch', 1, 0) },
    { ...turn, ...sided('mouthStretch', 0, 1) },
  ]),
];

/** "eyeBlinkLeft=1 headYaw=10": the same for equal poses. */
export const poseName = (pose: Pose) =>
  Object.entries(pose)
    .filter(([, value]) => value !== 0)
    .map(([key, value]) => `${key}=${value}`)
    .sort()
    .join(' ');
