import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { buildSync } from 'esbuild';
import { read } from '../native/tools';

const OUT = 'build/licences';
const PACKAGE_FOLDER = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;

const reactNative = (command: string): string =>
  execFileSync('node', ['node_modules/react-native/cli.js', ...command.split(' ')]).toString();

function inPhoneBundle(platform: 'ios' | 'android'): string[] {
  const bundle = `${OUT}/${platform}.js`;
  const options = `--platform ${platform} --dev false --minify false --entry-file index.js`;
  mkdirSync(OUT, { recursive: true });
  reactNative(`bundle ${options} --bundle-output ${bundle} --sourcemap-output ${bundle}.map`);
  return JSON.parse(read(`${bundle}.map`)).sources;
}

function inStagePage(): string[] {
  const { metafile } = buildSync({
    entryPoints: ['src/stage/main.tsx'],
    bundle: true,
    minify: true,
    write: false,
    metafile: true,
  });
  return Object.values(metafile.outputs).flatMap(({ inputs }) => Object.keys(inputs));
}

function linked(): string[] {
  const config: { dependencies: Record<string, { root: string }> } = JSON.parse(
    reactNative('config'),
  );
  return Object.values(config.dependencies).map(({ root }) => root);
}

/** The folder of every npm package that has code in the phone apps. */
export function shippedPackages(): string[] {
  const paths = [inPhoneBundle('ios'), inPhoneBundle('android'), inStagePage(), linked()].flat();
  return [...new Set(paths.flatMap(path => PACKAGE_FOLDER.exec(resolve(path))?.[0] ?? []))].sort();
}
