import { BASE_POINTS, BODY_FACES, type SourceFace } from './makeHuman';

/** Vertex numbers on MakeHuman's base mesh, which every avatar shares. Sided ones are the left. */
export const VERTEX = {
  noseBridge: 132,
  noseTip: 297,
  noseBase: 343,
  noseWing: 11685,
  upperLip: 474,
  lowerLip: 493,
  mouthCorner: 7188,
  chin: 5171,
  throat: 791,
  neckline: 1522,
};

const facesAt: SourceFace[][] = BASE_POINTS.map(() => []);
BODY_FACES.forEach(face => face.quad.forEach(vertex => facesAt[vertex].push(face)));

export const NEIGHBOURS = facesAt.map((faces, vertex) =>
  faces.map(({ quad }) => quad[(quad.indexOf(vertex) + 1) % 4]),
);

/** The edge loop that leaves `start` through `second`. */
function edgeLoop(start: number, second: number): number[] {
  const loop = [start];
  for (let here = second; here !== start;) {
    const last = loop[loop.length - 1];
    const beside = facesAt[here].flatMap(({ quad }) => (quad.includes(last) ? quad : []));
    loop.push(here);
    [here] = NEIGHBOURS[here].filter(vertex => !beside.includes(vertex));
  }
  return loop;
}

/** The loop through a vertex of the midline, setting off to the left. */
function ringThrough(start: number): number[] {
  return edgeLoop(start, NEIGHBOURS[start].filter(vertex => BASE_POINTS[vertex].x > 0)[0]);
}

/** How many edges lie between each vertex and the nearest seed, never crossing `fence`. */
export function stepsFrom(seeds: number[], fence: number[] = []): number[] {
  const steps = BASE_POINTS.map(() => Infinity);
  const queue = [...seeds];
  seeds.forEach(seed => (steps[seed] = 0));
  for (const vertex of queue) {
    for (const next of fence.includes(vertex) ? [] : NEIGHBOURS[vertex]) {
      if (steps[next] === Infinity) {
        steps[next] = steps[vertex] + 1;
        queue.push(next);
      }
    }
  }
  return steps;
}

/** The two edges of an opening on the left, each running towards +x. */
export interface Margins {
  upper: number[];
  lower: number[];
}

function lidMargins(innerCorner: number, firstUpper: number, outerCorner: number): Margins {
  const loop = edgeLoop(innerCorner, firstUpper);
  const split = loop.indexOf(outerCorner);
  return { upper: loop.slice(0, split + 1), lower: [innerCorner, ...loop.slice(split).reverse()] };
}

function lipMargins(upperMiddle: number): Margins {
  const loop = ringThrough(upperMiddle);
  return { upper: loop.slice(0, 12), lower: loop.slice(11, 20).reverse() };
}

/** Where the lids touch the eyeball, and where the lashes grow. */
export const WATERLINE = lidMargins(7769, 7768, 7754);
export const LASH_LINE = lidMargins(6850, 6847, 6802);
/** Every loop across the lids' margins, from inside the socket out to the lashes. */
export const LID_MARGINS = [
  lidMargins(7796, 7795, 7780),
  WATERLINE,
  lidMargins(13365, 13363, 13354),
  LASH_LINE,
];
/** Where the lips meet, and where their colour ends. */
export const LIP_LINE = lipMargins(VERTEX.upperLip);
export const LIP_BORDER = lipMargins(455);

export const NECKLINE = ringThrough(VERTEX.neckline);
/** The skin ends one loop below the neckline, inside the top. */
export const SKIN_EDGE = ringThrough(1524);

const fromNose = stepsFrom([VERTEX.noseTip], SKIN_EDGE);
export const SKIN_FACES = BODY_FACES.filter(({ quad }) =>
  quad.every(at => fromNose[at] < Infinity),
);
export const SKIN_QUADS = SKIN_FACES.map(face => face.quad);
export const SKIN_VERTICES = [...new Set(SKIN_QUADS.flat())];

const placeOf = (vertex: number, flip: number): string => {
  const { x, y, z } = BASE_POINTS[vertex];
  return [x * flip, y, z].join();
};
const byPlace = new Map(SKIN_VERTICES.map(vertex => [placeOf(vertex, 1), vertex]));
/** Each skin vertex's twin on the other side. */
export const TWIN = BASE_POINTS.map((_, vertex) => byPlace.get(placeOf(vertex, -1)) ?? vertex);

/** Which island of MakeHuman's texture a face lies on. */
export function islandOf({ uvs: [[u, v]] }: SourceFace): 'head' | 'neck' | 'mouth' | 'socket' {
  if (u > 0.62) {
    return v > 0.855 ? 'mouth' : 'head';
  }
  return u < 0.16 && v > 0.35 ? 'socket' : 'neck';
}
