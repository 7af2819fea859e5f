import {
  babiesOf,
  BABY_CARE_FIELDS,
  entriesOf,
  isReferred,
  minuteOf,
  outcomeOfCare,
  recordsOf,
  splitByBaby,
  urgentWarningsOf,
  type Warning,
} from '@lahira/domain';
import {
  describeBabyDeath,
  describeBabyReferral,
  describeMotherDeath,
  nameOfBaby,
} from '@text/describeBirth';
import { flagged } from '@text/describeReading';
import { describeEntry, describeRecord } from '@text/describeRecord';
import { describeFinding, namesEachFinding, titleOfFinding } from '@text/describeWarning';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';

export interface TimedEvent {
  at: number;
  text: string;
  /** Left out for a field of a form, which anybody may have filled in at any time. */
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

function formEvents({ labour, locale }: DocumentData): TimedEvent[] {
  const { words } = locale;
  const { fields, entities } = words;
  const { referral, deliveryNotes } = labour;
  const outcome = outcomeOfCare(labour);
  return [
    ...eventAt(deliveryNotes?.placentaAt, fields.placentaAt),
    ...eventAt(
      isReferred(labour) ? referral?.decidedAt : undefined,
      joinParts([entities.referral, fields.decidedAt, referral?.referralReason]),
    ),
    ...eventAt(
      referral?.leftAt,
      joinParts([entities.referral, fields.leftAt, referral?.destination]),
    ),
    ...babiesOf(labour).flatMap((baby) => [
      ...BABY_CARE_FIELDS.flatMap((care) =>
        eventAt(baby[care], joinParts([nameOfBaby(labour.case, baby.fetus, words), fields[care]])),
      ),
      ...eventAt(baby.referredAt, describeBabyReferral(baby, labour.case, locale)),
      ...eventAt(baby.diedAt, describeBabyDeath(baby, labour.case, locale)),
    ]),
    ...eventAt(outcome?.diedAt, describeMotherDeath(outcome, locale)),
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
  const { ruleCode, first, worst, urgentSince, resolvedAt } = warning;
  const describeAt = (time: number) => describeWarningAt(time, warning, documentData);

  const opened = urgentSince === first.at ? timedAccount.urgentWarning : timedAccount.warning;
  const events = [{ at: first.at, text: opened(describeAt(first.at)) }];
  if (urgentSince !== undefined && urgentSince > first.at) {
    events.push({ at: urgentSince, text: timedAccount.turnedUrgent(describeAt(urgentSince)) });
  }
  if (resolvedAt !== undefined) {
    const title = titleOfFinding(ruleCode, worst, words);
    events.push({ at: resolvedAt, text: `${words.warnings.resolved}: ${title}` });
  }
  return events;
}

function warningEvents(documentData: DocumentData): TimedEvent[] {
  const { labour, assessment, now } = documentData;
  const mild = assessment.warnings.flatMap(splitByBaby).filter(({ urgent }) => !urgent);
  return [...urgentWarningsOf(labour, assessment, now), ...mild].flatMap((warning) =>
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
        return eventAt(record.acknowledgedAt, describeRecord(entityRecord, locale), record);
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
export function eventsOf(documentData: DocumentData): TimedEvent[] {
  const { labour, assessment, locale } = documentData;
  const admission = (['painsSince', 'ruptureAt', 'admittedAt'] as const).flatMap((name) =>
    eventAt(labour.case[name], locale.words.fields[name]),
  );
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
    ...formEvents(documentData),
    ...decisionEvents(documentData),
  ].sort((a, b) => a.at - b.at);
}
