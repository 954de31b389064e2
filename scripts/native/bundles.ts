import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { relative } from 'node:path';
import { lackingInHermes } from './hermes';
import { OUT, read, run } from './tools';

const HOST = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HOST}-bin/hermesc`;

/** Stand-ins and tools, and the stage, which is built apart and runs in the web view. */
const FORBIDDEN =
  /^(dev|test|bench|scripts)\/|node_modules\/(three|@react-three|react-dom|react-native-web|@mediapipe|@sqlite\.org)\//;

export function checkBundle(platform: 'ios' | 'android'): string {
  const bundle = `${OUT}/${platform}.js`;
  // Unminified, as Xcode and Gradle make it for Hermes.
  const options = `--platform ${platform} --dev false --minify false --entry-file index.js`;
  const outputs = `--bundle-output ${bundle} --sourcemap-output ${bundle}.map`;
  run('node', 'node_modules/react-native/cli.js', 'bundle', ...`${options} ${outputs}`.split(' '));

  const map: Record<'sources' | 'sourcesContent', string[]> = JSON.parse(read(`${bundle}.map`));
  const paths = map.sources.map(path => relative('.', path));
  assert(paths.includes('App.tsx'), `${bundle}.map does not list App.tsx`);
  const strays = paths.filter(path => FORBIDDEN.test(path));
  assert(strays.length === 0, `${bundle} holds ${strays.join(', ')}`);
  const lacking = lackingInHermes(paths, map.sourcesContent);
  assert(lacking.length === 0, `Hermes lacks ${lacking.join(', ')}: see scripts/native/hermes.ts`);

  run(HERMESC, '-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle);
  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  return `${paths.length} modules, ${megabytes} MB of bytecode, nothing from dev/ or test/, no three`;
}
