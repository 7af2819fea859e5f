import { birth, iso } from '@lahira/domain/test/labours';
import { documentDataOf } from '../../test/documentDataOf';
import { referralText } from './referral/referralText';

it.each([
  ['Baby referred', { referredAt: iso('09:40'), referralCause: 'Asphyxia' }],
  ['Baby died', { diedAt: iso('09:40'), deathCause: 'Asphyxia' }],
])("says '%s' in the mother's letter, so that nobody reads it as hers", (label, ending) => {
  expect(referralText(documentDataOf(birth('09:00', ending)))).toContain(
    `\n${label}: 07/01/2027, 09:40 · Asphyxia`,
  );
});

it("says in the mother's letter where her baby went", () => {
  const sent = birth('09:00', { referredAt: iso('09:40'), destination: 'RSUD Kota' });

  expect(referralText(documentDataOf(sent))).toContain(
    'Baby referred: 07/01/2027, 09:40 · RSUD Kota',
  );
});
