/** Writes the notices of all the open-source code in the phone apps, for the About screen. */
import { writeFileSync } from 'node:fs';
import type { Licence, LicenceFile, Part } from '../../src/screens/about/licences';
import { noticeInFile, packageIn, statedNotice } from './notices';
import { shippedPackages } from './shipped';
import { OUTSIDE_NPM } from './stated';

const FILE = 'src/assets/licences.json';

/** Texts that differ only in case, spacing or punctuation are one. */
const wordsOf = ({ paragraphs }: Licence): string =>
  paragraphs.join('').replace(/\W/g, '').toLowerCase();

/** Each text once, each name once, and a part's copyright lines gathered under their licence. */
function gathered(found: Part[]): LicenceFile {
  const licences = new Map<string, Licence>();
  const parts = new Map<string, Map<number, string[]>>();
  for (const { name, notices } of found) {
    const lines = parts.get(name) ?? new Map<number, string[]>();
    parts.set(name, lines);
    for (const { copyright, licence } of notices) {
      const words = wordsOf(licence);
      licences.set(words, licences.get(words) ?? licence);
      const at = [...licences.keys()].indexOf(words);
      lines.set(at, [...new Set([...(lines.get(at) ?? []), ...copyright])]);
    }
  }
  return {
    licences: [...licences.values()],
    parts: Array.from(parts, ([name, lines]) => ({
      name,
      notices: Array.from(lines, ([licence, copyright]) => ({ licence, copyright })),
    })),
  };
}

const { licences, parts } = gathered([
  { name: 'Inter typeface', notices: [noticeInFile('src/assets/fonts/OFL.txt')] },
  ...Object.entries(OUTSIDE_NPM).map(([name, stated]) => ({
    name,
    notices: [statedNotice(stated)],
  })),
  ...shippedPackages()
    .map(packageIn)
    .sort((a, b) => a.name.localeCompare(b.name, 'en')),
]);
// A line for each keeps the file small and its diffs readable.
const listOf = (items: object[]): string =>
  `[\n${items.map(item => JSON.stringify(item)).join(',\n')}\n]`;
writeFileSync(FILE, `{"parts":${listOf(parts)},"licences":${listOf(licences)}}\n`);
console.log(`${FILE}: ${parts.length} parts, ${licences.length} licence texts`);
