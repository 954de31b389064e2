export const NON_AFFILIATION =
  'The Sunnybrook Facial Grading System (Ross, Fradet and Nedzelski, 1996) is used unmodified. ' +
  'Mimetry is not affiliated with or endorsed by Sunnybrook Health Sciences Centre.';

export const DISCLAIMER =
  'Mimetry measures facial movement and does not diagnose. Its figures come from a phone’s face ' +
  'tracker, have not been clinically validated, and do not replace a clinician’s examination.';
