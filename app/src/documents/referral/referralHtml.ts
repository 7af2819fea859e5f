import { entriesOf, type Entry } from '@lahira/domain';
import { isFreeText } from '@chart/panels/drugs';
import type { PaperSize } from '@services/documents';
import { describeRunningDrip } from '@text/describeDrug';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { factsHtml, letterheadHtml, titleHtml } from '../html/blocks';
import { chartSvg } from '../html/chartSvg';
import { htmlDocument } from '../html/htmlDocument';
import { signatureHtml } from '../html/signaturesHtml';
import { entriesHtml } from '../partograph/annexHtml';
import { legibleIds, withoutSmudges } from '../partograph/legibility';
import type { Letter, LetterSection } from './letter';
import { motherLetter } from './motherLetter';
import { referralChart } from './referralChart';

/** A page for each sheet. Under the last go the entries that neither chart nor letter shows in full. */
function chartPages(documentData: DocumentData, { listsAllFreeText }: Letter): string[] {
  const { labour, assessment, locale, now } = documentData;
  const { form, letter, printedForm } = locale.words;
  const sheets = referralChart(labour, locale, now).map((sheet) => ({
    ...sheet,
    panels: sheet.panels.map(withoutSmudges),
  }));
  const entries = entriesOf(labour);
  const legible = legibleIds(sheets, entries);
  const isHidden = ({ entity, record }: Entry) =>
    entity === 'observation' && !legible.has(record.id);
  const lacksWords = (entry: Entry) => isFreeText(entry) && !listsAllFreeText;
  const unshown = entries.filter((entry) => isHidden(entry) || lacksWords(entry));
  const annex =
    unshown.length > 0
      ? factsHtml({ title: printedForm.annex, facts: [] }) + entriesHtml(unshown, documentData)
      : '';

  return sheets.map(({ axis, panels, dates }, index) => {
    const earlier = assessment.dripChanges.filter(({ at }) => at < axis.start);
    const drip = describeRunningDrip(earlier, locale);
    const subtitle = joinParts([dates, drip && `${letter.dripRunning}: ${drip}`]);
    const isLast = index === sheets.length - 1;
    return titleHtml(form.title, subtitle) + chartSvg(panels, axis) + (isLast ? annex : '');
  });
}

/** Short answers share a line, as on the back sheet, so that an emergency fits on the first page. */
function sectionHtml(section: LetterSection): string {
  return section.isTimed ? factsHtml(section) : `<div class="back">${factsHtml(section)}</div>`;
}

export function referralHtml(
  documentData: DocumentData,
  paper: PaperSize,
  letter = motherLetter(documentData),
): string {
  const { facility, locale, now } = documentData;
  const { title, referral, sections, signsAs, signatory } = letter;
  const body = [
    letterheadHtml(facility),
    titleHtml(title, locale.format.dateTimeWithZone(now)),
    ...[referral, ...sections].map(sectionHtml),
    signatureHtml(signsAs, signatory),
  ];
  const pages = [`<div class="letter">${body.join('')}</div>`, ...chartPages(documentData, letter)];
  return htmlDocument(title, pages, documentData, paper);
}
