/** `danger` and `warning` mean clinical danger or lateness, and nothing else. */
export const lightColors = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceSecondary: '#F1EDE6',
  border: '#E4DED5',
  borderStrong: '#8A847B',
  text: '#1D2326',
  textSecondary: '#585E61',
  primary: '#0B5D6B',
  primaryLight: '#DCEDEF',
  onPrimary: '#FFFFFF',
  danger: '#B71C1C',
  dangerLight: '#FCE9E7',
  onDanger: '#FFFFFF',
  warning: '#8A4B00',
  warningLight: '#FDEFD6',
  /** A problem that is not clinical: an invalid value, a conflict, a wrong clock. */
  info: '#5B3A9E',
  infoLight: '#EFE9FA',
  inverse: '#1D2326',
  onInverse: '#FAF7F2',
  backdrop: 'rgba(16, 19, 21, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#101315',
  surface: '#1A1F22',
  surfaceSecondary: '#262C30',
  border: '#30373B',
  borderStrong: '#778085',
  text: '#EEF1F2',
  textSecondary: '#AAB3B7',
  primary: '#6CC5D1',
  primaryLight: '#15373D',
  onPrimary: '#06252B',
  danger: '#FF8F87',
  dangerLight: '#421B19',
  onDanger: '#2E0705',
  warning: '#F5BC5E',
  warningLight: '#3B2A0E',
  info: '#C7B2F5',
  infoLight: '#2D2443',
  inverse: '#465156',
  onInverse: '#F4F6F7',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

/** A background colour, and a text colour with enough contrast on it. */
export const VARIANTS = {
  neutral: { background: 'surfaceSecondary', foreground: 'text' },
  soft: { background: 'primaryLight', foreground: 'primary' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  info: { background: 'infoLight', foreground: 'info' },
  warning: { background: 'warningLight', foreground: 'warning' },
  danger: { background: 'dangerLight', foreground: 'danger' },
  urgent: { background: 'danger', foreground: 'onDanger' },
  inverse: { background: 'inverse', foreground: 'onInverse' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Variant = keyof typeof VARIANTS;
