export interface Range {
  min: number;
  max: number;
  step: number;
}

const whole = (min: number, max: number): Range => ({ min, max, step: 1 });

export const RANGES = {
  fhr: whole(50, 220),
  dilation: { min: 0, max: 10, step: 0.5 },
  descent: whole(0, 5),
  contractionCount: whole(0, 6),
  contractionSeconds: whole(5, 120),
  pulse: whole(30, 200),
  systolic: whole(60, 250),
  diastolic: whole(30, 150),
  temp: { min: 34, max: 42, step: 0.1 },
  breathing: whole(0, 80),
  babyBreathing: whole(0, 120),
  babyTemp: { min: 28, max: 42, step: 0.1 },
  urineVolume: whole(0, 3000),
  bloodLoss: whole(0, 5000),
  /** Fingers from the navel: negative is below it. */
  fundalHeight: whole(-5, 5),
  oxytocinUnitsPerL: { min: 0, max: 20, step: 0.1 },
  /** In one bag after the birth, where the limit for labour does not hold. */
  oxytocinUnitsInBag: { min: 0.5, max: 80, step: 0.5 },
  oxytocinDrops: whole(0, 60),
  age: whole(10, 60),
  gravida: whole(1, 20),
  para: whole(0, 20),
  abortus: whole(0, 20),
  gestationWeeks: whole(20, 45),
  /** In g/dL. */
  haemoglobin: { min: 1, max: 25, step: 0.1 },
  fetus: whole(1, 4),
  childNumber: whole(1, 25),
  weightGrams: whole(200, 7000),
  lengthCm: { min: 15, max: 70, step: 0.1 },
  headCm: { min: 15, max: 50, step: 0.1 },
  apgar: whole(0, 10),
} satisfies Record<string, Range>;

export type RangeName = keyof typeof RANGES;

/** The most characters in a code, a name or a line, and a paragraph. */
export const TEXT_LIMITS = { short: 40, line: 200, paragraph: 2000 };

export type TextSize = keyof typeof TEXT_LIMITS;
