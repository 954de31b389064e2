import { CatmullRomCurve3, Color, type Vector3 } from 'three';
import type { Face } from '../face/face';
import { distanceToLine, linesOf } from '../face/openings';
import { scalpOf } from '../hair/scalp';
import { blob, pointAtX, ramp, vec } from '../maths';
import { LASH_LINE, LIP_BORDER, LIP_LINE } from '../source/topology';
import { grain, noise } from './picture';

const WHITE = new Color(1, 1, 1);
const FLUSH = new Color(1.02, 0.8, 0.8);
const SHAVED = new Color(0.68, 0.74, 0.8);
const LASH_ROOTS = new Color(0.12, 0.1, 0.1);
const WET_PINK = new Color('#d08c84');

type Layer = (colour: Color, point: Vector3) => void;

const tint = (colour: Color, filter: Color, amount: number): Color =>
  colour.multiply(WHITE.clone().lerp(filter, amount));

function lips({ points, look, mouthCorner, upperLip }: Face): Layer {
  const smooth = (line: Vector3[]): Vector3[] => new CatmullRomCurve3(line).getPoints(40);
  const [upper, lower] = linesOf(points, LIP_BORDER).map(smooth);
  const [meeting] = linesOf(points, LIP_LINE);
  const lipColour = new Color(look.lipColour);
  return (colour, point) => {
    if (point.distanceTo(upperLip) > 40) {
      return;
    }
    const { x, y } = point;
    const height = y - pointAtX(meeting, x).y;
    const inside =
      ramp(0.5, -0.9, y - pointAtX(upper, x).y) *
      ramp(0.4, 3.4, y - pointAtX(lower, x).y) *
      ramp(1.5, -3, x - mouthCorner.x);
    const furrows = 1 + 0.1 * noise(x * 1.1, y / 7, 0);
    const lip = lipColour.clone().multiplyScalar(furrows * (0.94 + 0.1 * ramp(1, -3, height)));
    const gleam =
      0.09 *
      ramp(17, 2, x) *
      ramp(2.6, 0, Math.abs(height + 4)) *
      (1 + 0.6 * noise(x * 1.1, y / 4, 5));
    colour.lerp(lip.addScalar(gleam * Math.sqrt(lipColour.r)), 0.9 * inside);
    colour.multiplyScalar(
      1 - 0.35 * ramp(1.4, 0, Math.abs(height)) * ramp(2.5, -1, x - mouthCorner.x),
    );
  };
}

function lidMargins({ points, eye, eyeRadius, look }: Face): Layer {
  const [upper, lower] = linesOf(points, LASH_LINE);
  const widthMm = look.sex === 'female' ? 1.3 : 0.85;
  return (colour, point) => {
    if (point.distanceTo(eye) > 26) {
      return;
    }
    const pastTearDuct = ramp(1, 8, point.x - upper[0].x);
    const tearDuct = blob(point, vec(2, 0, -1).add(upper[0]), [4, 3, 6]);
    colour.lerp(
      WET_PINK,
      0.7 * Math.max(tearDuct, ramp(1.2, 0.4, point.distanceTo(eye) - eyeRadius)),
    );
    tint(colour, LASH_ROOTS, 0.9 * pastTearDuct * ramp(widthMm, 0.2, distanceToLine(point, upper)));
    tint(
      colour,
      LASH_ROOTS,
      0.3 * pastTearDuct * ramp(1.2, 0, distanceToLine(vec(0, 0.7, 0).add(point), lower)),
    );
  };
}

function flush({ noseTip, look }: Face): Layer {
  const onCheeks = look.sex === 'female' ? 0.6 : 0.35;
  const [cheek, ear] = [vec(42, -32, 10), vec(80, -15, -80)];
  return (colour, point) =>
    tint(
      colour,
      FLUSH,
      onCheeks * blob(point, cheek, [36, 32, 50]) +
        0.3 * blob(point, noseTip, [24, 22, 30]) +
        0.5 * blob(point, ear, [24, 50, 40]) +
        0.07 * grain(point, 7),
    );
}

function shave({ look, noseBase, throat }: Face): Layer {
  return (colour, point) => {
    const edgeY = noseBase.y - 12 * ramp(18, 40, point.x) + 34 * ramp(-10, -55, point.z);
    const beard =
      ramp(3, -9, point.y - edgeY) * ramp(-22, 0, point.y - throat.y) * ramp(-70, -50, point.z);
    tint(colour, SHAVED, look.sex === 'male' ? beard * (0.45 + 0.4 * grain(point, 0.6)) : 0);
  };
}

/** Roots under the hair, so that the hairline is soft and no bare scalp shows. */
function scalp(face: Face): Layer {
  const { insideMm } = scalpOf(face);
  const roots = new Color(face.look.hairColour).multiplyScalar(0.36);
  return (colour, point) => {
    const inside = insideMm(point);
    colour.multiplyScalar(1 - 0.14 * ramp(-14, 2, inside));
    colour.lerp(
      roots,
      ramp(-2, 5, inside + 2.5 * noise(point.x, point.y / 4, point.z / 2) + grain(point, 6)),
    );
  };
}

/** The colour of the skin at a point on the left, given the source's tone there. */
export function complexion(face: Face, natural: Color): (point: Vector3, tone: Color) => Color {
  const layers = [flush, shave, lips, lidMargins, scalp].map(layer => layer(face));
  return (point, tone) => {
    const onFace =
      ramp(-55, -20, point.z) * ramp(-6, 12, point.y - face.chin.y) * ramp(62, 42, point.y);
    const colour = tint(natural.clone(), tone, 0.7 * onFace);
    layers.forEach(layer => layer(colour, point));
    return colour.multiplyScalar(1 + 0.05 * grain(point, 0.7) + 0.028 * grain(point, 2.2));
  };
}
