import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import { USED_POINTS } from '../../../src/domain/solver/points';
import { LANDMARK_COUNT, type Sighting } from '../../../src/domain/solver/sighting';
import type { Pose } from '../../standins/faceScript';
import { PICTURE } from './picture';
import { poseName, type AJAR } from './poses';

const PATH = 'test/fixtures/avatarSightings.json.gz';
const STEPS = 10000;

/** Landmarks by avatar, then by pose. */
export type Sightings = Record<string, Record<string, number[]>>;

const coordinatesOf = (points: readonly number[]) =>
  points.flatMap(point => [point * 3, point * 3 + 1, point * 3 + 2]);

/** Keeps only what the solver reads, in whole ten-thousandths. */
export const packLandmarks = (landmarks: number[]) =>
  coordinatesOf(USED_POINTS).map(at => Math.round(landmarks[at] * STEPS));

export function saveSightings(avatars: Sightings) {
  writeFileSync(PATH, gzipSync(JSON.stringify({ points: USED_POINTS, avatars })));
}

/** For each avatar, what face_mesh saw of it in a pose. scripts/sightAvatars.ts makes the file. */
export function loadSightings() {
  const file: { points: number[]; avatars: Sightings } = JSON.parse(
    gunzipSync(readFileSync(PATH)).toString(),
  );
  const coordinates = coordinatesOf(file.points);
  return Object.values(file.avatars).map(poses => (pose: Pose | typeof AJAR): Sighting => {
    const packed = poses[typeof pose === 'string' ? pose : poseName(pose)];
    const landmarks = new Array<number>(LANDMARK_COUNT * 3).fill(NaN);
    coordinates.forEach((at, i) => (landmarks[at] = packed[i] / STEPS));
    return { landmarks, ...PICTURE };
  });
}
