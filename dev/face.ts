import type { Services } from '../src/services/services';
import type { Signal } from '../src/utils/signal';
import { toast } from '../src/utils/toast';
import { heard } from './adapters/browserSpeech';
import { sketchCamera } from './adapters/SketchCamera';

export interface FaceContext {
  /** `?speed=`: how many times faster than life a scripted face plays. */
  speed: number;
  /** What the app says aloud. */
  heard: Pick<Signal<[text: string]>, 'subscribe'>;
  query: URLSearchParams;
}

/** What each file in `faces/` makes with its default export. */
export type Face = Pick<Services, 'tracker'> &
  Partial<Pick<Services, 'CameraView' | 'openSettings'>>;

const FACES = import.meta.glob<(context: FaceContext) => Face | Promise<Face>>(
  './faces/*.{ts,tsx}',
  { import: 'default' },
);
const loaders = new Map(
  Object.entries(FACES).map(([path, load]) => [path.split(/[/.]/).at(-2)!, load]),
);

export const query = new URLSearchParams(location.search);
export const FACE_NAMES = [...loaders.keys()];
export const faceName = query.get('face') ?? 'demo';

export async function loadFace(): Promise<Required<Face>> {
  const makeFace = await loaders.get(faceName)?.();
  if (!makeFace) {
    throw new Error(`There is no face "${faceName}". Choose one of: ${FACE_NAMES.join(', ')}.`);
  }
  const face = await makeFace({ speed: Number(query.get('speed') ?? 1), heard, query });
  return {
    CameraView: sketchCamera(face.tracker),
    openSettings: () => toast.info('Allow the camera in the browser’s site settings'),
    ...face,
  };
}

export function showFace(name: string): void {
  query.set('face', name);
  location.assign(`?${query}`);
}
