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

interface StoredAvatar {
  rest: number[];
  moves: Record<string, number[]>;
}

const coordinatesOf = (points: readonly number[]) =>
  points.flatMap(point => [point * 3, point * 3 + 1, point * 3 + 2]);

/** Keeps only what the solver reads, in whole ten-thousandths. */
export const packLandmarks = (landmarks: number[]) =>
  coordinatesOf(USED_POINTS).map(at => Math.round(landmarks[at] * STEPS));

/** Each pose is stored as its difference from the resting one, which packs much smaller. */
export function saveSightings(sightings: Sightings) {
  const avatars = Object.values(sightings).map((poses): StoredAvatar => {
    const rest = poses[poseName({})];
    const moves = Object.entries(poses).map(([name, packed]) => [
      name,
      packed.map((value, at) => value - rest[at]),
    ]);
    return { rest, moves: Object.fromEntries(moves) };
  });
  writeFileSync(PATH, gzipSync(JSON.stringify({ points: USED_POINTS, avatars })));
}

/** For each avatar, what face_mesh saw of it in a pose. scripts/sightAvatars.ts makes the file. */
export function loadSightings() {
  const file: { points: number[]; avatars: StoredAvatar[] } = JSON.parse(
    gunzipSync(readFileSync(PATH)).toString(),
  );
  const coordinates = coordinatesOf(file.points);
  return file.avatars.map(({ rest, moves }) => (pose: Pose | typeof AJAR): Sighting => {
    const move = moves[typeof pose === 'string' ? pose : poseName(pose)];
    const landmarks = new Array<number>(LANDMARK_COUNT * 3).fill(NaN);
    coordinates.forEach((at, i) => (landmarks[at] = (rest[i] + move[i]) / STEPS));
    return { landmarks, ...PICTURE };
  });
}
