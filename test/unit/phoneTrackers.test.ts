import fc from 'fast-check';
import type { ArkitEvent } from '../../specs/NativeFaceTracker';
import { CHANNEL, CHANNEL_KEYS, TRACKED, type Frame } from '../../src/domain/frame';
import { LOCATIONS } from '../../src/domain/locations';
import { pitchOf, rollOf, yawOf } from '../../src/domain/rotation';
import { createArcoreTracker } from '../../src/services/tracking/arcoreTracker';
import { createArkitTracker } from '../../src/services/tracking/arkitTracker';
import type { Pose } from '../standins/faceScript';
import { nativeFaceTracker } from '../standins/nativeFaceTracker';
import { loadSightings } from '../support/studio/sightings';

/** Carries one axis towards another. */
function turn(vector: number[], from: number, towards: number, degrees: number) {
  const [cos, sin] = [Math.cos, Math.sin].map(f => f((degrees * Math.PI) / 180));
  const [a, b] = [vector[from], vector[towards]];
  return Object.assign([...vector], { [from]: a * cos - b * sin, [towards]: a * sin + b * cos });
}

/** As the screen shows it: x is to its right, y up and z out of it. */
function matrix({ noseRight = 0, noseDown = 0, crownLeft = 0 } = {}) {
  const [X, Y, Z] = [0, 1, 2];
  const axes = [X, Y, Z].map(axis => [X, Y, Z, 3].map(at => Number(at === axis)));
  const turned = axes.map(v =>
    turn(turn(turn(v, X, Y, crownLeft), Y, Z, noseDown), Z, X, noseRight),
  );
  return [...turned.flat(), 0.02, -0.05, -0.4, 1];
}

const moving = (frame: Frame) =>
  Object.fromEntries(
    CHANNEL_KEYS.map((key, at) => [key, Number(frame[at].toFixed(3))]).filter(([, value]) => value),
  );

const FACING = {
  timestampMs: 0,
  blendShapes: LOCATIONS.map(() => 0),
  head: matrix(),
  leftEye: matrix(),
  rightEye: matrix(),
};
const NO_FACE = { blendShapes: [], head: [], leftEye: [], rightEye: [] };

function throughArkit(...events: Partial<ArkitEvent>[]) {
  const phone = nativeFaceTracker();
  const seen: { frame: Frame; timestampMs: number }[] = [];
  createArkitTracker(phone.native).onFrame((frame, timestampMs) =>
    seen.push({ frame: frame.slice(), timestampMs }),
  );
  events.forEach(event => phone.sendArkit({ ...FACING, ...event }));
  return seen;
}

describe('ARKit', () => {
  const other = (key: string) =>
    key.replace(/Left$|Right$/, side => (side === 'Left' ? 'Right' : 'Left'));

  it.each(LOCATIONS.map(({ key }) => [key, other(key)]))('reads its %s as %s', (theirs, ours) => {
    const blendShapes = LOCATIONS.map(({ key }) => (key === theirs ? 0.75 : 0));
    expect(moving(throughArkit({ blendShapes })[0].frame)).toEqual({ [ours]: 0.75 });
  });

  // The screen is a mirror, so its left is the subject's left.
  it.each([
    ['a turn to the left', { head: matrix({ noseRight: -25 }) }, { headYaw: 25 }],
    ['a nod down', { head: matrix({ noseDown: 15 }) }, { headPitch: 15 }],
    ['a tilt to the right shoulder', { head: matrix({ crownLeft: -10 }) }, { headRoll: 10 }],
    ['the right eye looking left', { leftEye: matrix({ noseRight: -12 }) }, { eyeRightYaw: 12 }],
    ['the left eye looking right', { rightEye: matrix({ noseRight: 12 }) }, { eyeLeftYaw: -12 }],
    ['the right eye looking down', { leftEye: matrix({ noseDown: 8 }) }, { eyeRightPitch: 8 }],
    ['the left eye looking up', { rightEye: matrix({ noseDown: -8 }) }, { eyeLeftPitch: -8 }],
  ])('signs %s', (_, event, angles) => {
    expect(moving(throughArkit(event)[0].frame)).toEqual(angles);
  });

  it('keeps the time of a frame without a face, and nothing of the frame before', () => {
    const [before, lost] = throughArkit(
      { blendShapes: LOCATIONS.map(() => 0.5) },
      { ...NO_FACE, timestampMs: 86_400_016.67 },
    );
    expect([before.frame[TRACKED], lost.frame[TRACKED]]).toEqual([1, 0]);
    expect(moving(lost.frame)).toEqual({});
    expect(lost.timestampMs).toBe(86_400_016.67);
  });
});

