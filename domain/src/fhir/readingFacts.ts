import { isOffScale, type Measured, type Reading } from '../labour/readings';
import type { ObservationType } from '../observations/observationTypes';
import { loinc, snomed, type Concept } from './resources';
import { coded, counted, inWords, measured, type Fact } from './values';

/** A type with no agreed code has text alone. */
const CODES: Record<ObservationType, Concept> = {
  fhr: loinc('55283-6', 'Fetal heart rate'),
  contraction: { text: 'Contractions' },
  pulse: loinc('8867-4', 'Pulse'),
  bp: { text: 'Blood pressure' },
  temp: loinc('8310-5', 'Temperature'),
  dilation: snomed('289825001', 'Cervical dilation'),
  descent: snomed('278067008', 'Fifths of the head palpable'),
  liquor: { text: 'Liquor' },
  moulding: { text: 'Moulding, 0 to 3' },
  urine: { text: 'Urine' },
  uterus: { text: 'Uterus' },
  bladder: { text: 'Bladder' },
  blood_loss: loinc('81661-1', 'Blood loss since the last entry'),
  breathing: { text: 'Breathing rate' },
  reflex: { text: 'Knee jerk' },
  sign: { text: 'Danger sign' },
  baby_check: { text: 'Newborn check' },
  baby_breathing: { text: 'Breathing rate' },
  baby_temp: loinc('8310-5', 'Temperature'),
};

const LIQUOR = { I: 'membranes intact', C: 'clear', M: 'meconium', B: 'blood', A: 'absent' };
const OFF_SCALE = { absent: 'not detectable', below: 'below the scale', above: 'above the scale' };

function withComponents(code: Concept, parts: Fact[]): Fact {
  const component = parts
    .filter(({ value }) => value !== undefined)
    .map((part) => ({ code: part.code, ...part.value }));
  return { code, value: { component } };
}

function factOfMeasured(code: Concept, reading: Measured): Fact {
  switch (reading.type) {
    case 'fhr':
    case 'pulse':
      return measured(code, reading.bpm, '/min');
    case 'breathing':
    case 'baby_breathing':
      return measured(code, reading.perMinute, '/min');
    case 'temp':
    case 'baby_temp':
      return measured(code, reading.celsius, 'Cel');
    case 'dilation':
      return measured(code, reading.cm, 'cm');
    case 'blood_loss':
      return measured(code, reading.ml, 'mL');
    case 'descent':
      return counted(code, reading.fifths);
    case 'moulding':
      return counted(code, reading.grade);
    case 'liquor':
      return coded(code, { text: LIQUOR[reading.code] });
    case 'bladder':
      return coded(code, inWords(reading.state));
    case 'reflex':
    case 'sign':
    case 'baby_check':
      return coded(code, inWords(reading.code));
    case 'bp':
      return withComponents(code, [
        measured(loinc('8480-6', 'Systolic'), reading.systolic, 'mm[Hg]'),
        measured(loinc('8462-4', 'Diastolic'), reading.diastolic, 'mm[Hg]'),
      ]);
    case 'contraction':
      return withComponents(code, [
        measured(snomed('364270005', 'Frequency'), reading.count, '/(10.min)'),
        measured(snomed('364274001', 'Length'), reading.seconds, 's'),
      ]);
    case 'urine':
      return withComponents(code, [
        counted({ text: 'Protein, 0 to 4+' }, reading.protein),
        counted({ text: 'Acetone, 0 to 4+' }, reading.acetone),
        measured({ text: 'Volume' }, reading.ml, 'mL'),
      ]);
    case 'uterus':
      return withComponents(code, [
        coded({ text: 'Tone' }, inWords(reading.tone)),
        counted({ text: 'Fundus, in fingers above the navel' }, reading.fingersFromNavel),
      ]);
  }
}

export function factOfReading(reading: Reading): Fact {
  const code = CODES[reading.type];
  if (isOffScale(reading)) {
    return coded(code, { text: OFF_SCALE[reading.offScale] });
  }
  return factOfMeasured(code, reading);
}
