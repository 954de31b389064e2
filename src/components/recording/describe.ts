import { STEP_NAMES } from '../../domain/assessment/protocol';
import { siteForTask, type Site } from '../../domain/measures/sites';
import type { Recording, RecordingWithSubject } from '../../types/model/recording';
import { formatDateTime } from '../../utils/format';
import { afterCode, shortCode } from '../../utils/shortCode';

export const recordingTitle = ({ taskLabel }: Pick<Recording, 'taskLabel'>): string =>
  taskLabel ?? 'No task';

export const recordingSubtitle = ({ subjectCode, startedAt }: RecordingWithSubject): string =>
  afterCode(subjectCode, formatDateTime(startedAt));

/** For where a long code would crowd out the date. */
export const briefSubtitle = (recording: RecordingWithSubject): string =>
  recordingSubtitle({ ...recording, subjectCode: shortCode(recording.subjectCode) });

/** What its charts show first. An assessment's step stays that step, however it is renamed. */
export const firstSite = ({ step, taskLabel }: Recording): Site =>
  siteForTask(step ? STEP_NAMES[step] : taskLabel);
