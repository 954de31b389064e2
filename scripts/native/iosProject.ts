import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import { parse as parsePlist, type PlistObject } from 'plist';
import { version } from '../../package.json';
import { fonts } from '../../src/config/theme';
import {
  APP_ID,
  IOS,
  assertHolds,
  assertSameMembers,
  captures,
  filesIn,
  read,
  readXml,
} from './tools';

const PROJECT = 'ios/Mimetry.xcodeproj/project.pbxproj';

interface ProjectObject {
  isa: string;
  path?: string;
  fileRef?: string;
  children?: string[];
  files?: string[];
  buildSettings?: Record<string, unknown>;
}

const fontFiles = Object.values(fonts).map(name => `src/assets/fonts/${name}.ttf`);

function checkProject(): void {
  const objects = parseProject(read(PROJECT)).objects as unknown as Record<string, ProjectObject>;
  const dangling = captures(read(PROJECT), /\b([\dA-F]{24})\b/g).filter(id => !objects[id]);
  assert(dangling.length === 0, `${PROJECT} refers to ${dangling}, which it does not define`);

  function pathOf(id: string): string {
    const group = Object.keys(objects).find(key => objects[key].children?.includes(id));
    return join(group ? pathOf(group) : 'ios', objects[id].path ?? '');
  }
  const pathsIn = (phase: string): string[] =>
    Object.values(objects)
      .flatMap(({ isa, files }) => (isa === phase ? files! : []))
      .map(id => pathOf(objects[id].fileRef!));

  assertSameMembers(pathsIn('PBXSourcesBuildPhase'), filesIn(IOS, /\.(swift|mm?)$/), 'Sources');
  const resources = [...filesIn(IOS, /\.(storyboard|xcassets|xcprivacy)$/), ...fontFiles];
  assertSameMembers(
    pathsIn('PBXResourcesBuildPhase'),
    [...resources.filter(existsSync), 'build/stage'],
    'Resources',
  );
  assertHolds(PROJECT, 'scripts/buildStage.ts');

  const setting = (name: string): string[] =>
    Object.values(objects).flatMap(
      ({ buildSettings }) => (buildSettings?.[name] ?? []) as string[],
    );
  assertSameMembers(setting('PRODUCT_BUNDLE_IDENTIFIER'), [APP_ID], 'The bundle identifier');
  assertSameMembers(setting('MARKETING_VERSION'), [version], 'The iOS version');
}

function checkPlists(): void {
  const info = parsePlist(read(`${IOS}/Info.plist`)) as PlistObject;
  assert.match(String(info.NSCameraUsageDescription), /never a picture/);
  assertSameMembers(
    info.UIAppFonts as string[],
    [...fontFiles.map(path => basename(path)), 'MaterialDesignIcons.ttf'],
    'UIAppFonts',
  );
  // Without "arkit", so that a phone that cannot track can still replay.
  assert.deepEqual(info.UIRequiredDeviceCapabilities, ['arm64']);
  assert(!info.UIFileSharingEnabled, 'File sharing would expose the database');
  assert.match(JSON.stringify(info.UIApplicationSceneManifest), /\.SceneDelegate"/);
  assertHolds(`${IOS}/SceneDelegate.swift`, 'func sceneWillResignActive');

  const privacy = parsePlist(read(`${IOS}/PrivacyInfo.xcprivacy`)) as PlistObject;
  assert.deepEqual([privacy.NSPrivacyTracking, privacy.NSPrivacyCollectedDataTypes], [false, []]);
}

export function checkIosProject(): string {
  checkProject();
  checkPlists();
  readXml(`${IOS}/LaunchScreen.storyboard`);
  for (const contents of filesIn(IOS, /Contents\.json$/)) {
    for (const name of captures(read(contents), /"filename" ?: "(.*?)"/g)) {
      assert(existsSync(join(dirname(contents), name)), `${contents} names a missing ${name}`);
    }
  }
  return 'every source and resource is in the Xcode project; the plists are in order';
}
