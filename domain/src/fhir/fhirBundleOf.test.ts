import { Fhir } from 'fhir';
import { bundleOf } from '../../test/fhirBundles';
import {
  babyBreathing,
  babyCheck,
  babyTemp,
  birth,
  bladder,
  bloodLoss,
  bp,
  breathing,
  caseAdmitted,
  changed,
  closing,
  contraction,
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
  sign,
  temp,
  urine,
  uterus,
} from '../../test/labours';
import { OBSERVATION_TYPES } from '../observations/observationTypes';

const TWINS = [
  caseAdmitted('08:00', {
    nik: '3201014501990001',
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
