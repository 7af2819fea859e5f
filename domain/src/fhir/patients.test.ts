import { birth, handover, labourWith, referral } from '../../test/labours';
import { patientsOf } from './patients';

it('does not place a birth in the facility if the mother may have left with her escort', () => {
  const escort = handover('09:05', 'dewi', 'escort_started');
  const labour = labourWith(referral('09:00', {}), escort, birth('09:40'));

  const babysEncounter = patientsOf(labour, { id: 'melati', timeZone: 'Asia/Jakarta' }).at(-1);

  expect(babysEncounter.serviceProvider).toBeUndefined();
});
