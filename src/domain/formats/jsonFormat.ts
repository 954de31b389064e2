export const JSON_FORMAT = 'mimetry-recording';
/** Raised only when an older app would misread the file; added keys do not count. */
export const JSON_VERSION = 1;

/** What our JSON says of the recording that it came from. */
export interface TakeLabels {
  subjectCode?: string;
  taskLabel?: string | null;
  startedAt?: number;
  sidesChecked?: boolean;
}
