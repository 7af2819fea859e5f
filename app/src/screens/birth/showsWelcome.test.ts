import {
  assessed,
  birth,
  bloodLoss,
  caseAdmitted,
  labourWith,
  placenta,
} from '@lahira/domain/test/labours';
import { showsWelcome } from './showsWelcome';

const WELL = birth('09:50', { apgar1: 8 });
const TWINS = caseAdmitted('08:00', { fetusCount: 2 });

function isWelcomed(entries, clock = '10:00') {
  const labour = labourWith(...entries);
  return showsWelcome(labour, assessed(labour, clock));
}

it('welcomes a baby with a good Apgar score', () => {
  expect(isWelcomed([WELL])).toBe(true);
});

it.each([
  ['a birth of which only the time is known', [birth('09:50')]],
  ['a stillbirth', [birth('09:50', { liveBirth: false, babySex: 'F' })]],
  ['a low Apgar score', [birth('09:50', { apgar1: 5 })]],
  ['a haemorrhage', [WELL, bloodLoss('09:55', 600)]],
  ['the loss of a twin', [TWINS, WELL, birth('09:55', { fetus: 2, liveBirth: false })]],
])('is silent after %s', (_, entries) => {
  expect(isWelcomed(entries)).toBe(false);
});

it('ends with the fourth stage', () => {
  expect(isWelcomed([WELL, placenta('10:00')], '12:00')).toBe(false);
});
