import { at, birth, everythingAt, labourWith, placenta } from '@lahira/domain/test/labours';
import { columnSteps, nextColumn } from './paperColumns';

const ROUND = ['fhr', 'contraction', 'pulse'];
const EVERYTHING = [...ROUND, 'bp', 'temp', 'dilation', 'descent', 'liquor', 'moulding'];

const kindsAt = (clock, entries, skipped = []) =>
  columnSteps(labourWith(...entries), at(clock), skipped).map(({ kind }) => kind);

it('asks for four hours of paper just what the paper has, so that she skips nothing', () => {
  const paper = {
    '08:00': EVERYTHING,
    '08:30': ROUND,
    '09:00': ROUND,
    '09:30': ROUND,
    '10:00': [...ROUND, 'temp'],
    '10:30': ROUND,
    '11:00': ROUND,
    '11:30': ROUND,
    '12:00': EVERYTHING,
  };
  const copied = [];
  const asked = {};

  for (const [clock, kinds] of Object.entries(paper)) {
    asked[clock] = kindsAt(clock, copied);
    copied.push(...everythingAt(clock).filter(({ record }) => kinds.includes(record.type)));
  }

  expect(asked).toEqual(paper);
});

it('takes no notice of what happened later', () => {
  const later = [...everythingAt('11:00'), birth('11:30'), placenta('11:40')];

  expect(kindsAt('08:00', later)).toEqual(EVERYTHING);
});

it('asks everything for a column from before her admission', () => {
  expect(kindsAt('06:00', [])).toEqual(EVERYTHING);
});

it.each([
  ['08:30', false],
  ['10:00', true],
])('asks at %s for a temperature that she skipped at 08:00: %s', (clock, isAsked) => {
  const skipped = [{ type: 'temp', fetus: 1, at: at('08:00') }];

  expect(kindsAt(clock, [], skipped).includes('temp')).toBe(isAsked);
});

it('passes over a column that is already recorded', () => {
  const labour = labourWith(...everythingAt('08:00'), ...everythingAt('08:30'));

  const next = nextColumn(at('08:00'), at('12:00'), (time) => columnSteps(labour, time, []));

  expect(next.time).toBe(at('09:00'));
});
