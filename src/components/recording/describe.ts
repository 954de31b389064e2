import type { Recording, RecordingWithSubject } from '../../types/model/recording';
import { formatDateTime } from '../../utils/format';

export const recordingTitle = ({ taskLabel }: Pick<Recording, 'taskLabel'>): string =>
  taskLabel ?? 'No task';

export const recordingSubtitle = ({ subjectCode, startedAt }: RecordingWithSubject): string =>
  `${subjectCode} · ${formatDateTime(startedAt)}`;
