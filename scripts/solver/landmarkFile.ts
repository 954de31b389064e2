import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { newFrame, type Frame } from '../../src/domain/frame';
import { LOCATIONS } from '../../src/domain/locations';
import { restOf } from '../../src/domain/solver/restingFace';
import { LANDMARK_COUNT, type Sighting } from '../../src/domain/solver/sighting';
import { createSolver } from '../../src/domain/solver/solver';

export const pictureSchema = z.object({
  landmarks: z.array(z.number()).length(LANDMARK_COUNT * 3),
  blendShapes: z.record(z.string(), z.number()).optional(),
});

export const caseSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  rest: pictureSchema,
  poses: z.array(pictureSchema),
});

export function readCases<Case>(path: string, schema: z.ZodType<Case>): Case[] {
  const { data, error } = z.array(schema).safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (error) {
    throw new Error(z.prettifyError({ issues: error.issues.slice(0, 1) }));
  }
  return data;
}

/** A frame for each pose. Blend shapes mark a case as Face Landmarker's. */
export function solveCase({ width, height, rest, poses }: z.infer<typeof caseSchema>): Frame[] {
  const scored = Object.keys(rest.blendShapes ?? {}).length > 0;
  const sightingOf = ({ landmarks, blendShapes = {} }: typeof rest): Sighting => ({
    landmarks,
    width,
    height,
    blendShapes: scored ? [0, ...LOCATIONS.map(({ key }) => blendShapes[key] ?? 0)] : undefined,
  });
  const solve = createSolver(restOf(sightingOf(rest)), scored ? 'landmarker' : 'faceMesh');
  return poses.map(pose => {
    const frame = newFrame();
    solve(sightingOf(pose), frame);
    return frame;
  });
}
