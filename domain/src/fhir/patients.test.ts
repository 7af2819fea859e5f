import { bundleOf, resourcesIn } from '../../test/fhirBundles';
import { birth, caseAdmitted, referral } from '../../test/labours';

describe('a death that was heard of after a referral', () => {
  const deathsIn = (...entries) =>
    resourcesIn(bundleOf(...entries), 'Patient').map(({ deceasedBoolean }) => deceasedBoolean);

  it.each([
    [{ motherResult: 'died' }, [true, undefined]],
    [{ babyResult: 'died' }, [undefined, true]],
  ])('is on the patient whom %j names', (result, deaths) => {
    expect(deathsIn(birth('09:00'), referral('10:00', result))).toEqual(deaths);
  });

  it('is on no twin, since the answer does not say which one died', () => {
    const twins = [caseAdmitted('08:00', { fetusCount: 2 }), birth('09:00')];

    expect(deathsIn(...twins, referral('10:00', { babyResult: 'died' }))).not.toContain(true);
  });
});

it("identifies a newborn by the mother's NIK", () => {
  const nik = '3201014501990001';
  const [, baby] = resourcesIn(bundleOf(caseAdmitted('08:00', { nik }), birth('10:00')), 'Patient');

  expect(baby.identifier).toEqual([{ system: 'https://fhir.kemkes.go.id/id/nik-ibu', value: nik }]);
});

it("dates a birth just after midnight by the facility's day", () => {
  const [, baby] = resourcesIn(bundleOf(birth('00:30+1')), 'Patient');

  expect(baby.birthDate).toBe('2027-01-08');
});
