import * as three from 'three';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';
import { loadFaceFinder, type FaceFinder } from '../../../dev/webcam/faceMesh';
import type { ChannelKey } from '../../../src/domain/frame';
import type { Pose } from '../../standins/faceScript';
import { PICTURE } from './picture';

const renderer = new three.WebGLRenderer({ antialias: true });
renderer.setSize(PICTURE.width, PICTURE.height);
const film = Object.assign(document.createElement('canvas'), PICTURE).getContext('2d')!;

// A front camera at arm's length, level with the nose.
const camera = new three.PerspectiveCamera(46, PICTURE.width / PICTURE.height, 0.1, 2);
camera.position.set(0, -0.02, 0.45);

const scene = new three.Scene();
const lamp = new three.DirectionalLight('white', 1.8);
lamp.position.set(0.2, 0.5, 1);
scene.background = new three.Color('lightslategrey');
scene.add(lamp, new three.HemisphereLight('white', 'grey', 1.8));

let avatar = new three.Group();
let find: FaceFinder | undefined;

function draw(pose: Pose, through: three.Camera = camera) {
  const value = (key: string) => pose[key as ChannelKey] ?? 0;
  avatar.traverse(part => {
    if (part instanceof three.Bone) {
      const radians = (axis: string) => three.MathUtils.degToRad(value(part.name + axis));
      part.rotation.set(radians('Pitch'), radians('Yaw'), radians('Roll'), 'YXZ');
    } else if (part instanceof three.Mesh) {
      for (const [key, at] of Object.entries(part.morphTargetDictionary ?? {})) {
        part.morphTargetInfluences![at] = value(key);
      }
    }
  });
  renderer.render(scene, through);
  film.drawImage(renderer.domElement, 0, 0);
  return film.canvas;
}

/** The true opening of the left eye: the tallest run of eyeball in a close-up. */
function lidGapMm(eyeBlinkLeft: number) {
  const { width, height } = PICTURE;
  const closeUp = new three.OrthographicCamera(0, width / 8000, 0.04, 0.04 - height / 8000);
  closeUp.position.z = 1;
  draw({ eyeBlinkLeft }, closeUp);
  const { data } = film.getImageData(0, 0, width, height);
  const columns = new Array<number>(width).fill(0);
  for (let at = 0; at < data.length; at += 4) {
    columns[(at / 4) % width] += Number(data[at + 1] > 60 + 2 * data[at + 2]);
  }
  return Math.max(...columns) / 8;
}

const studio = {
  async seat(avatarId: string) {
    scene.remove(avatar);
    avatar = (await new GLTFLoader().loadAsync(`/avatars/${avatarId}.glb`)).scene;
    scene.add(avatar);
  },

  photograph: (pose: Pose) => draw(pose).toDataURL(),

  /** The blink that leaves this much between the lids. */
  blinkLeaving(gapMm: number) {
    const eyeballs = ['eyes', 'irises'].map(name => avatar.getObjectByName(name) as three.Mesh);
    const materials = eyeballs.map(mesh => mesh.material);
    eyeballs.forEach(mesh => (mesh.material = new three.MeshBasicMaterial({ color: 'lime' })));
    let blink = 0.5;
    for (let step = 0.25; step > 0.003; step /= 2) {
      blink += lidGapMm(blink) > gapMm ? step : -step;
    }
    eyeballs.forEach((mesh, at) => (mesh.material = materials[at]));
    return blink;
  },

  async sight(pose: Pose) {
    find ??= await loadFaceFinder();
    const picture = draw(pose);
    // The model crops each picture by its last result, which takes a few frames to settle.
    for (let look = 1; look < 3; look++) {
      await find(picture);
    }
    return Array.from((await find(picture))!.landmarks);
  },
};

declare global {
  interface Window {
    studio: typeof studio;
  }
}

window.studio = studio;
