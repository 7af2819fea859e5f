import { isClaimed } from './claimColumns';

const jknNumber = '0001234567890';

it.each([
  [{ payer: 'jkn' }, true],
  [{ jknNumber }, true],
  [{ jknNumber, payer: 'self_paid' }, false],
  [{}, false],
])('claims the birth of a woman with %j: %s', (mother, claimed) => {
  expect(isClaimed({ mother, countedIn: ['births', 'deliveries'] })).toBe(claimed);
});

it('makes no second claim for a second twin', () => {
  expect(isClaimed({ mother: { payer: 'jkn' }, countedIn: ['births'] })).toBe(false);
});
