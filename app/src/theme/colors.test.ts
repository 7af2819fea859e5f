import { darkColors, lightColors, TONES } from './colors';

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

const INKS = ['text', 'textSoft', 'action', 'danger', 'caution', 'notice'];
const PAIRS = [
  ...Object.values(TONES),
  ...['page', 'card'].flatMap((ground) => INKS.map((ink) => ({ ground, ink }))),
];

describe.each(Object.entries({ lightColors, darkColors }))('%s', (_, colors) => {
  it.each(PAIRS)('$ink on $ground has a contrast of 4.5', ({ ink, ground }) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  it("a field's outline has a contrast of 3", () => {
    expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
