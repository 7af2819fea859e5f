import { bundleOf, resourcesIn } from '../../test/fhirBundles';
import {
  birth,
  CASE_ID,
  caseAdmitted,
  changed,
  closing,
  drug,
  iso,
  oxytocin,
  reopening,
} from '../../test/labours';

const medicationsWith = (...entries) =>
  resourcesIn(bundleOf(...entries), 'MedicationAdministration');

const MOTHER = { reference: `urn:uuid:${CASE_ID}` };
const secondBaby = birth('09:05', { fetus: 2 });

it.each([
  ['the mother', 0, MOTHER],
  ['the second baby', 2, { reference: `urn:uuid:${secondBaby.record.id}` }],
  ['a baby whose birth is not recorded', 3, { display: 'Baby' }],
])('gives a drug to %s if its entry says so', (_, patient, subject) => {
  const [vitaminK] = medicationsWith(
    caseAdmitted('08:00', { fetusCount: 3 }),
    birth('09:00'),
    secondBaby,
    changed(drug('09:30', 'Vit K'), { patient }),
  );

  expect(vitaminK.subject).toEqual(subject);
});

describe('a newborn drug whose entry names nobody', () => {
  it("is the baby's, as on the baby's card", () => {
    const born = birth('10:00');

    const [vitaminK] = medicationsWith(born, drug('11:00', 'Vit K'));

    expect(vitaminK.subject).toEqual({ reference: `urn:uuid:${born.record.id}` });
  });

  it('names no patient where either twin may have had it', () => {
    const twins = caseAdmitted('08:00', { fetusCount: 2 });

    const [vaccine] = medicationsWith(twins, birth('10:00'), drug('11:00', 'HB0'));

    expect(vaccine.subject).toEqual({ display: 'Baby' });
  });

  it("is the mother's before the birth", () => {
    const [vitaminK] = medicationsWith(drug('09:00', 'Vit K'), birth('10:00'));

    expect(vitaminK.subject).toEqual(MOTHER);
  });
});

describe("the labour's drip", () => {
  const rateWith = (...entries) => medicationsWith(...entries).find(({ dosage }) => dosage);

  it('ends at its stop', () => {
    expect(medicationsWith(oxytocin('09:00', 8, 5), oxytocin('09:40', 0))).toMatchObject([
      { status: 'completed', effectivePeriod: { start: iso('09:00'), end: iso('09:40') } },
    ]);
  });

  it('names who set each rate', () => {
    const rate = oxytocin('09:00', 8);

    expect(rateWith(rate).performer).toEqual([
      { actor: { reference: `urn:uuid:${rate.record.recordedBy}` } },
    ]);
  });

  it('ends when a new bag is hung after the birth', () => {
    const newBag = drug('10:20', 'Oxytocin', '20 U/500 mL drip');

    expect(rateWith(oxytocin('09:00', 8), birth('10:00'), newBag)).toMatchObject({
      status: 'completed',
      effectivePeriod: { end: iso('10:20') },
    });
  });

  it('is not in progress again while her closed case is being corrected', () => {
    const rate = rateWith(oxytocin('09:00', 8), closing('12:00'), reopening('13:00'));

    expect(rate.status).toBe('unknown');
  });
});

it('completes a bag that was hung after the birth only at the next bag or a stop', () => {
  const bags = ['10:20', '12:00'].map((clock) => drug(clock, 'Oxytocin', '20 U/500 mL drip'));

  expect(medicationsWith(birth('10:00'), ...bags)).toMatchObject([
    { status: 'completed' },
    { status: 'in-progress' },
  ]);
});

it('does not call a drip of magnesium completed, since its stop is not recorded', () => {
  const [magnesium] = medicationsWith(drug('09:00', 'MgSO4', '6 g drip'));

  expect(magnesium.status).toBe('unknown');
});
