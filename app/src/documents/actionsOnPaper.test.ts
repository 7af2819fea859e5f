import { changed, note } from '@lahira/domain/test/labours';
import { PAPER_SIZES } from '@services/paperSizes';
import { documentDataOf } from '../../test/documentDataOf';
import { partographHtml } from './partograph/partographHtml';
import { referralText } from './referral/referralText';

const tappedInIndonesian = (action) => changed(note('09:00', 'Pasang infus'), { action });

it("prints an action on the partograph in the reader's language", () => {
  expect(partographHtml(documentDataOf(tappedInIndonesian('iv_line')), PAPER_SIZES.A4)).toContain(
    'Action: IV line',
  );
});

it('lists an action in the referral summary', () => {
  expect(referralText(documentDataOf(tappedInIndonesian('iv_line')))).toContain('Action: IV line');
});

it("shows a newer release's action in the words that it was stored with", () => {
  expect(referralText(documentDataOf(tappedInIndonesian('second_line')))).toContain(
    'Action: Pasang infus',
  );
});
