import { bundleOf, resourcesIn } from '../../test/fhirBundles';
import { birth, caseAdmitted, handover, labourWith, referral } from '../../test/labours';
import { patientsOf } from './patients';

it('does not place a birth in the facility if the mother may have left with her escort', () => {
  const escort = handover('09:05', 'dewi', 'escort_started');
  const labour = labourWith(referral('09:00', {}), escort, birth('09:40'));

  const babysEncounter = patientsOf(labour, { id: 'melati', timeZone: 'Asia/Jakarta' }).at(-1);

  expect(babysEncounter.serviceProvider).toBeUndefined();
});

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
