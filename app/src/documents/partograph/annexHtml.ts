import {
  afterBirthChecksOf,
  entriesOf,
  groupBy,
  injectionsOf,
  isSignEndedByBirth,
  type Assessment,
  type Entry,
} from '@lahira/domain';
import Mustache from 'mustache';
import { isFreeText } from '@chart/panels/drugs';
import { BEFORE_BIRTH_TYPES } from '@observations/observationViews';
import { flagged } from '@text/describeReading';
import { describeEntry } from '@text/describeRecord';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { factsHtml } from '../html/blocks';
import { shortenedInHeading } from './frontHeading';
import type { FrontSheet } from './frontSheets';
import { legibleIds } from './legibility';
import { reopeningsHtml } from './reopeningsHtml';
import { warningsHtml } from './warningsHtml';

const GROUPS = `{{#groups}}<h3>{{title}}</h3><div class="entries">
{{#times}}<p style="width: {{percent}}%"><b>{{clock}}</b> {{text}}</p>{{/times}}
</div>{{/groups}}`;

/** Short entries share a line, so that an ordinary labour's annex fits on the back sheet. */
const COLUMNS = 6;
const LETTERS_A_COLUMN = 24;

/** What neither side shows legibly and in full. An abnormal reading gets its exact value and time. */
function annexedEntries(sheets: FrontSheet[], { labour, assessment }: DocumentData): Entry[] {
  const entries = entriesOf(labour);
  const onChart = legibleIds(sheets, entries);
  // A check's row has one time, that of its first reading.
  const checked = afterBirthChecksOf(assessment).flatMap((check) =>
    Object.values(check.readings).filter(
      ({ id, at }) => at === check.at || !assessment.abnormalIds.has(id),
    ),
  );
  const onBackSheet = new Set(
    [
      ...labour.births,
      ...checked,
      ...injectionsOf(labour).filter(({ kind }) => kind === 'oxytocin'),
    ].map(({ id }) => id),
  );
  const needsWords = (entry: Entry) =>
    isFreeText(entry) ||
    assessment.abnormalIds.has(entry.record.id) ||
    !onChart.has(entry.record.id);
  return entries.filter((entry) => !onBackSheet.has(entry.record.id) && needsWords(entry));
}

/** These belong to the labour also when they have the minute of the birth. */
function isOfLabour({ entity, record }: Entry, { readings }: Assessment): boolean {
  if (entity !== 'observation') {
    return false;
  }
  const isSignOfLabour = readings.filter(isSignEndedByBirth).some(({ id }) => id === record.id);
  return isSignOfLabour || BEFORE_BIRTH_TYPES.includes(record.type);
}

function phaseOf(entry: Entry, { assessment, locale }: DocumentData): string {
  const { at } = entry;
  const { latentAt, activeAt, lastBirthAt } = assessment.milestones;
  const { latent, inLabour, afterBirth } = locale.words.printedForm;
  if (lastBirthAt !== undefined && at >= lastBirthAt) {
    return isOfLabour(entry, assessment) ? inLabour : afterBirth;
  }
  return latentAt !== undefined && (activeAt === undefined || at < activeAt) ? latent : inLabour;
}

export function entriesHtml(entries: Entry[], documentData: DocumentData): string {
  const { labour, assessment, locale } = documentData;
  const { format } = locale;
  const describe = (entry: Entry) =>
    flagged(describeEntry(entry, labour, locale), assessment.abnormalIds.has(entry.record.id));
  const titleOf = (entry: Entry) =>
    joinParts([phaseOf(entry, documentData), format.date(entry.at)]);

  const groups = [...groupBy(entries, titleOf)].map(([title, inGroup]) => ({
    title,
    times: [...groupBy(inGroup, ({ at }) => format.clock(at))].map(([clock, taken]) => {
      const text = taken.map(describe).join('; ');
      const columns = Math.min(COLUMNS, Math.ceil(`${clock} ${text}`.length / LETTERS_A_COLUMN));
      return { clock, text, percent: Math.floor((100 * columns) / COLUMNS) };
    }),
  }));
  return Mustache.render(GROUPS, { groups });
}

/** Whatever the form has no room for, so that printing drops nothing. Empty if there is none. */
export function annexHtml(sheets: FrontSheet[], documentData: DocumentData): string {
  const facts = shortenedInHeading(documentData);
  const entries = annexedEntries(sheets, documentData);
  const title = documentData.locale.words.printedForm.annex;
  const heading = facts.length + entries.length > 0 ? factsHtml({ title, facts }) : '';
  return (
    heading +
    entriesHtml(entries, documentData) +
    warningsHtml(documentData) +
    reopeningsHtml(documentData)
  );
}
