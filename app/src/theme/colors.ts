/** Danger and caution mean clinical danger or lateness, and nothing else. */
export const lightColors = {
  page: '#FAF7F2',
  card: '#FFFFFF',
  sunken: '#F1EDE6',
  hairline: '#E4DED5',
  outline: '#8A847B',
  text: '#1D2326',
  textSoft: '#585E61',
  action: '#0B5D6B',
  actionSoft: '#DCEDEF',
  onAction: '#FFFFFF',
  danger: '#B71C1C',
  dangerSoft: '#FCE9E7',
  onDanger: '#FFFFFF',
  caution: '#8A4B00',
  cautionSoft: '#FDEFD6',
  /** Something that she must put right: a refused value, a conflict, a wrong clock. */
  notice: '#5B3A9E',
  noticeSoft: '#EFE9FA',
  inverse: '#1D2326',
  onInverse: '#FAF7F2',
  scrim: 'rgba(16, 19, 21, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#101315',
  card: '#1A1F22',
  sunken: '#262C30',
  hairline: '#30373B',
  outline: '#778085',
  text: '#EEF1F2',
  textSoft: '#AAB3B7',
  action: '#6CC5D1',
  actionSoft: '#15373D',
  onAction: '#06252B',
  danger: '#FF8F87',
  dangerSoft: '#421B19',
  onDanger: '#2E0705',
  caution: '#F5BC5E',
  cautionSoft: '#3B2A0E',
  notice: '#C7B2F5',
  noticeSoft: '#2D2443',
  inverse: '#465156',
  onInverse: '#F4F6F7',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** A ground and the ink that reads on it. */
export const TONES = {
  neutral: { ground: 'sunken', ink: 'text' },
  calm: { ground: 'actionSoft', ink: 'action' },
  action: { ground: 'action', ink: 'onAction' },
  notice: { ground: 'noticeSoft', ink: 'notice' },
  caution: { ground: 'cautionSoft', ink: 'caution' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
  urgent: { ground: 'danger', ink: 'onDanger' },
  inverse: { ground: 'inverse', ink: 'onInverse' },
} as const satisfies Record<string, { ground: ColorName; ink: ColorName }>;

export type Tone = keyof typeof TONES;
