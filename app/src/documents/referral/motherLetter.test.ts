import {
  acknowledgement,
  birth,
  bp,
  caseAdmitted,
  changed,
  closing,
  drug,
  handover,
  iso,
  labourWith,
  note,
  oxytocin,
  placenta,
  referral,
  sign,
  urine,
} from '@lahira/domain/test/labours';
import { documentDataOf } from '../../../test/documentDataOf';
import { LETTER_FORMS } from '../../../test/letterForms';
import { motherLetter } from './motherLetter';

describe.each(LETTER_FORMS)('the referral as %s', (_form, write) => {
  function written(...entries) {
    const data = documentDataOf(...entries);
    return write(data, motherLetter(data));
  }
  const notes = ['09:10', '09:20', '09:30', '09:40', '09:50'].map((clock) => note(clock, 'Seen'));

  it('keeps magnesium, however many notes follow it', () => {
    expect(written(drug('09:00', 'MgSO4', '4 g IV'), ...notes)).toContain('09:00: MgSO4 4 g IV');
  });

  it('claims no third stage after a birth that was first recorded at closing', () => {
    const inHospital = birth('14:00', { mode: 'caesarean', recordedAtClosing: true });

    expect(written(inHospital, closing('15:00', 'referred_out'))).not.toMatch(/third stage/i);
  });

  it('says that a drip is running, however many notes follow it', () => {
    expect(written(oxytocin('09:00', 12, 10), ...notes)).toMatch(
      /Drip running: Oxytocin 10 U\/L, 12 .* since 07.01.2027, 09:00/,
    );
  });

  it('lists a stopped drip without calling it running', () => {
    const letter = written(oxytocin('09:00', 12, 10), oxytocin('09:30', 0));

    expect(letter).toMatch(/09:00: 10 U\/L, 12 .*; 09:30: stopped/);
    expect(letter).not.toContain('Drip running');
  });

  it('calls no drip running once a referred woman has died', () => {
    const entries = [oxytocin('09:00', 12, 10), referral('09:30', {})];

    expect(written(...entries, closing('10:00', 'died_undelivered'))).not.toContain('Drip running');
  });

  describe('after the birth, for a woman who came with pre-eclampsia', () => {
    const admitted = caseAdmitted('08:00', { riskFactors: ['hypertension'] });

    it('does not call it resolved', () => {
      expect(written(admitted, birth('09:00'), placenta('09:10'))).not.toMatch(/resolved/i);
    });

    it('keeps what she wrote about it', () => {
      const seen = acknowledgement('08:05', 'admission_risk', labourWith(admitted));

      expect(written(admitted, changed(seen, { note: 'On methyldopa' }), birth('09:00'))).toContain(
        'Risk factors: Pre-eclampsia or hypertension · On methyldopa (08:05)',
      );
    });
  });

  describe('with a new bag after the birth', () => {
    const bags = [
      oxytocin('09:00', 12, 10),
      birth('09:20'),
      drug('09:40', 'Oxytocin', '20 U/500 mL drip'),
    ];

    it('names that bag as the running drip', () => {
      expect(written(...bags)).toContain('Drip running: Oxytocin 20 U/500 mL drip');
    });

    it('still names it once a referred woman is closed by her mode of birth', () => {
      const referred = referral('09:45', { destination: 'RSUD Kota' });

      expect(written(...bags, referred, closing('09:55'))).toContain('Drip running');
    });

    it('does not call it running once she is closed with no referral', () => {
      expect(written(...bags, closing('09:55'))).not.toContain('Drip running');
    });

    it("lists that bag between the labour's rate and the stop", () => {
      expect(written(...bags, oxytocin('09:50', 0))).toMatch(
        /09:00: 10 U\/L, 12 .*; 09:40: 20 U\/500 mL drip; 09:50: stopped/,
      );
    });
  });

  it.each([
    [{}, 'Placenta delivered: 07/01/2027, 09:40'],
    [{ placentaComplete: false }, 'Placenta complete: No'],
    [{ tearDegree: '4' }, 'Perineal tear, degree: 4'],
    [{ atony: true }, 'Uterine atony: Yes'],
    [{ placentaCare: ['manual_removal'] }, 'Manual removal'],
    [{ shoulderDystocia: true }, 'Shoulder dystocia: Yes'],
  ])('tells of %j in the delivery notes', (details, expected) => {
    expect(written(birth('09:00'), placenta('09:40', details))).toContain(expected);
  });

  it("tells of the mother's death before her name", () => {
    const died = changed(closing('11:00'), { motherCondition: 'died', diedAt: iso('10:40') });

    expect(written(birth('09:00'), died)).toMatch(/Mother died 07\/01\/2027, 10:40.*Patient name/s);
  });

  it('keeps protein +++ after an entry of volume alone', () => {
    const letter = written(urine('09:30', '3'), urine('09:44', undefined, undefined, 200));

    expect(letter).toContain('200 mL · 09:44; earlier Protein +++ (!) · 09:30');
  });

  it("tells a warning's worst value from its latest", () => {
    expect(written(bp('09:00', 190, 120), bp('09:30', 150, 95))).toContain(
      'worst BP 190/120 · 09:00; latest BP 150/95 · 09:30',
    );
  });

  it('gives the time of each fit', () => {
    expect(written(sign('09:00', 'fit'), sign('09:20', 'fit'))).toMatch(
      /09:20; earlier Fit.* 09:00/,
    );
  });

  it.each([
    [{ contactPhone: '0812 3456' }, 'phone: 0812 3456'],
    [{ haemoglobin: 7.5 }, 'Hb: 7.5 g/dL'],
    [{ bloodGroup: 'group_ab', rhesus: 'rh_negative' }, 'Blood group: AB Rh−'],
    [{ allergies: 'Penicillin' }, 'Allergies: Penicillin'],
    [{}, 'Allergies: Not recorded'],
    [{ acceptedBy: 'dr. Rina' }, 'Accepted by: dr. Rina'],
    [{ diagnosisText: 'susp. solusio' }, 'Diagnosis: susp. solusio'],
  ])('gives %j', (details, expected) => {
    expect(written(referral('10:00', details))).toContain(expected);
  });
});

