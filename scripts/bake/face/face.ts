import type { Vector3 } from 'three';
import type { Look } from '../looks';
import { average, centreOf } from '../maths';
import { BASE_POINTS, LEFT_EYE_JOINT, readTarget } from '../source/makeHuman';
import { LIP_LINE, SKIN_VERTICES, VERTEX, WATERLINE } from '../source/topology';
import { bothSides, mirrored, mix, moved, type Field } from './field';
import { closeGap } from './openings';
import { leftEar, sculpt } from './sculpt';

/** Every head is scaled to this height, so that one camera frames them all. */
const HEAD_HEIGHT_MM = 222;

/** One avatar at rest, in millimetres from the point between the eyes. */
export interface Face extends Record<keyof typeof VERTEX, Vector3> {
  look: Look;
  points: Vector3[];
  /** The centre of the left eyeball. */
  eye: Vector3;
  eyeRadius: number;
  ear: Vector3;
}

/** One of MakeHuman's expression units. */
export const unit = (look: Look, name: string): Field =>
  readTarget(`expression/units/${look.ancestry}/${name}`);

function identity(look: Look): Field {
  const { ancestry, sex, age } = look;
  const macro = (people: string, stage: string): Field =>
    readTarget(`macrodetails/${people}-${sex}-${stage}`);
  // Not every ancestry has a CC0 target for old age, so all age as one that does.
  const agesLike = sex === 'female' ? 'asian' : 'caucasian';
  return mix(
    [0.64, macro(ancestry, 'young')],
    [0.12, macro('african', 'young')],
    [0.12, macro('asian', 'young')],
    [0.12, macro('caucasian', 'young')],
    [age, macro(agesLike, 'old')],
    [-age, macro(agesLike, 'young')],
  );
}

/** Open eyes, easy brows and the start of a smile. */
function kindness(look: Look): Field {
  return mix(
    [0.4, readTarget('mouth/mouth-angles-up')],
    [0.3 * (1 - look.age), readTarget('mouth/mouth-lowerlip-volume-deflate')],
    [0.25, bothSides(readTarget('cheek/l-cheek-trans-vert-up'))],
    [look.cheekFullness, bothSides(readTarget('cheek/l-cheek-volume-inflate'))],
    [look.eyeOpening, bothSides(unit(look, 'eye-left-opened-up'))],
    [0.12, bothSides(unit(look, 'eyebrows-left-inner-up'))],
    [0.3 * look.age, bothSides(unit(look, 'eyebrows-left-extern-up'))],
  );
}

export function shapeFace(look: Look): Face {
  const shape = mix([1, identity(look)], [1, kindness(look)]);
  const body = BASE_POINTS.map((point, vertex) => shape(vertex).add(point));
  const origin = centreOf(LEFT_EYE_JOINT.map(vertex => body[vertex])).setX(0);
  const crownY = Math.max(...SKIN_VERTICES.map(vertex => body[vertex].y));
  const scale = HEAD_HEIGHT_MM / (crownY - body[VERTEX.chin].y);
  body.forEach(point => point.sub(origin).multiplyScalar(scale));

  // Any asymmetry on the mask must be the wearer's own.
  const place: Field = vertex => body[vertex].clone();
  const eye = centreOf(LEFT_EYE_JOINT.map(vertex => body[vertex]));
  const even = moved(
    body,
    mix([0.5, mirrored(place)], [-0.5, place], [1, sculpt(body, eye, look)]),
  );
  const points = moved(
    even,
    closeGap(even, LIP_LINE, { upperShare: 0.4, reachMm: 14, overlapMm: 0.15 }),
  );

  const lids = [...WATERLINE.upper, ...WATERLINE.lower];
  const eyeRadius = average(lids.map(vertex => points[vertex].distanceTo(eye))) - 0.8;
  const landmarks = Object.entries(VERTEX).map(([name, vertex]) => [name, points[vertex]]);
  return { ...Object.fromEntries(landmarks), look, points, eye, eyeRadius, ear: leftEar(body) };
}
