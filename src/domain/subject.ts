import { z } from 'zod';
import { AFFECTED_SIDES, type AffectedSide } from '../types/model/subject';
import { foldCase, optionalText } from './text';

export const AFFECTED_SIDE_PHRASES: Record<AffectedSide, string> = {
  left: 'Left side affected',
  right: 'Right side affected',
  both: 'Both sides affected',
  unknown: 'Affected side unknown',
};

export const MAX_CODE_LENGTH = 40;

export const subjectCode = z
  .string()
  .trim()
  .min(1, 'Enter a code, such as P-001')
  .max(MAX_CODE_LENGTH, `A code has at most ${MAX_CODE_LENGTH} characters`);

export const subjectForm = z.object({
  code: subjectCode,
  conditionNote: optionalText(2000),
  affectedSide: z.enum(AFFECTED_SIDES),
});

export type SubjectDetails = z.output<typeof subjectForm>;

/** P-2 comes before P-10. */
export function inCodeOrder<Coded extends { code: string }>(subjects: readonly Coded[]): Coded[] {
  return subjects
    .map(subject => ({
      subject,
      key: foldCase(subject.code).replace(/\d+/g, digits => digits.padStart(12, '0')),
    }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ subject }) => subject);
}
