import type { SubjectDetails } from '../../src/domain/subject';
import type { BySide } from '../../src/domain/locations';
import { SOLVER_LIMITS } from '../../src/domain/solver/solver';
import type { TrackerProfile } from '../../src/domain/take';
import type { EventKind } from '../../src/types/model/event';
import type { SideTraits, Traits } from './scriptedPerson';

export interface SampleVisit extends Traits {
  daysAgo: number;
  /** Each graded side's form, as `scoresOf` reads it. The scores are invented to suit the face. */
  graded?: Partial<BySide<string>>;
  note?: string;
  tracker?: TrackerProfile;
  sidesChecked?: null;
}

export interface SampleCase extends SubjectDetails {
  visits: SampleVisit[];
  events: { daysAgo: number; kind: EventKind; note?: string }[];
}

function side(
  [forehead, eyeClosure, smile, snarl, pucker]: number[],
  more: SideTraits = {},
): SideTraits {
  return { strength: { forehead, eyeClosure, smile, snarl, pucker }, ...more };
}

const DROOPING = { eyeBlink: 0, eyeWide: 0.16, mouthSmile: 0, mouthFrown: 0.22 };
const TIGHT = { eyeBlink: 0.16, eyeSquint: 0.14, mouthSmile: 0.12 };

const flaccid: SampleCase = {
  code: 'S-001',
  affectedSide: 'right',
  conditionNote: 'Sample: a flaccid palsy that recovers',
  events: [
    { daysAgo: 90, kind: 'onset' },
    { daysAgo: 49, kind: 'therapy', note: 'Home practice begun' },
  ],
  visits: [
    {
      daysAgo: 85,
      right: side([0.08, 0.4, 0.1, 0.08, 0.2], { lagMs: 150, rest: DROOPING }),
      graded: { right: 'wide absent drooped 13212 00000' },
    },
    {
      daysAgo: 57,
      right: side([0.3, 0.62, 0.3, 0.28, 0.42], { lagMs: 120, rest: DROOPING }),
      graded: { right: 'wide lessPronounced drooped 23323 00000' },
      dropouts: true,
    },
    {
      daysAgo: 29,
      right: side([0.55, 0.8, 0.48, 0.5, 0.6], { lagMs: 80, rest: { mouthFrown: 0.1 } }),
      graded: { right: 'normal lessPronounced drooped 34334 00100' },
    },
    {
      daysAgo: 1,
      right: side([0.73, 0.94, 0.68, 0.72, 0.78], { lagMs: 45, synkinesis: 0.04 }),
      graded: { right: 'normal lessPronounced normal 45444 00101' },
      note: 'The eye no longer waters. Review in eight weeks.',
    },
  ],
};

const synkinetic: SampleCase = {
  code: 'S-002',
  affectedSide: 'left',
  conditionNote: 'Sample: synkinesis, eased for a while by an injection',
  events: [
    { daysAgo: 540, kind: 'onset' },
    { daysAgo: 100, kind: 'injection', note: 'Round the left eye' },
  ],
  visits: [
    {
      daysAgo: 114,
      left: side([0.45, 0.85, 0.58, 0.6, 0.62], { lagMs: 50, synkinesis: 0.38, rest: TIGHT }),
      graded: { left: 'narrow morePronounced pulled 24333 12213' },
    },
    {
      daysAgo: 79,
      left: side([0.47, 0.88, 0.7, 0.66, 0.72], { lagMs: 40, synkinesis: 0.1 }),
      graded: { left: 'normal morePronounced normal 34434 11101' },
    },
    {
      daysAgo: 2,
      left: side([0.48, 0.86, 0.65, 0.64, 0.68], { lagMs: 40, synkinesis: 0.26, rest: TIGHT }),
      graded: { left: 'narrow morePronounced normal 34433 11212' },
      note: 'The eye narrows again when eating.',
    },
  ],
};

const bilateral: SampleCase = {
  code: 'S-003',
  affectedSide: 'both',
  conditionNote: 'Sample: two weak sides, whose ratio hides the weakness',
  events: [{ daysAgo: 52, kind: 'onset' }],
  visits: [
    {
      daysAgo: 45,
      left: { strength: 0.3 },
      right: { strength: 0.28 },
      graded: {
        left: 'wide lessPronounced drooped 22222 00000',
        right: 'wide absent drooped 22222 00000',
      },
    },
    { daysAgo: 24, left: { strength: 0.48 }, right: { strength: 0.42 } },
    {
      daysAgo: 3,
      left: { strength: 0.7 },
      right: { strength: 0.6 },
      graded: {
        left: 'normal normal normal 44443 00000',
        right: 'normal lessPronounced normal 34333 00000',
      },
    },
  ],
};

const control: SampleCase = {
  code: 'S-004',
  affectedSide: 'unknown',
  conditionNote: 'Sample: a healthy control',
  events: [],
  visits: [
    { daysAgo: 60, left: { strength: 0.96 }, graded: { left: 'normal normal normal 55555 00000' } },
    { daysAgo: 32, right: { strength: 0.97 } },
    { daysAgo: 4, left: { strength: 0.98 }, graded: { left: 'normal normal normal 55555 00000' } },
  ],
};

export const SAMPLE_CASES = { flaccid, synkinetic, bilateral, control };

const LANDMARKS = { id: 'sample-landmarks', name: 'Sample landmarks', ...SOLVER_LIMITS };

/** The later visits have the solver's unmeasured and coupled locations. The code is the longest allowed. */
export const TWO_TRACKERS: SampleCase = {
  code: 'S-005_FACIALNERVECLINIC_COHORT_B_0000042',
  affectedSide: 'left',
  conditionNote: 'Sample: followed up on another kind of phone',
  events: [{ daysAgo: 70, kind: 'surgery' }],
  visits: [
    { daysAgo: 60, left: { strength: 0.3 }, graded: { left: 'wide absent drooped 23222 00000' } },
    { daysAgo: 30, left: { strength: 0.5 }, tracker: LANDMARKS, sidesChecked: null },
    {
      daysAgo: 5,
      left: side([0.7, 0.9, 0.7, 0.97, 0.7], { synkinesis: 0.2 }),
      tracker: LANDMARKS,
      sidesChecked: null,
    },
  ],
};
