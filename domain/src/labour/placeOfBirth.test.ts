import { birth, closing, handover, iso, labourWith, placenta, referral } from '../../test/labours';
import { whereBorn } from './placeOfBirth';

const DECIDED = referral('09:00', {});
const CLOSED_AS_REFERRED = closing('12:00', 'referred_out');
const ESCORT = handover('09:05', 'dewi', 'escort_started');

it.each([
  ['here', 'after her admission', [birth('10:00')]],
  ['before_arrival', 'before her admission', [birth('07:30')]],
  [
    'here',
    'before her case was opened, by the notes',
    [birth('07:30'), placenta('07:40', { place: 'facility' })],
  ],
  [
    'after_leaving',
    'after her departure',
    [birth('10:00'), referral('09:00', { leftAt: iso('09:15') })],
  ],
  ['here', 'while she waited for transport', [birth('10:00'), DECIDED]],
  ['unknown', 'after a midwife said that she goes with her', [birth('10:00'), DECIDED, ESCORT]],
  [
    'unknown',
    'after the decision that ended her stay',
    [birth('10:00'), DECIDED, CLOSED_AS_REFERRED],
  ],
  [
    'here',
    'before the decision that ended her stay',
    [birth('08:30'), DECIDED, CLOSED_AS_REFERRED],
  ],
  [
    'unknown',
    'in a case closed as referred, with no time for that',
    [birth('10:00'), CLOSED_AS_REFERRED],
  ],
])('gives %s for a birth %s', (where, _, entries) => {
  const labour = labourWith(...entries);

  expect(whereBorn(labour.births[0], labour)).toBe(where);
});
