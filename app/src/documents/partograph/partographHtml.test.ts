import {
  at,
  birth,
  bp,
  caseAdmitted,
  changed,
  closing,
  contraction,
  dilation,
  fhr,
  injection,
  oxytocin,
  placenta,
  pulse,
  urine,
} from '@lahira/domain/test/labours';
import { PAPER_SIZES } from '@services/paperSizes';
import { documentDataOf } from '../../../test/documentDataOf';
import { frontSheetsOf } from './frontSheets';
import { partographHtml } from './partographHtml';

const active = dilation('10:00', 7);
const printed = (...entries) => partographHtml(documentDataOf(active, ...entries), PAPER_SIZES.A4);

it('sets the clock so that a first examination of 7 cm falls on the alert line, at hour 3', () => {
  expect(frontSheetsOf(documentDataOf(active))[0].axis.start).toBe(at('07:00'));
});

it('charts a heart rate heard just before the first examination, and needs no annex for it', () => {
  expect(printed(fhr('09:57', 140))).not.toContain('Annex');
});

it.each([
  ['a latent reading', [fhr('09:00', 133)], 'FHR 133'],
  [
    'a reading that another hides in its cell',
    [contraction('10:00', 3, 35), contraction('10:15', 4, 45)],
    'Contractions 3 × 35 s',
  ],
  [
    'a reading after the birth that is no part of a check',
    [birth('12:00'), urine('12:30', '1')],
    'Urine Protein +',
  ],
  [
    'a second pulse within one check',
    [birth('12:00'), pulse('12:15', 91), pulse('12:16', 97)],
    '<td>91</td>',
  ],
  [
    'a reading dated by a wrong clock',
    [changed(bp('11:00', 121, 77), { takenAt: '2099-01-01T00:00:00Z' })],
    'BP 121',
  ],
])('does not drop %s', (_, entries, text) => {
  expect(printed(...entries)).toContain(text);
});

it('prints a front sheet when the birth is dated just before the first examination', () => {
  const documentData = documentDataOf(fhr('09:50', 140), birth('09:55'), dilation('10:00', 4));

  expect(frontSheetsOf(documentData)).toHaveLength(1);
});

it('gives her risk factors on the front sheet', () => {
  const admitted = caseAdmitted('08:00', { riskFactors: ['previous_caesarean'] });

  expect(printed(admitted)).toContain('Risk factors: <b>Previous caesarean</b>');
});

it('gives in the annex the whole of risk notes that the front sheet cuts short', () => {
  const riskNotes = `${'Long history. '.repeat(30)}Allergic to penicillin`;

  expect(printed(caseAdmitted('08:00', { riskNotes }))).toContain(riskNotes);
});

describe('a continuation sheet', () => {
  const headingWith = (...entries) =>
    frontSheetsOf(documentDataOf(active, fhr('02:00+1', 140), ...entries))[1].heading.flat();

  it('has its dates', () => {
    expect(headingWith()).toContainEqual({
      label: 'Date of this sheet',
      value: '07/01/2027 – 08/01/2027',
    });
  });

  it('names a drip that is still running', () => {
    expect(headingWith(oxytocin('20:00', 12, 10)).at(-1).value).toMatch(
      /Oxytocin 10 U.L, 12 .*since 07.01.2027, 20:00/,
    );
  });

  it('names no drip that was stopped', () => {
    expect(headingWith(oxytocin('20:00', 12, 10), oxytocin('21:00', 0))).toEqual(headingWith());
  });
});

describe('the back sheet', () => {
  it.each([
    ['12:02', 'Yes'],
    ['12:03', 'No'],
  ])('answers whether oxytocin at %s was within 2 minutes with %s', (clock, answer) => {
    expect(
      printed(birth('12:00'), injection(clock)).match(/within 2 minutes.*?<i>X<.i>(\w+)/)[1],
    ).toBe(answer);
  });

  it.each([
    [['12:00'], 'No'],
    [['12:00', '12:16'], 'Yes'],
  ])('measures oxytocin at %s from the second twin, and answers %s', (clocks, answer) => {
    const twins = [
      caseAdmitted('08:00', { fetusCount: 2 }),
      birth('12:00'),
      birth('12:15', { fetus: 2 }),
    ];

    expect(
      printed(...twins, ...clocks.map(injection)).match(/within 2 minutes.*?<i>X<.i>(\w+)/)[1],
    ).toBe(answer);
  });

  it('leaves room for the reason why routine care was left out', () => {
    expect(printed(birth('12:00'), placenta('12:10', { fundalMassage: false }))).toContain(
      'If not, why',
    );
  });

  it('gives the final diagnosis', () => {
    const closed = changed(closing('14:00'), { icdCode: 'O80', icdTitle: 'Spontaneous delivery' });

    expect(printed(birth('12:00'), closed)).toContain('O80 Spontaneous delivery');
  });
});
