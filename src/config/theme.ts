import type { TextStyle } from 'react-native';

export const palette = {
  screen: '#131313',
  raised: '#1A1A1A',
  card: 'rgba(255,255,255,0.08)',
  border: 'rgba(255,255,255,0.1)',
  quiet: 'rgba(255,255,255,0.12)',
  track: 'rgba(255,255,255,0.2)',
  /** Behind controls that stand on a picture; dark enough for text over a white one. */
  glass: 'rgba(19,19,19,0.78)',
  capsule: 'rgba(30,30,30,0.92)',
  toast: '#2C2C2C',
  scrim: 'rgba(0,0,0,0.7)',
  text: '#FFFFFF',
  secondary: 'rgba(255,255,255,0.68)',
  /** Text on white and on the gradient. */
  ink: '#131313',
  accent: '#FF6B9D',
  success: '#4CAF50',
  warning: '#FF9800',
  error: '#E91E63',
  /** The error colour, lightened to read as text and deepened to carry white text. */
  errorText: '#FF7AA5',
  errorFill: '#C2185B',
  left: '#67B8E3',
  right: '#FFA726',
} as const;

export type Colour = keyof typeof palette;

export const gradients = {
  action: ['#FF6B9D', '#FF6B35'],
  mark: ['#FF6C9F', '#AE55F3'],
  fadeIn: ['rgba(0,0,0,0)', 'rgba(0,0,0,0.8)', 'rgba(0,0,0,0.96)'],
  underTabBar: ['rgba(19,19,19,0)', 'rgba(19,19,19,0.85)', 'rgba(19,19,19,1)'],
  fadeOut: ['rgba(0,0,0,0.7)', 'rgba(0,0,0,0.45)', 'rgba(0,0,0,0)'],
} as const;

/** Left is a solid line and right a dashed one, so that colour is never the only sign. */
export const sideDashes = { left: undefined, right: '5,4' } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radius = {
  field: 12,
  card: 16,
  dialog: 20,
  sheet: 24,
  button: 26,
  pill: 999,
} as const;
export const size = {
  touch: 44,
  chip: 36,
  field: 48,
  button: 52,
  tabBar: 64,
  column: 640,
} as const;
export const motionMs = 240;
export const floatingShadow = '0 8px 24px rgba(0,0,0,0.45)';

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

/** How far text follows the device's text size. Bars have a fixed height, as the system's have. */
export const textGrowth = { full: 2, overFace: 1.5, bar: 1.3 } as const;

export const typeScale = {
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  header: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  figure: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38 },
} as const satisfies Record<string, TextStyle>;
