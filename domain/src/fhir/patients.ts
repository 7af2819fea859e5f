import { compact } from '../compact';
import type { Facility } from '../contract/facility';
import { careEndOf, outcomeOfCare } from '../labour/closings';
import { babiesOf, type Labour } from '../labour/labour';
import { whereBorn } from '../labour/placeOfBirth';
import type { Birth } from '../records/birth';
import { twinNumberOf, type Case } from '../records/case';
import { hasMotherDied } from '../records/outcome';
import { localDay } from '../timeZones';
import { encounterIdOf, listOf, referenceTo, type Resource } from './resources';

const NIK = 'https://fhir.kemkes.go.id/id/nik';
const MOTHERS_NIK = 'https://fhir.kemkes.go.id/id/nik-ibu';
const INPATIENT = { system: 'http://terminology.hl7.org/CodeSystem/v3-ActCode', code: 'IMP' };
const UNKNOWN = { system: 'http://terminology.hl7.org/CodeSystem/v3-NullFlavor', code: 'UNK' };
const GENDERS = { F: 'female', M: 'male', unknown: 'unknown' };

type Place = Pick<Facility, 'id' | 'timeZone'>;

function identifier(value: string | undefined, kind: object): object | undefined {
  return value ? { ...kind, value } : undefined;
}

function addressOf({ address, village, district, regency }: Case): object | undefined {
  const line = [address, village, district, regency].filter(Boolean);
  return line.length > 0 ? { line, country: 'ID' } : undefined;
}

function mother(labour: Labour): Resource {
  const { id, patientName, nik, mrn, jknNumber } = labour.case;
  const outcome = outcomeOfCare(labour);
  const hasDied = hasMotherDied(outcome) || labour.referral?.motherResult === 'died';
  return {
    resourceType: 'Patient',
    id,
    identifier: listOf(
      identifier(nik, { system: NIK }),
      identifier(mrn, { type: { text: 'Medical record number' } }),
      identifier(jknNumber, { type: { text: 'JKN number' } }),
    ),
    name: patientName ? [{ text: patientName }] : undefined,
    gender: 'female',
    address: listOf(addressOf(labour.case)),
    deceasedDateTime: hasDied ? outcome?.diedAt : undefined,
    deceasedBoolean: hasDied && !outcome?.diedAt ? true : undefined,
  };
}

function baby(birth: Birth, labour: Labour, { timeZone }: Place): Resource {
  const twin = twinNumberOf(labour.case, birth.fetus);
  // How a referral ended does not say which twin died.
  const diedAfterReferral = twin === undefined && labour.referral?.babyResult === 'died';
  const diedAt = birth.liveBirth ? birth.diedAt : undefined;
  const hasUntimedDeath = !diedAt && (!birth.liveBirth || diedAfterReferral);
  return {
    resourceType: 'Patient',
    id: birth.id,
    identifier: listOf(identifier(labour.case.nik, { system: MOTHERS_NIK })),
    name: birth.babyName ? [{ text: birth.babyName }] : undefined,
    gender: GENDERS[birth.babySex],
    birthDate: localDay(Date.parse(birth.birthAt), timeZone),
    multipleBirthInteger: twin,
    deceasedDateTime: diedAt,
    deceasedBoolean: hasUntimedDeath ? true : undefined,
  };
}

function encounter(
  patientId: string,
  period: { start: string; end?: string },
  facility: Place,
): Resource {
  return {
    resourceType: 'Encounter',
    id: encounterIdOf(patientId),
    status: period.end === undefined ? 'in-progress' : 'finished',
    class: INPATIENT,
    subject: referenceTo(patientId),
    period,
    serviceProvider: referenceTo(facility.id),
  };
}

/** A departure or a death ends the stay. After a death on the way here, it ends as it starts. */
function stayOf(labour: Labour, start: string, endings: (string | undefined)[]) {
  const [firstEnding] = compact(endings).sort((a, b) => Date.parse(a) - Date.parse(b));
  const end = firstEnding ?? careEndOf(labour);
  const endsBeforeStart = end !== undefined && Date.parse(end) < Date.parse(start);
  return { start, end: endsBeforeStart ? start : end };
}

function babysEncounter(birth: Birth, labour: Labour, facility: Place): Resource {
  const place = whereBorn(birth, labour);
  const start = place === 'before_arrival' ? labour.case.admittedAt : birth.birthAt;
  const diedAt = birth.liveBirth ? birth.diedAt : birth.birthAt;
  const stay = encounter(birth.id, stayOf(labour, start, [birth.referredAt, diedAt]), facility);
  if (place === 'after_leaving' || place === 'unknown') {
    return { ...stay, class: UNKNOWN, serviceProvider: undefined };
  }
  return { ...stay, partOf: referenceTo(encounterIdOf(labour.case.id)) };
}

/** The mother and each baby, each with an Encounter. */
export function patientsOf(labour: Labour, facility: Place): Resource[] {
  const { id: motherId, admittedAt } = labour.case;
  const mothersStay = stayOf(labour, admittedAt, [
    labour.referral?.leftAt,
    outcomeOfCare(labour)?.diedAt,
  ]);
  const resources = [mother(labour), encounter(motherId, mothersStay, facility)];
  for (const birth of babiesOf(labour)) {
    resources.push(baby(birth, labour, facility), babysEncounter(birth, labour, facility));
  }
  return resources;
}
