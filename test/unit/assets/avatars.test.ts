import { AVATARS, BACKGROUNDS } from '../../../src/config/avatars';
import { LOCATIONS, PAIRS, REGIONS } from '../../../src/domain/locations';
import { readAsset, readAvatar } from './glb';
import { areaInView } from './sight';

const { hypot } = Math;
const EYE_WINDOWS = { Left: [0.008, -0.02, 0.056, 0.02], Right: [-0.056, -0.02, -0.008, 0.02] };
const MOUTH_WINDOW = [-0.045, -0.115, 0.045, -0.04];

/** Which way each shape carries the skin. +x is the subject's left. */
const WAYS = {
  '+x': ['jawLeft', 'mouthLeft', 'mouthSmileLeft', 'eyeLookOutLeft', 'eyeLookInRight'],
  '-x': ['jawRight', 'mouthRight', 'mouthSmileRight', 'eyeLookOutRight', 'eyeLookInLeft'],
  '+y': [
    'browInnerUp',
    'browOuterUpLeft',
    'cheekSquintLeft',
    'eyeWideLeft',
    'eyeLookUpLeft',
    'mouthSmileLeft',
    'mouthUpperUpLeft',
    'noseSneerLeft',
  ],
  '-y': [
    'browDownLeft',
    'eyeBlinkLeft',
    'eyeLookDownLeft',
    'jawOpen',
    'mouthFrownLeft',
    'mouthLowerDownLeft',
  ],
  '+z': ['cheekPuff', 'jawForward', 'mouthFunnel', 'mouthPucker'],
};

