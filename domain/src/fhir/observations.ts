import { babiesOf, type Labour } from '../labour/labour';
import type { Reading } from '../labour/readings';
import type { Timeline } from '../labour/timeline';
import { OBSERVATIONS } from '../observations/observationTypes';
import type { Birth } from '../records/birth';
import { risksOf, twinNumberOf, type Case } from '../records/case';
import { toIso } from '../time';
import { riskKnownSince } from '../warnings/rules/admission';
import { factOfReading } from './readingFacts';
import { derivedId, encounterIdOf, loinc, referenceTo, snomed, type Resource } from './resources';
import { answered, coded, counted, inWords, measured, timed, type Fact } from './values';

const BIRTH_MODES = {
  spontaneous_vaginal: snomed('48782003', 'Spontaneous vaginal birth'),
  assisted_vaginal: { text: 'Assisted vaginal birth' },
  caesarean: snomed('200144004', 'Caesarean section'),
};

function toObservation(id: string, patientId: string, { code, value }: Fact): Resource {
  return {
    resourceType: 'Observation',
    id,
    status: 'final',
    code,
    subject: referenceTo(patientId),
    encounter: referenceTo(encounterIdOf(patientId)),
    ...value,
  };
}

function recordedFacts(patientId: string, facts: Fact[], effectiveDateTime?: string): Resource[] {
  return facts
    .filter(({ value }) => value !== undefined)
    .map((fact) => ({
      ...toObservation(derivedId(patientId, fact.code.text), patientId, fact),
      effectiveDateTime,
    }));
}

function admissionFacts(caseRecord: Case): Fact[] {
  return [
    counted(loinc('11996-6', 'Gravida'), caseRecord.gravida),
    counted(loinc('11977-6', 'Para'), caseRecord.para),
    counted(loinc('69043-8', 'Abortus'), caseRecord.abortus),
    measured(loinc('18185-9', 'Gestation'), caseRecord.gestationWeeks, 'wk'),
  ];
}

function riskObservations(labour: Labour, { milestones }: Timeline): Resource[] {
  return risksOf(labour.case).flatMap((risk) => {
    const fact = answered({ text: `Risk factor: ${inWords(risk).text}` }, true);
    return recordedFacts(labour.case.id, [fact], toIso(riskKnownSince(risk, labour, milestones)));
  });
}

function labourFacts(labour: Labour, { milestones }: Timeline): Fact[] {
  const { fullyDilatedAt } = milestones;
  const notes = labour.deliveryNotes;
  return [
    timed(snomed('249120008', 'Onset of the first stage'), labour.case.painsSince),
    timed(
      snomed('249160009', 'Onset of the second stage'),
      fullyDilatedAt === undefined ? undefined : toIso(fullyDilatedAt),
    ),
    timed({ text: 'Rupture of the membranes' }, labour.case.ruptureAt),
    timed({ text: 'Delivery of the placenta' }, notes?.placentaAt),
    answered({ text: 'Placenta complete' }, notes?.placentaComplete),
    answered({ text: 'Episiotomy' }, notes?.episiotomy),
    answered({ text: 'Uterine atony' }, notes?.atony),
    coded({ text: 'Degree of tear' }, notes?.tearDegree ? { text: notes.tearDegree } : undefined),
  ];
}

function birthFacts(birth: Birth): Fact[] {
  return [
    timed(loinc('93857-1', 'Time of birth'), birth.birthAt),
    coded(loinc('57071-3', 'Mode of birth'), birth.mode ? BIRTH_MODES[birth.mode] : undefined),
    answered({ text: 'Born alive' }, birth.liveBirth),
    measured(loinc('8339-4', 'Birth weight'), birth.weightGrams, 'g'),
    measured(loinc('89269-5', 'Length at birth'), birth.lengthCm, 'cm'),
    measured(loinc('9843-4', 'Head circumference'), birth.headCm, 'cm'),
    measured(loinc('9272-6', 'Apgar at 1 minute'), birth.apgar1, '{score}'),
    measured(loinc('9274-2', 'Apgar at 5 minutes'), birth.apgar5, '{score}'),
    measured(loinc('9271-8', 'Apgar at 10 minutes'), birth.apgar10, '{score}'),
  ];
}

function readingObservation(reading: Reading, labour: Labour): Resource {
  const { id, type, at, fetus } = reading;
  const { subject } = OBSERVATIONS[type];
  const baby =
    subject === 'baby' ? babiesOf(labour).find((birth) => birth.fetus === fetus) : undefined;
  // A fetus, or a baby whose birth is not recorded, has no Patient of its own.
  const needsFocus = subject !== 'mother' && !baby;
  const twin = twinNumberOf(labour.case, fetus);

  return {
    ...toObservation(id, baby?.id ?? labour.case.id, factOfReading(reading)),
    focus: needsFocus ? [{ display: twin ? `Baby ${twin}` : 'Baby' }] : undefined,
    effectiveDateTime: toIso(at),
    performer: labour.observations
      .filter((observation) => observation.id === id)
      .map(({ recordedBy }) => referenceTo(recordedBy)),
  };
}

export function observationsOf(labour: Labour, timeline: Timeline): Resource[] {
  const { id, admittedAt } = labour.case;
  return [
    ...recordedFacts(id, admissionFacts(labour.case), admittedAt),
    ...riskObservations(labour, timeline),
    ...recordedFacts(id, labourFacts(labour, timeline)),
    ...babiesOf(labour).flatMap((birth) =>
      recordedFacts(birth.id, birthFacts(birth), birth.birthAt),
    ),
    ...timeline.readings.map((reading) => readingObservation(reading, labour)),
  ];
}
