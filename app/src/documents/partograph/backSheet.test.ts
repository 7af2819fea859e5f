import { birth, caseAdmitted, iso } from '@lahira/domain/test/labours';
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

it('names the twin who was breastfed within an hour', () => {
  const html = backSheetHtml(
    documentDataOf(
      caseAdmitted('08:00', { fetusCount: 2 }),
      birth('09:00'),
      birth('09:10', { fetus: 2, imdAt: iso('09:20') }),
    ),
  );

  expect(html).toContain('Breastfed within an hour (Baby 2)');
});
