import { entriesOf, type Entry } from '@lahira/domain';
import { isFreeText } from '@chart/panels/drugs';
import type { PaperSize } from '@services/documents';
import { describeRunningDrip } from '@text/describeDrug';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { fact, factsHtml, letterheadHtml, titleHtml } from '../html/blocks';
import { chartSvg } from '../html/chartSvg';
import { htmlDocument } from '../html/htmlDocument';
import { signatureHtml } from '../html/signaturesHtml';
import { entriesHtml } from '../partograph/annexHtml';
import { legibleIds, withoutSmudges } from '../partograph/legibility';
import type { Letter, LetterSection } from './letter';
import { motherLetter } from './motherLetter';
import { referralChart } from './referralChart';

/** The entries that neither the chart nor the letter shows in full. Empty if there is none. */
function chartAnnexHtml(onChart: Set<string>, letter: Letter, documentData: DocumentData): string {
  const { chart, form, printedForm } = documentData.locale.words;
  const isHidden = ({ entity, record }: Entry) =>
    entity === 'observation' && !onChart.has(record.id);
  const lacksWords = (entry: Entry) => isFreeText(entry) && !letter.listsAllFreeText;
  const entries = entriesOf(documentData.labour).filter(
    (entry) => isHidden(entry) || lacksWords(entry),
  );
  if (entries.length === 0) {
    return '';
  }
  // In a baby's letter, the mother's dose must not be taken for the baby's.
  const hasDrugs = entries.some(({ entity }) => entity === 'medication');
  const facts = hasDrugs ? [fact(chart.drugs, form.mothersUnlessMarked)] : [];
  return factsHtml({ title: printedForm.annex, facts }) + entriesHtml(entries, documentData);
}

/** A page for each sheet, with the annex under the last. */
function chartPages(documentData: DocumentData, letter: Letter): string[] {
  const { labour, assessment, locale, now } = documentData;
  const { words } = locale;
  const sheets = referralChart(labour, locale, now).map((sheet) => ({
    ...sheet,
    panels: sheet.panels.map(withoutSmudges),
  }));
  const annex = chartAnnexHtml(legibleIds(sheets, entriesOf(labour)), letter, documentData);

  return sheets.map(({ axis, panels, dates }, index) => {
    const earlier = assessment.dripChanges.filter(({ at }) => at < axis.start);
    const drip = describeRunningDrip(earlier, locale);
    const subtitle = joinParts([dates, drip && `${words.letter.dripRunning}: ${drip}`]);
    const isLast = index === sheets.length - 1;
    return titleHtml(words.form.title, subtitle) + chartSvg(panels, axis) + (isLast ? annex : '');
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
