import Mustache from 'mustache';
import { endOf, type Axis } from '@chart/axis';
import { describeAddress, describePregnancy, describeRisks } from '@text/describeCase';
import { describeRunningDrip } from '@text/describeDrug';
import { joinParts } from '@utils/joinParts';
import { shorten } from '@utils/shorten';
import { describeMembranes } from '../describeMembranes';
import type { DocumentData } from '../documentData';
import { fact, type Fact } from '../html/blocks';

const HEADING =
  '{{#rows}}<p class="heading">{{#.}}<span>{{label}}: <b>{{value}}{{^value}}–{{/value}}</b></span> {{/.}}</p>{{/rows}}';

/** The front sheet cannot run on, so the annex has a longer text in full. */
const MAX_LETTERS = 200;
const LETTERS_A_LINE = 95;

function longTexts({ labour, locale: { words } }: DocumentData): [Fact, Fact] {
  return [
    { label: words.fields.address, value: describeAddress(labour.case) },
    { label: words.fields.riskFactors, value: describeRisks(labour.case, words) },
  ];
}

export function shortenedInHeading(documentData: DocumentData): Fact[] {
  return longTexts(documentData).filter(({ value }) => value.length > MAX_LETTERS);
}

/** A drip that was set before the sheet's first entry has no cell on it. */
function dripFacts(from: number, { assessment, locale }: DocumentData): Fact[] {
  const earlier = assessment.dripChanges.filter(({ at }) => at < from);
  const drip = describeRunningDrip(earlier, locale);
  return drip ? [fact(locale.words.letter.dripRunning, drip)] : [];
}

/** The lines above the chart of a sheet whose entries begin at `from`. */
export function headingOf(axis: Axis, from: number, documentData: DocumentData): Fact[][] {
  const { words, format } = documentData.locale;
  const { fields } = words;
  const caseRecord = documentData.labour.case;
  const [address, risks] = longTexts(documentData);
  const dates = axis.isUntimed ? [] : [...new Set([axis.start, endOf(axis) - 1].map(format.date))];
  const rows = [
    [
      fact(fields.patientName, caseRecord.patientName),
      fact(words.referral.pregnancy, describePregnancy(caseRecord, words)),
      fact(fields.mrn, caseRecord.mrn),
    ],
    [
      fact(fields.admittedAt, format.dateTimeWithZone(caseRecord.admittedAt)),
      fact(fields.membranes, describeMembranes(documentData)),
      fact(fields.painsSince, caseRecord.painsSince ? format.dateTime(caseRecord.painsSince) : ''),
    ],
    [address, risks],
    [fact(words.printedForm.sheetDate, joinParts(dates, ' – ')), ...dripFacts(from, documentData)],
  ];
  return rows.map((row) => row.map(({ label, value }) => fact(label, shorten(value, MAX_LETTERS))));
}

/** At most how many lines the heading takes, with the facility's name above it. */
export function countHeadingLines(rows: Fact[][], facilityName: string): number {
  const texts = rows.map((row) => row.map(({ label, value }) => `${label}: ${value}`).join(' '));
  return [facilityName, ...texts].reduce(
    (sum, text) => sum + Math.ceil(text.length / LETTERS_A_LINE),
    0,
  );
}

export function headingHtml(rows: Fact[][]): string {
  return Mustache.render(HEADING, { rows });
}
