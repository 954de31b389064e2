/** For paper. Those that words are set in stay legible when printed in black and white. */
export const inks = {
  text: '#131313',
  soft: '#555555',
  accent: '#B0164F',
  left: '#14527A',
  right: '#A85A00',
  rule: '#C8C8C8',
  wash: '#F2F2F2',
  paper: '#FFFFFF',
} as const;

export type Ink = keyof typeof inks;

/** A4, in points. */
export const sheet = {
  width: 595,
  height: 842,
  left: 42,
  right: 553,
  top: 40,
  bottom: 808,
} as const;
