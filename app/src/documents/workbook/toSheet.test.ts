import { toSheet } from './toSheet';

function cellFor(value, shows?) {
  return toSheet('Register', [{ title: 'A', shows, cellOf: () => value }], [{}], 'Asia/Jakarta')
    .data[1][0];
}

it.each(['12E3', '0001234567890', '3201234567890123', '=1+1'])('keeps %s as text', (value) => {
  expect(cellFor(value)).toEqual({ value, type: String, format: '@' });
});

it('gives an empty cell no format', () => {
  expect(cellFor('')).toBe('');
});

it("writes a real date, in the facility's time zone", () => {
  expect(cellFor('2027-01-04T17:30:00Z', 'date').value).toEqual(new Date('2027-01-05T00:00:00Z'));
});

it('writes a time as a part of the day', () => {
  expect(cellFor('2027-01-04T23:00:00Z', 'clock').value).toBe(0.25);
});