it('reads any pose of the head back from its matrix, at any scale', () => {
  const angle = fc.integer({ min: -80, max: 80 });
  fc.assert(
    fc.property(
      angle,
      angle,
      angle,
      fc.integer({ min: 1, max: 9 }),
      (noseRight, noseDown, crownLeft, scale) => {
        const pose = matrix({ noseRight, noseDown, crownLeft }).map(value => value * scale);
        expect(yawOf(pose)).toBeCloseTo(noseRight);
        expect(pitchOf(pose)).toBeCloseTo(noseDown);
        expect(rollOf(pose)).toBeCloseTo(crownLeft);
      },
    ),
    { seed: 4 },
  );
  expect(matrix({ noseDown: 30 })[9]).toBeCloseTo(-0.5);
  expect(matrix({ crownLeft: 30 })[4]).toBeCloseTo(-0.5);
});

describe('ARCore', () => {
  const [sight] = loadSightings();

  /** A still face, for the resting face, and then the pose. */
  function throughArcore(pose: Pose, head: number[] = []) {
    const phone = nativeFaceTracker();
    let last!: Frame;
    createArcoreTracker(phone.native).onFrame(frame => (last = frame));
    [...Array(60).fill({}), pose].forEach((each, at) => {
      const { landmarks, width, height } = sight(each);
      phone.sendLandmarks({
        ...FACING,
        landmarks: Array.from(landmarks),
        width,
        height,
        head,
        timestampMs: at * 33,
      });
    });
    return last;
  }

  it('keeps a left smile on the left', () => {
    const frame = throughArcore({ mouthSmileLeft: 1 });
    expect(frame[CHANNEL.mouthSmileLeft] - frame[CHANNEL.mouthSmileRight]).toBeGreaterThan(0.3);
  });

  // Its picture is not mirrored, so the screen's right is the subject's left.
  it.each([
    ['headYaw', 20, { noseRight: 20 }],
    ['headPitch', 15, { noseDown: 15 }],
    ['headRoll', 15, { crownLeft: 15 }],
  ] as const)('gives %s the sign that landmarks alone give it', (key, degrees, turned) => {
    const pose = { [key]: degrees };
    expect(throughArcore(pose, matrix(turned))[CHANNEL[key]]).toBeCloseTo(degrees);
    expect(throughArcore(pose)[CHANNEL[key]]).toBeGreaterThan(degrees / 3);
  });

  it('keeps sending frames, untracked, while there is no face', () => {
    const phone = nativeFaceTracker();
    const seen: number[][] = [];
    createArcoreTracker(phone.native).onFrame((frame, timestampMs) =>
      seen.push([frame[TRACKED], frame[CHANNEL.headYaw], timestampMs]),
    );
    phone.sendLandmarks({ ...NO_FACE, landmarks: [], width: 480, height: 640, timestampMs: 33.4 });
    expect(seen).toEqual([[0, 0, 33.4]]);
  });
});

describe.each([
  ['ARKit', createArkitTracker],
  ['ARCore', createArcoreTracker],
])('the camera of %s', (_, create) => {
  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('asks for permission (allowed: %s)', async (allowed, answer) => {
    const tracker = create(nativeFaceTracker({ allowed }).native);
    expect(await tracker.permission()).toBe('undetermined');
    expect([await tracker.requestPermission(), await tracker.permission()]).toEqual([
      answer,
      answer,
    ]);
  });

  it('starts, stops and reports interruptions until told not to', async () => {
    const phone = nativeFaceTracker();
    const tracker = create(phone.native);
    const reasons: string[] = [];
    const unsubscribe = tracker.onInterruption(reason => reasons.push(reason));
    await tracker.start();
    expect(phone.state.running).toBe(true);
    phone.interrupt('In use by another app');
    unsubscribe();
    phone.interrupt('Again');
    await tracker.stop();
    expect([phone.state.running, reasons]).toEqual([false, ['interrupted']]);
    expect(tracker.needsSideCheck).toBe(true);
  });
});
