import {
  acknowledgedFindings,
  assembleLabour,
  assessLabour,
  buildRecord,
  DAY,
  ENTITIES,
  toIso,
  withoutFields,
  type Labour,
} from '../src';
import { CASE_FIELDS } from './caseFields';

/** Builders that let a test read like the notes of a labour. Times are in Jakarta. */
export const CASE_ID = '00000000-0000-4000-8000-000000000000';

let made = 0;

/** `14:05` on the day of admission, or `02:00+1` on the next. */
export function at(clock) {
  const [time, days = 0] = clock.split('+');
  return Date.parse(`2027-01-07T${time}+07:00`) + Number(days) * DAY;
}

export const iso = (clock) => toIso(at(clock));

function entry(entity, clock, fields) {
  made += 1;
  const id = `00000000-0000-4000-8000-${String(made).padStart(12, '0')}`;
  const metadata = {
    id,
    caseId: CASE_ID,
    version: 1,
    recordedBy: 'sari',
    createdAt: iso(clock),
    updatedAt: iso(clock),
  };
  const flags = 'deleted' in ENTITIES[entity].schema.shape ? { deleted: false } : {};
  return { entity, record: { ...metadata, ...flags, ...fields } };
}

const observation = (type, clock, values) =>
  entry('observation', clock, { type, takenAt: iso(clock), ...values });

const reading = (type) => (clock, value, valueNum2?) =>
  observation(
    type,
    clock,
    typeof value === 'string' ? { code: value } : { valueNum: value, valueNum2 },
  );

export const fhr = reading('fhr');
export const contraction = reading('contraction');
export const pulse = reading('pulse');
export const bp = reading('bp');
export const temp = reading('temp');
export const dilation = reading('dilation');
export const descent = reading('descent');
export const liquor = reading('liquor');
export const moulding = reading('moulding');
export const uterus = reading('uterus');
export const bladder = reading('bladder');
export const bloodLoss = reading('blood_loss');
export const breathing = reading('breathing');
export const reflex = reading('reflex');
export const sign = reading('sign');
export const babyCheck = reading('baby_check');
export const babyBreathing = reading('baby_breathing');
export const babyTemp = reading('baby_temp');
export const urine = (clock, code, code2?, valueNum?) =>
  observation('urine', clock, { code, code2, valueNum });

export const oxytocin = (clock, dropsPerMin, doseUnitsPerL?) =>
  entry('medication', clock, {
    kind: 'oxytocin',
    name: 'Oxytocin',
    givenAt: iso(clock),
    dropsPerMin,
    doseUnitsPerL,
  });
export const drug = (clock, name, dose?) =>
  entry('medication', clock, { kind: 'other', name, dose, givenAt: iso(clock) });
export const injection = (clock) =>
  changed(drug(clock, 'Oxytocin', '10 U IM'), { kind: 'oxytocin' });
export const note = (clock, text) => entry('note', clock, { text, notedAt: iso(clock) });
export const action = (clock, code) => changed(note(clock, code), { action: code });
export const birth = (clock, details?) =>
  entry('birth', clock, {
    birthAt: iso(clock),
    fetus: 1,
    liveBirth: true,
    babySex: 'unknown',
    ...details,
  });
export const placenta = (clock, details?) =>
  entry('deliveryNotes', clock, { id: CASE_ID, placentaAt: iso(clock), ...details });
export const referral = (clock, details) =>
  entry('referral', clock, { id: CASE_ID, decidedAt: iso(clock), ...details });
export const closing = (clock, mode = 'spontaneous_vaginal') =>
  entry('outcome', clock, { id: CASE_ID, mode });
export const reopening = (clock, careGoesOn = false) =>
  entry('reopening', clock, { reason: 'Wrong weight', careGoesOn });

export const handover = (clock, recordedBy, step, details?) =>
  entry('handover', clock, { recordedBy, step, ...details });

export const changed = ({ entity, record }, fields) => ({
  entity,
  record: { ...record, ...fields },
});
/** The entry after a save that changed these fields. */
export function edited(clock, { entity, record }, changes) {
  const write = { entity, id: record.id, fields: { ...record, ...changes }, editedAt: iso(clock) };
  return { entity, record: buildRecord(write, { id: 'sari', facilityId: 'melati' }, record) };
}
export const enteredAt = (clock, given) =>
  changed(given, { createdAt: iso(clock), updatedAt: iso(clock) });
export const deleted = (given) => changed(given, { deleted: true });
/** As the server marks an entry that arrived after its case was closed. */
export const late = (given) => changed(given, { late: true });
/** The entry as a later pull brings it, in a version above any that the phone holds. */
export const newerCopy = (given, fields?) =>
  changed(given, { ...fields, version: given.record.version + 1000 });
export const byDewi = (given) => changed(given, { recordedBy: 'dewi' });
/** Numbers the entries as a phone does. Without this, their order within a minute is unknown. */
export const inTurn = (...entries) =>
  entries.map((given, index) => changed(given, { entryNumber: index + 1 }));
export const ofTwin = (fetus, given) => changed(given, { fetus });

export function caseAdmitted(clock, details?) {
  const { caseId, recordedBy, ...metadata } = entry('case', clock, {}).record;
  return {
    entity: 'case',
    record: {
      ...metadata,
      id: CASE_ID,
      facilityId: 'melati',
      createdBy: recordedBy,
      status: 'active',
      ...CASE_FIELDS,
      riskNotes: '',
      admittedAt: iso(clock),
      ...details,
    },
  };
}

/** An admission with nothing known but its time. */
export function urgentArrival(clock, details?) {
  const { entity, record } = caseAdmitted(clock);
  return { entity, record: { ...withoutFields(record, Object.keys(CASE_FIELDS)), ...details } };
}

/** She is admitted at 08:00, unless an admission is among the entries. */
export function labourWith(...entries) {
  return assembleLabour([...entries, caseAdmitted('08:00')]) as Labour;
}

export const assessed = (labour, clock = '23:00') => assessLabour(labour, at(clock));

export function openRuleCodes(labour, clock?) {
  return assessed(labour, clock)
    .warnings.filter(({ state }) => state === 'open')
    .map(({ ruleCode }) => ruleCode);
}

export function warningOf(ruleCode, labour, clock?) {
  return assessed(labour, clock).warnings.find((warning) => warning.ruleCode === ruleCode);
}

/** `none`, `open`, `urgent`, `acknowledged` or `resolved`. */
export function warningStatus(ruleCode, labour, clock?) {
  const warning = warningOf(ruleCode, labour, clock);
  return warning?.state === 'open' && warning.urgent ? 'urgent' : (warning?.state ?? 'none');
}

export function acknowledgement(clock, ruleCode, labour) {
  const seen = acknowledgedFindings(warningOf(ruleCode, labour, clock), labour.acknowledgements);
  return entry('acknowledgement', clock, { ...seen, acknowledgedAt: iso(clock) });
}

/** A normal reading of everything that falls due in the first stage. */
export function everythingAt(clock) {
  return [
    fhr(clock, 138),
    contraction(clock, 3, 35),
    pulse(clock, 78),
    bp(clock, 118, 76),
    temp(clock, 36.6),
    dilation(clock, 5),
  ];
}
