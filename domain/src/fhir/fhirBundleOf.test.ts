import { Fhir } from 'fhir';
import {
  at,
  babyBreathing,
  babyCheck,
  babyTemp,
  birth,
  bladder,
  bloodLoss,
  bp,
  breathing,
  CASE_ID,
  caseAdmitted,
  changed,
  closing,
  contraction,
  deleted,
  descent,
  dilation,
  drug,
  fhr,
  iso,
  labourWith,
  liquor,
  moulding,
  ofTwin,
  oxytocin,
  placenta,
  pulse,
  referral,
  reflex,
  reopening,
  sign,
  temp,
  urine,
  uterus,
} from '../../test/labours';
import { OBSERVATION_TYPES } from '../observations/observationTypes';
import { fhirBundleOf } from './fhirBundleOf';

const NIK = '3201014501990001';

function bundleOf(...entries) {
  const bundle = fhirBundleOf({
    labour: labourWith(...entries),
    facility: { id: 'melati', name: 'Puskesmas Melati', timeZone: 'Asia/Jakarta' },
    findMember: () => ({ name: 'Sari' }),
    now: at('23:00'),
  });
  return JSON.parse(JSON.stringify(bundle));
}

function resourcesIn({ entry }, type) {
  return entry.map(({ resource }) => resource).filter(({ resourceType }) => resourceType === type);
}

function observationIn(bundle, name) {
  return resourcesIn(bundle, 'Observation').find(({ code }) => code.text === name);
}

const TWINS = [
  caseAdmitted('08:00', {
    nik: NIK,
    mrn: '12E3',
    village: 'Sukamaju',
    fetusCount: 2,
    abortus: 0,
    painsSince: iso('04:00'),
  }),
  fhr('09:00', 140),
  ofTwin(2, fhr('09:00', 'absent')),
  contraction('09:00', 3, 40),
  contraction('09:30', 0),
  pulse('09:00', 80),
  bp('09:00', 170, 110),
  temp('09:00', 36.8),
  dilation('09:00', 10),
  descent('09:00', 0),
  liquor('09:00', 'M'),
  moulding('09:00', '1'),
  urine('09:00', '3'),
  breathing('09:00', 18),
  reflex('09:00', 'present'),
  sign('09:05', 'fit'),
  drug('09:06', 'MgSO4', '4 g IV'),
  oxytocin('09:10', 8, 5),
  oxytocin('09:40', 0),
  birth('10:00', {
    mode: 'spontaneous_vaginal',
    babySex: 'F',
    weightGrams: 2300,
    apgar1: 7,
    vitaminKAt: iso('11:00'),
    diedAt: iso('12:00'),
    deathCause: 'Asfiksia',
  }),
  birth('10:10', { fetus: 2, liveBirth: false }),
  placenta('10:20', { placentaComplete: true, tearDegree: '2' }),
  uterus('10:30', 'firm'),
  bladder('10:30', 'empty'),
  bloodLoss('10:30', 200),
  babyCheck('10:30', 'well'),
  babyBreathing('10:30', 44),
  babyTemp('10:30', 36.9),
  referral('10:40', { icdCode: 'O15.1', icdTitle: 'Eclampsia in labour' }),
  changed(closing('13:00'), { icdTitle: 'Eklamsia', motherCondition: 'died' }),
];

const URGENT_ARRIVAL = [
  caseAdmitted('08:00', {
    patientName: undefined,
    age: undefined,
    gravida: undefined,
    para: undefined,
    gestationWeeks: undefined,
  }),
];

it('is tested with every type of observation', () => {
  const types = labourWith(...TWINS).observations.map(({ type }) => type);

  expect(new Set(types)).toEqual(new Set(OBSERVATION_TYPES));
});