it('gives a final diagnosis that she typed without picking a code', () => {
  const closed = changed(closing('11:00'), { diagnosisText: 'Partus normal' });

  expect(motherLetter(documentDataOf(birth('09:00'), closed)).referral.facts).toEqual([
    { label: 'Diagnosis', value: 'Partus normal' },
  ]);
});

it('calls a letter with no decision behind it a summary', () => {
  expect(motherLetter(documentDataOf(birth('09:00'), closing('11:00'))).title).toBe('Case summary');
});

describe('the signature', () => {
  const DEWI = { name: 'Dewi', regNumber: 'STR-22' };
  const signatoryOf = (details) =>
    motherLetter({
      ...documentDataOf(referral('10:00', details)),
      findMember: (id) => (id === 'dewi' ? DEWI : undefined),
      nameOf: () => DEWI.name,
    }).signatory;

  it("is the referrer's, whoever prints", () => {
    expect(signatoryOf({ referredBy: 'dewi' })).toEqual(DEWI);
  });

  it('can be that of somebody who is not a member', () => {
    expect(signatoryOf({ referredBy: 'other_person', referrerName: 'dr. Adi' })).toEqual({
      name: 'dr. Adi',
    });
  });

  it('is left blank for nobody', () => {
    expect(signatoryOf({ referredBy: 'nobody' })).toEqual({ name: '' });
  });
});

describe('the escort', () => {
  const goes = handover('09:35', 'dewi', 'escort_started');

  function escortIn(details, ...entries) {
    const data = documentDataOf(referral('09:30', details), ...entries);
    const { facts } = motherLetter({ ...data, nameOf: (id) => `Bidan ${id}` }).referral;
    return facts.find(({ label }) => label === 'Escort')?.value;
  }

  it('is everyone who said that she goes with her', () => {
    expect(escortIn({}, goes, handover('09:36', 'ayu', 'escort_started'))).toBe(
      'Bidan dewi, Bidan ayu',
    );
  });

  it('is what a midwife typed, whoever said that she goes', () => {
    expect(escortIn({ escort: 'Her husband' }, goes)).toBe('Her husband');
  });

  it('is still named once she has left her at the hospital', () => {
    const parted = handover('10:30', 'dewi', 'escort_ended');

    expect(escortIn({ leftAt: iso('09:45') }, goes, parted)).toBe('Bidan dewi');
  });

  it.each([
    ['before the departure', { leftAt: iso('09:45') }, '09:40'],
    ['with no departure recorded', {}, '09:40'],
    ['at once, as after a slip', { leftAt: iso('09:32') }, '09:35:20'],
  ])('is not someone who took it back %s', (_, details, clock) => {
    expect(escortIn(details, goes, handover(clock, 'dewi', 'escort_ended'))).toBeUndefined();
  });

  it('is not someone who only recorded after the departure', () => {
    expect(escortIn({ leftAt: iso('09:45') }, bp('09:50', 120, 80))).toBeUndefined();
  });
});
