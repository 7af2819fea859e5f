import { MINUTE, series } from '@lahira/domain';
import * as make from '@lahira/domain/test/labours';
import fc from 'fast-check';

/** The clock this many minutes after an admission at 00:00. */
function after(minutes) {
  const clock = new Date(minutes * MINUTE).toISOString().slice(11, 16);
  return `${clock}+${Math.floor(minutes / 1440)}`;
}

const between = (min, max) => fc.integer({ min, max });
const words = (maxLength) =>
  between(3, maxLength).map((length) =>
    'MARIA MAGDALENA WULANDARI '.repeat(80).slice(0, length).trim(),
  );

const round = (clock) => [
  make.fhr(clock, 140),
  make.contraction(clock, 4, 45),
  make.pulse(clock, 84),
];
const examination = (clock, cm) => [
  make.dilation(clock, cm),
  make.descent(clock, 5 - Math.floor(cm / 2)),
  make.liquor(clock, 'I'),
  make.moulding(clock, '0'),
  make.bp(clock, 118, 76),
  make.temp(clock, 36.8),
];
const check = (clock) => [
  make.babyCheck(clock, 'well'),
  make.bp(clock, 116, 74),
  make.pulse(clock, 82),
  make.uterus(clock, 'firm'),
  make.bladder(clock, 'empty'),
  make.bloodLoss(clock, 30),
  make.babyBreathing(clock, 44),
  make.babyTemp(clock, 36.8),
];

/** Up to 6 hours of latent phase, rounds that drift into shared cells, and six checks of both. */
export const normalLabours = fc
  .record({
    patientName: words(80),
    address: words(120),
    latentHours: between(0, 6),
    firstCm: between(4, 9),
    roundEvery: between(24, 34),
    pushing: between(10, 55),
  })
  .map(({ patientName, address, latentHours, firstCm, roundEvery, pushing }) => {
    const active = latentHours * 60;
    const dilated = active + (10 - firstCm) * 55;
    const born = dilated + pushing;
    return [
      make.caseAdmitted(after(0), { patientName, address, mrn: '01-24-77' }),
      ...(latentHours > 0 ? examination(after(0), 2) : []),
      ...series(latentHours, 0, 60).map(after).flatMap(round),
      ...examination(after(active), firstCm),
      ...series(Math.ceil((dilated - active) / roundEvery), active, roundEvery)
        .map(after)
        .flatMap(round),
      ...examination(after(dilated), 10),
      ...series(Math.floor(pushing / 5), dilated, 5).map((minute) => make.fhr(after(minute), 136)),
      make.birth(after(born), {
        mode: 'spontaneous_vaginal',
        babySex: 'F',
        weightGrams: 3100,
        lengthCm: 49,
        apgar1: 8,
        apgar5: 9,
      }),
      make.injection(after(born + 1)),
      make.placenta(after(born + 10)),
      ...[25, 40, 55, 70, 100, 130].flatMap((minutes) => check(after(born + minutes))),
      make.closing(after(born + 140)),
    ];
  });

const kindOf = (entryAt, ...values) =>
  fc.tuple(...values).map((drawn) => (clock) => entryAt(clock, ...drawn));

const anyEntry = fc.oneof(
  kindOf(make.fhr, between(50, 220)),
  kindOf(make.fhr, between(50, 79)),
  kindOf(make.pulse, between(30, 200)),
  kindOf(make.bp, between(151, 250), between(30, 150)),
  kindOf(make.bp, between(181, 250), between(100, 150)),
  kindOf(make.contraction, between(1, 6), between(5, 120)),
  kindOf(make.dilation, between(4, 10)),
  kindOf(make.temp, between(35, 41)),
  kindOf(make.liquor, fc.constantFrom('C', 'M')),
  kindOf(make.urine, fc.constantFrom('0', '3'), fc.constant('0'), between(0, 3000)),
  kindOf(make.oxytocin, between(0, 60), fc.constantFrom(5, 12.5)),
  kindOf(make.drug, words(60), fc.constant('4 g IV')),
  kindOf(make.note, words(600)),
  kindOf((clock) => make.changed(make.note(clock, 'IV line'), { action: 'iv_line' })),
  kindOf(make.sign, fc.constant('fit')),
  kindOf(make.breathing, between(0, 80)),
  kindOf(make.reflex, fc.constant('absent')),
  kindOf(make.babyCheck, fc.constant('floppy')),
  kindOf(make.babyBreathing, between(0, 120)),
  kindOf(make.babyTemp, between(30, 40)),
);

/** Many entries within 45 minutes. One burst in two falls at the end of the first sheet. */
const burst = fc
  .tuple(
    fc.oneof(between(0, 30 * 60), fc.constant(16 * 60 - 40)),
    fc.array(fc.tuple(between(0, 45), anyEntry), { minLength: 4, maxLength: 25, size: 'max' }),
  )
  .map(([start, entries]) => entries.map(([minutes, entryAt]) => entryAt(after(start + minutes))));

/** Long texts, any values at any times, with or without an examination and a birth. */
export const anyLabours = fc
  .record({
    admission: fc.record({ patientName: words(200), address: words(200), riskNotes: words(400) }),
    isExamined: fc.constantFrom(true, true, true, false),
    bornAfter: fc.option(between(10 * 60, 31 * 60)),
    bursts: fc.array(burst, { minLength: 1, maxLength: 6 }),
  })
  .map(({ admission, isExamined, bornAfter, bursts }) => [
    make.caseAdmitted(after(0), admission),
    ...(isExamined ? [make.dilation(after(0), 4)] : []),
    ...(bornAfter === null ? [] : [make.birth(after(bornAfter))]),
    ...bursts.flat(),
  ]);
