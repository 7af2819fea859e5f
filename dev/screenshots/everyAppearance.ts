import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '../browser/fixtures';

const APPEARANCES = [
  { language: 'id', theme: 'light' },
  { language: 'id', theme: 'dark' },
  { language: 'en', theme: 'light' },
  { language: 'en', theme: 'dark' },
  { language: 'id', theme: 'light', textScale: 1.4 },
];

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
        async open(member) {
          const phone = await clinic.phoneOf(member, preferences);
          if (textScale) {
            await phone.setTextScale(textScale);
          }
          return phone;
        },
        keep: (name, file) => writeFile(fileFor(name), file),
        async shoot({ page }, name) {
          await page.waitForTimeout(400);
          await expect(page.getByRole('progressbar')).toHaveCount(0);
          await page.screenshot({ path: fileFor(`${name}.png`) });
        },
      });
    });
  }
}
