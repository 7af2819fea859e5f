import { outcomeOfCare } from '../labour/closings';
import { babiesOf, withoutDeleted, type Labour } from '../labour/labour';
import { isForBaby, isNewbornDrug } from '../labour/newbornDrugs';
import { runningDripOf } from '../labour/oxytocin';
import type { Timeline } from '../labour/timeline';
import type { Birth } from '../records/birth';
import { isDrugByDrip, isInfusion, type Medication } from '../records/medication';
import { toIso } from '../time';
import { derivedId, encounterIdOf, quantity, referenceTo, type Resource } from './resources';

function administration(id: string, patientId: string, drugName: string): Resource {
  return {
    resourceType: 'MedicationAdministration',
    id,
    status: 'completed',
    medicationCodeableConcept: { text: drugName },
    subject: referenceTo(patientId),
    context: referenceTo(encounterIdOf(patientId)),
  };
}

function administrationOf(medication: Medication, labour: Labour): Resource {
  const { id, name } = medication;
  if (!isNewbornDrug({ entity: 'medication', record: medication }, labour)) {
    return administration(id, labour.case.id, name);
  }
  const baby = babiesOf(labour).find((birth) => isForBaby(medication, birth, labour));
  if (!baby) {
    return { ...administration(id, labour.case.id, name), subject: { display: 'Baby' } };
  }
  return administration(id, baby.id, name);
}

function statusWithNoStop(labour: Labour): string {
  return outcomeOfCare(labour) ? 'unknown' : 'in-progress';
}

function statusOfDose(medication: Medication, labour: Labour, { dripChanges }: Timeline): string {
  if (medication.id === runningDripOf(dripChanges)?.id) {
    return statusWithNoStop(labour);
  }
  // Only the oxytocin drip has a recorded end.
  const hasEnded = dripChanges.some(({ id }) => id === medication.id);
  return isDrugByDrip(medication) && !hasEnded ? 'unknown' : 'completed';
}

function doses(labour: Labour, timeline: Timeline): Resource[] {
  return withoutDeleted(labour.medications)
    .filter((medication) => !isInfusion(medication))
    .map((medication) => ({
      ...administrationOf(medication, labour),
      status: statusOfDose(medication, labour, timeline),
      effectiveDateTime: medication.givenAt,
      performer: [{ actor: referenceTo(medication.recordedBy) }],
      // FHIR's `dosage` must hold a number, and a dose here is text.
      note: medication.dose ? [{ text: medication.dose }] : undefined,
    }));
}

/** One for each rate of the oxytocin drip, until the next change. */
function dripRates(labour: Labour, { dripChanges }: Timeline): Resource[] {
  const rates: Resource[] = [];
  dripChanges.forEach(({ id, at, medication }, index) => {
    const { dropsPerMin, doseUnitsPerL: unitsPerL } = medication;
    const next = dripChanges[index + 1];
    if (isInfusion(medication) && dropsPerMin) {
      rates.push({
        ...administration(id, labour.case.id, 'Oxytocin'),
        status: next ? 'completed' : statusWithNoStop(labour),
        effectivePeriod: { start: toIso(at), end: next ? toIso(next.at) : undefined },
        performer: [{ actor: referenceTo(medication.recordedBy) }],
        dosage: {
          text: unitsPerL === undefined ? undefined : `${unitsPerL} U/L`,
          rateQuantity: quantity(dropsPerMin, '{drop}/min'),
        },
      });
    }
  });
  return rates;
}

function newbornDrugs(birth: Birth): Resource[] {
  const times = {
    'Vitamin K1': birth.vitaminKAt,
    'Eye ointment': birth.eyeOintmentAt,
    'Hepatitis B vaccine (HB0)': birth.hepatitisBAt,
  };
  return Object.entries(times)
    .filter(([, givenAt]) => givenAt !== undefined)
    .map(([name, givenAt]) => ({
      ...administration(derivedId(birth.id, name), birth.id, name),
      effectiveDateTime: givenAt,
    }));
}

export function medicationsOf(labour: Labour, timeline: Timeline): Resource[] {
  return [
    ...doses(labour, timeline),
    ...dripRates(labour, timeline),
    ...babiesOf(labour).flatMap(newbornDrugs),
  ];
}
