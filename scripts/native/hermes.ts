import { captures } from './tools';

/** Uses of what browsers and Node have, and Hermes with React Native does not. */
const LACKING = [
  /\bnew (TextDecoder|Worker|(?:Readable|Writable|Transform|Compression)Stream)\(/g,
  /\b(structuredClone|AbortSignal\.timeout|AbortSignal\.any)\(/g,
  /\b(Buffer|WebAssembly|localStorage)\.\w+\(/g,
  /\b(crypto)\.(?:getRandomValues|randomUUID|subtle)/g,
  /\.(toSorted|throwIfAborted)\(/g,
  /\b(Intl\.(?:ListFormat|PluralRules|RelativeTimeFormat|Segmenter))\b/g,
];

/** Each was read: it is the library's own, behind a check, or in a part that the app never calls. */
const HARMLESS: Record<string, string[]> = {
  'react-native': ['structuredClone'],
  '@ungap/structured-clone': ['structuredClone'],
  'react-hook-form': ['crypto'],
  fflate: ['Worker', 'TextDecoder'],
  '@cantoo/pdf-lib': ['crypto'],
  '@cantoo/fontkit': ['Buffer'],
  '@exodus/bytes': ['TextDecoder', 'TransformStream', 'Buffer'],
};

/** These do need what they use, so the report's code must supply it, with `??=`. */
const OF_THE_REPORT = ['@cantoo/pdf-lib', '@cantoo/fontkit', 'restructure'];

export function lackingInHermes(paths: string[], sources: string[]): string[] {
  const report = sources.filter((_, at) => paths[at].startsWith('src/services/report/'));
  const supplied = captures(report.join(), /\.(\w+) \?\?=/g);
  const uses = paths.flatMap((path, at) => {
    const owner = path.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? path;
    const code = sources[at].replace(/^\s*(\/\/|\/?\*).*/gm, '');
    return LACKING.flatMap(pattern => captures(code, pattern))
      .filter(name => !HARMLESS[owner]?.includes(name))
      .filter(name => !(OF_THE_REPORT.includes(owner) && supplied.includes(name)))
      .map(name => `${name} in ${owner}`);
  });
  return [...new Set(uses)];
}