describe.each([
  ['closed twins', TWINS],
  ['an arrival of whom nothing is known', URGENT_ARRIVAL],
])('the bundle of %s', (_, entries) => {
  const bundle = bundleOf(...entries);
  const urls = bundle.entry.map(({ fullUrl }) => fullUrl);

  it('is valid FHIR R4', () => {
    const { messages } = new Fhir().validate(bundle, { errorOnUnexpected: true });

    // The validator holds no LOINC, SNOMED or ICD-10 codes, so it warns of every one.
    const problems = messages.filter(
      ({ severity, message }) => severity !== 'info' && !/loinc|snomed|icd-10/.test(message),
    );
    expect(problems).toEqual([]);
  });

  it('resolves every reference', () => {
    const references = [...JSON.stringify(bundle).matchAll(/"reference":"(.*?)"/g)].map(
      ([, url]) => url,
    );

    expect(urls).toEqual(expect.arrayContaining(references));
  });

  it('gives each resource its own address', () => {
    expect(new Set(urls).size).toBe(urls.length);
  });

  it('has no empty element', () => {
    expect(JSON.stringify(bundle)).not.toMatch(/""|\[\]|\{\}|null/);
  });

  it('gives every time in UTC', () => {
    const times = [
      ...JSON.stringify(bundle).matchAll(/"(?:\w+DateTime|start|end|timestamp)":"(.*?)"/g),
    ].map(([, time]) => time);

    expect(times).toEqual(times.map((time) => new Date(time).toISOString()));
  });
});

it('codes both parts of a blood pressure', () => {
  expect(observationIn(bundleOf(bp('09:00', 170, 110)), 'Blood pressure').component).toMatchObject([
    { code: { coding: [{ code: '8480-6' }] }, valueQuantity: { value: 170, code: 'mm[Hg]' } },
    { code: { coding: [{ code: '8462-4' }] }, valueQuantity: { value: 110, code: 'mm[Hg]' } },
  ]);
});

it('leaves a deleted reading out', () => {
  expect(observationIn(bundleOf(deleted(pulse('09:00', 80))), 'Pulse')).toBeUndefined();
});

it('says which twin a heart rate belongs to', () => {
  const bundle = bundleOf(caseAdmitted('08:00', { fetusCount: 2 }), ofTwin(2, fhr('09:00', 140)));

  expect(observationIn(bundle, 'Fetal heart rate').focus).toEqual([{ display: 'Baby 2' }]);
});

it("makes a baby's temperature the baby's", () => {
  const born = birth('10:00');

  expect(observationIn(bundleOf(born, babyTemp('10:30', 36.9)), 'Temperature').subject).toEqual({
    reference: `urn:uuid:${born.record.id}`,
  });
});

it("identifies a newborn by the mother's NIK", () => {
  const [, baby] = resourcesIn(
    bundleOf(caseAdmitted('08:00', { nik: NIK }), birth('10:00')),
    'Patient',
  );

  expect(baby.identifier).toEqual([{ system: 'https://fhir.kemkes.go.id/id/nik-ibu', value: NIK }]);
});

it("dates a birth just after midnight by the facility's day", () => {
  const [, baby] = resourcesIn(bundleOf(birth('00:30+1')), 'Patient');

  expect(baby.birthDate).toBe('2027-01-08');
});

it('ends a drip at its stop', () => {
  const bundle = bundleOf(oxytocin('09:00', 8, 5), oxytocin('09:40', 0));

  expect(resourcesIn(bundle, 'MedicationAdministration')).toMatchObject([
    { status: 'completed', effectivePeriod: { start: iso('09:00'), end: iso('09:40') } },
  ]);
});

describe('a newborn drug that was typed as a drug', () => {
  const subjectIn = (bundle) => resourcesIn(bundle, 'MedicationAdministration')[0].subject;

  it("is the baby's, as on the baby's card", () => {
    const born = birth('10:00');

    expect(subjectIn(bundleOf(born, drug('11:00', 'Vit K')))).toEqual({
      reference: `urn:uuid:${born.record.id}`,
    });
  });

  it('names no patient where either twin may have had it', () => {
    const twins = [caseAdmitted('08:00', { fetusCount: 2 }), birth('10:00')];

    expect(subjectIn(bundleOf(...twins, drug('11:00', 'HB0')))).toEqual({ display: 'Baby' });
  });

  it("is the mother's before the birth", () => {
    expect(subjectIn(bundleOf(drug('09:00', 'Vit K'), birth('10:00')))).toEqual({
      reference: `urn:uuid:${CASE_ID}`,
    });
  });
});

