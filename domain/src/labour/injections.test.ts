import { birth, drug, injection, labourWith } from '../../test/labours';
import { injectionsOf } from './injections';

it.each([
  ['oksitosin', '10:01', 1],
  ['OXYTOCIN', '10:01', 1],
  ['Inj. Oksitosin 10IU', '10:01', 1],
  ['Oksitosin 10 IU IM + RL 500 mL', '10:01', 1],
  ['RL + oksitosin', '10:01', 0],
  ['Oksitosin 20 IU dalam NaCl 500 mL IV', '10:01', 0],
  ['Metilergometrin', '10:01', 0],
  ['oksitosin', '08:30', 0],
])('counts the drug %s at %s, with a birth at 10:00, as %i injection', (name, clock, count) => {
  expect(injectionsOf(labourWith(birth('10:00'), drug(clock, name)))).toHaveLength(count);
});

it.each([
  ['09:45', 1],
  ['09:44', 0],
])('counts Given at %s, with a birth at 10:00, as %i injection', (clock, count) => {
  expect(injectionsOf(labourWith(injection(clock), birth('10:00')))).toHaveLength(count);
});
