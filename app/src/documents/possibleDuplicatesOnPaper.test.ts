import { birth, bloodLoss, byDewi, changed, drug, iso } from '@lahira/domain/test/labours';
import { PAPER_SIZES } from '@services/paperSizes';
import { documentDataOf } from '../../test/documentDataOf';
import { partographHtml } from './partograph/partographHtml';
import { babyLetter } from './referral/babyLetter';
import { referralText } from './referral/referralText';
import { timedAccountHtml } from './timedAccount/timedAccountHtml';

const NO_CORRECTIONS = { changes: [], isPhoneCopy: false };
const born = birth('10:00', { referredAt: iso('10:30') });
const dose = drug('09:00', 'MgSO4', '4 g IV');
const herDose = byDewi(drug('09:02', 'MgSO4', '4 g IV'));

it.each([
  ["mother's referral", (data) => referralText(data)],
  ["baby's referral", (data) => referralText(data, babyLetter(born.record, data))],
  ['partograph', (data) => partographHtml(data, PAPER_SIZES.A4)],
  ['timed account', (data) => timedAccountHtml(NO_CORRECTIONS, data, PAPER_SIZES.A4)],
])('says in the %s that a dose may be recorded twice', (_, write) => {
  expect(write(documentDataOf(dose, herDose, born))).toContain(
    'MgSO4 4 g IV (09:00) may be recorded twice',
  );
});

it('says that a blood loss may be recorded twice', () => {
  const data = documentDataOf(born, bloodLoss('10:20', 300), byDewi(bloodLoss('10:21', 250)));

  expect(referralText(data)).toContain('Blood loss 300 mL (10:20) may be recorded twice');
});

it('leaves the doubt out once someone has said that they were two', () => {
  const separate = changed(herDose, { separateFrom: [dose.record.id] });

  expect(referralText(documentDataOf(dose, separate))).not.toContain('recorded twice');
});
