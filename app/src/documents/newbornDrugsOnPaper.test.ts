import { birth, byDewi, caseAdmitted, changed, drug, iso } from '@lahira/domain/test/labours';
import { PAPER_SIZES } from '@services/paperSizes';
import { documentDataOf, NO_CORRECTIONS } from '../../test/documentDataOf';
import { claimHtml } from './claim/claimHtml';
import { babyLetter } from './referral/babyLetter';
import { motherLetter } from './referral/motherLetter';
import { referralHtml } from './referral/referralHtml';
import { referralText } from './referral/referralText';
import { timedAccountHtml } from './timedAccount/timedAccountHtml';

const born = birth('09:00');
const vitaminK = drug('09:30', 'Vit K', '1 mg IM');

function herDrugs(...entries) {
  const { sections } = motherLetter(documentDataOf(...entries));
  const drugs = sections.find(({ title }) => title === 'Drugs and drips');
  return drugs?.facts.map(({ value }) => value) ?? [];
}

function letterOf(baby, ...entries) {
  const data = documentDataOf(baby, ...entries);
  return referralText(data, babyLetter(baby.record, data));
}

it.each(['Vit K', 'HB0', 'Salep mata', 'Gentamisin salep mata', 'Vit K + HB0'])(
  "leaves %s out of the mother's drugs",
  (name) => {
    expect(herDrugs(born, drug('09:20', 'Misoprostol'), drug('09:30', name))).toEqual([
      'Misoprostol',
    ]);
  },
);

it.each([
  ['before the birth', birth('10:00')],
  ['after a stillbirth', birth('09:00', { liveBirth: false })],
  ["after the baby's death", birth('09:00', { diedAt: iso('09:10') })],
])('counts vitamin K as hers %s', (_, baby) => {
  expect(herDrugs(baby, vitaminK)).toEqual(['Vit K 1 mg IM']);
});

it('counts vitamin K as hers when it is typed with a drug of hers', () => {
  expect(herDrugs(born, drug('09:30', 'Vit K + Kalnex'))).toEqual(['Vit K + Kalnex']);
});

it("tells in the mother's letter what the baby was given", () => {
  expect(referralText(documentDataOf(born, vitaminK))).toContain(
    'Drugs for the baby: Vit K 1 mg IM · 09:30',
  );
});

it.each([
  ["mother's chart", (data) => referralHtml(data, PAPER_SIZES.A4), '>Baby · Vit K'],
  ['claim file', (data) => claimHtml(data, PAPER_SIZES.A4), 'Baby · Vit K 1 mg IM'],
  [
    'timed account',
    (data) => timedAccountHtml(NO_CORRECTIONS, data, PAPER_SIZES.A4),
    'Baby · Vit K 1 mg IM',
  ],
])("marks it as the baby's in the %s", (_, write, expected) => {
  expect(write(documentDataOf(born, vitaminK))).toContain(expected);
});

it("marks it as the baby's where it may be recorded twice", () => {
  const data = documentDataOf(born, vitaminK, byDewi(drug('09:31', 'Vit K')));

  expect(referralText(data)).toContain('Baby · Vit K 1 mg IM (09:30) may be recorded twice');
});

it("gives its dose in the baby's letter", () => {
  expect(letterOf(born, vitaminK)).toContain('Drugs for the baby: Vit K 1 mg IM · 09:30');
});

describe("a twin's letter", () => {
  const twins = caseAdmitted('08:00', { fetusCount: 2 });

  it('lists it without saying whose it was', () => {
    expect(letterOf(birth('09:10', { fetus: 2 }), twins, born, vitaminK)).toContain(
      'Drugs for a baby, not recorded which: Vit K 1 mg IM · 09:30',
    );
  });

  it('leaves it out if it was given before this twin was born', () => {
    expect(letterOf(birth('09:40', { fetus: 2 }), twins, born, vitaminK)).not.toContain('Vit K');
  });
});

describe('vitamin K that was for the mother', () => {
  const hers = changed(drug('09:30', 'Vit K', '10 mg IM'), { patient: 0 });

  it('is among her drugs', () => {
    expect(herDrugs(born, hers)).toEqual(['Mother · Vit K 10 mg IM']);
  });

  it("is not in the baby's letter", () => {
    expect(letterOf(born, hers)).not.toContain('Vit K');
  });
});

describe('an antibiotic for the second twin', () => {
  const twins = caseAdmitted('08:00', { fetusCount: 2 });
  const second = birth('09:10', { fetus: 2 });
  const gentamicin = changed(drug('09:30', 'Gentamicin', '12 mg IM'), { patient: 2 });
  const entries = [twins, born, second, gentamicin];

  it("is not among the mother's drugs", () => {
    expect(herDrugs(...entries)).toEqual([]);
  });

  it("is in that twin's letter", () => {
    expect(letterOf(second, twins, born, gentamicin)).toContain(
      'Drugs for baby 2: Gentamicin 12 mg IM · 09:30',
    );
  });

  it("is not in the other twin's letter", () => {
    expect(letterOf(born, twins, second, gentamicin)).not.toContain('Gentamicin');
  });

  it.each([
    ["mother's letter", (data) => referralText(data), 'Drugs for baby 2: Gentamicin'],
    ["mother's chart", (data) => referralHtml(data, PAPER_SIZES.A4), '>Baby 2 ·'],
    [
      'timed account',
      (data) => timedAccountHtml(NO_CORRECTIONS, data, PAPER_SIZES.A4),
      'Baby 2 · Gentamicin 12 mg IM',
    ],
  ])('names that twin in the %s', (_, write, expected) => {
    expect(write(documentDataOf(...entries))).toContain(expected);
  });
});
