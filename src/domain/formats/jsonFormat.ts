export const JSON_FORMAT = 'mimetry-recording';
/** Raised only when an older app would misread the file; added keys do not count. */
export const JSON_VERSION = 1;
