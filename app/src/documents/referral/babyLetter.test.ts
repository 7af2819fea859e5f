import {
  action,
  babyTemp,
  birth,
  caseAdmitted,
  drug,
  fhr,
  iso,
  liquor,
  ofTwin,
  placenta,
  referral,
} from '@lahira/domain/test/labours';
import { documentDataOf } from '../../../test/documentDataOf';
import { LETTER_FORMS } from '../../../test/letterForms';
import { babyLetter } from './babyLetter';
import { referralText } from './referralText';

const secondTwin = birth('09:10', {
  fetus: 2,
  weightGrams: 1900,
  apgar1: 3,
  apgar5: 6,
  resuscitation: ['ventilated'],
  vitaminKAt: iso('09:30'),
  referredAt: iso('09:45'),
  referralCause: 'Asphyxia',
  destination: 'RS Anak',
  escort: 'Bidan Ayu',
  lastFeedAt: iso('09:35'),
  babyTreatment: 'Oxygen from 09:20',
});
const twins = documentDataOf(
  caseAdmitted('08:00', { fetusCount: 2, gestationWeeks: 35, riskFactors: ['hypertension'] }),
  drug('08:20', 'MgSO4', '4 g IV'),
  liquor('08:30', 'M'),
  birth('09:00', { weightGrams: 2400 }),
  secondTwin,
  babyTemp('09:25', 36.9),
  ofTwin(2, babyTemp('09:25', 35.4)),
  referral('10:00', { destination: 'RSUD Kota' }),
);

describe.each(LETTER_FORMS)("a twin's own referral as %s", (_form, write) => {
  const letter = write(twins, babyLetter(secondTwin.record, twins));

  it.each([
    'Destination: RS Anak',
    'Asphyxia',
    'Escort: Bidan Ayu',
    'Baby of Siti Aminah · Baby 2',
    'Gestation: 35 weeks',
    '09:10 · 1,900 g · Apgar 3/6',
    'Ventilated',
    '35.4 °C (!) · 09:25',
    'Last feed: 07/01/2027, 09:35',
    'Vitamin K1 (Baby 2): 09:30',
    'HB0 vaccine (Baby 2): Not recorded',
    'Oxygen from 09:20',
    'Meconium',
    'Pre-eclampsia or hypertension',
    'MgSO4 4 g IV · 08:20',
  ])('says "%s"', (expected) => {
    expect(letter).toContain(expected);
  });

  it('says nothing of the other twin', () => {
    expect(letter).not.toMatch(/2,400 g|36\.9/);
  });

  it("does not take the mother's destination", () => {
    expect(letter).not.toContain('RSUD Kota');
  });
});

describe.each(LETTER_FORMS)("the actions in a baby's referral as %s", (_form, write) => {
  const born = birth('09:00');
  const resuscitated = documentDataOf(
    action('08:30', 'iv_line'),
    born,
    action('09:01', 'ventilation'),
    action('09:06', 'oxygen'),
    action('09:10', 'catheter'),
  );
  const letter = write(resuscitated, babyLetter(born.record, resuscitated));

  it.each([/Ventilated/, /09:01.*Ventilation/, /09:06.*Oxygen/])('include %s', (expected) => {
    expect(letter).toMatch(expected);
  });

  it('leave out those that can only have been for the mother', () => {
    expect(letter).not.toMatch(/IV line|Catheter/);
  });
});

it("gives a twin her own heart rate in labour, and not the other's", () => {
  const data = documentDataOf(
    caseAdmitted('08:00', { fetusCount: 2 }),
    fhr('08:50', 85),
    ofTwin(2, fhr('08:50', 105)),
    birth('09:00'),
    secondTwin,
  );

  const letter = JSON.stringify(babyLetter(secondTwin.record, data));

  expect(letter.match(/\(Baby \d\) \d+/g)).toEqual(['(Baby 2) 105']);
});

describe("a second twin's letter, after the first was born at home", () => {
  const data = documentDataOf(
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('07:00'),
    secondTwin,
    placenta('09:20', { place: 'home', birthDefect: 'Cleft lip' }),
  );
  const letter = referralText(data, babyLetter(secondTwin.record, data));

  it('does not take a defect in the delivery notes for her own', () => {
    expect(letter).toContain('Birth defect, not recorded for which baby: Cleft lip');
  });

  it('does not say that she was born at home', () => {
    expect(letter).not.toContain('Her home');
  });
});
