import { REFERRAL_CHECKLIST, ZONES } from '@lahira/domain';
import type { PaperSize } from '@services/documents';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { factsHtml, signatureHtml, titleHtml } from '../html/blocks';
import { chartSvg } from '../html/chartSvg';
import { htmlDocument } from '../html/htmlDocument';
import { referralChart } from './referralChart';
import { filled, summarise } from './summarise';

export function referralHtml(documentData: DocumentData, paper: PaperSize): string {
  const { labour, facility, midwife, locale, now } = documentData;
  const { words, format, timeZone } = locale;
  const { referral, ...rest } = summarise(documentData);
  const { axis, panels } = referralChart(labour, locale, now);

  const ticks = REFERRAL_CHECKLIST.map((item) => ({
    name: words.codes[item],
    isTicked: labour.referral?.checklist?.includes(item) ?? false,
  }));
  const checklist = { label: words.fields.checklist, value: '', ticks };
  const letter = [
    titleHtml(
      words.referral.title,
      joinParts([
        facility.name,
        facility.address,
        facility.phone,
        `${format.dateTime(now)} ${ZONES[timeZone].label}`,
      ]),
    ),
    factsHtml({ ...referral, facts: [...referral.facts, checklist] }),
    ...filled(Object.values(rest)).map(factsHtml),
    signatureHtml(words.referral.referredBy, midwife),
  ];
  const chart =
    titleHtml(words.form.title, joinParts([labour.case.patientName, labour.case.mrn])) +
    chartSvg(panels, axis);
  return htmlDocument(
    words.referral.title,
    [`<div class="letter">${letter.join('')}</div>`, chart],
    documentData,
    paper,
  );
}
