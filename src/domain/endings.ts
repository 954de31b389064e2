import type { RecordingStatus } from '../types/model/recording';

const CUT_SHORT = 'Recovered after Mimetry closed during the recording.';

/** Why a recording ended, where nobody stopped it. */
export const ENDINGS: Partial<Record<RecordingStatus, string>> = {
  limit: 'Stopped at the 10-minute limit.',
  capturing: CUT_SHORT,
  recovered: CUT_SHORT,
  backgrounded: 'Stopped when Mimetry left the screen.',
  interrupted: 'Stopped when the camera was interrupted.',
  permission: 'Stopped when camera access was withdrawn.',
  silent: 'Stopped when the camera gave no more frames.',
};
