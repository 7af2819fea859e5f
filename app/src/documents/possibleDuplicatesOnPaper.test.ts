import {
  birth,
  bloodLoss,
  byDewi,
  changed,
  drug,
  injection,
  iso,
  sign,
} from '@lahira/domain/test/labours';
import { PAPER_SIZES } from '@services/paperSizes';
import { documentDataOf, NO_CORRECTIONS } from '../../test/documentDataOf';
import { partographHtml } from './partograph/partographHtml';
import { babyLetter } from './referral/babyLetter';
import { referralText } from './referral/referralText';
import { timedAccountHtml } from './timedAccount/timedAccountHtml';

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

it('says that a fit may be recorded twice', () => {
  const data = documentDataOf(sign('09:20', 'fit'), byDewi(sign('09:21', 'fit')));

  expect(referralText(data)).toContain('Fit (09:20) may be recorded twice');
});

it('names a dose once, however many entries may repeat it', () => {
  const herSecond = byDewi(drug('09:04', 'MgSO4', '4 g IV'));
  const letter = referralText(documentDataOf(dose, herDose, herSecond));

  expect(letter.match(/may be recorded twice/g)).toHaveLength(1);
});

it('leaves the doubt out once someone has said that they were two', () => {
  const separate = changed(herDose, { separateFrom: [dose.record.id] });

  expect(referralText(documentDataOf(dose, separate))).not.toContain('recorded twice');
});

describe("the baby's referral", () => {
  function written(...entries) {
    const data = documentDataOf(born, ...entries);
    return referralText(data, babyLetter(born.record, data));
  }

  it.each([
    ['injection after the birth', injection('10:01'), injection('10:02')],
    ['blood loss', bloodLoss('10:20', 300), bloodLoss('10:21', 300)],
    ['dose that it lists only once', drug('09:58', 'MgSO4'), drug('10:02', 'MgSO4')],
  ])("has no doubt about the mother's %s", (_, saris, dewis) => {
    expect(written(saris, byDewi(dewis))).not.toContain('recorded twice');
  });

  it("says under Treatment that the baby's own drug may be recorded twice", () => {
    const data = documentDataOf(born, drug('10:10', 'HB0'), byDewi(drug('10:11', 'HB0')));
    const { facts } = babyLetter(born.record, data).sections.find(
      ({ title }) => title === 'Treatment',
    );

    expect(facts.at(-1).value).toBe('Baby · HB0 (10:10) may be recorded twice');
  });
});
