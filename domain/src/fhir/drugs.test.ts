import { bundleOf, resourcesIn } from '../../test/fhirBundles';
import {
  birth,
  CASE_ID,
  caseAdmitted,
  closing,
  drug,
  iso,
  oxytocin,
  reopening,
} from '../../test/labours';

it('ends a drip at its stop', () => {
  const bundle = bundleOf(oxytocin('09:00', 8, 5), oxytocin('09:40', 0));

  expect(resourcesIn(bundle, 'MedicationAdministration')).toMatchObject([
    { status: 'completed', effectivePeriod: { start: iso('09:00'), end: iso('09:40') } },
  ]);
});

describe('a newborn drug that was typed as a drug', () => {
  const subjectIn = (bundle) => resourcesIn(bundle, 'MedicationAdministration')[0].subject;

  it("is the baby's, as on the baby's card", () => {
    const born = birth('10:00');

    expect(subjectIn(bundleOf(born, drug('11:00', 'Vit K')))).toEqual({
      reference: `urn:uuid:${born.record.id}`,
    });
  });

  it('names no patient where either twin may have had it', () => {
    const twins = [caseAdmitted('08:00', { fetusCount: 2 }), birth('10:00')];

    expect(subjectIn(bundleOf(...twins, drug('11:00', 'HB0')))).toEqual({ display: 'Baby' });
  });

  it("is the mother's before the birth", () => {
    expect(subjectIn(bundleOf(drug('09:00', 'Vit K'), birth('10:00')))).toEqual({
      reference: `urn:uuid:${CASE_ID}`,
    });
  });
});

describe("the labour's drip", () => {
  const rateIn = (bundle) =>
    resourcesIn(bundle, 'MedicationAdministration').find(({ dosage }) => dosage);

  it('names who set each rate', () => {
    const rate = oxytocin('09:00', 8);

    expect(rateIn(bundleOf(rate)).performer).toEqual([
      { actor: { reference: `urn:uuid:${rate.record.recordedBy}` } },
    ]);
  });

  it('ends when a new bag is hung after the birth', () => {
    const newBag = drug('10:20', 'Oxytocin', '20 U/500 mL drip');

    expect(rateIn(bundleOf(oxytocin('09:00', 8), birth('10:00'), newBag))).toMatchObject({
      status: 'completed',
      effectivePeriod: { end: iso('10:20') },
    });
  });

  it('is not in progress again while her closed case is being corrected', () => {
    const bundle = bundleOf(oxytocin('09:00', 8), closing('12:00'), reopening('13:00'));

    expect(rateIn(bundle).status).toBe('unknown');
  });
});

it('completes a bag that was hung after the birth only at the next bag or a stop', () => {
  const bags = ['10:20', '12:00'].map((clock) => drug(clock, 'Oxytocin', '20 U/500 mL drip'));

  expect(resourcesIn(bundleOf(birth('10:00'), ...bags), 'MedicationAdministration')).toMatchObject([
    { status: 'completed' },
    { status: 'in-progress' },
  ]);
});
