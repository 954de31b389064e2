import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { dirname, relative } from 'node:path';
import { version } from '../../package.json';
import {
  ANDROID,
  APP_ID,
  KOTLIN,
  assertHolds,
  assertSameMembers,
  captures,
  filesIn,
  read,
  readXml,
} from './tools';

const GRADLE = 'android/app/build.gradle';

function elements(sourceSet: string, tag: string): Record<string, string>[] {
  const manifest = readXml(`${ANDROID}/${sourceSet}/AndroidManifest.xml`);
  return Array.from(manifest.getElementsByTagName(tag), ({ attributes }) =>
    Object.fromEntries(Array.from(attributes, ({ localName, value }) => [localName, value])),
  );
}

function checkManifests(): void {
  const permissions = (sourceSet: string): string[] =>
    elements(sourceSet, 'uses-permission').map(
      ({ name, node = 'ask' }) => `${node} ${name.split('.').at(-1)}`,
    );
  assertSameMembers(
    [...permissions('main'), ...permissions('release')],
    [
      'ask CAMERA',
      'remove INTERNET',
      'remove READ_EXTERNAL_STORAGE',
      'remove WRITE_EXTERNAL_STORAGE',
    ],
    'The release’s permissions',
  );
  const [application] = elements('main', 'application');
  assert(
    application.allowBackup === 'false' && application.dataExtractionRules,
    'Backups must be off',
  );
  assert(application.supportsRtl === 'false', 'A right-to-left layout would swap the side labels');
  const arcore = elements('main', 'meta-data').find(({ name }) => name === 'com.google.ar.core');
  assert(arcore?.value === 'optional', 'ARCore must be declared optional');
  for (const { name } of [application, ...elements('main', 'activity')]) {
    assert(existsSync(`${KOTLIN}/${name.slice(1)}.kt`), `The manifest names a missing ${name}`);
  }
  assertHolds(`${KOTLIN}/MainActivity.kt`, 'addFlags(WindowManager.LayoutParams.FLAG_SECURE)');
}

function checkResources(): void {
  const defined = [
    ...filesIn(`${ANDROID}/main/res`, /\.\w+$/).map(path =>
      path.replace(/.*\/([a-z]+)[^/]*\/(\w+)\.\w+$/, '$1/$2'),
    ),
    ...filesIn(`${ANDROID}/main/res/values`, /\.xml$/)
      .flatMap(path => captures(read(path), /<(\w+ name="\w+)"/g))
      .map(opening => opening.replace(' name="', '/')),
  ];
  for (const path of filesIn(ANDROID, /\.xml$/)) {
    readXml(path);
    const missing = captures(read(path), /@([a-z]+\/\w+)/g).filter(
      // AppCompat's own start with abc_.
      name => !defined.includes(name) && !name.includes('/abc_'),
    );
    assert(missing.length === 0, `${path} refers to a missing ${missing}`);
  }
}

export function checkAndroidProject(): string {
  checkManifests();
  checkResources();
  for (const path of filesIn(KOTLIN, /\.kt$/)) {
    assertHolds(
      path,
      `package ${relative(`${ANDROID}/main/java`, dirname(path)).replaceAll('/', '.')}\n`,
    );
  }
  for (const text of [`applicationId "${APP_ID}"`, `versionName "${version}"`, '"assets.gradle"']) {
    assertHolds(GRADLE, text);
  }
  assert(!/signingConfigs\W+debug/.test(read(GRADLE)), 'A release must not use the debug key');
  return 'the release has no network, storage or backup; every resource resolves';
}
