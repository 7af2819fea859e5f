import { iso } from '@lahira/domain/test/labours';
import { ENGLISH } from '../../../test/documentDataOf';
import { claimColumns, isClaimed } from './claimColumns';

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

it.each([
  ['a birth here by the birth', '19:00', '00:08+1', '00:08+1'],
  ['a birth before she came by her admission', '00:40+1', '23:40', '00:40+1'],
])('dates the service for %s', (_, admitted, born, served) => {
  const column = claimColumns({ locale: ENGLISH }).find(({ title }) => title === 'Date of service');

  expect(column.cellOf({ at: iso(born), mother: { admittedAt: iso(admitted) } })).toBe(iso(served));
});

it("claims the mother's mode of birth, which may not be her first twin's", () => {
  const column = claimColumns({ locale: ENGLISH }).find(({ title }) => title === 'Mode of birth');
  const row = { mother: { deliveryMode: 'caesarean' }, baby: { mode: 'spontaneous_vaginal' } };

  expect(column.cellOf(row)).toBe(ENGLISH.words.codes.caesarean);
});

describe('a birth in the hospital, on the day after she left', () => {
  const row = {
    at: iso('03:00+1'),
    leftAt: iso('22:30'),
    mother: { admittedAt: iso('19:00') },
    baby: { attendedBy: 'other_person', attendantName: 'dr. Budi' },
  };

  it.each([
    ['Date of service', iso('22:30')],
    ['Attended by', 'dr. Budi'],
    ['Born after she left', 'Yes'],
  ])('has %s: %s', (wanted, cell) => {
    const column = claimColumns({ locale: ENGLISH }).find(({ title }) => title === wanted);

    expect(column.cellOf(row)).toBe(cell);
  });
});
