/** Plain data, read by the app, the stage and scripts/bake. docs/assets.md describes the files. */

export interface Avatar {
  id: string;
  label: string;
  /** The mean colour of the face's texture, which a skin tint is divided by. */
  skinColour: string;
  eyeColour: string;
}

export const AVATARS = [
  { id: 'chestnut', label: 'Young woman, brown hair', skinColour: '#d9a68c', eyeColour: '#66794f' },
  { id: 'cropped', label: 'Young man, cropped hair', skinColour: '#87573e', eyeColour: '#573620' },
  {
    id: 'jet',
    label: 'Middle-aged woman, black hair',
    skinColour: '#d9ab88',
    eyeColour: '#573620',
  },
  { id: 'silver', label: 'Older man, silver hair', skinColour: '#d3a088', eyeColour: '#5c7f9e' },
  { id: 'pewter', label: 'Older woman, grey hair', skinColour: '#9a6647', eyeColour: '#573620' },
  {
    id: 'charcoal',
    label: 'Middle-aged man, dark hair',
    skinColour: '#c4936e',
    eyeColour: '#573620',
  },
] as const satisfies readonly Avatar[];

/** Colours that make the face belong in a background. All are pale, so dark skin stays lit. */
interface BackgroundLight {
  key: string;
  sky: string;
  ground: string;
}

export interface Background {
  id: string;
  label: string;
  /** False where the background is only its colour. */
  hasImage: boolean;
  /** The plain colour, or the picture's mean colour to show while it loads. */
  colour: string;
  light: BackgroundLight;
}

export const BACKGROUNDS = [
  {
    id: 'plain',
    label: 'Plain',
    hasImage: false,
    colour: '#2b3442',
    light: { key: '#fff6ec', sky: '#eef2fa', ground: '#a39a96' },
  },
  {
    id: 'dawn',
    label: 'Dawn',
    hasImage: true,
    colour: '#9688a3',
    light: { key: '#fff0e6', sky: '#ebe6fa', ground: '#ab9496' },
  },
  {
    id: 'park',
    label: 'Park',
    hasImage: true,
    colour: '#728476',
    light: { key: '#fff8ea', sky: '#eaf2fc', ground: '#a0a288' },
  },
  {
    id: 'sunrise',
    label: 'Sunrise',
    hasImage: true,
    colour: '#7d8379',
    light: { key: '#fff0dc', sky: '#e6f0fc', ground: '#aa9f88' },
  },
  {
    id: 'venice',
    label: 'Lagoon',
    hasImage: true,
    colour: '#7499bd',
    light: { key: '#fff4e8', sky: '#e9eefc', ground: '#9f9aa0' },
  },
] as const satisfies readonly Background[];
