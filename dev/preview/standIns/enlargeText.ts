import { Dimensions } from 'react-native';

/** A browser has no setting for large text, so this reports one and raises the font sizes as a phone would. */
export function enlargeText(scale: number): void {
  Dimensions.get('window').fontScale = scale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = scale;
  });

  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
    for (const property of ['fontSize', 'lineHeight'] as const) {
      if (style[property].endsWith('px')) {
        style[property] = `calc(${style[property]} * ${scale})`;
      }
    }
  }
}
