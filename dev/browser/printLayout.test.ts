import { MINUTE, series, toIso } from '@lahira/domain';
import { at, caseAdmitted, changed, note } from '@lahira/domain/test/labours';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { claimHtml } from '@documents/claim/claimHtml';
import { frontSheetsOf } from '@documents/partograph/frontSheets';
import { partographHtml } from '@documents/partograph/partographHtml';
import { referralHtml } from '@documents/referral/referralHtml';
import { timedAccountHtml } from '@documents/timedAccount/timedAccountHtml';
import { IOS_ENLARGEMENT, IOS_MARGIN, PAPER_SIZES } from '@services/paperSizes';
import { documentDataOf, INDONESIAN } from '../../app/test/documentDataOf';
import { anyLabours, normalLabours } from '../../app/test/variedLabours';
import { readPdf } from './pdf';

const samplesOf = (labours, numRuns) =>
  fc
    .sample<object[]>(labours, { seed: 1, numRuns })
    .map((entries) => ({ ...documentDataOf(...entries), locale: INDONESIAN }));

/** Chromium stands in for WebKit, with its margins and its enlargement. */
async function printAsOnIos(page, html) {
  await page.goto('about:blank');
  await page.setContent(`${html}<style>@page { size: auto; margin: ${IOS_MARGIN}pt }</style>`);
  const { pages } = await readPdf(await page.pdf({ format: 'A4', scale: IOS_ENLARGEMENT }));
  return pages;
}

/** Runs in the page. It gives each text that is under 7 pt, is cut off or lies on another. */
function findIllegibleTexts() {
  const sizeOf = (element) => parseFloat(getComputedStyle(element).fontSize) * 0.75;
  const small = [...document.querySelectorAll('section *:not(svg *)')].filter(
    (element) => sizeOf(element) < 6.99,
  );
  const onCharts = [...document.querySelectorAll('svg')].flatMap((svg) => {
    const frame = svg.getBoundingClientRect();
    const scale = frame.width / svg.viewBox.baseVal.width;
    const texts = [...svg.querySelectorAll('text')];
    const level = texts.filter((text) => !text.hasAttribute('transform'));
    const boxes = new Map(texts.map((text) => [text, text.getBoundingClientRect()]));
    const overlap = (a, b) =>
      a.left < b.right - 0.5 && b.left < a.right - 0.5 && Math.abs(a.top - b.top) < a.height * 0.6;
    return texts.filter(
      (text) =>
        sizeOf(text) * scale < 7 ||
        text.getBoundingClientRect().right > frame.right ||
        text.getBoundingClientRect().left < frame.left ||
        (level.includes(text) &&
          level.some((other) => other !== text && overlap(boxes.get(text), boxes.get(other)))),
    );
  });
  return [...small, ...onCharts].map((element) => element.textContent);
}

test('a normal labour is two pages on an iPhone', async ({ page }) => {
  for (const data of samplesOf(normalLabours, 12)) {
    expect(await printAsOnIos(page, partographHtml(data, PAPER_SIZES.A4))).toHaveLength(2);
  }
});

test('no text of any labour is under 7 pt, cut off or on top of another', async ({ page }) => {
  for (const data of samplesOf(anyLabours, 20)) {
    await page.goto('about:blank');
    await page.setContent(claimHtml(data, PAPER_SIZES.A4));

    expect(await page.evaluate(findIllegibleTexts)).toEqual([]);
  }
});

test('the back sheet follows the front, however long her name and risks', async ({ page }) => {
  for (const data of samplesOf(anyLabours, 8)) {
    const pages = await printAsOnIos(page, partographHtml(data, PAPER_SIZES.A4));

    expect(pages[frontSheetsOf(data).length]).toContain('CATATAN PERSALINAN');
  }
});

test("a referral's signature is never alone on a page", async ({ page }) => {
  for (const count of series(15, 26, 2)) {
    const notes = series(count).map((number) => note('09:00', `Number ${number}.`));
    await page.goto('about:blank');
    await page.setContent(referralHtml(documentDataOf(...notes), PAPER_SIZES.A4));

    expect(await page.locator('section:has(.signature) .fact').count()).toBeGreaterThan(0);
  }
});

test.describe('a table that runs over several pages', () => {
  const notes = series(170).map((number) =>
    changed(note('08:00', `Number ${number}.`), { notedAt: toIso(at('08:00') + number * MINUTE) }),
  );
  const html = timedAccountHtml(
    { changes: [], writes: [], isPhoneCopy: false },
    documentDataOf(caseAdmitted('08:00', { patientName: 'Maria' }), ...notes),
    PAPER_SIZES.A4,
  );

  test('has her name, the number and the column headings on each', async ({ page }) => {
    const pages = await printAsOnIos(page, html);

    expect(pages).toEqual(
      [1, 2, 3, 4].map((number) => expect.stringMatching(`^Maria Page ${number}/4.*Time Event`)),
    );
  });

  test('loses no row and repeats none', async ({ page }) => {
    const pages = await printAsOnIos(page, html);

    expect(pages.join().match(/Number \d+\./g)).toEqual(notes.map(({ record }) => record.text));
  });
});
