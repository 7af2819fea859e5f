import { RANGES, type OffScale, type OffScaleType, type ReadingValue } from '@lahira/domain';
import { joinParts } from '@utils/joinParts';
import type { Locale, Words } from '@i18n/locale';

export function describeDipstick(grade: number): string {
  return grade === 0 ? '−' : '+'.repeat(grade);
}

export function describeFundalHeight(fingers: number, { readings }: Words): string {
  if (fingers === 0) {
    return readings.atNavel;
  }
  return fingers < 0 ? readings.belowNavel(-fingers) : readings.aboveNavel(fingers);
}

const SCALES = { fhr: RANGES.fhr, pulse: RANGES.pulse, contraction: RANGES.contractionCount };

/** Blood pressure has two scales, so it is told in words. */
export function describeOffScale(type: OffScaleType, code: OffScale, { offScale }: Words): string {
  if (code === 'absent') {
    return type === 'bp' ? offScale.unreadable : offScale.absent;
  }
  if (type === 'bp') {
    return offScale[code];
  }
  return code === 'below' ? `< ${SCALES[type].min}` : `> ${SCALES[type].max}`;
}

/** The value alone: `144`, `3 × 45 s`, `124/82`. */
export function describeValue(reading: ReadingValue, { words, format }: Locale): string {
  if ('offScale' in reading) {
    return describeOffScale(reading.type, reading.offScale, words);
  }
  switch (reading.type) {
    case 'fhr':
    case 'pulse':
      return String(reading.bpm);
    case 'contraction':
      return reading.seconds ? `${reading.count} × ${reading.seconds} ${words.units.seconds}` : '0';
    case 'bp':
      return `${reading.systolic}/${reading.diastolic}`;
    case 'temp':
      return `${format.number(reading.celsius)} °C`;
    case 'dilation':
      return `${format.number(reading.cm)} cm`;
    case 'descent':
      return `${reading.fifths}/5`;
    case 'liquor':
      return words.liquor[reading.code];
    case 'moulding':
      return String(reading.grade);
    case 'urine': {
      const { protein, acetone, ml } = reading;
      const parts = [
        protein !== undefined && `${words.readings.protein} ${describeDipstick(protein)}`,
        acetone !== undefined && `${words.readings.acetone} ${describeDipstick(acetone)}`,
        ml !== undefined && format.millilitres(ml),
      ];
      return joinParts(parts, ', ');
    }
    case 'uterus': {
      const { tone, fingersFromNavel: fingers } = reading;
      return joinParts(
        [words.codes[tone], fingers !== undefined && describeFundalHeight(fingers, words)],
        ', ',
      );
    }
    case 'bladder':
      return words.codes[reading.state];
    case 'blood_loss':
      return format.millilitres(reading.ml);
  }
}

/** The type's short name, and for one of twins which: `FHR`, `FHR (Baby 2)`. */
export function nameOfType(type: keyof Words['shortTypes'], words: Words, twin?: number): string {
  return twin && type === 'fhr'
    ? `${words.shortTypes.fhr} (${words.readings.baby(twin)})`
    : words.shortTypes[type];
}

/** The value with its name: `FHR 144`. */
export function describeReading(reading: ReadingValue, locale: Locale, twin?: number): string {
  return `${nameOfType(reading.type, locale.words, twin)} ${describeValue(reading, locale)}`;
}

/** Red alone does not reach everyone, or paper. */
export function flagged(value: string, isAbnormal: boolean): string {
  return isAbnormal ? `${value} (!)` : value;
}
