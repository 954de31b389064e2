import type { AVATARS } from '../../src/config/avatars';

/** What makes one avatar differ from the next. Amounts run from 0 to 1. */
export interface Look {
  ancestry: 'african' | 'asian' | 'caucasian';
  sex: 'female' | 'male';
  age: number;
  /** A narrower jaw, a smaller nose and larger eyes. */
  fineness: number;
  cheekFullness: number;
  eyeOpening: number;
  /** The MakeHuman skin that gives the broad changes of tone. */
  skin: string;
  lipColour: string;
  browColour: string;
  hairColour: string;
  hairStyle: 'bun' | 'bob' | 'parted' | 'swept' | 'coils' | 'crop';
  topColour: string;
}

export const LOOKS: Record<(typeof AVATARS)[number]['id'], Look> = {
  chestnut: {
    ancestry: 'caucasian',
    sex: 'female',
    age: 0,
    fineness: 1,
    cheekFullness: 0.1,
    eyeOpening: 0.1,
    skin: 'young_caucasian_female',
    lipColour: '#c47671',
    browColour: '#4a3122',
    hairColour: '#8a5e3e',
    hairStyle: 'bun',
    topColour: '#4f7f7c',
  },
  cropped: {
    ancestry: 'african',
    sex: 'male',
    age: 0,
    fineness: 0.35,
    cheekFullness: 0.2,
    eyeOpening: 0.15,
    skin: 'young_african_male',
    lipColour: '#7d4a40',
    browColour: '#17110e',
    hairColour: '#382e29',
    hairStyle: 'crop',
    topColour: '#c9c2b2',
  },
  jet: {
    ancestry: 'asian',
    sex: 'female',
    age: 0.25,
    fineness: 0.7,
    cheekFullness: 0.1,
    eyeOpening: 0.25,
    skin: 'middleage_asian_female',
    lipColour: '#bd716a',
    browColour: '#2a201c',
    hairColour: '#473d3e',
    hairStyle: 'bob',
    topColour: '#96566a',
  },
  silver: {
    ancestry: 'caucasian',
    sex: 'male',
    age: 0.6,
    fineness: 0.35,
    cheekFullness: 0.3,
    eyeOpening: 0.35,
    skin: 'old_caucasian_male',
    lipColour: '#b97c72',
    browColour: '#6f6861',
    hairColour: '#efece8',
    hairStyle: 'swept',
    topColour: '#4a6288',
  },
  pewter: {
    ancestry: 'african',
    sex: 'female',
    age: 0.55,
    fineness: 1,
    cheekFullness: 0.2,
    eyeOpening: 0.15,
    skin: 'old_african_female',
    lipColour: '#96504b',
    browColour: '#352d2a',
    hairColour: '#d0ccc9',
    hairStyle: 'coils',
    topColour: '#b98d42',
  },
  charcoal: {
    ancestry: 'asian',
    sex: 'male',
    age: 0.3,
    fineness: 0.3,
    cheekFullness: 0,
    eyeOpening: 0.3,
    skin: 'middleage_asian_male',
    lipColour: '#b07463',
    browColour: '#211b18',
    hairColour: '#49413e',
    hairStyle: 'parted',
    topColour: '#667552',
  },
};
