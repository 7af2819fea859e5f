import {
  compact,
  entriesOf,
  fetusNumbers,
  isUnresolved,
  latestReading,
  OBSERVATION_TYPES,
  outcomeOfCare,
  twinNumberOf,
  type Entry,
  type Warning,
} from '@lahira/domain';
import { describeMotherDeath } from '@text/describeBirth';
import { describePregnancy, describeRisks, nameOfPatient } from '@text/describeCase';
import { describeCode } from '@text/describeCode';
import { describeFieldValue } from '@text/describeField';
import { describeValue, flagged, nameOfType } from '@text/describeReading';
import { describeRecord } from '@text/describeRecord';
import { describeUnknownRecords } from '@text/describeUnknownRecords';
import { summaryOfWarning, titleOfWarning } from '@text/describeWarning';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import type { Fact, FactSection } from '../html/blocks';
import { birthFacts } from './birthFacts';

const fact = (label: string, value = ''): Fact => ({ label, value });

function section(title: string, facts: Fact[]): FactSection {
  return { title, facts: facts.filter(({ value }) => value) };
}

function referralFacts({ labour: { referral }, locale: { words, format } }: DocumentData): Fact[] {
  const { destination, referralReason, icdCode, icdTitle, escort, decidedAt, leftAt } =
    referral ?? {};
  const { fields } = words;
  return [
    fact(fields.destination, destination),
    fact(fields.referralReason, referralReason),
    fact(fields.icdTitle, joinParts([icdCode, icdTitle], ' ')),
    fact(fields.decidedAt, decidedAt ? format.dateTime(decidedAt) : ''),
    fact(fields.leftAt, leftAt ? format.dateTime(leftAt) : ''),
    fact(fields.escort, escort),
  ];
}

export function describeMembranes({
  labour,
  assessment,
  locale: { words, format },
}: DocumentData): string {
  const { rupturedAt } = assessment.milestones;
  const { membranes, ruptureAt } = labour.case;
  if (rupturedAt === undefined && membranes !== 'ruptured') {
    return membranes === undefined
      ? words.codes.unknown
      : describeCode(words.codes, membranes, words);
  }
  // Unless they were seen intact, fluid or a birth shows only that they had ruptured by then.
  if (rupturedAt === undefined || (ruptureAt === undefined && membranes !== 'intact')) {
    return words.arrival.rupturedAtUnknownTime;
  }
  return `${words.fields.ruptureAt} ${format.dateTime(rupturedAt)}`;
}

function patientFacts(documentData: DocumentData): Fact[] {
  const { words, format } = documentData.locale;
  const { fields } = words;
  const caseRecord = documentData.labour.case;
  const outcome = outcomeOfCare(documentData.labour);
  return [
    fact(fields.patientName, nameOfPatient(caseRecord, words)),
    fact(words.referral.pregnancy, describePregnancy(caseRecord, words)),
    fact(fields.mrn, caseRecord.mrn),
    fact(fields.address, caseRecord.address),
    fact(fields.admittedAt, format.dateTime(caseRecord.admittedAt)),
    fact(fields.painsSince, caseRecord.painsSince ? format.dateTime(caseRecord.painsSince) : ''),
    fact(fields.membranes, describeMembranes(documentData)),
    fact(words.referral.stage, words.stages[documentData.assessment.stage]),
    fact(words.closeCase.outcome, describeFieldValue(outcome?.mode, documentData.locale)),
    fact(fields.motherCondition, describeMotherDeath(outcome, documentData.locale)),
    fact(fields.riskFactors, describeRisks(caseRecord, words)),
  ];
}

function observationFacts({ labour, assessment, locale, now }: DocumentData): Fact[] {
  const { words, format } = locale;
  const { bloodLossMl, abnormalIds } = assessment;
  const latest = OBSERVATION_TYPES.filter((type) => type !== 'blood_loss').flatMap((type) =>
    compact(fetusNumbers(labour.case).map((fetus) => latestReading(assessment, type, fetus))),
  );
  return [
    ...latest.map((reading) =>
      fact(
        nameOfType(reading.type, words, twinNumberOf(labour.case, reading.fetus)),
        joinParts([
          flagged(describeValue(reading, locale), abnormalIds.has(reading.id)),
          format.moment(reading.at, now),
        ]),
      ),
    ),
    fact(words.birth.totalLoss, bloodLossMl === undefined ? '' : format.millilitres(bloodLossMl)),
  ];
}

function warningFact(warning: Warning, { labour, locale, now }: DocumentData): Fact {
  const { words, format } = locale;
  const { urgent, resolvedAt, acknowledgement } = warning;
  return fact(
    titleOfWarning(warning, words),
    joinParts([
      summaryOfWarning(warning, labour.case, now, locale),
      resolvedAt === undefined && urgent && words.warnings.urgent,
      resolvedAt !== undefined && `${words.warnings.resolved} ${format.moment(resolvedAt, now)}`,
      acknowledgement?.note,
    ]),
  );
}

/** What a referral says. The screen, the PDF and the text message are all made from this. */
export function summarise(documentData: DocumentData) {
  const { labour, assessment, locale, now } = documentData;
  const { referral: words, entities } = locale.words;
  const entries = entriesOf(labour);
  const entryFacts = (...kinds: Entry['entity'][]) =>
    entries
      .filter(({ entity }) => kinds.includes(entity))
      .map((entry) => fact(locale.format.moment(entry.at, now), describeRecord(entry, locale)));
  const warningFacts = (unresolved: boolean) =>
    assessment.warnings
      .filter((warning) => isUnresolved(warning) === unresolved)
      .map((warning) => warningFact(warning, documentData));

  return {
    referral: section(entities.referral, referralFacts(documentData)),
    patient: section(words.patient, patientFacts(documentData)),
    openWarnings: section(words.openWarnings, [
      ...warningFacts(true),
      fact(words.incomplete, describeUnknownRecords(labour, now, locale)),
    ]),
    observations: section(words.lastObservations, observationFacts(documentData)),
    births: section(words.babies, birthFacts(documentData)),
    given: section(words.given, entryFacts('medication', 'note')),
    resolvedWarnings: section(words.resolvedWarnings, warningFacts(false)),
  };
}

export function filled(sections: FactSection[]): FactSection[] {
  return sections.filter(({ facts }) => facts.length > 0);
}
