import { basename, join } from 'node:path';
import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';

const FOLDERS = { avatars: 'src/assets/avatars', face_mesh: 'node_modules/@mediapipe/face_mesh' };

/** Gives a page `window.studio`, which shows our avatars to a camera. No server is involved. */
export async function openStudio(page: Page) {
  await page.route('**', route => route.fulfill({ contentType: 'text/html', body: '' }));
  for (const [name, folder] of Object.entries(FOLDERS)) {
    await page.route(`**/${name}/*`, route =>
      route.fulfill({ path: join(folder, basename(route.request().url())) }),
    );
  }
  await page.goto('http://studio.invalid/');
  const entryPoints = ['test/support/studio/page.ts'];
  const { outputFiles } = buildSync({ entryPoints, bundle: true, write: false });
  await page.addScriptTag({ content: outputFiles[0].text });
}
