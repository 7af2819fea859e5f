import { birth, byDewi, drug, injection, labourWith } from '../../test/labours';
import { injectionsOf } from '../labour/injections';
import { possibleDuplicatesIn } from '../labour/possibleDuplicates';
import { routeIn, withRoute } from './drugRoutes';

it.each([
  ['4 g i.v. pelan', 'iv'],
  ['10 IU im', 'im'],
  ['20 U IV drip', 'drip'],
  ['800 mcg per rektal', 'rectal'],
  ['10 IU', undefined],
])('reads the route of "%s" as %s', (dose, route) => {
  expect(routeIn(dose)).toBe(route);
});

it.each([
  ['4 g', '4 g IM'],
  ['4 g i.v. pelan', '4 g IM pelan'],
  ['', 'IM'],
])('gives "%s" one route: %s', (dose, result) => {
  expect(withRoute(dose, 'IM')).toBe(result);
});

describe.each([
  ['Oksitosin', '20 U/500 mL drip'],
  ['Oksitosin', '20 IU dalam RL 28 tpm'],
  ['Drip oksitosin', '20 IU'],
])('%s %s after the birth', (name, dose) => {
  const drip = drug('10:05', name, dose);

  it('does not count as the injection', () => {
    expect(injectionsOf(labourWith(birth('10:00'), drip))).toEqual([]);
  });

  it("is not taken for a colleague's injection recorded twice", () => {
    const labour = labourWith(birth('10:00'), byDewi(injection('10:01')), drip);

    expect(possibleDuplicatesIn(labour)).toEqual([]);
  });
});
