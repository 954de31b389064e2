/** Builds the page that draws the mask into build/stage/, for the phone projects and Vite. */
import { copyFileSync, mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { buildSync } from 'esbuild';

const root = join(__dirname, '..');
const source = join(root, 'src/stage');
const assets = join(root, 'src/assets');
const output = join(root, 'build/stage');

/** A page on file:// may run the scripts beside it but may not fetch, so each asset becomes one. */
function writeAssetScript(path: string): void {
  const event = `new CustomEvent('asset',{detail:'${readFileSync(join(assets, path), 'base64')}'})`;
  const file = join(output, 'assets', `${path}.js`);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, `document.currentScript.dispatchEvent(${event});\n`);
}

rmSync(output, { recursive: true, force: true });

buildSync({
  entryPoints: [join(source, 'main.tsx')],
  outfile: join(output, 'stage.js'),
  tsconfig: join(source, 'tsconfig.json'),
  bundle: true,
  minify: true,
  // Module scripts do not load from file://.
  format: 'iife',
  target: ['safari15', 'chrome90'],
  define: { 'process.env.NODE_ENV': '"production"' },
  logLevel: 'warning',
});

for (const name of ['index.html', 'stage.css']) {
  copyFileSync(join(source, name), join(output, name));
}

readdirSync(assets, { recursive: true, encoding: 'utf8' })
  .map(path => path.replaceAll(sep, '/'))
  .filter(path => /^(avatars\/.+\.glb|backgrounds\/.+\.jpg)$/.test(path))
  .forEach(writeAssetScript);
