import { english } from '@i18n/en';
import { describeBed } from './describeCase';

it.each(['3', 'bed 3', 'BED  3', 'Bed3'])('names the bed typed as "%s" Bed 3', (bed) => {
  expect(describeBed({ bed }, english)).toBe('Bed 3');
});
