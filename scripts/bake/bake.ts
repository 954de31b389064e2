import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { AVATARS, BACKGROUNDS } from '../../src/config/avatars';
import { bakeBackground } from './backgrounds';
import { shapeFace } from './face/face';
import { LOOKS } from './looks';
import { toGlb } from './output/glb';
import { portrait } from './output/portrait';
import { brows } from './parts/brows';
import { cap } from './parts/cap';
import { eyes, irises, lidShadows } from './parts/eyes';
import { creases } from './parts/creases';
import { hair } from './parts/hair';
import { lashes } from './parts/lashes';
import { teeth, tongue } from './parts/mouth';
import { skin } from './parts/skin';
import { top } from './parts/top';
import { shapePoses } from './shapes/poses';

function save(name: string, bytes: Uint8Array): void {
  const path = join(__dirname, '../../src/assets', name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  console.log(`${name}: ${Math.round(bytes.length / 1000)} kB`);
}

async function saveAvatar({ id, skinColour, eyeColour }: (typeof AVATARS)[number]): Promise<void> {
  const face = shapeFace(LOOKS[id]);
  const poses = shapePoses(face);
  // See-through parts come last, from the skin outwards, which is the order to draw them in.
  const parts = [
    await skin(face, poses, skinColour),
    top(face),
    eyes(face),
    await irises(face, eyeColour),
    teeth(face),
    tongue(face),
    cap(face),
    lidShadows(face),
    await creases(face, skinColour),
    await brows(face),
    await lashes(face),
    await hair(face),
  ];
  save(`avatars/${id}.glb`, await toGlb(face, parts, poses));
  save(`thumbnails/${id}.jpg`, await portrait(face, parts));
}

async function saveBackground(id: string): Promise<void> {
  const { panorama, thumbnail } = await bakeBackground(id);
  save(`backgrounds/${id}.jpg`, panorama);
  save(`thumbnails/${id}.jpg`, thumbnail);
}

/** Bakes the avatars and backgrounds with these ids, or all of them. */
async function bake(ids: string[]): Promise<void> {
  const jobs = new Map<string, () => Promise<void>>([
    ...AVATARS.map(avatar => [avatar.id, () => saveAvatar(avatar)] as const),
    ...BACKGROUNDS.filter(({ hasImage }) => hasImage).map(
      ({ id }) => [id, () => saveBackground(id)] as const,
    ),
  ]);
  for (const id of ids.length > 0 ? ids : jobs.keys()) {
    const job = jobs.get(id);
    if (!job) {
      throw new Error(`Nothing is named ${id}. Choose from: ${[...jobs.keys()].join(', ')}`);
    }
    await job();
  }
}

bake(process.argv.slice(2));
