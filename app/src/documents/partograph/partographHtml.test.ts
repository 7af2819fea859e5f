import {
  at,
  birth,
  bp,
  changed,
  contraction,
  dilation,
  fhr,
  pulse,
  urine,
} from '@lahira/domain/test/labours';
import { documentDataOf } from '../../../test/documentDataOf';
import { PAPER_SIZES } from '@services/paperSizes';
import { frontSheetsOf } from './frontSheets';
import { partographHtml } from './partographHtml';

const active = dilation('10:00', 7);
const printed = (...entries) => partographHtml(documentDataOf(active, ...entries), PAPER_SIZES.A4);

it('sets the clock so that a first examination of 7 cm falls on the alert line, at hour 3', () => {
  expect(frontSheetsOf(documentDataOf(active))[0].axis.start).toBe(at('07:00'));
});

it('charts a heart rate heard just before the first examination, and needs no annex for it', () => {
  expect(printed(fhr('09:57', 140))).not.toContain('ANNEX');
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
