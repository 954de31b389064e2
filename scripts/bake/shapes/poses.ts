import { Matrix4, type Vector3 } from 'three';
import {
  LOCATIONS,
  type LocationKey,
  type PairKey,
  type UnpairedKey,
} from '../../../src/domain/locations';
import type { Face } from '../face/face';
import { mirrored, moved, type Field } from '../face/field';
import { JAW_MOVES, lipsHeldTogether, skinOnJaw } from './jaw';
import { mouthShapes } from './mouth';
import { upperFaceShapes } from './upperFace';

/** The face at rest, or with one shape at 1. */
export interface Pose {
  key: LocationKey | 'rest';
  points: Vector3[];
  jaw: Matrix4;
}

export const restPose = ({ points }: Face): Pose => ({ key: 'rest', points, jaw: new Matrix4() });

/** The 52 shapes in their stored order. A right shape is its left one's exact mirror image. */
export function shapePoses(face: Face): Pose[] {
  const fields: Record<PairKey | UnpairedKey, Field> = {
    ...upperFaceShapes(face),
    ...mouthShapes(face),
    jawOpen: skinOnJaw(face, JAW_MOVES.jawOpen),
    jawLeft: skinOnJaw(face, JAW_MOVES.jawLeft),
    jawRight: skinOnJaw(face, JAW_MOVES.jawRight),
    jawForward: skinOnJaw(face, JAW_MOVES.jawForward),
    tongueOut: skinOnJaw(face, JAW_MOVES.tongueOut),
    mouthClose: lipsHeldTogether(face),
  };
  const jawMoves: Partial<Record<LocationKey, Matrix4>> = JAW_MOVES;
  return LOCATIONS.map(({ key, pair, side }) => {
    const field = fields[pair ?? (key as UnpairedKey)];
    const points = moved(face.points, side === 'right' ? mirrored(field) : field);
    return { key, points, jaw: jawMoves[key] ?? new Matrix4() };
  });
}
