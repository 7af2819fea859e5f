export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 };

export const radius = { control: 12, card: 16, sheet: 20, pill: 999 };

export const size = {
  touch: 48,
  stepper: 64,
  widestColumn: 640,
  /** The shorter side of the smallest phone and the smallest tablet. */
  phone: 360,
  tablet: 600,
};
