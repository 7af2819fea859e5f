import { referralHtml } from '@documents/referral/referralHtml';
import { referralText } from '@documents/referral/referralText';
import { PAPER_SIZES } from '@services/paperSizes';

/** The words of the letter without its chart, with a colon after each label as in the message. */
function printedWords(data, letter) {
  const [, page] = referralHtml(data, PAPER_SIZES.A4, letter).split('<section>');
  return page
    .replace(/<\/span><b>/g, ': ')
    .replace(/<[^>]+>/g, ' ')
    .replace(/&#x2F;/g, '/');
}

export const LETTER_FORMS = [
  ['a PDF', printedWords],
  ['text', referralText],
] as const;
