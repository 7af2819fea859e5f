import { birth, closing, fhr, iso, placenta, referral, uterus } from '@lahira/domain/test/labours';
import { PAPER_SIZES } from '@services/paperSizes';
import { documentDataOf, NO_CORRECTIONS } from '../../../test/documentDataOf';
import { timedAccountHtml } from './timedAccountHtml';
import { untimedSections } from './untimedSections';

it.each([
  [
    'her death at the hospital',
    [referral('09:00', { motherResult: 'died' }), closing('10:00', 'referred_out')],
    /The mother afterwards.*Died/s,
  ],
  [
    'the diagnosis that she was referred with',
    [referral('09:00', { diagnosisText: 'Eclampsia' })],
    /Eclampsia/,
  ],
  [
    'a shoulder dystocia',
    [birth('09:00'), placenta('09:10', { shoulderDystocia: true })],
    /Shoulder dystocia.*Yes/s,
  ],
  [
    'a No to atony with the doubt about it',
    [birth('09:00'), placenta('09:10', { atony: false }), uterus('09:45', 'soft')],
    /Uterine atony.*No.*but her record has signs of.*Uterine atony/s,
  ],
  [
    'what was done in the third stage',
    [birth('09:00'), placenta('09:10', { stage3Management: 'Balloon' })],
    /Balloon/,
  ],
  ["a baby's resuscitation", [birth('09:00', { resuscitation: ['ventilated'] })], /Ventilated/],
  [
    "a referred baby's treatment",
    [birth('09:00', { referredAt: iso('09:30'), babyTreatment: 'Ampicillin' })],
    /Ampicillin/,
  ],
])('tells %s, which has no time', (_, entries, text) => {
  expect(timedAccountHtml(NO_CORRECTIONS, documentDataOf(...entries), PAPER_SIZES.A4)).toMatch(
    text,
  );
});

it('has no section where there is nothing to tell', () => {
  expect(untimedSections(documentDataOf(fhr('09:00', 140)))).toEqual([]);
});
