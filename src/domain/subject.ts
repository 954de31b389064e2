import { z } from 'zod';
import { AFFECTED_SIDES, type AffectedSide } from '../types/model/subject';
import { optionalText } from './text';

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
