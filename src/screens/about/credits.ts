interface Credit {
  what: string;
  who: string;
  licence: string;
}

export const CREDITS: readonly Credit[] = [
  { what: 'Avatars', who: 'MakeHuman Team', licence: 'CC0 1.0' },
  { what: 'Backgrounds', who: 'Poly Haven', licence: 'CC0 1.0' },
  {
    what: 'Inter typeface',
    who: 'The Inter Project Authors',
    licence: 'SIL Open Font License 1.1',
  },
  { what: 'Material Design Icons', who: 'Pictogrammers', licence: 'Apache License 2.0' },
  { what: 'MediaPipe face landmarks', who: 'The MediaPipe Authors', licence: 'Apache License 2.0' },
  {
    what: 'three.js and React Three Fiber',
    who: 'three.js authors; Poimandres',
    licence: 'MIT License',
  },
  {
    what: 'React and React Native',
    who: 'Meta Platforms, Inc. and affiliates',
    licence: 'MIT License',
  },
];
