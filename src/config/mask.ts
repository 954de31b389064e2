import { AVATARS, BACKGROUNDS, type Avatar, type Background } from './avatars';

// Saved settings may name an asset that this version lacks.
export const avatarOf = (id: string): Avatar => AVATARS.find(one => one.id === id) ?? AVATARS[0];

export const backgroundOf = (id: string): Background =>
  BACKGROUNDS.find(one => one.id === id) ?? BACKGROUNDS[0];

export const SKIN_TINTS = [
  { value: '#ecc6b0', label: 'Fair' },
  { value: '#dcae8e', label: 'Light' },
  { value: '#bd8c64', label: 'Medium' },
  { value: '#94623f', label: 'Dark' },
  { value: '#66422e', label: 'Deep' },
] as const;

export const EYE_COLOURS = [
  { value: '#6e4526', label: 'Brown' },
  { value: '#94722f', label: 'Hazel' },
  { value: '#4f8457', label: 'Green' },
  { value: '#4f80b8', label: 'Blue' },
  { value: '#879199', label: 'Grey' },
] as const;

/** Highlights and heat keep away from the blue and orange that mean left and right. */
export const maskColours = {
  wire: '#7ad3de',
  wireFill: '#141c28',
  highlight: '#00b8b8',
  /** From the least movement to the most. */
  heat: ['#7a3cf0', '#ff3d8b', '#fff056'],
} as const;
