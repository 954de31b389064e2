import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { KNOWN_GLOBALS } from './globals';
import { OUT, captures, read, run } from './tools';

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

/** Stand-ins and tools, and the stage, which is built apart and runs in the web view. */
const FORBIDDEN =
  /^(dev|test|bench|scripts)\/|node_modules\/(three|@react-three|react-dom|react-native-web|@mediapipe|@sqlite\.org)\//;

export function checkBundle(platform: 'ios' | 'android'): string {
  const bundle = `${OUT}/${platform}.js`;
  // Unminified, as Xcode and Gradle make it for Hermes.
  const options = `--platform ${platform} --dev false --minify false --entry-file index.js`;
  const outputs = `--bundle-output ${bundle} --sourcemap-output ${bundle}.map --sourcemap-sources-root .`;
  run('node', 'node_modules/react-native/cli.js', 'bundle', ...`${options} ${outputs}`.split(' '));

  const { sources }: { sources: string[] } = JSON.parse(read(`${bundle}.map`));
  assert(sources.includes('App.tsx'), `${bundle}.map does not list App.tsx`);
  const strays = sources.filter(path => FORBIDDEN.test(path));
  assert(strays.length === 0, `${bundle} holds ${strays.join(', ')}`);

  const warnings = run(
    HERMESC,
    '-O',
    '-emit-binary',
    '-max-diagnostic-width=80',
    '-out',
    `${bundle}.hbc`,
    bundle,
  );
  const unknown = captures(warnings, /the variable "(\w+)" was not declared/g).filter(
    name => !KNOWN_GLOBALS.includes(name),
  );
  assert(
    unknown.length === 0,
    `Hermes may lack ${unknown.join(', ')}. Read their uses in ${bundle}, then list them in scripts/native/globals.ts.`,
  );

  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  return `${sources.length} modules, ${megabytes} MB of bytecode, nothing from dev/ or test/, no three`;
}
