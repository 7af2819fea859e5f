import { MINUTE, minuteOf, outcomeOfCare } from '@lahira/domain';
import type { PaperSize } from '@services/documents';
import { describeDeaths } from '@text/describeBirth';
import {
  describeAddress,
  describeDiagnosis,
  describePregnancy,
  describeRisks,
} from '@text/describeCase';
import { describeFieldValue } from '@text/describeField';
import { describePossibleDuplicates } from '@text/describePossibleDuplicates';
import { describeUnknownRecords } from '@text/describeUnknownRecords';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { fact, factsHtml, letterheadHtml, tableHtml, titleHtml, type Fact } from '../html/blocks';
import { htmlDocument } from '../html/htmlDocument';
import { eventsOf } from './eventsOf';
import type { KnownWrite } from './formEvents';
import type { TimedEvent } from './timedEvent';
import { untimedSections } from './untimedSections';

/** What the audit adds to the record as it stands. */
export interface FromAudit {
  changes: { editedAt: string; userId: string; text: string }[];
  writes: KnownWrite[];
  /** The server's log could not be had. */
  isPhoneCopy: boolean;
}

/** An entry that was saved more than this long after its time also says when it was saved. */
const PROMPT_ENTRY = 10 * MINUTE;

function summaryFacts(documentData: DocumentData): Fact[] {
  const { labour, locale, now } = documentData;
  const { words } = locale;
  const outcome = outcomeOfCare(labour);
  return [
    fact(words.fields.patientName, labour.case.patientName),
    fact(words.referral.pregnancy, describePregnancy(labour.case, words)),
    fact(words.fields.address, describeAddress(labour.case)),
    fact(words.fields.riskFactors, describeRisks(labour.case, words)),
    fact(
      words.closeCase.outcome,
      joinParts(
        [describeFieldValue(outcome?.mode, locale), ...describeDeaths(labour, locale)],
        '\n',
      ),
    ),
    fact(words.fields.icdTitle, describeDiagnosis(labour.referral)),
    fact(words.papers.finalDiagnosis, describeDiagnosis(outcome)),
    fact(words.duplicate.check, describePossibleDuplicates(labour, now, locale)),
    fact(words.referral.incomplete, describeUnknownRecords(labour, now, locale)),
  ].filter(({ value }) => value);
}

/** One row for what one person recorded of one minute, unless another event came between. */
function eventRows(documentData: DocumentData, writes: KnownWrite[]): string[][] {
  const {
    nameOf,
    locale: { words, format },
  } = documentData;
  function sourceOf({ at, record }: TimedEvent): string {
    if (!record) {
      return '';
    }
    const isLate = minuteOf(record.createdAt) - at > PROMPT_ENTRY;
    return joinParts([
      nameOf(record.recordedBy),
      isLate && words.timedAccount.entered(format.moment(record.createdAt, at)),
    ]);
  }
  const rows: { at: number; texts: string[]; source: string }[] = [];
  for (const event of eventsOf(documentData, writes)) {
    const source = sourceOf(event);
    const last = rows.at(-1);
    if (last?.at === event.at && last.source === source) {
      last.texts.push(event.text);
    } else {
      rows.push({ at: event.at, texts: [event.text], source });
    }
  }
  return rows.map(({ at, texts, source }) => [format.dateTime(at), texts.join('; '), source]);
}

/** The case minute by minute, for the review of a death or a near miss. */
export function timedAccountHtml(
  { changes, writes, isPhoneCopy }: FromAudit,
  documentData: DocumentData,
  paper: PaperSize,
): string {
  const { facility, nameOf, locale, now } = documentData;
  const { words, format } = locale;
  const { timedAccount } = words;
  const heads = [words.entry.time, timedAccount.event, words.entry.recordedBy];
  const changeRows = changes.map(({ editedAt, text, userId }) => [
    format.dateTime(editedAt),
    text,
    nameOf(userId),
  ]);
  const parts = [
    letterheadHtml(facility),
    titleHtml(
      timedAccount.title,
      joinParts([format.dateTimeWithZone(now), isPhoneCopy && timedAccount.phoneCopy]),
    ),
    factsHtml({ title: '', facts: summaryFacts(documentData) }),
    ...untimedSections(documentData).map(factsHtml),
    tableHtml(timedAccount.events, heads, eventRows(documentData, writes)),
    tableHtml(
      timedAccount.changes,
      heads,
      changeRows.length > 0 ? changeRows : [['', timedAccount.noChanges, '']],
    ),
  ];
  return htmlDocument(
    timedAccount.title,
    [`<div class="account">${parts.join('')}</div>`],
    documentData,
    paper,
  );
}
