// All that can be known of the phone apps without Apple's or Google's SDK.
// `npm run check:native -- syntax codegen` runs only the checks named.
import { mkdirSync } from 'node:fs';
import { checkAndroidProject } from './androidProject';
import { checkBundle } from './bundles';
import { checkCodegen } from './codegen';
import { checkIosProject } from './iosProject';
import { checkSyntax } from './syntax';
import { OUT } from './tools';

const CHECKS: Record<string, () => string | Promise<string>> = {
  syntax: checkSyntax,
  codegen: checkCodegen,
  'ios-project': checkIosProject,
  'android-project': checkAndroidProject,
  'ios-bundle': () => checkBundle('ios'),
  'android-bundle': () => checkBundle('android'),
};

async function check(names: string[]): Promise<void> {
  mkdirSync(OUT, { recursive: true });
  for (const name of names) {
    try {
      if (!Object.hasOwn(CHECKS, name)) {
        throw new Error(`no such check. Choose from ${Object.keys(CHECKS).join(', ')}.`);
      }
      console.log(`✓ ${name}: ${await CHECKS[name]()}`);
    } catch (error) {
      console.error(`✗ ${name}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}

const asked = process.argv.slice(2);
check(asked.length > 0 ? asked : Object.keys(CHECKS));
