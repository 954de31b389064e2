import { scriptedTake, type FaceScript } from '../standins/faceScript';
import { csvOf } from '../support/takeFiles';
import type { AppDriver } from './driver';

export const scriptedCsv = (script: FaceScript, durationMs: number) =>
  Buffer.from(csvOf(scriptedTake(script, durationMs)));

/** Imports a file for the active subject. From a root screen; ends on Recordings. */
export async function importTake(app: AppDriver, buffer: Buffer, task: string) {
  await app.tab('Recordings');
  await app.pick(() => app.press('Import', 'Choose files'), { name: 'take.csv', buffer });
  await app.select('Task', task);
  await app.press('Import 1 recording');
  await app.button('Import').waitFor();
}
