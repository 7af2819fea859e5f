import { initialsOf } from './initialsOf';

it.each([
  ['siti aminah', 'SA'],
  ['Ny. Sri Wahyuni', 'SW'],
  ['Nyoman Ayu', 'NA'],
  ['Sukarti', 'S'],
])('makes %s into %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
