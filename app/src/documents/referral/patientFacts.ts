import { babiesOf, hasMotherDied, isLastingRisk, outcomeOfCare } from '@lahira/domain';
import {
  describeAddress,
  describePregnancy,
  describeRisks,
  nameOfPatient,
} from '@text/describeCase';
import { describeFieldValue } from '@text/describeField';
import { describeResponseNotes } from '@text/describeResponseNotes';
import { joinParts } from '@utils/joinParts';
import { describeMembranes } from '../describeMembranes';
import type { DocumentData } from '../documentData';
import { fact, type Fact } from '../html/blocks';

export function describeBloodGroup({ labour: { referral }, locale }: DocumentData): string {
  const parts = [referral?.bloodGroup, referral?.rhesus];
  return joinParts(
    parts.map((code) => describeFieldValue(code, locale)),
    ' ',
  );
}

/** After the birth their warning is not listed, so what she wrote about them goes here. */
function describeRisksAndNotes({ labour, assessment, locale, now }: DocumentData): string {
  const ended = assessment.warnings.find(isLastingRisk);
  return joinParts([
    describeRisks(labour.case, locale.words),
    ended && describeResponseNotes(ended, labour, now, locale),
  ]);
}

/** Empty where nobody was timing the placenta, so that it is not taken to be still in. */
function describeStage({ labour, assessment: { stage }, locale }: DocumentData): string {
  const isUntimed = babiesOf(labour).some(({ recordedAtClosing }) => recordedAtClosing);
  return stage === 'third' && isUntimed ? '' : locale.words.stages[stage];
}

export function patientFacts(documentData: DocumentData): Fact[] {
  const { labour, locale } = documentData;
  const { words, format } = locale;
  const { fields } = words;
  const { notRecorded } = words.common;
  const caseRecord = labour.case;
  const { haemoglobin, allergies, contactPhone } = labour.referral ?? {};
  const outcome = outcomeOfCare(labour);
  // A death is told at the head of the letter.
  const condition = hasMotherDied(outcome) ? undefined : outcome?.motherCondition;
  return [
    fact(fields.patientName, nameOfPatient(caseRecord, words)),
    fact(words.referral.pregnancy, describePregnancy(caseRecord, words)),
    fact(fields.riskFactors, describeRisksAndNotes(documentData)),
    // Left out, these would read as if there were nothing to tell.
    fact(fields.allergies, allergies ?? notRecorded),
    fact(fields.bloodGroup, describeBloodGroup(documentData) || notRecorded),
    fact(fields.haemoglobin, haemoglobin ? `${format.number(haemoglobin)} g/dL` : notRecorded),
    fact(fields.contactPhone, contactPhone),
    fact(fields.mrn, caseRecord.mrn),
    fact(fields.nik, caseRecord.nik),
    fact(fields.jknNumber, caseRecord.jknNumber),
    fact(fields.address, describeAddress(caseRecord)),
    fact(fields.admittedAt, format.dateTime(caseRecord.admittedAt)),
    fact(fields.painsSince, caseRecord.painsSince ? format.dateTime(caseRecord.painsSince) : ''),
    fact(words.referral.stage, describeStage(documentData)),
    fact(fields.membranes, describeMembranes(documentData)),
    fact(words.closeCase.outcome, describeFieldValue(outcome?.mode, locale)),
    fact(fields.motherCondition, describeFieldValue(condition, locale)),
  ];
}
