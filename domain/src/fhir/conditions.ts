import { outcomeOfCare } from '../labour/closings';
import { babiesOf, type Labour } from '../labour/labour';
import { derivedId, encounterIdOf, referenceTo, type Resource } from './resources';

const ICD_10 = 'http://hl7.org/fhir/sid/icd-10';

interface Diagnosed {
  patientId: string;
  category: string;
  text?: string;
  icdCode?: string;
}

function toCondition({ patientId, category, text, icdCode }: Diagnosed): Resource {
  return {
    resourceType: 'Condition',
    id: derivedId(patientId, category),
    category: [{ text: category }],
    code: { text, coding: icdCode ? [{ system: ICD_10, code: icdCode }] : undefined },
    subject: referenceTo(patientId),
    encounter: referenceTo(encounterIdOf(patientId)),
  };
}

export function conditionsOf(labour: Labour): Resource[] {
  const { referral } = labour;
  const outcome = outcomeOfCare(labour);
  const patientId = labour.case.id;
  const diagnoses: Diagnosed[] = [
    {
      patientId,
      category: 'Working diagnosis',
      text: referral?.icdTitle ?? referral?.diagnosisText,
      icdCode: referral?.icdCode,
    },
    {
      patientId,
      category: 'Final diagnosis',
      text: outcome?.icdTitle ?? outcome?.diagnosisText,
      icdCode: outcome?.icdCode,
    },
    { patientId, category: 'Reason for referral', text: referral?.referralReason },
    { patientId, category: 'Cause of death', text: outcome?.deathCause },
    ...babiesOf(labour).flatMap(({ id, referralCause, deathCause }) => [
      { patientId: id, category: 'Reason for referral', text: referralCause },
      { patientId: id, category: 'Cause of death', text: deathCause },
    ]),
  ];
  return diagnoses.filter(({ text, icdCode }) => text || icdCode).map(toCondition);
}
