import { bundleOf, resourcesIn } from '../../test/fhirBundles';
import { birth, bloodLoss, byDewi, drug } from '../../test/labours';

it.each([
  ['MedicationAdministration', (clock) => drug(clock, 'MgSO4', '4 g IV'), [{ text: '4 g IV' }]],
  ['Observation', (clock) => bloodLoss(clock, 300), []],
])('notes on the %s that two midwives may have recorded one event', (type, entryAt, ownNotes) => {
  const first = entryAt('10:00');
  const second = byDewi(entryAt('10:02'));

  const resources = resourcesIn(bundleOf(birth('09:50'), first, second), type);

  expect(resources.find(({ id }) => id === second.record.id).note).toEqual([
    ...ownNotes,
    { text: `May be a second record of urn:uuid:${first.record.id}` },
  ]);
});
