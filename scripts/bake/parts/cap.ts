import type { Vector3 } from 'three';
import type { Face } from '../face/face';
import { gridQuads, lerp, ramp, vec } from '../maths';
import { BASE_POINTS } from '../source/makeHuman';
import { NECKLINE, NEIGHBOURS, VERTEX } from '../source/topology';
import type { Part } from './part';
import { TOP_COLUMNS, topRows } from './top';

/** The midline from a lip to the neckline, setting off away from the mouth. */
function midlineFrom(lip: number): number[] {
  const onMidline = (vertex: number): number[] =>
    NEIGHBOURS[vertex].filter(at => BASE_POINTS[at].x === 0);
  const line = [lip, onMidline(lip).sort((a, b) => BASE_POINTS[b].z - BASE_POINTS[a].z)[0]];
  while (!NECKLINE.includes(line[line.length - 1])) {
    line.push(onMidline(line[line.length - 1]).filter(vertex => !line.includes(vertex))[0]);
  }
  return line;
}

const PROFILE = [...midlineFrom(VERTEX.lowerLip).reverse(), ...midlineFrom(VERTEX.upperLip)];

/** Closes a halved avatar with strips from its outline to a line up the middle of the neck. */
export function cap(face: Face): Part {
  const rows = topRows(face);
  const [chest, back] = [rows.map(row => row[0]).reverse(), rows.map(row => row[TOP_COLUMNS / 2])];
  const outline = (points: Vector3[]): Vector3[] => [
    ...chest,
    ...PROFILE.map(at => points[at]),
    ...back,
  ];
  // The strips slope up from the chin, so that none crosses the air under an open jaw.
  const spine = outline(face.points).map(({ y }) =>
    vec(0, y * lerp(0.5, 1, ramp(-120, -220, y)), chest[0].z),
  );
  return {
    name: 'cap',
    surface: { roughness: 1, specular: 0, colour: '#8d96a5', isTwoSided: true },
    quads: gridQuads(2, spine.length),
    place: ({ points }) => [...outline(points), ...spine],
    normals: () => [...spine, ...spine].map(() => vec(1, 0, 0)),
    follows: 'neck',
  };
}
