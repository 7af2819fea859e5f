import { HOUR, series, toIso } from '@lahira/domain';
import {
  at,
  birth,
  bp,
  changed,
  drug,
  fhr,
  note,
  oxytocin,
  sign,
} from '@lahira/domain/test/labours';
import { widthOf } from '@chart/axis';
import { LABEL_WIDTH } from '@chart/drawPanels';
import { PAPER_SIZES, usableArea } from '@services/paperSizes';
import { documentDataOf } from '../../../test/documentDataOf';
import { babyLetter } from './babyLetter';
import { referralChart } from './referralChart';
import { referralHtml } from './referralHtml';

const hourly = series(31, at('08:00'), HOUR).map((time) =>
  changed(fhr('08:00', 140), { takenAt: toIso(time) }),
);
const thirtyHours = { ...documentDataOf(...hourly, oxytocin('20:00', 12, 10)), now: at('14:30+1') };
const sheets = referralChart(thirtyHours.labour, thirtyHours.locale, thirtyHours.now);

it("sets nothing under 7 pt on a 30-hour labour's chart", () => {
  const sizes = sheets.flatMap(({ axis, panels }) => {
    const scale = usableArea(PAPER_SIZES.A4).width / (LABEL_WIDTH + widthOf(axis));
    return panels
      .flatMap(({ labels, shapes }) => [...labels, ...shapes])
      .filter((shape) => shape.kind === 'text')
      .map(({ size }) => size * scale);
  });

  expect(Math.min(...sizes)).toBeGreaterThanOrEqual(7);
});

it('dates each sheet', () => {
  expect(sheets.map(({ dates }) => dates)).toEqual([
    '07/01/2027, 08:00 – 08/01/2027, 00:00',
    '08/01/2027, 00:00 – 08/01/2027, 16:00',
  ]);
});

it('names a drip that runs on from the sheet before', () => {
  const lastPage = referralHtml(thirtyHours, PAPER_SIZES.A4).split('<section>').at(-1);

  expect(lastPage).toContain('Drip running: Oxytocin');
});

it('lists under the chart the readings that would print on top of each other', () => {
  const crowded = documentDataOf(bp('09:00', 190, 120), bp('09:05', 192, 122));

  expect(referralHtml(crowded, PAPER_SIZES.A4).split('</svg>').at(-1)).toMatch(/BP 190.*BP 192/s);
});

describe('words that the chart cuts short', () => {
  const baby = birth('09:30');
  const documentData = documentDataOf(
    note('09:20', 'Cord twice round the neck'),
    baby,
    drug('09:40', 'Tranexamic acid', '1 g IV'),
    sign('09:45', 'epigastric_pain'),
  );
  const underChart = (letter?) =>
    referralHtml(documentData, PAPER_SIZES.A4, letter).split('</svg>').at(-1);

  it.each(['Cord twice round the neck', 'Tranexamic acid 1 g IV', 'Epigastric pain'])(
    'are given under it in a baby’s letter, as with "%s"',
    (words) => {
      expect(underChart(babyLetter(baby.record, documentData))).toContain(words);
    },
  );

  it("are said to be the mother's drugs in a baby's letter", () => {
    expect(underChart(babyLetter(baby.record, documentData))).toMatch(
      /unless marked Baby.*Tranexamic/s,
    );
  });

  it("are not repeated under it in the mother's letter, which lists them all", () => {
    expect(underChart()).not.toMatch(/Cord|Tranexamic|Epigastric/);
  });
});
