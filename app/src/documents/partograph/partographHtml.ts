import { babiesOf } from '@lahira/domain';
import type { PaperSize } from '@services/documents';
import { describePossibleDuplicates } from '@text/describePossibleDuplicates';
import { describeUnknownRecords } from '@text/describeUnknownRecords';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { factsHtml, titleHtml } from '../html/blocks';
import { chartSvg } from '../html/chartSvg';
import { htmlDocument } from '../html/htmlDocument';
import { signaturesHtml } from '../html/signaturesHtml';
import { signersOf } from '../signersOf';
import { annexHtml } from './annexHtml';
import { backSheetHtml } from './backSheet';
import { headingHtml } from './frontHeading';
import { frontSheetsOf } from './frontSheets';

/** The two-sided Indonesian form, filled from the record. The annex runs on from its back. */
export function partographPages(documentData: DocumentData): string[] {
  const { labour, facility, locale, now } = documentData;
  const { form, reopen } = locale.words;
  const sheets = frontSheetsOf(documentData);
  const annex = annexHtml(sheets, documentData);
  const toFillByHand = factsHtml({
    title: '',
    facts: [form.lastMeal, form.lastDrink].map((label) => ({ label, value: '' })),
  });
  const foot = signaturesHtml(signersOf(babiesOf(labour), documentData), toFillByHand);

  const fronts = sheets.map(({ heading, axis, panels }, index) => {
    const subtitle = joinParts([
      facility.name,
      sheets.length > 1 && form.sheet(index + 1, sheets.length),
      labour.reopenings.length > 0 && reopen.onPrint,
      annex !== '' && form.overleaf,
      describeUnknownRecords(labour, now, locale),
    ]);
    const front =
      titleHtml(form.title, subtitle) + headingHtml(heading) + chartSvg(panels, axis) + foot;
    return `<div class="form">${front}</div>`;
  });
  const back =
    titleHtml(form.backTitle, describePossibleDuplicates(labour, now, locale)) +
    backSheetHtml(documentData) +
    annex;
  return [...fronts, `<div class="form back">${back}</div>`];
}

export function partographHtml(documentData: DocumentData, paper: PaperSize): string {
  return htmlDocument(
    documentData.locale.words.form.title,
    partographPages(documentData),
    documentData,
    paper,
  );
}
