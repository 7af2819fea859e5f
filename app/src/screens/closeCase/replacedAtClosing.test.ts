import { birth, caseAdmitted, labourWith } from '@lahira/domain/test/labours';
import { ENGLISH } from '../../../test/documentDataOf';
import { submitClosing } from '../../../test/submitClosing';
import { replacedAtClosing } from './replacedAtClosing';

it('names the recorded attendant whom closing would replace', () => {
  const labour = labourWith(birth('09:00', { attendedBy: '00000000-0000-4000-8000-000000000002' }));
  const closing = submitClosing(labour, 'caesarean', { babies: [{ attendedBy: 'nobody' }] }).data;

  expect(replacedAtClosing(labour, closing, ENGLISH, () => 'Dewi')).toEqual(['Attended by (Dewi)']);
});

it('names the recorded age that closing would replace', () => {
  const labour = labourWith(caseAdmitted('08:00', { age: 29 }));
  const closing = submitClosing(labour, 'not_in_labour', { admission: { age: '30' } }).data;

  expect(replacedAtClosing(labour, closing, ENGLISH, () => 'Dewi')).toEqual(['Age (29)']);
});
