import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DOMParser, onWarningStopParsing, type Document } from '@xmldom/xmldom';

export const APP_ID = 'app.mimetry';
export const OUT = 'build/native';
export const IOS = 'ios/Mimetry';
export const ANDROID = 'android/app/src';
export const KOTLIN = `${ANDROID}/main/java/app/mimetry`;

export const read = (path: string): string => readFileSync(path, 'utf8');

export function filesIn(folder: string, pattern: RegExp): string[] {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return names.filter(name => pattern.test(name)).map(name => join(folder, name));
}

export function readXml(path: string): Document {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(read(path), 'text/xml');
}

/** The first group of every match. */
export const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(match => match[1]);

export function assertSameMembers(actual: string[], expected: string[], what: string): void {
  const missing = expected.filter(item => !actual.includes(item));
  const extra = actual.filter(item => !expected.includes(item));
  assert(expected.length > 0, `${what}: found nothing to compare with`);
  assert(missing.length + extra.length === 0, `${what}: missing [${missing}], extra [${extra}]`);
}

export function assertHolds(path: string, text: string): void {
  assert(read(path).includes(text), `${path} should hold: ${text}`);
}

/** Gives all that the command printed. */
export function run(command: string, ...args: string[]): string {
  const result = spawnSync(command, args, { encoding: 'utf8', maxBuffer: 2 ** 28 });
  const printed = `${result.stdout}${result.stderr}`;
  assert(result.status === 0, `${command} ${args.join(' ')} failed\n${result.error ?? printed}`);
  return printed;
}
