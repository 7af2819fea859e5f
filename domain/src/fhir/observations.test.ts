import { bundleOf, resourcesIn } from '../../test/fhirBundles';
import {
  babyTemp,
  birth,
  bp,
  caseAdmitted,
  deleted,
  edited,
  fhr,
  iso,
  ofTwin,
  pulse,
} from '../../test/labours';

function observationIn(bundle, name) {
  return resourcesIn(bundle, 'Observation').find(({ code }) => code.text === name);
}

it('codes both parts of a blood pressure', () => {
  expect(observationIn(bundleOf(bp('09:00', 170, 110)), 'Blood pressure').component).toMatchObject([
    { code: { coding: [{ code: '8480-6' }] }, valueQuantity: { value: 170, code: 'mm[Hg]' } },
    { code: { coding: [{ code: '8462-4' }] }, valueQuantity: { value: 110, code: 'mm[Hg]' } },
  ]);
});

it('leaves a deleted reading out', () => {
  expect(observationIn(bundleOf(deleted(pulse('09:00', 80))), 'Pulse')).toBeUndefined();
});

it('says which twin a heart rate belongs to', () => {
  const bundle = bundleOf(caseAdmitted('08:00', { fetusCount: 2 }), ofTwin(2, fhr('09:00', 140)));

  expect(observationIn(bundle, 'Fetal heart rate').focus).toEqual([{ display: 'Baby 2' }]);
});

it("makes a baby's temperature the baby's", () => {
  const born = birth('10:00');

  expect(observationIn(bundleOf(born, babyTemp('10:30', 36.9)), 'Temperature').subject).toEqual({
    reference: `urn:uuid:${born.record.id}`,
  });
});

it.each([
  ['jaundice', '08:00'],
  ['bleeding', '09:30'],
  ['multiple pregnancy', '09:30'],
])('dates the risk of %s at %s, when it became known', (risk, clock) => {
  const admitted = caseAdmitted('08:00', { riskFactors: ['jaundice'] });
  const bundle = bundleOf(
    edited('09:30', admitted, { riskFactors: ['bleeding', 'jaundice'], fetusCount: 2 }),
  );

  expect(observationIn(bundle, `Risk factor: ${risk}`).effectiveDateTime).toBe(iso(clock));
});
