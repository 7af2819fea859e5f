import { darkColors, lightColors, VARIANTS } from './colors';

/** As WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'danger', 'warning', 'info'];
const PAIRS = [
  ...Object.values(VARIANTS),
  ...['background', 'surface'].flatMap((background) =>
    TEXT_COLORS.map((foreground) => ({ background, foreground })),
  ),
];

describe.each(Object.entries({ lightColors, darkColors }))('%s', (_, colors) => {
  it.each(PAIRS)(
    '$foreground on $background has a contrast of 4.5',
    ({ foreground, background }) => {
      expect(contrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );

  it("a field's outline has a contrast of 3", () => {
    expect(contrast(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
