import { BufferGeometry, DoubleSide, Ray, type Vector3 } from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import type { Face } from '../face/face';
import { relaxed } from '../face/field';
import { distanceToLine } from '../face/openings';
import { lerp, normalsOf, ramp, spreadOverSphere, trianglesOf, vec } from '../maths';
import type { Pose } from '../shapes/poses';
import {
  islandOf,
  NECKLINE,
  SKIN_FACES,
  SKIN_QUADS,
  SKIN_VERTICES,
  TWIN,
} from '../source/topology';

const RAY_COUNT = 160;
const SOFT_BOX = vec(0, 0.55, 0.83);
/** Light from all round, most of it from in front and above, and the same on both sides. */
const SKY = spreadOverSphere(RAY_COUNT).map(direction => ({
  direction,
  power: 0.25 + 2 * Math.max(0, direction.dot(SOFT_BOX)) ** 3,
}));
const IN_MOUTH = new Set(SKIN_FACES.flatMap(face => (islandOf(face) === 'mouth' ? face.quad : [])));

/** The share of the sky's light that reaches each vertex. */
function openness(points: Vector3[]): number[] {
  const tree = new MeshBVH(
    new BufferGeometry().setFromPoints(points).setIndex(trianglesOf(SKIN_QUADS).flat()),
  );
  const normals = normalsOf(points, SKIN_QUADS);
  const shares = points.map(() => 1);
  for (const vertex of SKIN_VERTICES.filter(at => points[at].x >= points[TWIN[at]].x)) {
    const origin = points[vertex].clone().addScaledVector(normals[vertex], 0.2);
    let [reached, total] = [0, 0];
    for (const { direction, power } of SKY) {
      const light = power * Math.max(0, direction.dot(normals[vertex]));
      total += light;
      reached +=
        light > 0 && !tree.raycastFirst(new Ray(origin, direction), DoubleSide) ? light : 0;
    }
    shares[vertex] = shares[TWIN[vertex]] = reached / total;
  }
  return shares;
}

/** Soft shadow as vertex colours. It is warm, as light that has passed through skin is. */
export function skinShade({ points, upperLip }: Face, poses: Pose[]): number[][] {
  // Skin that a blink or an open mouth uncovers must not come out stained with shadow.
  const uncovering = poses.filter(({ key }) => key === 'eyeBlinkLeft' || key === 'jawOpen');
  const uncovered = openness(
    points.map((point, at) =>
      uncovering.reduce((sum, pose) => sum.add(pose.points[at]).sub(point), point.clone()),
    ),
  );
  const resting = openness(points);
  const light = relaxed(
    at => vec().setScalar(lerp(resting[at], Math.max(resting[at], uncovered[at]), 0.7)),
    1,
  );
  const collar = [...NECKLINE, NECKLINE[0]].map(vertex => points[vertex]);

  const colours: number[][] = [];
  for (const vertex of SKIN_VERTICES) {
    const point = points[vertex];
    const lit =
      lerp(0.14, 1, light(vertex).x) * lerp(0.6, 1, ramp(0, 14, distanceToLine(point, collar)));
    const depth = IN_MOUTH.has(vertex) ? lerp(0.3, 1, ramp(-35, -5, point.z - upperLip.z)) : 1;
    colours[vertex] = [lit ** 0.75 * depth, lit * depth, lit ** 1.08 * depth, 1];
  }
  return colours;
}
