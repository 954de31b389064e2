import { lerp, type Quad } from '../maths';
import { BASE_POINTS, type SourceFace } from '../source/makeHuman';
import { islandOf, SKIN_FACES } from '../source/topology';

export interface LaidOutFace {
  quad: Quad;
  island: ReturnType<typeof islandOf>;
  uvs: number[][];
  sourceUvs: number[][];
}

/** Left, top, right and bottom of each island on our texture. */
const BOXES = {
  head: [0.005, 0.005, 0.995, 0.85],
  neck: [0.005, 0.87, 0.6, 0.995],
  mouth: [0.63, 0.87, 0.8, 0.995],
  socket: [0.83, 0.87, 0.995, 0.995],
};
const [FACE_U, FACE_V] = [0.87, 0.516];
const NECK_AXIS_Z = 25;

/** Spreads out the texels near 0, so that the face gets more of them than the scalp. */
const magnify = (offset: number): number => offset + 0.16 * Math.tanh(offset / 0.1);

function unwrap(face: SourceFace): number[][] {
  switch (islandOf(face)) {
    case 'head':
      return face.uvs.map(([u, v]) => [magnify(u - FACE_U), magnify(v - FACE_V)]);
    case 'neck':
      return face.quad
        .map(at => BASE_POINTS[at])
        .map(({ x, y, z }) => [Math.atan2(Math.abs(x), z - NECK_AXIS_Z), y + 0.4 * z - x / 2]);
    default:
      return face.uvs;
  }
}

/** The left half of the skin. The right half shares its texels, so the two sides look the same. */
export const LEFT_FACES: LaidOutFace[] = Object.entries(BOXES).flatMap(([island, box]) => {
  const faces = SKIN_FACES.filter(
    face => islandOf(face) === island && face.quad.some(at => BASE_POINTS[at].x > 0),
  );
  const all = faces.flatMap(unwrap);
  const [low, high] = [Math.min, Math.max].map(end =>
    [0, 1].map(axis => end(...all.map(uv => uv[axis]))),
  );
  const fit = (value: number, axis: number): number =>
    lerp(box[axis], box[axis + 2], (value - low[axis]) / (high[axis] - low[axis]));
  return faces.map(face => ({
    quad: face.quad,
    island: islandOf(face),
    uvs: unwrap(face).map(uv => uv.map(fit)),
    sourceUvs: face.uvs,
  }));
});
