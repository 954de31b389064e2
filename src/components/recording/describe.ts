import type { Recording, RecordingWithSubject } from '../../types/model/recording';
import { formatDateTime } from '../../utils/format';
import { shortCode } from '../../utils/shortCode';

export const recordingTitle = ({ taskLabel }: Pick<Recording, 'taskLabel'>): string =>
  taskLabel ?? 'No task';

export const recordingSubtitle = ({ subjectCode, startedAt }: RecordingWithSubject): string =>
  `${subjectCode} · ${formatDateTime(startedAt)}`;

/** For where a long code would crowd out the date. */
export const briefSubtitle = (recording: RecordingWithSubject): string =>
  recordingSubtitle({ ...recording, subjectCode: shortCode(recording.subjectCode) });
