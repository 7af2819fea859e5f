import { assessed, birth, closing, labourWith } from '@lahira/domain/test/labours';
import { countsOfCase } from './countsOfCase';
import { registerRowsOf } from './registerRows';

function modesWhenClosedAsAssisted(...births) {
  const labour = labourWith(...births, closing('12:00', 'assisted_vaginal'));
  return registerRowsOf(labour, countsOfCase(labour, assessed(labour))).map(
    ({ baby }) => baby.mode,
  );
}

it("takes a single baby's mode of birth from the outcome", () => {
  expect(modesWhenClosedAsAssisted(birth('09:00'))).toEqual(['assisted_vaginal']);
});

it('gives a twin no mode of birth that nobody recorded', () => {
  const second = birth('09:20', { fetus: 2, mode: 'assisted_vaginal' });

  expect(modesWhenClosedAsAssisted(birth('09:00'), second)).toEqual([
    undefined,
    'assisted_vaginal',
  ]);
});

it.each([
  ['her second twin', [birth('09:20', { fetus: 2, mode: 'caesarean' })]],
  ['the outcome', [birth('09:20', { fetus: 2 }), closing('12:00', 'caesarean')]],
])("takes the mother's caesarean from %s", (_, entries) => {
  const labour = labourWith(birth('09:00', { mode: 'spontaneous_vaginal' }), ...entries);

  const [row] = registerRowsOf(labour, countsOfCase(labour, assessed(labour)));

  expect(row.mother.deliveryMode).toBe('caesarean');
});
