import { bundleOf, resourcesIn } from '../../test/fhirBundles';
import {
  birth,
  caseAdmitted,
  changed,
  closing,
  handover,
  iso,
  placenta,
  referral,
} from '../../test/labours';

it("ends a baby's encounter at the baby's death, while the mother's goes on", () => {
  const bundle = bundleOf(birth('10:00', { diedAt: iso('10:40'), deathCause: 'Asfiksia' }));

  expect(resourcesIn(bundle, 'Encounter')).toMatchObject([
    { status: 'in-progress' },
    { status: 'finished', period: { end: iso('10:40') } },
  ]);
});

it("ends the mother's encounter at her death, and her baby's at the closing", () => {
  const died = changed(closing('14:00'), { motherCondition: 'died', diedAt: iso('11:00') });

  expect(resourcesIn(bundleOf(birth('10:00'), died), 'Encounter')).toMatchObject([
    { period: { end: iso('11:00') } },
    { period: { end: iso('14:00') } },
  ]);
});

it("ends a stillborn baby's encounter at the birth", () => {
  const [, stay] = resourcesIn(bundleOf(birth('10:00', { liveBirth: false })), 'Encounter');

  expect(stay).toMatchObject({ status: 'finished', period: { end: iso('10:00') } });
});

it("starts a baby's encounter at a birth here, though the case was opened later", () => {
  const bundle = bundleOf(birth('07:50'), placenta('08:05', { place: 'facility' }));

  expect(resourcesIn(bundle, 'Encounter')[1].period.start).toBe(iso('07:50'));
});

it('ends each encounter when that patient left for the hospital', () => {
  const baby = birth('10:00', { referredAt: iso('10:30') });
  const left = referral('11:00', { leftAt: iso('11:20') });

  expect(resourcesIn(bundleOf(baby, left), 'Encounter')).toMatchObject([
    { period: { end: iso('11:20') } },
    { period: { end: iso('10:30') } },
  ]);
});

it('gives no stay at the facility to a baby who was born after her mother had left', () => {
  const bundle = bundleOf(referral('09:30', { leftAt: iso('09:40') }), birth('10:00'));

  const [, babys] = resourcesIn(bundle, 'Encounter');

  expect([babys.class.code, babys.serviceProvider]).toEqual(['UNK', undefined]);
});

it.each([
  ['a stillborn baby', birth('07:00', { liveBirth: false })],
  ['a baby who died on the way', birth('07:00', { diedAt: iso('07:40') })],
  [
    'a mother who died on the way',
    changed(closing('14:00', 'died_undelivered'), { diedAt: iso('07:40') }),
  ],
])('ends the encounter at the arrival of %s', (_, entry) => {
  expect(resourcesIn(bundleOf(entry), 'Encounter').at(-1)).toMatchObject({
    status: 'finished',
    period: { start: iso('08:00'), end: iso('08:00') },
  });
});

it('gives no stay to a twin who was born after leaving, though the first was born here', () => {
  const bundle = bundleOf(
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('09:00'),
    referral('09:30', { leftAt: iso('09:40') }),
    birth('10:00', { fetus: 2 }),
    placenta('10:10', { place: 'facility' }),
  );

  const [, first, second] = resourcesIn(bundle, 'Encounter');

  expect([first.class.code, second.class.code]).toEqual(['IMP', 'UNK']);
});

it('does not place a birth in the facility if the mother may have left with her escort', () => {
  const escort = handover('09:05', 'dewi', 'escort_started');
  const bundle = bundleOf(referral('09:00', {}), escort, birth('09:40'));
  const [, babys] = resourcesIn(bundle, 'Encounter');

  expect(babys.serviceProvider).toBeUndefined();
});
