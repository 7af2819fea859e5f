import {
  babiesOf,
  compact,
  courseAt,
  drugOf,
  entriesOf,
  fetusNumbers,
  groupBy,
  hasLeft,
  isUnresolved,
  latestReading,
  OBSERVATION_TYPES,
  namesBaby,
  partLeftBehind,
  referralDecisionOf,
  runningDripOf,
  twinNumberOf,
  type Entry,
} from '@lahira/domain';
import type { DocumentData } from '@documents/documentData';
import type { Fact } from '@documents/html/blocks';
import { warningFact } from '@documents/referral/warningFact';
import { BABY_ENDING_FIELDS, describeBabyEnding } from '@text/describeBirth';
import { describeCase, describePregnancy, describeRisks } from '@text/describeCase';
import { describeReading, flagged, nameOfType } from '@text/describeReading';
import { describePossibleDuplicates } from '@text/describePossibleDuplicates';
import { describeRecord } from '@text/describeRecord';
import { describeWait } from '@text/describeTime';
import { describeUnknownRecords } from '@text/describeUnknownRecords';
import { joinParts } from '@utils/joinParts';
import { describeTrend } from '../partograph/describeTrend';

type Source = Pick<DocumentData, 'labour' | 'assessment' | 'locale' | 'now'>;

export interface SummaryLine extends Fact {
  isWarning?: boolean;
}

/** The last value of each type, on one line for each time. The newest first. */
function describeLatest({ labour, assessment, locale, now }: Source): string {
  const { words, format } = locale;
  const { abnormalIds, bloodLossMl } = assessment;
  const latest = OBSERVATION_TYPES.filter((type) => type !== 'blood_loss')
    .flatMap((type) =>
      compact(fetusNumbers(labour.case).map((fetus) => latestReading(assessment, type, fetus))),
    )
    .sort((a, b) => b.at - a.at);

  const lines = [...groupBy(latest, ({ at }) => format.moment(at, now))].map(([time, readings]) => {
    const values = readings.map((reading) =>
      flagged(
        describeReading(reading, locale, twinNumberOf(labour.case, reading.fetus)),
        abnormalIds.has(reading.id),
      ),
    );
    return `${time}: ${joinParts(values)}`;
  });
  if (bloodLossMl !== undefined) {
    lines.push(`${words.birth.totalLoss}: ${format.millilitres(bloodLossMl)}`);
  }
  return lines.length > 0 ? lines.join('\n') : words.caseList.noObservations;
}

/** Each baby's birth, and any referral or death since. */
function describeBabies({ labour, locale, now }: Source): string {
  const line = (time: string | undefined, text: string) =>
    time && `${locale.format.moment(time, now)}: ${text}`;
  const lines = babiesOf(labour).flatMap((baby) => [
    line(baby.birthAt, describeRecord({ entity: 'birth', record: baby }, locale, labour.case)),
    ...BABY_ENDING_FIELDS.map((field) =>
      line(baby[field], describeBabyEnding(field, baby, labour.case, locale.words)),
    ),
  ]);
  return joinParts(lines, '\n');
}

function describeWarnings(source: Source): string {
  return source.assessment.warnings
    .filter(isUnresolved)
    .map((warning) => warningFact(warning, source))
    .map(({ label, value }) => `${label}: ${value}`)
    .join('\n');
}

function describeReferral({ labour, locale: { words, format }, now }: Source): string {
  const decision = referralDecisionOf(labour);
  if (!decision) {
    return '';
  }
  const { destination, referralReason, leftAt } = labour.referral ?? {};
  const decided = joinParts([words.grid.referralDecided, destination, referralReason]);
  const lines = [
    `${format.moment(decision.decidedAt, now)}: ${decided}`,
    leftAt && `${format.moment(leftAt, now)}: ${words.grid.referralLeft}`,
  ];
  return joinParts(lines, '\n');
}

function describeDose(entry: Entry | undefined, { locale, now }: Source): string {
  return entry ? `${locale.format.moment(entry.at, now)}: ${describeRecord(entry, locale)}` : '';
}

function describeRunningDrip(source: Source): string {
  const drip = runningDripOf(source.assessment.dripChanges);
  const entry = entriesOf(source.labour).find(({ record }) => record.id === drip?.id);
  return describeDose(entry, source);
}

/** While it still acts. The record cannot say whether a drip of it still runs. */
function describeLastMagnesium(source: Source): string {
  const { labour, assessment, now } = source;
  const doses = entriesOf(labour).filter(
    ({ entity, record }) =>
      entity === 'medication' && !namesBaby(record) && drugOf(record) === 'magnesium_sulfate',
  );
  return courseAt(now, assessment.magnesiumCourses) ? describeDose(doses.at(-1), source) : '';
}

/** By the clock, so that it is still right when a message is read later. */
function describeDueTimes({ labour, assessment, locale, now }: Source): string {
  const onWard = hasLeft(labour) ? partLeftBehind(labour, assessment) : assessment;
  const lines = [...groupBy(onWard.due, ({ at }) => at)].map(([at, due]) => {
    const names = due.map(({ type, fetus }) =>
      nameOfType(type, locale.words, twinNumberOf(labour.case, fetus)),
    );
    const line = `${locale.format.moment(at, now)}: ${names.join(', ')}`;
    return at < now ? `${line} (${describeWait(at - now, locale)})` : line;
  });
  return lines.join('\n');
}

/** What the next midwife must know, from the record. A line with nothing to say is left out. */
export function handoverSummary(source: Source): SummaryLine[] {
  const { labour, assessment, locale, now } = source;
  const { words } = locale;
  const { summary } = words.handover;
  return [
    { label: summary.progress, value: describeTrend(labour, assessment, now, locale) },
    { label: summary.warnings, value: describeWarnings(source), isWarning: true },
    { label: words.entities.referral, value: describeReferral(source) },
    { label: words.baby.single, value: describeBabies(source) },
    { label: words.fields.riskFactors, value: describeRisks(labour.case, words) },
    { label: summary.latest, value: describeLatest(source) },
    { label: summary.running, value: describeRunningDrip(source) },
    { label: summary.lastMagnesium, value: describeLastMagnesium(source) },
    { label: words.duplicate.check, value: describePossibleDuplicates(labour, now, locale) },
    { label: summary.due, value: describeDueTimes(source) },
    { label: words.referral.incomplete, value: describeUnknownRecords(labour, now, locale) },
  ].filter(({ value }) => value !== '');
}

/** One woman's part of a chat message or an SMS. */
export function handoverText(source: Source, note?: string): string {
  const caseRecord = source.labour.case;
  const { words } = source.locale;
  return joinParts(
    [
      joinParts([describeCase(caseRecord, words), describePregnancy(caseRecord, words)]),
      ...handoverSummary(source).map(
        ({ label, value }) => `${label}: ${value.split('\n').join('; ')}`,
      ),
      note && `${words.handover.note}: ${note}`,
    ],
    '\n',
  );
}
