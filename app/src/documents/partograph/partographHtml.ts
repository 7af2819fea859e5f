import {
  afterBirthChecksOf,
  attendedByOf,
  babiesOf,
  entriesOf,
  groupBy,
  isMemberId,
  isOxytocinInjection,
  ZONES,
  type Entry,
} from '@lahira/domain';
import Mustache from 'mustache';
import type { PaperSize } from '@services/documents';
import { describePregnancy } from '@text/describeCase';
import { flagged } from '@text/describeReading';
import { describeRecord } from '@text/describeRecord';
import { describeUnknownRecords } from '@text/describeUnknownRecords';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { factsHtml, signatureHtml, tableHtml, titleHtml } from '../html/blocks';
import { chartSvg } from '../html/chartSvg';
import { htmlDocument } from '../html/htmlDocument';
import { describeMembranes } from '../referral/summarise';
import { backSheetHtml } from './backSheet';
import { entriesNotShown, frontSheetsOf, type FrontSheet } from './frontSheets';
import { reopeningsHtml } from './reopeningsHtml';
import { warningsHtml } from './warningsHtml';

const CELL = '{{label}}: <b>{{value}}</b>';
const HEADING = `<table>{{#rows}}<tr>{{#.}}<td>${CELL}</td>{{/.}}</tr>{{/rows}}</table>
{{#address}}<p>${CELL}</p>{{/address}}`;

function headingHtml(documentData: DocumentData): string {
  const { words, format, timeZone } = documentData.locale;
  const { fields } = words;
  const caseRecord = documentData.labour.case;
  const cell = (label: string, value = '–') => ({ label, value });
  const rows = [
    [
      cell(fields.patientName, caseRecord.patientName),
      cell(words.referral.pregnancy, describePregnancy(caseRecord, words) || undefined),
      cell(fields.mrn, caseRecord.mrn),
    ],
    [
      cell(fields.admittedAt, `${format.dateTime(caseRecord.admittedAt)} ${ZONES[timeZone].label}`),
      cell(fields.membranes, describeMembranes(documentData)),
      cell(
        fields.painsSince,
        caseRecord.painsSince ? format.dateTime(caseRecord.painsSince) : undefined,
      ),
    ],
  ];
  return Mustache.render(HEADING, { rows, address: cell(fields.address, caseRecord.address) });
}

function entryTable(title: string, entries: Entry[], { assessment, locale }: DocumentData): string {
  const describe = (entry: Entry) =>
    flagged(describeRecord(entry, locale), assessment.abnormalIds.has(entry.record.id));
  const rows = [...groupBy(entries, ({ at }) => at)].map(([at, taken]) => [
    locale.format.dateTime(at),
    taken.map(describe).join('; '),
  ]);
  return rows.length > 0
    ? tableHtml(title, [locale.words.entry.time, locale.words.entities.observation], rows)
    : '';
}

/** Whatever neither side shows in full, so that printing never drops a reading. */
function remainderHtml(sheets: FrontSheet[], documentData: DocumentData): string {
  const { labour, assessment, locale } = documentData;
  const checked = new Set(
    afterBirthChecksOf(assessment).flatMap(({ readings }) =>
      Object.values(readings).map(({ id }) => id),
    ),
  );
  const isOnBackSheet = ({ entity, record }: Entry) =>
    entity === 'birth' ||
    checked.has(record.id) ||
    (entity === 'medication' && isOxytocinInjection(record));
  const remainder = entriesNotShown(entriesOf(labour), sheets).filter(
    (entry) => !isOnBackSheet(entry),
  );
  const latentUntil = assessment.progress?.start.at ?? assessment.milestones.firstBirthAt;
  const isLatent = ({ at }: Entry) => latentUntil === undefined || at < latentUntil;
  return (
    entryTable(locale.words.form.latent, remainder.filter(isLatent), documentData) +
    entryTable(
      locale.words.form.others,
      remainder.filter((entry) => !isLatent(entry)),
      documentData,
    )
  );
}

/** The two-sided Indonesian form, filled from the record. */
export function partographHtml(documentData: DocumentData, paper: PaperSize): string {
  const { labour, facility, attendant, locale } = documentData;
  const { form } = locale.words;
  const sheets = frontSheetsOf(documentData);
  const remainder =
    remainderHtml(sheets, documentData) + warningsHtml(documentData) + reopeningsHtml(documentData);
  const caseLabel = joinParts([labour.case.patientName, labour.case.mrn, facility.name]);

  const hasAttended = babiesOf(labour).every((birth) => {
    const attendedBy = attendedByOf(birth, labour.case);
    return attendedBy !== undefined && isMemberId(attendedBy);
  });
  const signsAs = hasAttended ? form.attendant : locale.words.codes.midwife;
  const toFillByHand = factsHtml({
    title: '',
    facts: [form.lastMeal, form.lastDrink].map((label) => ({ label, value: '' })),
  });

  const fronts = sheets.map(({ axis, panels }, index) => {
    const subtitle = joinParts([
      facility.name,
      sheets.length > 1 && form.sheet(index + 1, sheets.length),
      labour.reopenings.length > 0 && locale.words.reopen.onPrint,
      remainder !== '' && form.overleaf,
      describeUnknownRecords(labour, documentData.now, locale),
    ]);
    return (
      titleHtml(form.title, subtitle) +
      headingHtml(documentData) +
      chartSvg(panels, axis) +
      toFillByHand +
      signatureHtml(signsAs, attendant)
    );
  });
  const back = titleHtml(form.backTitle, caseLabel) + backSheetHtml(documentData);
  const annex = remainder ? [titleHtml(form.annexTitle, caseLabel) + remainder] : [];
  return htmlDocument(
    form.title,
    [...fronts, `<div class="back">${back}</div>`, ...annex],
    documentData,
    paper,
  );
}
