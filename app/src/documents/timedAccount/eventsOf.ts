import {
  compareText,
  entriesOf,
  minuteOf,
  overtakenHandoversOf,
  recordsOf,
  type EntityRecord,
  type Handover,
  type Labour,
} from '@lahira/domain';
import { describeHandover } from '@text/describeHandover';
import { flagged } from '@text/describeReading';
import { describeEntry, describeRecord } from '@text/describeRecord';
import type { DocumentData } from '../documentData';
import { fieldEventsOf, formEvents, type KnownWrite } from './formEvents';
import { eventAt, type TimedEvent } from './timedEvent';
import { warningEvents } from './warningEvents';

/** Entries follow a reopening, unless the case was closed earlier in that same minute. */
function startsItsMinute({ entity, record }: EntityRecord, { reopenedOutcome }: Labour): boolean {
  if (entity !== 'reopening') {
    return false;
  }
  return !reopenedOutcome || minuteOf(reopenedOutcome.createdAt) !== minuteOf(record.createdAt);
}

function decisionEvents(
  records: EntityRecord[],
  overtakenSteps: Handover[],
  { labour, locale, nameOf }: DocumentData,
): TimedEvent[] {
  // The records of one save share a time, and each phone holds them in its own order.
  const asEntered = [...records].sort(
    (a, b) =>
      Date.parse(a.record.createdAt) - Date.parse(b.record.createdAt) ||
      compareText(a.record.id, b.record.id),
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
      case 'handover': {
        const isTooLate = overtakenSteps.some(({ id }) => id === record.id);
        const text = describeHandover(record, isTooLate, locale, nameOf);
        return eventAt(record.createdAt, text, record);
      }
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
  const overtakenSteps = overtakenHandoversOf(labour);
  const first = recordsOf(labour).filter((record) => startsItsMinute(record, labour));
  const last = recordsOf(labour).filter((record) => !startsItsMinute(record, labour));
  return [
    ...admission,
    ...decisionEvents(first, overtakenSteps, documentData),
    ...entries,
    ...warningEvents(documentData),
    ...formEvents(documentData, writes),
    ...decisionEvents(last, overtakenSteps, documentData),
  ].sort((a, b) => a.at - b.at);
}
