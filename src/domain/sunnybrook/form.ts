import type { Expression } from '../expressions';

// The form's own words, capitals included. docs/sunnybrook.md lists those that are unconfirmed.

export const SECTION_KEYS = ['resting', 'voluntary', 'synkinesis'] as const;
export type SectionKey = (typeof SECTION_KEYS)[number];

interface Section {
  name: string;
  title: string;
  guidance: string;
  weight: number;
  /** Of the weighted total. */
  range: [number, number];
}

export const SECTIONS: Record<SectionKey, Section> = {
  resting: {
    name: 'Resting',
    title: 'Resting Symmetry',
    guidance: 'Compared to normal side',
    weight: 5,
    range: [0, 20],
  },
  voluntary: {
    name: 'Voluntary',
    title: 'Symmetry of Voluntary Movement',
    guidance: 'Degree of muscle excursion compared to normal side',
    weight: 4,
    range: [20, 100],
  },
  synkinesis: {
    name: 'Synkinesis',
    title: 'Synkinesis',
    guidance: 'Degree of involuntary muscle contraction associated with each expression',
    weight: 1,
    range: [0, 15],
  },
};

export const RESTING_ITEMS = ['eye', 'cheek', 'mouth'] as const;
export type RestingItem = (typeof RESTING_ITEMS)[number];

export const RESTING_NAMES: Record<RestingItem, string> = {
  eye: 'Eye',
  cheek: 'Cheek (naso-labial fold)',
  mouth: 'Mouth',
};

export const RESTING_OPTIONS = {
  normal: { label: 'normal', score: 0 },
  narrow: { label: 'narrow', score: 1 },
  wide: { label: 'wide', score: 1 },
  eyelidSurgery: { label: 'eyelid surgery', score: 1 },
  absent: { label: 'absent', score: 2 },
  lessPronounced: { label: 'less pronounced', score: 1 },
  morePronounced: { label: 'more pronounced', score: 1 },
  drooped: { label: 'corner drooped', score: 1 },
  pulled: { label: 'corner pulled up/out', score: 1 },
} as const;
export type RestingOption = keyof typeof RESTING_OPTIONS;

export const RESTING_CHOICES: Record<RestingItem, readonly RestingOption[]> = {
  eye: ['normal', 'narrow', 'wide', 'eyelidSurgery'],
  cheek: ['normal', 'absent', 'lessPronounced', 'morePronounced'],
  mouth: ['normal', 'drooped', 'pulled'],
};

export const STANDARD_EXPRESSIONS: Record<Expression, { name: string; muscles: string }> = {
  forehead: { name: 'Forehead Wrinkle', muscles: 'FRO' },
  eyeClosure: { name: 'Gentle eye closure', muscles: 'OCS' },
  smile: { name: 'Open mouth smile', muscles: 'ZYG/RIS' },
  snarl: { name: 'Snarl', muscles: 'LLA/LLS' },
  pucker: { name: 'Lip Pucker', muscles: 'OOS/OOI' },
};

export type ScaleKey = Exclude<SectionKey, 'resting'>;

interface Grade {
  score: number;
  label: string;
  detail: string;
}

export const SCALES: Record<ScaleKey, readonly Grade[]> = {
  voluntary: [
    { score: 1, label: 'Unable to initiate movement/no movement', detail: 'Gross Asymmetry' },
    { score: 2, label: 'Initiates slight movement', detail: 'Severe Asymmetry' },
    { score: 3, label: 'Initiated movement with mild excursion', detail: 'Moderate Asymmetry' },
    { score: 4, label: 'Movement almost complete', detail: 'Mild Asymmetry' },
    { score: 5, label: 'Movement complete', detail: 'Normal Symmetry' },
  ],
  synkinesis: [
    { score: 0, label: 'None', detail: 'No synkinesis or mass movement' },
    { score: 1, label: 'Mild', detail: 'Slight synkinesis' },
    { score: 2, label: 'Moderate', detail: 'Obvious but not disfiguring synkinesis' },
    {
      score: 3,
      label: 'Severe',
      detail: 'Disfiguring synkinesis/Gross mass movement of several muscles',
    },
  ],
};