describe.each(AVATARS)('the avatar $id', ({ id }) => {
  const avatar = readAvatar(id);
  const skin = avatar.mesh('skin');
  const rest = skin.attribute('POSITION');

  /** A shape's furthest move, and the mean of `valueAt` weighted by how far each vertex moves. */
  function movement(key, valueAt = (_at, _moves, _length) => 0) {
    const moves = skin.moves(key);
    let [furthestMm, furthestAt, total, sum] = [0, 0, 0, 0];
    for (let at = 0; at < moves.length; at += 3) {
      if (moves[at] || moves[at + 1] || moves[at + 2]) {
        const length = hypot(moves[at], moves[at + 1], moves[at + 2]);
        if (length * 1000 > furthestMm) {
          [furthestMm, furthestAt] = [length * 1000, at];
        }
        total += length;
        sum += length * valueAt(at, moves, length);
      }
    }
    return { furthestMm, furthestAt, mean: sum / total };
  }

  it('is a GLB of at most 1.5 MB that needs no decoder', () => {
    expect(avatar.sizeBytes).toBeLessThanOrEqual(1500000);
    expect(avatar.json.extensionsRequired).toEqual(['KHR_mesh_quantization']);
  });

  it('has the meshes and joints that the stage looks for', () => {
    const names = 'skin top eyes irises teeth tongue cap hair brows lashes head eyeLeft eyeRight';
    expect(avatar.json.nodes.map(node => node.name)).toEqual(
      expect.arrayContaining(names.split(' ')),
    );
    expect(avatar.json.nodes.find(node => node.name === 'eyeLeft').translation[0]).toBeGreaterThan(
      0.02,
    );
  });

  it('has the 52 shapes in their stored order, and each moves the skin', () => {
    expect(skin.shapes).toEqual(LOCATIONS.map(({ key }) => key));
    expect(skin.shapes.filter(key => movement(key).furthestMm < 0.7)).toEqual([]);
  });

  it('moves its own side with each sided shape', () => {
    const shareOnOwnSide = ({ key, side }) =>
      movement(key, at => Number(side === 'left' ? rest[at] >= 0 : rest[at] <= 0)).mean;
    const sided = LOCATIONS.filter(({ side }) => side !== 'none');
    expect(sided.filter(location => shareOnOwnSide(location) > 0.8)).toEqual(sided);
  });

  it('moves both sides equally far', () => {
    const furthest = side => PAIRS.map(({ key }) => movement(key + side).furthestMm.toFixed(1));
    expect(furthest('Right')).toEqual(furthest('Left'));
  });

  it.each(Object.entries(WAYS))('moves towards %s where it should', ([sign, axis], keys) => {
    const along = (at, moves, length) => moves[at + 'xyz'.indexOf(axis)] / length;
    expect(keys.filter(key => movement(key, along).mean * Number(`${sign}1`) > 0.3)).toEqual(keys);
  });

  describe.each([
    ['Left', 'Right'],
    ['Right', 'Left'],
  ])('%s eye', (side, other) => {
    const eyeInView = (weights, tilt = 0) =>
      areaInView(avatar, ['eyes', 'irises'], weights, EYE_WINDOWS[side], tilt);
    const blink = `eyeBlink${side}`;

    it('is hidden at blink 1, from above and below too', () => {
      expect([-0.3, 0, 0.3].map(tilt => eyeInView({ [blink]: 1 }, tilt))).toEqual([0, 0, 0]);
    });

    it('still shows at blink 0.9', () => {
      expect(eyeInView({ [blink]: 0.9 })).toBeGreaterThan(3);
    });

    it('stays hidden whatever the brow, cheek and nose do', () => {
      const raised = { browInnerUp: 1, [`browOuterUp${side}`]: 1, jawOpen: 1 };
      const screwedUp = Object.fromEntries(
        ['browDown', 'cheekSquint', 'noseSneer', 'mouthSmile'].map(key => [key + side, 1]),
      );
      expect([raised, screwedUp].map(weights => eyeInView({ ...weights, [blink]: 1 }))).toEqual([
        0, 0,
      ]);
    });

    it('stays fully open while the other eye shuts', () => {
      const open = eyeInView({});
      expect(open).toBeGreaterThan(100);
      expect(eyeInView({ [`eyeBlink${other}`]: 1 })).toBe(open);
    });
  });

  describe('mouth', () => {
    const inView = (name, weights) => areaInView(avatar, [name], weights, MOUTH_WINDOW);

    it('hides the teeth at rest, and behind lips held together over an open jaw', () => {
      expect(inView('teeth', {})).toBe(0);
      expect(inView('teeth', { jawOpen: 1, mouthClose: 1 })).toBe(0);
    });

    it('shows the teeth in a smile, and the tongue when it is out', () => {
      expect(inView('teeth', { mouthSmileLeft: 1, mouthSmileRight: 1 })).toBeGreaterThan(60);
      expect(inView('tongue', { tongueOut: 1 })).toBeGreaterThan(300);
    });
  });

  it.each([
    ['browOuterUpLeft', 'brow'],
    ['eyeBlinkRight', 'eyes'],
    ['cheekSquintLeft', 'cheeks'],
    ['noseSneerRight', 'nose'],
    ['mouthPucker', 'mouth'],
  ])('has the peak of %s inside the %s region', (key, region) => {
    const index = REGIONS.indexOf(region);
    const weights = skin.attribute(index < 3 ? '_REGIONS_A' : '_REGIONS_B');
    expect(weights[movement(key).furthestAt + (index % 3)]).toBeGreaterThan(0.5);
  });
});

it('has a JPEG of every background, and a thumbnail of each avatar and background', () => {
  const pictured = BACKGROUNDS.filter(({ hasImage }) => hasImage);
  const files = [
    ...pictured.map(({ id }) => `backgrounds/${id}.jpg`),
    ...[...AVATARS, ...pictured].map(({ id }) => `thumbnails/${id}.jpg`),
  ];
  expect(pictured.length).toBeGreaterThanOrEqual(4);
  expect(files.filter(file => readAsset(file).readUInt16BE(0) !== 0xffd8)).toEqual([]);
});
