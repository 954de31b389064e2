export interface Licence {
  title: string;
  paragraphs: string[];
}

export interface Notice<Terms = Licence> {
  /** Whose it is, a paragraph each. */
  copyright: string[];
  licence: Terms;
}

/** A package, native library or asset. Its own notice comes before those of code inside it. */
export interface Part<Terms = Licence> {
  name: string;
  notices: Notice<Terms>[];
}

/** What `npm run licences` writes. A notice gives its licence's place in the list. */
export interface LicenceFile {
  licences: Licence[];
  parts: Part<number>[];
}

export async function loadLicences(): Promise<LicenceFile> {
  return (await import('../../assets/licences.json')).default;
}
