import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const path =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(existsSync);
  if (!path) {
    throw new Error('Chromium was not found. Put it on PATH, or name it in CHROMIUM_PATH.');
  }
  return path;
}

/** Playwright's launch options for the machine's own Chromium, drawing without a GPU. */
export function chromiumOptions(...moreArgs: string[]) {
  return {
    executablePath: findChromium(),
    args: ['--enable-unsafe-swiftshader', '--disable-quic', ...moreArgs],
  };
}
