import { birth, caseAdmitted } from '@lahira/domain/test/labours';
import { documentDataOf } from '../../../test/documentDataOf';
import { backSheetHtml } from './backSheet';

it('dates the notes by the first twin when the second is born after midnight', () => {
  const html = backSheetHtml(
    documentDataOf(
      caseAdmitted('20:00', { fetusCount: 2 }),
      birth('23:56'),
      birth('00:07+1', { fetus: 2 }),
    ),
  );

  expect(html).toMatch(/>Date<\/span><b>07\b/);
});
