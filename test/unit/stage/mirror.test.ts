import { CHANNEL, newFrame } from '../../../src/domain/frame';
import { PAIRS } from '../../../src/domain/locations';
import { MIRROR_MODE_NAMES, mirrorFrame } from '../../../src/domain/mirror';
import { FRONT_VIEW, orbitBy, viewpointOf } from '../../../src/domain/orbit';
import { shapeWeights } from '../../../src/domain/shapeWeights';
import { seededRandom, writePose } from '../../standins/faceScript';

const frame = newFrame().map(seededRandom(1));

test.each(Object.keys(MIRROR_MODE_NAMES))('%s leaves the frame that it is lent alone', mode => {
  const lent = frame.slice();
  mirrorFrame(lent, mode, newFrame());
  expect(lent).toEqual(frame);
});

test.each([
  ['leftToBoth', 'left', 'eyeLeftYaw'],
  ['rightToBoth', 'right', 'eyeRightYaw'],
])('%s gives an even face with parallel eyes', (mode, side, yaw) => {
  const shown = mirrorFrame(frame, mode, newFrame());
  const at = (...keys) => keys.map(key => shown[CHANNEL[key]]);
  for (const pair of PAIRS) {
    expect([shown[pair.left], shown[pair.right]]).toEqual([frame[pair[side]], frame[pair[side]]]);
  }
  expect(at('eyeLeftYaw', 'eyeRightYaw')).toEqual([frame[CHANNEL[yaw]], frame[CHANNEL[yaw]]]);
  expect(at('jawLeft', 'jawRight', 'mouthLeft', 'mouthRight')).toEqual([0, 0, 0, 0]);
  expect(at('jawOpen', 'headYaw')).toEqual([frame[CHANNEL.jawOpen], frame[CHANNEL.headYaw]]);
});

test('a shut lid takes no other shape, and lips close no further than the jaw opens', () => {
  const kept = { eyeBlinkLeft: 1, eyeSquintRight: 0.5, jawOpen: 0.25 };
  const values = pose => [...writePose(newFrame(), pose)].slice(0, 52);
  expect(
    shapeWeights(values({ ...kept, eyeSquintLeft: 1, eyeLookDownLeft: 1, mouthClose: 1 })),
  ).toEqual(values({ ...kept, mouthClose: 0.25 }));
});

test('an orbit goes all the way round, within its limits of tilt and zoom', () => {
  const seen = [0, 90, 180, 270, 350].map(yawDegrees =>
    viewpointOf(orbitBy(FRONT_VIEW, { yawDegrees })),
  );
  expect(seen).toEqual(['front', 'left', 'behind', 'right', 'front']);
  expect(orbitBy(FRONT_VIEW, { pitchDegrees: 200, zoom: 50 })).toMatchObject({
    pitchDegrees: 45,
    zoom: 3,
  });
});
