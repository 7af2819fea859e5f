import {
  afterBirthChecksOf,
  entriesOf,
  groupBy,
  isOxytocinInjection,
  ZONES,
  type Entry,
} from '@lahira/domain';
import Mustache from 'mustache';
import { flagged } from '@i18n/describeReading';
import { describeRecord } from '@i18n/describeRecord';
import { describePregnancy } from '@i18n/describeWoman';
import { joinParts } from '@i18n/joinParts';
import type { PaperSize } from '@services/documents';
import type { Dossier } from '../dossier';
import { factsHtml, signatureHtml, tableHtml, titleHtml } from '../html/blocks';
import { chartSvg } from '../html/chartSvg';
import { htmlDocument } from '../html/htmlDocument';
import { describeMembranes } from '../referral/summarise';
import { backSheetHtml } from './backSheet';
import { entriesNotShown, frontSheetsOf, type FrontSheet } from './frontSheets';

const CELL = '{{label}}: <b>{{value}}</b>';
const HEADING = `<table>{{#rows}}<tr>{{#.}}<td>${CELL}</td>{{/.}}</tr>{{/rows}}</table>
{{#address}}<p>${CELL}</p>{{/address}}`;

function headingHtml(dossier: Dossier): string {
  const { words, format, timeZone } = dossier.locale;
  const { fields } = words;
  const patient = dossier.labour.case;
  const cell = (label: string, value = '–') => ({ label, value });
  const rows = [
    [
      cell(fields.patientName, patient.patientName),
      cell(words.referral.pregnancy, describePregnancy(patient, words)),
      cell(fields.mrn, patient.mrn),
    ],
    [
      cell(fields.admittedAt, `${format.dateTime(patient.admittedAt)} ${ZONES[timeZone].label}`),
      cell(fields.membranes, describeMembranes(dossier)),
      cell(fields.painsSince, patient.painsSince && format.dateTime(patient.painsSince)),
    ],
  ];
  return Mustache.render(HEADING, { rows, address: cell(fields.address, patient.address) });
}

function entryTable(title: string, entries: Entry[], { judgement, locale }: Dossier): string {
  const describe = (entry: Entry) =>
    flagged(describeRecord(entry, locale), judgement.abnormalIds.has(entry.record.id));
  const rows = [...groupBy(entries, ({ at }) => at)].map(([at, taken]) => [
    locale.format.dateTime(at),
    taken.map(describe).join('; '),
  ]);
  return rows.length > 0
    ? tableHtml(title, [locale.words.entry.time, locale.words.entities.observation], rows)
    : '';
}

/** Whatever neither side shows in full, so that printing never drops a reading. */
function remainderHtml(sheets: FrontSheet[], dossier: Dossier): string {
  const { labour, judgement, locale } = dossier;
  const checked = new Set(
    afterBirthChecksOf(judgement).flatMap(({ readings }) =>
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
  const latentUntil = judgement.progress?.start.at ?? judgement.milestones.firstBirthAt ?? Infinity;
  return (
    entryTable(
      locale.words.form.latent,
      remainder.filter(({ at }) => at < latentUntil),
      dossier,
    ) +
    entryTable(
      locale.words.form.others,
      remainder.filter(({ at }) => at >= latentUntil),
      dossier,
    )
  );
}

/** The two-sided Indonesian form, filled from the record. */
export function partographHtml(dossier: Dossier, paper: PaperSize): string {
  const { labour, facility, attendant, locale } = dossier;
  const { form } = locale.words;
  const sheets = frontSheetsOf(dossier);
  const remainder = remainderHtml(sheets, dossier);
  const whose = joinParts([labour.case.patientName, labour.case.mrn, facility.name]);

  const toFillByHand = factsHtml({
    title: '',
    facts: [form.lastMeal, form.lastDrink].map((label) => ({ label, value: '' })),
  });

  const fronts = sheets.map(({ axis, panels }, index) => {
    const subtitle = joinParts([
      facility.name,
      sheets.length > 1 && form.sheet(index + 1, sheets.length),
      remainder && form.overleaf,
    ]);
    return (
      titleHtml(form.title, subtitle) +
      headingHtml(dossier) +
      chartSvg(panels, axis) +
      toFillByHand +
      signatureHtml(form.attendant, attendant)
    );
  });
  const back = titleHtml(form.backTitle, whose) + backSheetHtml(dossier);
  const annex = remainder ? [titleHtml(form.annexTitle, whose) + remainder] : [];
  return htmlDocument(
    form.title,
    [...fronts, `<div class="back">${back}</div>`, ...annex],
    dossier,
    paper,
  );
}
