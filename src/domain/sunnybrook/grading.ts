import { isSameDay } from 'date-fns/isSameDay';
import { z } from 'zod';
import type { Grading } from '../../types/model/grading';
import type { AffectedSide } from '../../types/model/subject';
import { SIDES, type Side } from '../locations';
import { optionalText } from '../text';
import { SECTION_KEYS, type SectionKey } from './form';
import { sunnybrookScores, unscoredCount, type DraftScores } from './scores';

export const gradingForm = sunnybrookScores.extend({
  gradedSide: z.enum(SIDES, 'Choose the side that you are grading'),
  gradedAt: z.number(),
  recordingId: z.string().nullable(),
  assessmentId: z.string().nullable(),
  rater: optionalText(80),
  note: optionalText(4000),
});

export type GradingInput = z.input<typeof gradingForm>;
export type GradingDetails = z.output<typeof gradingForm>;
export type GradingDraft = Omit<GradingInput, keyof DraftScores | 'gradedSide'> &
  DraftScores & { gradedSide?: Side };

interface Source {
  recordingId?: string;
  assessmentId?: string;
  recordedAt?: number;
}

/** No score is preselected. A face recorded on an earlier day is graded as of that day. */
export function blankGrading(
  affectedSide: AffectedSide,
  source: Source,
  now: number,
): GradingDraft {
  const { recordingId = null, assessmentId = null, recordedAt = now } = source;
  return {
    restingScores: {},
    voluntaryScores: {},
    synkinesisScores: {},
    gradedSide: SIDES.find(side => side === affectedSide),
    gradedAt: isSameDay(recordedAt, now) ? now : recordedAt,
    recordingId,
    assessmentId,
    rater: '',
    note: '',
  };
}

export function draftOf(grading: Grading): GradingDraft {
  return { ...grading, rater: grading.rater ?? '', note: grading.note ?? '' };
}

/** The next other section with an item unscored, going round to the first after the last. */
export function nextUnscored(scores: DraftScores, current: SectionKey): SectionKey | undefined {
  const at = SECTION_KEYS.indexOf(current);
  const others = [...SECTION_KEYS.slice(at + 1), ...SECTION_KEYS.slice(0, at)];
  return others.find(section => unscoredCount(scores, section) > 0);
}
