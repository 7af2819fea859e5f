import { closing, reopening } from '@lahira/domain/test/labours';
import { PAPER_SIZES } from '@services/paperSizes';
import { documentDataOf } from '../../../test/documentDataOf';
import { partographHtml } from './partographHtml';

it('prints when a case was reopened, by whom and why', () => {
  expect(
    partographHtml(documentDataOf(closing('10:00'), reopening('11:00')), PAPER_SIZES.A4),
  ).toMatch(/Reopened after closing.*11:00.*Sari.*Wrong weight/s);
});
