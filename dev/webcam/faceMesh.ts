import type { FaceMesh, Options } from '@mediapipe/face_mesh';
import { LANDMARK_COUNT, type Sighting } from '../../src/domain/solver/sighting';

declare global {
  interface Window {
    FaceMesh: typeof FaceMesh;
  }
}

/** The sighting is lent until the next call. */
export type FaceFinder = (picture: HTMLCanvasElement) => Promise<Sighting | null>;

const OPTIONS: Options & { useCpuInference: boolean } = {
  maxNumFaces: 1,
  // Without this the two eyes, and the two brows, move as one.
  refineLandmarks: true,
  // A mirrored picture would swap the subject's sides.
  selfieMode: false,
  // Several times faster where WebGL is drawn in software, and the same numbers on every machine.
  useCpuInference: true,
};

const locateFile = (name: string): string => `/face_mesh/${name}`;

/** The package is not a module: it only sets a global. */
function loadScript(): Promise<unknown> {
  return new Promise((onload, reject) => {
    const src = locateFile('face_mesh.js');
    const onerror = (): void => reject(new Error('The face model could not be loaded.'));
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  });
}

export async function loadFaceFinder(): Promise<FaceFinder> {
  await loadScript();
  const mesh = new window.FaceMesh({ locateFile });
  const landmarks = new Float32Array(LANDMARK_COUNT * 3);
  let found = false;
  mesh.setOptions(OPTIONS);
  mesh.onResults(({ multiFaceLandmarks: [face] }) => {
    found = face !== undefined;
    face?.forEach(({ x, y, z }, point) => {
      landmarks[point * 3] = x;
      landmarks[point * 3 + 1] = y;
      landmarks[point * 3 + 2] = z;
    });
  });
  const find: FaceFinder = async image => {
    await mesh.send({ image });
    return found ? { landmarks, width: image.width, height: image.height } : null;
  };
  // The first picture takes seconds, which are better spent before the camera is on.
  await find(document.createElement('canvas').getContext('2d')!.canvas);
  return find;
}
