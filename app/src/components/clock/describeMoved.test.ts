import { birth, caseAdmitted, labourWith } from '@lahira/domain/test/labours';
import { ENGLISH } from '../../../test/documentDataOf';
import { describeMoved } from './describeMoved';

it.each([
  ['birthAt', 'Baby 1 born'],
  ['vitaminKAt', 'Vitamin K1 · Baby 1'],
])("names a first twin's moved %s as %s", (field, name) => {
  const current = birth('09:00');
  const labour = labourWith(caseAdmitted('08:00', { fetusCount: 2 }), current);

  expect(describeMoved({ current, field, labour }, ENGLISH)).toBe(name);
});
