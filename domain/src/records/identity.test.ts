import { identityFields } from './identity';

const { nik, jknNumber } = identityFields;

it.each(['3204 1145 0798 0003', '32.04.11.450798.0003', '\u202a3204-1145-0798-0003 '])(
  'reads the NIK %j as its 16 digits',
  (typed) => {
    expect(nik.parse(typed)).toBe('3204114507980003');
  },
);

it.each(['320411450798000', '32041145079800031', '32041145O7980003'])(
  'refuses the NIK %s',
  (typed) => {
    expect(nik.safeParse(typed).error?.issues).toMatchObject([{ message: 'nik_invalid' }]);
  },
);

it("keeps a JKN number's leading zeros", () => {
  expect(jknNumber.parse('0001 2345 67890')).toBe('0001234567890');
});
