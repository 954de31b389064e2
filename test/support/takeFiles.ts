import Papa from 'papaparse';
import { framesCsv } from '../../src/domain/formats/write/framesCsv';
import type { Piece } from '../../src/domain/formats/write/pieces';
import { LOCATIONS } from '../../src/domain/locations';
import type { Take } from '../../src/domain/take';
import type { FaceScript } from '../standins/faceScript';
import { livelyFace } from '../standins/livelyFace';

/** Every channel moves, and the face is lost from 500 to 600 ms. */
export function patchyFace(seed: number): FaceScript {
  const face = livelyFace(seed);
  return tMs => (tMs >= 500 && tMs < 600 ? null : face(tMs));
}

export const AWKWARD_CODES = ['=1+1', '../x', 'Zoë, "B"'];

export const textOf = (pieces: Iterable<Piece>) => Array.from(pieces, ({ text }) => text).join('');

export const csvOf = (take: Take) => textOf(framesCsv(take));

export function tableIn(csv: string | Uint8Array) {
  const text = Buffer.from(csv).toString();
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

const FIRST = ['eyeBlinkLeft', 'eyeLookDownLeft', 'eyeLookInLeft'];
const KEYS = [...new Set([...FIRST, ...LOCATIONS.map(({ key }) => key)])];
const ANGLES = ['Head', 'LeftEye', 'RightEye'].flatMap(part =>
  ['Yaw', 'Pitch', 'Roll'].map(axis => part + axis),
);

/** Every row holds the same values, given by the file's own column names in any case. */
export function liveLinkCsv(
  header: 'newer' | 'older',
  timecodes: string[],
  values: Record<string, number | string> = {},
) {
  const titles = KEYS.map(key =>
    header === 'newer'
      ? key[0].toUpperCase() + key.slice(1)
      : key.replace(/Left$|Right$/, side => (side === 'Left' ? 'Right' : 'Left')),
  ).concat(ANGLES);
  const cells = titles.map(
    title =>
      Object.entries(values).find(([key]) => key.toLowerCase() === title.toLowerCase())?.[1] ?? 0,
  );
  return [
    `Timecode,BlendShapeCount,${titles}`,
    ...timecodes.map(time => `${time},61,${cells}`),
    '',
  ].join('\n');
}
