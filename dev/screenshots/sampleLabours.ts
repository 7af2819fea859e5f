import {
  birth,
  bladder,
  bloodLoss,
  bp,
  caseAdmitted,
  changed,
  contraction,
  descent,
  dilation,
  drug,
  fhr,
  injection,
  iso,
  liquor,
  moulding,
  note,
  ofTwin,
  oxytocin,
  placenta,
  pulse,
  temp,
  urine,
  uterus,
} from '@lahira/domain/test/labours';

// All of them invented.

const halfHours = (from, count) =>
  Array.from(
    { length: count },
    (_, index) =>
      `${String(from + Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`,
  );

const SLOW_CONTRACTION_COUNTS = [2, 2, 2, 2, 2, 2, 2, 2, 3, 3, 3, 3, 3, 3, 4, 4, 4, 4];

export const slowLabour = () => [
  caseAdmitted('01:00', {
    patientName: 'Siti Aminah',
    bed: '3',
    mrn: '01-24-77',
    gravida: 1,
    para: 0,
    abortus: 0,
    address: 'Dusun Sukamaju RT 02',
    painsSince: iso('00:10'),
  }),
  ...halfHours(1, 18).flatMap((clock, index) => [
    fhr(clock, 134 + ((index * 7) % 15)),
    contraction(clock, SLOW_CONTRACTION_COUNTS[index], 15 + index * 2),
    pulse(clock, 78 + ((index * 5) % 12)),
  ]),
  ...[
    ['01:00', 2, 5],
    ['05:00', 4, 4],
    ['09:00', 6, 3],
  ].flatMap(([clock, cm, fifths]) => [
    dilation(clock, cm),
    descent(clock, fifths),
    liquor(clock, cm < 6 ? 'I' : 'C'),
    moulding(clock, '0'),
    bp(clock, 110 + cm * 2, 74),
    temp(clock, 36.8),
    urine(clock, '0', '0', 150),
  ]),
  drug('09:05', 'RL', '500 mL IV'),
  oxytocin('09:10', 8, 10),
  note('09:40', 'Ibu miring kiri'),
];

export const twinsAtRisk = () => [
  caseAdmitted('07:00', {
    patientName: 'Ni Luh Putu Ayu Kartika Dewi Saraswati',
    bed: 'VK 2',
    fetusCount: 2,
    gestationWeeks: 36,
    riskFactors: ['hypertension'],
  }),
  ...halfHours(7, 6).flatMap((clock, index) => [
    ofTwin(1, fhr(clock, 148 + index)),
    ofTwin(2, fhr(clock, 132 - index * 7)),
  ]),
  dilation('07:00', 5),
  bp('07:00', 146, 94),
  bp('09:30', 190, 112),
  urine('09:30', '3', '0'),
  liquor('09:00', 'M'),
];

export const delivered = () => [
  caseAdmitted('04:00', { patientName: 'Maria Kogoya', bed: '5', mrn: '01-24-80' }),
  ...halfHours(4, 8).flatMap((clock, index) => [
    fhr(clock, 140 - (index % 3) * 4),
    contraction(clock, 4, 35 + index * 2),
    pulse(clock, 84),
  ]),
  dilation('04:00', 6),
  descent('04:00', 3),
  bp('04:00', 120, 80),
  dilation('07:40', 10),
  descent('07:40', 0),
  birth('08:20', {
    babySex: 'F',
    weightGrams: 3100,
    lengthCm: 49,
    apgar1: 8,
    apgar5: 9,
    mode: 'spontaneous_vaginal',
  }),
  injection('08:21'),
  placenta('08:30', {
    place: 'facility',
    episiotomy: false,
    companions: ['husband'],
    cordTraction: true,
    placentaComplete: true,
    tearDegree: '1',
    newbornCare: ['dried', 'warmed'],
  }),
  temp('08:45', 36.9),
  ...['08:45', '09:00', '09:15', '09:30'].flatMap((clock) => [
    bp(clock, 118, 76),
    pulse(clock, 82),
    changed(uterus(clock, 'firm'), { valueNum: -2 }),
    bladder(clock, 'empty'),
    bloodLoss(clock, 40),
  ]),
];

/** Carries `slowLabour` on to 30 hours. */
export const secondDay = () =>
  ['13:00', '17:00', '21:00', '01:00+1', '05:00+1', '07:00+1'].flatMap((clock, index) => [
    dilation(clock, 6 + index / 2),
    fhr(clock, 140 + index * 6),
    contraction(clock, 1 + index, 30),
    temp(clock, 37 + index / 5),
  ]);
