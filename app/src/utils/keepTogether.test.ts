import { keepPartsTogether, keepUnitsTogether } from './keepTogether';

it('lets a line end before a figure, but not between it and its unit', () => {
  expect(keepUnitsTogether('FHR 25 min late').split(' ')).toEqual(['FHR', '25\u00a0min', 'late']);
});

it('lets a line of parts end only after a dot', () => {
  expect(keepPartsTogether('Girl · Apgar 8/9').split(' ')).toEqual([
    'Girl\u00a0·',
    'Apgar\u00a08/9',
  ]);
});