describe("the labour's drip", () => {
  const rateIn = (bundle) =>
    resourcesIn(bundle, 'MedicationAdministration').find(({ dosage }) => dosage);

  it('names who set each rate', () => {
    const rate = oxytocin('09:00', 8);

    expect(rateIn(bundleOf(rate)).performer).toEqual([
      { actor: { reference: `urn:uuid:${rate.record.recordedBy}` } },
    ]);
  });

  it('ends when a new bag is hung after the birth', () => {
    const newBag = drug('10:20', 'Oxytocin', '20 U/500 mL drip');

    expect(rateIn(bundleOf(oxytocin('09:00', 8), birth('10:00'), newBag))).toMatchObject({
      status: 'completed',
      effectivePeriod: { end: iso('10:20') },
    });
  });

  it('is not in progress again while her closed case is being corrected', () => {
    const bundle = bundleOf(oxytocin('09:00', 8), closing('12:00'), reopening('13:00'));

    expect(rateIn(bundle).status).toBe('unknown');
  });
});

it('gives a coded diagnosis under ICD-10', () => {
  const bundle = bundleOf(referral('10:00', { icdCode: 'O15.1', icdTitle: 'Eclampsia in labour' }));

  expect(resourcesIn(bundle, 'Condition')).toMatchObject([
    { code: { coding: [{ system: 'http://hl7.org/fhir/sid/icd-10', code: 'O15.1' }] } },
  ]);
});

it('gives a final diagnosis that has no code in her own words', () => {
  const bundle = bundleOf(changed(closing('12:00'), { diagnosisText: 'Partus normal' }));

  expect(resourcesIn(bundle, 'Condition')).toMatchObject([{ code: { text: 'Partus normal' } }]);
});

it("ends a baby's encounter at the baby's death, while the mother's goes on", () => {
  const bundle = bundleOf(birth('10:00', { diedAt: iso('10:40'), deathCause: 'Asfiksia' }));

  expect(resourcesIn(bundle, 'Encounter')).toMatchObject([
    { status: 'in-progress' },
    { status: 'finished', period: { end: iso('10:40') } },
  ]);
});

it("ends the mother's encounter at her death, and her baby's at the closing", () => {
  const died = changed(closing('14:00'), { motherCondition: 'died', diedAt: iso('11:00') });

  expect(resourcesIn(bundleOf(birth('10:00'), died), 'Encounter')).toMatchObject([
    { period: { end: iso('11:00') } },
    { period: { end: iso('14:00') } },
  ]);
});

it("ends a stillborn baby's encounter at the birth", () => {
  const [, stay] = resourcesIn(bundleOf(birth('10:00', { liveBirth: false })), 'Encounter');

  expect(stay).toMatchObject({ status: 'finished', period: { end: iso('10:00') } });
});

it("starts a baby's encounter at a birth here, though the case was opened later", () => {
  const bundle = bundleOf(birth('07:50'), placenta('08:05', { place: 'facility' }));

  expect(resourcesIn(bundle, 'Encounter')[1].period.start).toBe(iso('07:50'));
});

it('ends each encounter when that patient left for the hospital', () => {
  const baby = birth('10:00', { referredAt: iso('10:30') });
  const left = referral('11:00', { leftAt: iso('11:20') });

  expect(resourcesIn(bundleOf(baby, left), 'Encounter')).toMatchObject([
    { period: { end: iso('11:20') } },
    { period: { end: iso('10:30') } },
  ]);
});

it('gives no stay at the facility to a baby who was born after her mother had left', () => {
  const bundle = bundleOf(referral('09:30', { leftAt: iso('09:40') }), birth('10:00'));

  const [, babys] = resourcesIn(bundle, 'Encounter');

  expect([babys.class.code, babys.serviceProvider]).toEqual(['UNK', undefined]);
});
