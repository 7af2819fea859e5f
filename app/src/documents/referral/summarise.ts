import {
  entriesOf,
  fetusNumbers,
  isUnresolved,
  latestReading,
  OBSERVATION_TYPES,
  twinOf,
  type Entry,
  type Warning,
} from '@lahira/domain';
import { describeValue, flagged, nameOfType } from '@i18n/describeReading';
import { describeRecord } from '@i18n/describeRecord';
import { describeFinding, titleOfWarning } from '@i18n/describeWarning';
import { describePregnancy, describeRisks } from '@i18n/describeWoman';
import { joinParts } from '@i18n/joinParts';
import type { Dossier } from '../dossier';
import type { Fact, FactSection } from '../html/blocks';

const fact = (label: string, value = ''): Fact => ({ label, value });

function section(title: string, facts: Fact[]): FactSection {
  return { title, facts: facts.filter(({ value }) => value) };
}

function referralFacts({ labour: { referral }, locale: { words, format } }: Dossier): Fact[] {
  const { destination, referralReason, icdCode, icdTitle, escort, decidedAt, leftAt } =
    referral ?? {};
  const { fields } = words;
  return [
    fact(fields.destination, destination),
    fact(fields.referralReason, referralReason),
    fact(fields.icdTitle, joinParts([icdCode, icdTitle], ' ')),
    fact(fields.decidedAt, decidedAt && format.dateTime(decidedAt)),
    fact(fields.leftAt, leftAt && format.dateTime(leftAt)),
    fact(fields.escort, escort),
  ];
}

export function describeMembranes({
  labour,
  judgement,
  locale: { words, format },
}: Dossier): string {
  const { rupturedAt } = judgement.milestones;
  return rupturedAt === undefined
    ? words.codes[labour.case.membranes]
    : `${words.fields.ruptureAt} ${format.dateTime(rupturedAt)}`;
}

function patientFacts(dossier: Dossier): Fact[] {
  const { words, format } = dossier.locale;
  const { fields } = words;
  const patient = dossier.labour.case;
  return [
    fact(fields.patientName, patient.patientName),
    fact(words.referral.pregnancy, describePregnancy(patient, words)),
    fact(fields.mrn, patient.mrn),
    fact(fields.address, patient.address),
    fact(fields.admittedAt, format.dateTime(patient.admittedAt)),
    fact(fields.painsSince, patient.painsSince && format.dateTime(patient.painsSince)),
    fact(fields.membranes, describeMembranes(dossier)),
    fact(words.referral.stage, words.stages[dossier.judgement.stage]),
    fact(fields.riskFactors, describeRisks(patient, words)),
  ];
}

function observationFacts({ labour, judgement, locale, now }: Dossier): Fact[] {
  const { words, format } = locale;
  const { bloodLossMl, abnormalIds } = judgement;
  const latest = OBSERVATION_TYPES.filter((type) => type !== 'blood_loss').flatMap((type) =>
    fetusNumbers(labour.case).flatMap((fetus) => latestReading(judgement, type, fetus) ?? []),
  );
  return [
    ...latest.map((reading) =>
      fact(
        nameOfType(reading.type, words, twinOf(labour.case, reading.fetus)),
        joinParts([
          flagged(describeValue(reading, locale), abnormalIds.has(reading.id)),
          format.moment(reading.at, now),
        ]),
      ),
    ),
    fact(words.birth.totalLoss, bloodLossMl === undefined ? '' : format.millilitres(bloodLossMl)),
  ];
}

function warningFact(warning: Warning, { labour, locale, now }: Dossier): Fact {
  const { words, format } = locale;
  const { worst, urgent, resolvedAt, acknowledgement } = warning;
  const state =
    resolvedAt === undefined
      ? urgent && words.warnings.urgent
      : `${words.warnings.resolved} ${format.moment(resolvedAt, now)}`;
  return fact(
    titleOfWarning(warning, words),
    joinParts([
      describeFinding(worst, labour.case, locale),
      format.moment(worst.at, now),
      state,
      acknowledgement?.note,
    ]),
  );
}

/** What a referral says. The screen, the PDF and the text message are all made from this. */
export function summarise(dossier: Dossier) {
  const { labour, judgement, locale, now } = dossier;
  const { referral: words, entities } = locale.words;
  const entries = entriesOf(labour);
  const entryFacts = (...kinds: Entry['entity'][]) =>
    entries
      .filter(({ entity }) => kinds.includes(entity))
      .map((entry) => fact(locale.format.moment(entry.at, now), describeRecord(entry, locale)));
  const warningFacts = (stands: boolean) =>
    judgement.warnings
      .filter((warning) => isUnresolved(warning) === stands)
      .map((warning) => warningFact(warning, dossier));

  return {
    referral: section(entities.referral, referralFacts(dossier)),
    patient: section(words.patient, patientFacts(dossier)),
    openWarnings: section(words.openWarnings, warningFacts(true)),
    observations: section(words.lastObservations, observationFacts(dossier)),
    births: section(words.babies, entryFacts('birth')),
    given: section(words.given, entryFacts('medication', 'note')),
    resolvedWarnings: section(words.resolvedWarnings, warningFacts(false)),
  };
}

export function filled(sections: FactSection[]): FactSection[] {
  return sections.filter(({ facts }) => facts.length > 0);
}
