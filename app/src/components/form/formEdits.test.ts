import { changedPaths, rebaseEdits } from './formEdits';

it("names each twin's fields apart", () => {
  const before = { babies: [{ weightGrams: '' }, { weightGrams: '' }] };
  const values = { babies: [{ weightGrams: '' }, { weightGrams: '2400' }] };

  expect(changedPaths(before, values)).toEqual(['babies.1.weightGrams']);
});

it('takes a list of ticks as one field', () => {
  expect(changedPaths({ risks: ['a'] }, { risks: ['b', 'a'] })).toEqual(['risks']);
});

describe('her move from bed 3 to bed 4', () => {
  const edit = { path: 'bed', from: '3', to: '4' };

  it('is restored while the record still says 3', () => {
    expect(rebaseEdits([edit], { bed: '3' })).toEqual({ restored: [edit], overtaken: [] });
  });

  it("gives way to a colleague's bed 5", () => {
    expect(rebaseEdits([edit], { bed: '5' })).toEqual({ restored: [], overtaken: [edit] });
  });

  it('needs no mention if a colleague has saved the same', () => {
    expect(rebaseEdits([edit], { bed: '4' })).toEqual({ restored: [], overtaken: [] });
  });
});

it("joins her ticks to a colleague's", () => {
  const edit = { path: 'companions', from: '', to: ['husband'] };

  const { restored } = rebaseEdits([edit], { companions: ['family'] });

  expect(restored).toMatchObject([{ to: ['family', 'husband'] }]);
});
