import { cleanText, instantSchema, requiredText } from './fields';

it.each([
  ['a NUL', 'Si\u0000ti', 'Siti'],
  ['half an emoji', 'Siti \ud83d', 'Siti'],
  ['stray spaces', '  Siti \u00a0\t Aminah ', 'Siti Aminah'],
  ['Windows line ends', 'Anemia\r\nKPD', 'Anemia\nKPD'],
])('cleans text of %s', (_, typed, clean) => {
  expect(cleanText(typed)).toBe(clean);
});

it('keeps a whole emoji and markup as they are', () => {
  expect(cleanText('<b>Ayu</b> 🌸')).toBe('<b>Ayu</b> 🌸');
});

it('refuses text past its limit and says which', () => {
  expect(requiredText('line').safeParse('a'.repeat(201)).error.issues[0].message).toBe('long:line');
});

it('stores a time in UTC', () => {
  expect(instantSchema.parse('2027-02-01T00:30:00+07:00')).toBe('2027-01-31T17:30:00.000Z');
});

it.each(['', 'yesterday', '2027-02-30T10:00:00Z', '0000-01-01T00:00:00Z'])(
  'refuses the time %j',
  (time) => {
    expect(instantSchema.safeParse(time).success).toBe(false);
  },
);
