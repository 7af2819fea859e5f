import {
  birth,
  caseAdmitted,
  changed,
  closing,
  iso,
  placenta,
  urgentArrival,
} from '@lahira/domain/test/labours';
import { PAPER_SIZES } from '@services/paperSizes';
import { documentDataOf } from '../../test/documentDataOf';
import { describeAttendants } from './describeAttendants';
import { partographHtml } from './partograph/partographHtml';
import { referralHtml } from './referral/referralHtml';
import { referralText } from './referral/referralText';

const TWINS = caseAdmitted('08:00', { fetusCount: 2 });

const textOf = (html) =>
  html
    .replace(/<[^>]+>/g, ' ')
    .replace(/&#x2F;/g, '/')
    .replace(/\s+/g, ' ');

describe.each([
  ['the printed partograph', (data) => textOf(partographHtml(data, PAPER_SIZES.A4))],
  ['the referral letter', (data) => textOf(referralHtml(data, PAPER_SIZES.A4))],
  ['the referral message', referralText],
])('%s', (_name, write) => {
  const written = (...entries) => write(documentDataOf(...entries));

  it('prints no value for what an urgent arrival does not know', () => {
    expect(written(urgentArrival('08:00'))).not.toMatch(/undefined|NaN|years|weeks/);
  });

  it('makes up no time of rupture from the birth', () => {
    expect(written(urgentArrival('08:00'), birth('06:00'))).toContain('Ruptured, time not known');
  });

  it("gives the time and cause of the mother's death", () => {
    const died = changed(closing('11:00', 'died_undelivered'), {
      motherCondition: 'died',
      diedAt: iso('10:40'),
      deathCause: 'Eclampsia',
    });

    expect(written(died)).toContain('07/01/2027, 10:40 · Eclampsia');
  });

  it('says which twin died, when and why', () => {
    const second = birth('09:10', { fetus: 2, diedAt: iso('09:40'), deathCause: 'Asphyxia' });

    expect(written(TWINS, birth('09:00'), second)).toMatch(
      /Baby 2 died:? 07\/01\/2027, 09:40 · Asphyxia/,
    );
  });

  it('dates care that was given on the day after the birth', () => {
    expect(written(birth('22:50', { hepatitisBAt: iso('00:50+1') }))).toMatch(
      /HB0 vaccine:? 08\/01\/2027, 00:50/,
    );
  });

  it('keeps the newborn care that version 1 ticked', () => {
    const notes = placenta('09:10', { newbornCare: ['ventilated'] });

    expect(written(birth('09:00'), notes)).toMatch(/(X|Care given:?) Ventilated/);
  });
});

describe('the attendant', () => {
  const attendantOf = (...entries) => describeAttendants(documentDataOf(...entries));

  it.each([
    [{}, 'Sari'],
    [{ attendedBy: 'other_person', attendantName: 'dr. Budi' }, 'dr. Budi'],
    [
      { attendedBy: 'traditional_attendant', attendantName: 'Mak Ijah' },
      'Traditional attendant · Mak Ijah',
    ],
    [{ attendedBy: 'nobody' }, 'Nobody'],
  ])('of a birth with %j is %s', (details, name) => {
    expect(attendantOf(birth('09:00', details))).toBe(name);
  });

  it('is not whoever recorded a birth from before her arrival', () => {
    expect(attendantOf(birth('06:00'))).toBe('');
  });

  it('is given for each twin where they differ', () => {
    expect(
      attendantOf(TWINS, birth('06:00', { attendedBy: 'nobody' }), birth('09:00', { fetus: 2 })),
    ).toBe('Baby 1: Nobody; Baby 2: Sari');
  });
});
