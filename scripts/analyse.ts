import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { readOptions } from '../src/domain/formats/read/options';
import { ReadError, type Question } from '../src/domain/formats/read/reading';
import { checkFileSize, readTake } from '../src/domain/formats/readTake';
import { analysisJson } from '../src/domain/formats/write/recordingJson';

const FLAGS: Record<Question, string> = {
  timeUnit: '--time-unit s|ms|us|ns',
  rateHz: '--rate HZ',
  liveLinkHeader: '--live-link-header newer|older',
};
const USAGE = `Usage: npm run -s analyse -- FILE [${Object.values(FLAGS).join('] [')}] [--swap-sides]`;

function analyse(): string {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'time-unit': { type: 'string' },
      rate: { type: 'string' },
      'live-link-header': { type: 'string' },
      'swap-sides': { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) {
    return USAGE;
  }
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const options = readOptions.parse({
    timeUnit: values['time-unit'],
    rateHz: values.rate,
    liveLinkHeader: values['live-link-header'],
    swapSides: values['swap-sides'],
  });
  const [name] = positionals;
  // npm runs scripts from the project's root, wherever the user stands.
  const path = resolve(process.env.INIT_CWD ?? '', name);
  checkFileSize(statSync(path).size, name);
  const { take, labels, remarks } = readTake(readFileSync(path), name, options);
  remarks.forEach(remark => console.error(`${name}: ${remark}`));
  return analysisJson(take, labels);
}

try {
  console.log(analyse());
} catch (error) {
  const { message } = error instanceof z.ZodError ? error.issues[0] : (error as Error);
  const question = error instanceof ReadError && error.question;
  const orRate = question === 'timeUnit' ? ` or ${FLAGS.rateHz}` : '';
  console.error(question ? `${message} Pass ${FLAGS[question]}${orRate}.` : message);
  process.exitCode = 1;
}
