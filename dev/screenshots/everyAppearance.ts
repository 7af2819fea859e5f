import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '../browser/fixtures';

const APPEARANCES = [
  { language: 'id', theme: 'light' },
  { language: 'id', theme: 'dark' },
  { language: 'en', theme: 'light' },
  { language: 'en', theme: 'dark' },
  { language: 'id', theme: 'light', textScale: 1.3 },
];

/** A browser has no setting for large text, so the preview's font sizes are raised instead. */
function enlargeText(scale) {
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    for (const property of ['fontSize', 'lineHeight']) {
      // A stepper's 42 px value is left alone, since only a phone's font scale makes its box taller.
      if (style?.[property].endsWith('px') && style[property] !== '42px') {
        style[property] = `calc(${style[property]} * ${scale})`;
      }
    }
  }
}

/** Plays a scene in each language and theme. `shoot` saves what a phone shows. */
export function inEveryAppearance(scene, play) {
  for (const { textScale, ...preferences } of APPEARANCES) {
    const appearance = [preferences.language, textScale ? 'large' : preferences.theme].join('-');

    test(`${scene}, ${appearance}`, async ({ clinic }) => {
      let count = 10;
      function fileFor(name) {
        count += 1;
        return path.join(__dirname, 'taken', appearance, `${scene}-${count}-${name}`);
      }
      await play({
        clinic,
        open: (member) => clinic.phoneOf(member, preferences),
        keep: (name, file) => writeFile(fileFor(name), file),
        async shoot({ page }, name) {
          await page.waitForTimeout(400);
          await expect(page.getByRole('progressbar')).toHaveCount(0);
          if (textScale) {
            await page.evaluate(enlargeText, textScale);
          }
          await page.screenshot({ path: fileFor(`${name}.png`) });
        },
      });
    });
  }
}
