import { MINUTE } from '@lahira/domain';
import { createLocale } from './locale';

const formatIn = (zone) => createLocale('id', zone).format;
const { number, duration } = formatIn('Asia/Jakarta');

it.each([
  ['Asia/Jakarta', '07/01/2027, 23.05'],
  ['Asia/Makassar', '08/01/2027, 00.05'],
  ['Asia/Jayapura', '08/01/2027, 01.05'],
])('writes a time in %s as %s', (zone, written) => {
  expect(formatIn(zone).dateTime('2027-01-07T16:05:00Z')).toBe(written);
});

it.each([
  [36.8, '36,8'],
  [3100, '3.100'],
  [140, '140'],
])('writes %d as %s', (value, written) => {
  expect(number(value)).toBe(written);
});

it.each([
  [0, '0 mnt'],
  [59, '59 mnt'],
  [120, '2 jam'],
  [1505, '25 jam 5 mnt'],
  [-90, '0 mnt'],
])('writes %i minutes as %s', (minutes, written) => {
  expect(duration(minutes * MINUTE)).toBe(written);
});
