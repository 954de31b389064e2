import { fitterTo } from './head';
import { movedMm } from './movement';
import { MIDLINE, SIDE_PLACES, USED_POINTS, X, Y, meanOf } from './points';
import { medianRest, restGeometry, restOf, type Rest } from './restingFace';
import type { Sighting } from './sighting';

export type RestAdvice = 'noFace' | 'closer' | 'centre' | 'straight' | 'openEyes' | 'hold';

export interface RestProgress {
  advice: RestAdvice;
  /** How much of the still moment has passed, from 0 to 1. */
  share: number;
}

/** Gives the resting face once the share is 1. */
export type RestTaker = (sighting: Sighting | null, atMs: number) => RestProgress & { rest?: Rest };

const STILL_MS = 1000;
const FEWEST_SIGHTINGS = 3;
const STRAIGHT_DEGREES = { yaw: 15, pitch: 25 };
/** Between the eyes, as a share of the picture's shorter side. */
const SMALLEST_EYE_SPACING = 0.1;
const SHUT_MM = 2.5;
/** What counts as still. It loosens with the wait, so that a tremor never locks anyone out. */
const STILL_MM = 2;
const LOOSENING_MM_PER_MS = 0.0003;

const WATCHED = [
  MIDLINE.lowerLipEdge,
  ...Object.values(SIDE_PLACES).flatMap(side => [side.mouthCorner, side.outerBrow]),
];

function adviceFor({ landmarks, width, height }: Sighting, face: Rest): RestAdvice {
  if (!face.points.every(Number.isFinite)) {
    return 'noFace';
  }
  const eyesApart = (axis: number): number =>
    meanOf(landmarks, SIDE_PLACES.left.eyeCorners, axis) -
    meanOf(landmarks, SIDE_PLACES.right.eyeCorners, axis);
  const eyeSpacingPx = Math.hypot(eyesApart(X) * width, eyesApart(Y) * height);
  const outside = (at: number): boolean => landmarks[at] < 0 || landmarks[at] > 1;
  if (USED_POINTS.some(point => outside(point * 3 + X) || outside(point * 3 + Y))) {
    return 'centre';
  }
  if (Math.abs(face.yaw) > STRAIGHT_DEGREES.yaw || Math.abs(face.pitch) > STRAIGHT_DEGREES.pitch) {
    return 'straight';
  }
  return eyeSpacingPx < SMALLEST_EYE_SPACING * Math.min(width, height) ? 'closer' : 'hold';
}

function eyesAreShut(face: Rest): boolean {
  const { left, right } = restGeometry(face).lidGapMm;
  return Math.max(left, right) < SHUT_MM;
}

function largestMoveMm(rest: Rest, face: Rest): number {
  const head = { ...face, points: face.points.slice() };
  fitterTo(rest.points)(head);
  return Math.max(
    ...WATCHED.map(place =>
      Math.hypot(movedMm({ head, rest }, place, X), movedMm({ head, rest }, place, Y)),
    ),
  );
}

/** Watches for a second in which a face is well placed and keeps its expression. */
export function createRestTaker(): RestTaker {
  let faces: Rest[] = [];
  let placedSinceMs = 0;
  let stillSinceMs = 0;

  return (sighting, atMs) => {
    const face = sighting && restOf(sighting);
    const advice = face ? adviceFor(sighting, face) : 'noFace';
    if (!face || advice !== 'hold') {
      faces = [];
      return { advice, share: 0 };
    }
    if (faces.length === 0) {
      placedSinceMs = atMs;
    }
    const allowedMm = STILL_MM + LOOSENING_MM_PER_MS * (atMs - placedSinceMs);
    if (faces.length === 0 || largestMoveMm(faces[0], face) > allowedMm) {
      faces = [];
      stillSinceMs = atMs;
    }
    faces.push(face);
    if (faces.filter(eyesAreShut).length > faces.length / 3) {
      faces = [];
      return { advice: 'openEyes', share: 0 };
    }
    const share = Math.min(1, (atMs - stillSinceMs) / STILL_MS, faces.length / FEWEST_SIGHTINGS);
    return { advice, share, rest: share === 1 ? medianRest(faces) : undefined };
  };
}
