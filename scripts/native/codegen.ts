import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { codegenConfig } from '../../package.json';
import { LOCATIONS } from '../../src/domain/locations';
import {
  IOS,
  KOTLIN,
  OUT,
  assertHolds,
  assertSameMembers,
  captures,
  filesIn,
  read,
  run,
} from './tools';

const GENERATED = `${OUT}/codegen`;
const SCHEMA = `${OUT}/schema.json`;
const { name: library, jsSrcsDir, android, ios } = codegenConfig;

interface Schema {
  modules: Record<string, { aliasMap: Record<string, { properties: { name: string }[] }> }>;
}

function fileNamed(folder: string, name: string): string {
  const [path] = filesIn(folder, new RegExp(`(^|/)${name}$`));
  assert(path, `${folder} has no ${name}`);
  return path;
}

/** The same two steps that React Native's Gradle plugin takes. */
function generate(platform: 'ios' | 'android'): string {
  const folder = `${GENERATED}/${platform}`;
  rmSync(folder, { recursive: true, force: true });
  const combine = 'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
  run('node', combine, '--platform', platform, SCHEMA, jsSrcsDir);
  const options = `-p ${platform} -s ${SCHEMA} -o ${folder} -n ${library} -j ${android.javaPackageName}`;
  run('node', 'node_modules/react-native/scripts/generate-specs-cli.js', ...options.split(' '));
  return folder;
}

function fieldsOf(event: string): string[] {
  const { modules }: Schema = JSON.parse(read(SCHEMA));
  return modules.NativeFaceTracker.aliasMap[event].properties.map(({ name }) => name);
}

const signatures = (objectiveC: string): string[] =>
  captures(objectiveC, /^(- \([^;{]+)/gm).map(text => text.replace(/\s+/g, ' ').trim());

function checkIos(): void {
  const generated = generate('ios');
  const header = read(fileNamed(generated, `${library}.h`));
  assertSameMembers(
    Object.keys(ios.modulesProvider),
    captures(header, /@protocol (\w+)Spec/g),
    'modulesProvider',
  );
  for (const [module, className] of Object.entries(ios.modulesProvider)) {
    const path = fileNamed(IOS, `${className}.mm`);
    const [protocol] = captures(header, new RegExp(`@protocol ${module}Spec(.*?)@end`, 'gs'));
    const missing = signatures(protocol).filter(each => !signatures(read(path)).includes(each));
    assert(missing.length === 0, `${path} lacks ${missing.join(' and ')}`);
    for (const text of [
      `@implementation ${className}`,
      `<${module}Spec>`,
      `@"${module}"`,
      `::${module}SpecJSI>`,
    ]) {
      assertHolds(path, text);
    }
  }
  const emitters = /(emitOn\w+):/g;
  assertSameMembers(
    captures(read(fileNamed(IOS, 'RCTNativeFaceTracker.mm')), emitters),
    captures(header, emitters).filter(name => name !== 'emitOnLandmarks'),
    'iOS events',
  );

  for (const [component, className] of Object.entries(ios.componentProvider)) {
    const path = fileNamed(IOS, `${className}.mm`);
    assertHolds(path, `@implementation ${className}`);
    assertHolds(path, `::${component}ComponentDescriptor>`);
    assertHolds(fileNamed(generated, 'ComponentDescriptors.h'), `${component}ComponentDescriptor`);
    assertSameMembers(
      captures(read(path), /\(\*props\)\.(\w+)/g),
      captures(read(fileNamed(generated, 'Props.h')), /^ +\w+ (\w+)\{.*\};/gm),
      'iOS props',
    );
  }

  const reading = read(fileNamed(IOS, 'FaceReading.swift'));
  assertSameMembers(captures(reading, /"(\w+)":/g), fieldsOf('ArkitEvent'), 'ArkitEvent');
  const [shapes] = captures(reading, /BlendShapeLocation\] = \[(.*?)\]/gs);
  assert.deepEqual(
    captures(shapes, /\.(\w+)/g),
    LOCATIONS.map(({ key }) => key),
    'FaceReading.swift must list the shapes in the order of the locations',
  );
}

function checkAndroid(): void {
  const generated = generate('android');
  const spec = read(fileNamed(generated, 'NativeFaceTrackerSpec.java'));
  const module = fileNamed(KOTLIN, 'FaceTrackerModule.kt');
  assertHolds(module, `import ${captures(spec, /^package (.*);/gm)}.NativeFaceTrackerSpec`);
  assertSameMembers(
    captures(read(module), /override fun (\w+\(.*Promise\))/g),
    captures(spec, /abstract void (.*);/g).map(method => method.replace(/(\w+) (\w+)/g, '$2: $1')),
    'Android methods',
  );
  const emitters = /(emitOn\w+)\(/g;
  assertSameMembers(
    captures(read(module), emitters),
    captures(spec, emitters).filter(name => name !== 'emitOnArkitFrame'),
    'Android events',
  );
  assertSameMembers(
    captures(read(fileNamed(KOTLIN, 'LandmarkReader.kt')), /event\.put\w+\("(\w+)"/g),
    fieldsOf('LandmarkEvent'),
    'LandmarkEvent',
  );

  const manager = fileNamed(KOTLIN, 'FaceCameraViewManager.kt');
  assertHolds(manager, '= "FaceCameraView"');
  assertSameMembers(
    captures(read(manager), /override fun (set\w+)/g),
    captures(read(fileNamed(generated, 'FaceCameraViewManagerInterface.java')), /void (set\w+)/g),
    'Android props',
  );
  assertHolds(`${KOTLIN}/MainApplication.kt`, 'add(TrackingPackage())');
}

export function checkCodegen(): string {
  checkIos();
  checkAndroid();
  return 'methods, events, props and the order of the 52 shapes agree with the specs';
}
