/** Uses of what browsers and Node have, and Hermes with React Native does not. */
const LACKING =
  /\bnew (TextDecoder|Worker|(?:Readable|Writable|Transform|Compression)Stream)\(|\b(structuredClone|AbortSignal\.(?:timeout|any))\(|\b(Buffer|WebAssembly|localStorage)\.\w+\(|\b(crypto)\.(?:getRandomValues|randomUUID|subtle)|\.(toSorted|throwIfAborted)\(|\b(Intl\.(?:ListFormat|PluralRules|RelativeTimeFormat|Segmenter))\b/g;

/** Each was read: it is behind a check, in a part that the app never calls, or supplied first. */
const HARMLESS: Record<string, string[]> = {
  'react-native': ['structuredClone'],
  'react-hook-form': ['crypto'],
  fflate: ['Worker', 'TextDecoder'],
  '@cantoo/pdf-lib': ['TextDecoder', 'crypto'],
  '@cantoo/fontkit': ['TextDecoder', 'structuredClone', 'Buffer'],
  '@exodus/bytes': ['TextDecoder', 'TransformStream', 'Buffer'],
  restructure: ['TextDecoder'],
};

export function lackingInHermes(path: string, source: string): string[] {
  const owner = path.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? path;
  const code = source.replace(/^\s*(\/\/|\/?\*).*/gm, '');
  return [...code.matchAll(LACKING)]
    .map(match => match.slice(1).find(Boolean)!)
    .filter(name => !HARMLESS[owner]?.includes(name))
    .map(name => `${name} in ${owner}`);
}
