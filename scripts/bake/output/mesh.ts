import type { Accessor, Document, Mesh, Primitive } from '@gltf-transform/core';
import type { Vector3 } from 'three';
import type { Face } from '../face/face';
import { headShare } from '../face/weights';
import { normalsOf, trianglesOf } from '../maths';
import type { Part } from '../parts/part';
import { restPose, type Pose } from '../shapes/poses';
import { accessor, quantised, sparse } from './accessors';
import { materialOf } from './material';

export const JOINTS = ['shoulders', 'head', 'eyeLeft', 'eyeRight'] as const;
/** Smaller changes cannot be seen, and leaving them out keeps the targets sparse. */
const LEAST_MOVE_M = 0.00006;
const LEAST_CHANGE = 0.016;

export const inMetres = ({ x, y, z }: Vector3): [number, number, number] => [
  x / 1000,
  y / 1000,
  z / 1000,
];
const asRows = (vectors: Vector3[]): number[][] => vectors.map(vector => vector.toArray());
const isAnySet = (rows: number[][]): boolean => rows.some(row => row.some(Boolean));

/** Adds a target for each pose that changes the part, and returns their names. */
function addTargets(
  document: Document,
  primitive: Primitive,
  part: Part,
  rest: Pose,
  poses: Pose[],
): string[] {
  const changesOf = (read: (pose: Pose) => number[][], least: number): number[][][] => {
    const before = read(rest);
    return poses.map(pose =>
      read(pose).map((row, vertex) => {
        const change = row.map((value, axis) => value - before[vertex][axis]);
        return change.every(value => Math.abs(value) < least) ? change.fill(0) : change;
      }),
    );
  };
  const channels = (
    [
      ['POSITION', 'int16', changesOf(pose => part.place(pose).map(inMetres), LEAST_MOVE_M)],
      ['NORMAL', 'int8', changesOf(pose => asRows(part.normals?.(pose) ?? []), LEAST_CHANGE)],
      ['COLOR_0', 'int8', changesOf(pose => part.colours?.(pose) ?? [], LEAST_CHANGE)],
    ] as const
  ).filter(([, , changes]) => changes.some(isAnySet));

  return poses.flatMap(({ key }, at) => {
    if (!channels.some(([, , changes]) => isAnySet(changes[at]))) {
      return [];
    }
    const target = document.createPrimitiveTarget(key);
    for (const [semantic, format, changes] of channels) {
      target.setAttribute(semantic, sparse(quantised(document, format, changes[at])));
    }
    primitive.addTarget(target);
    return key;
  });
}

/** Each vertex is shared between one moving joint and the still shoulders. */
function skinning(
  document: Document,
  face: Face,
  { follows }: Part,
  points: Vector3[],
): Record<string, Accessor> {
  const jointOf = ({ x }: Vector3): number =>
    JOINTS.indexOf(follows !== 'eyes' ? 'head' : x > 0 ? 'eyeLeft' : 'eyeRight');
  const shares = points.map(point =>
    follows === 'neck' ? Math.round(headShare(face, point) * 255) / 255 : 1,
  );
  return {
    JOINTS_0: accessor(
      document,
      'VEC4',
      new Uint8Array(points.flatMap((point, at) => [shares[at] > 0 ? jointOf(point) : 0, 0, 0, 0])),
    ),
    WEIGHTS_0: quantised(
      document,
      'uint8',
      shares.map(share => [share, 1 - share, 0, 0]),
    ),
  };
}

export function meshOf(document: Document, face: Face, part: Part, poses: Pose[]): Mesh {
  const rest = restPose(face);
  const points = part.place(rest);
  const { uvs, colours, regions } = part;
  const attributes = {
    POSITION: part.surface.isBlended
      ? quantised(document, 'int16', points.map(inMetres))
      : accessor(document, 'VEC3', new Float32Array(points.flatMap(inMetres))),
    NORMAL: quantised(
      document,
      part.surface.isBlended ? 'int8' : 'int16',
      asRows(part.normals?.(rest) ?? normalsOf(points, part.quads)),
    ),
    TEXCOORD_0: uvs && quantised(document, 'uint16', uvs),
    COLOR_0: colours && quantised(document, 'uint8', colours(rest)),
    _REGIONS_A:
      regions &&
      quantised(
        document,
        'uint8',
        regions.map(row => row.slice(0, 3)),
      ),
    _REGIONS_B:
      regions &&
      quantised(
        document,
        'uint8',
        regions.map(row => row.slice(3)),
      ),
    ...skinning(document, face, part, points),
  };
  const primitive = document
    .createPrimitive()
    .setMaterial(materialOf(document, part))
    .setIndices(accessor(document, 'SCALAR', new Uint16Array(trianglesOf(part.quads).flat())));
  Object.entries(attributes).forEach(([semantic, values]) =>
    primitive.setAttribute(semantic, values ?? null),
  );
  const names = addTargets(document, primitive, part, rest, poses);
  return document
    .createMesh(part.name)
    .addPrimitive(primitive)
    .setWeights(names.map(() => 0));
}
