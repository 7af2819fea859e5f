import {
  babiesOf,
  BABY_CARE_FIELDS,
  entriesOf,
  minuteOf,
  outcomeOfCare,
  recordsOf,
  withUrgentTimes,
  type AuditEntry,
  type Birth,
  type Entity,
  type RecordOf,
  type Warning,
} from '@lahira/domain';
import { BABY_ENDING_FIELDS, describeBabyEnding, nameOfBaby } from '@text/describeBirth';
import { flagged } from '@text/describeReading';
import { describeEntry, describeRecord } from '@text/describeRecord';
import { describeFinding, namesEachFinding, titleOfFinding } from '@text/describeWarning';
import { namesOfTwins } from '@text/namesOfTwins';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';

export type KnownWrite = Pick<AuditEntry, 'entity' | 'id' | 'fields' | 'userId' | 'editedAt'>;

export interface TimedEvent {
  at: number;
  text: string;
  /** Left out for a warning, and for a form's field whose write is not known. */
  record?: { recordedBy: string; createdAt: string };
}

/** No event if its time is not recorded. */
function eventAt(
  time: string | undefined,
  text: string,
  record?: TimedEvent['record'],
): TimedEvent[] {
  return time === undefined ? [] : [{ at: minuteOf(time), text, record }];
}

/** Several midwives fill in one form, so only the write that set a time tells who recorded it. */
function fieldEventsOf<E extends Entity>(
  entity: E,
  record: RecordOf[E] | undefined,
  writes: KnownWrite[],
) {
  const ownWrites = writes.filter((write) => write.entity === entity && write.id === record?.id);

  return (name: keyof RecordOf[E] & string, text: string): TimedEvent[] => {
    const time = record?.[name];
    if (typeof time !== 'string') {
      return [];
    }
    const names = name === 'decidedAt' ? [name, 'suggestedDecidedAt'] : [name];
    const write = ownWrites.find(({ fields }) => names.some((each) => fields[each] === time));
    return eventAt(time, text, write && { recordedBy: write.userId, createdAt: write.editedAt });
  };
}

function babyEvents(
  baby: Birth,
  { labour, locale }: DocumentData,
  writes: KnownWrite[],
): TimedEvent[] {
  const { words } = locale;
  const ofBaby = fieldEventsOf('birth', baby, writes);
  const name = nameOfBaby(labour.case, baby.fetus, words);
  return [
    ...BABY_CARE_FIELDS.flatMap((care) => ofBaby(care, joinParts([name, words.fields[care]]))),
    ...BABY_ENDING_FIELDS.flatMap((field) =>
      ofBaby(field, describeBabyEnding(field, baby, labour.case, words)),
    ),
  ];
}

function formEvents(documentData: DocumentData, writes: KnownWrite[]): TimedEvent[] {
  const { labour, locale } = documentData;
  const {
    fields,
    grid,
    baby: { died, mother },
  } = locale.words;
  const { referral } = labour;
  const outcome = outcomeOfCare(labour);
  const ofNotes = fieldEventsOf('deliveryNotes', labour.deliveryNotes, writes);
  const ofReferral = fieldEventsOf('referral', referral, writes);
  const ofOutcome = fieldEventsOf('outcome', outcome, writes);
  return [
    ...ofNotes('placentaAt', fields.placentaAt),
    ...ofReferral('decidedAt', joinParts([grid.referralDecided, referral?.referralReason])),
    ...ofReferral('leftAt', joinParts([grid.referralLeft, referral?.destination])),
    ...babiesOf(labour).flatMap((baby) => babyEvents(baby, documentData, writes)),
    ...ofOutcome('diedAt', joinParts([died(mother), outcome?.deathCause])),
  ];
}

/** The warning as it stood then, which may not be its worst. */
function describeWarningAt(
  time: number,
  warning: Warning,
  { labour, locale }: DocumentData,
): string {
  const known = warning.findings.filter(({ at }) => at <= time);
  const latest = known.at(-1) ?? warning.first;
  const shown = namesEachFinding(warning) ? known : known.filter(({ at }) => at === latest.at);
  return joinParts([
    titleOfFinding(warning.ruleCode, latest, locale.words),
    ...shown.map((finding) => describeFinding(finding, labour.case, locale)),
  ]);
}

/** When it opened, turned urgent and was resolved. */
function courseOf(warning: Warning, documentData: DocumentData): TimedEvent[] {
  const { words } = documentData.locale;
  const { timedAccount } = words;
  const { ruleCode, first, latest, worst, urgentSince, resolvedAt } = warning;
  const describeAt = (time: number) => describeWarningAt(time, warning, documentData);

  const opened = urgentSince === first.at ? timedAccount.urgentWarning : timedAccount.warning;
  const events = [{ at: first.at, text: opened(describeAt(first.at)) }];
  // Twins who were found later have no entry of their own to tell it.
  if (ruleCode === 'admission_risk' && latest.at > first.at) {
    events.push({ at: latest.at, text: timedAccount.warning(describeAt(latest.at)) });
  }
  if (urgentSince !== undefined && urgentSince > first.at) {
    events.push({ at: urgentSince, text: timedAccount.turnedUrgent(describeAt(urgentSince)) });
  }
  if (resolvedAt !== undefined) {
    const title = joinParts([
      titleOfFinding(ruleCode, worst, words),
      namesOfTwins(ruleCode, [worst], documentData.labour.case, words),
    ]);
    events.push({ at: resolvedAt, text: `${words.warnings.resolved}: ${title}` });
  }
  return events;
}

function warningEvents(documentData: DocumentData): TimedEvent[] {
  const { labour, assessment, now } = documentData;
  return withUrgentTimes(labour, assessment, now).flatMap((warning) =>
    courseOf(warning, documentData),
  );
}

function decisionEvents({ labour, locale }: DocumentData): TimedEvent[] {
  const asEntered = recordsOf(labour).sort(
    (a, b) => Date.parse(a.record.createdAt) - Date.parse(b.record.createdAt),
  );
  return asEntered.flatMap((entityRecord) => {
    const { entity, record } = entityRecord;
    switch (entity) {
      case 'acknowledgement':
        return eventAt(
          record.acknowledgedAt,
          describeRecord(entityRecord, locale, labour.case),
          record,
        );
      case 'handover':
      case 'outcome':
      case 'reopening':
        return eventAt(record.createdAt, describeRecord(entityRecord, locale), record);
      default:
        return [];
    }
  });
}

/** All that the record dates, in the order in which it happened. */
export function eventsOf(documentData: DocumentData, writes: KnownWrite[]): TimedEvent[] {
  const { labour, assessment, locale } = documentData;
  const ofCase = fieldEventsOf('case', labour.case, writes);
  const { fields, grid } = locale.words;
  const admission = [
    ...ofCase('painsSince', fields.painsSince),
    ...ofCase('ruptureAt', grid.ruptured),
    ...ofCase('admittedAt', grid.admitted),
  ];
  const entries = entriesOf(labour).map((entry) => ({
    at: entry.at,
    text: flagged(
      describeEntry(entry, labour, locale),
      assessment.abnormalIds.has(entry.record.id),
    ),
    record: entry.record,
  }));
  return [
    ...admission,
    ...entries,
    ...warningEvents(documentData),
    ...formEvents(documentData, writes),
    ...decisionEvents(documentData),
  ].sort((a, b) => a.at - b.at);
}
