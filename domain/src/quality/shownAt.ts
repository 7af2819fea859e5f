import { compact } from '../compact';
import { entriesOf } from '../labour/entries';
import type { Labour } from '../labour/labour';
import { timelineOf } from '../labour/timeline';
import { answerTimesOf, asAnsweredBy } from '../records/earlierAnswers';
import type { Observation } from '../records/observation';
import { minuteOf } from '../time';
import type { Warning } from '../warnings/warning';
import { applyRules } from '../warnings/warningsOf';

export interface UrgentWarning extends Warning {
  urgentSince: number;
}

/** A reading's earlier value is not kept, so one that was corrected before she acted counts from then. */
function savedAtOf({ createdAt, updatedAt }: Observation, actedAt: number): number {
  return minuteOf(updatedAt) <= actedAt ? minuteOf(updatedAt) : minuteOf(createdAt);
}

function asSavedBy(time: number, labour: Labour, actedAt: number): Labour {
  const { observations, medications, births, deliveryNotes, acknowledgements } = labour;
  const isSaved = ({ createdAt }: { createdAt: string }) => minuteOf(createdAt) <= time;
  return {
    ...labour,
    case: asAnsweredBy(labour.case, time),
    observations: observations.filter((observation) => savedAtOf(observation, actedAt) <= time),
    medications: medications.filter(isSaved),
    acknowledgements: acknowledgements.filter(isSaved),
    births: births.filter(isSaved).map((birth) => asAnsweredBy(birth, time)),
    deliveryNotes:
      deliveryNotes && isSaved(deliveryNotes) ? asAnsweredBy(deliveryNotes, time) : undefined,
  };
}

/** The saves after a time that can have told of something before it, the earliest first. */
function lateSavesAbout(time: number, labour: Labour): number[] {
  const forms = compact([labour.case, labour.deliveryNotes]);
  const entries = entriesOf(labour)
    .filter(({ at }) => at <= time)
    .map(({ record }) => record);
  const saves = [...forms, ...entries].flatMap((record) => [
    minuteOf(record.createdAt),
    minuteOf(record.updatedAt),
    ...answerTimesOf(record),
  ]);
  return [...new Set(saves)].filter((savedAt) => savedAt > time).sort((a, b) => a - b);
}

function isUrgentIn(labour: Labour, { ruleCode, findings }: Warning, time: number): boolean {
  const sourceIds = new Set(findings.map(({ id }) => id));
  return applyRules(labour, timelineOf(labour), time)
    .filter((episode) => episode.ruleCode === ruleCode && episode.urgent)
    .some((episode) => episode.findings.some(({ id }) => sourceIds.has(id)));
}

/** When a phone could first show the warning as urgent: once all that it rests on had been saved. */
export function shownAt(warning: UrgentWarning, labour: Labour, actedAt: number): number {
  const { urgentSince } = warning;
  const lateSaves = lateSavesAbout(urgentSince, labour);
  if (lateSaves.length === 0) {
    return urgentSince;
  }
  const firstShownAt = [urgentSince, ...lateSaves]
    .filter((time) => time >= minuteOf(labour.case.createdAt))
    .find((time) => isUrgentIn(asSavedBy(time, labour, actedAt), warning, time));
  // A closed case can keep a warning that today's rules do not find.
  return firstShownAt ?? urgentSince;
}
