import { HOUR, MINUTE } from '../time';

/** Every figure that a warning goes by. The rules and the sentences that explain them both read it. */
export const LIMITS = {
  fhr: { below: 110, above: 160, urgentBelow: 100, urgentAbove: 180 },
  moulding: { grade: 3 },
  highHead: { fifths: 5 },
  // On paper's half-hour grid, a mark 15 minutes short is plotted on the action line.
  lag: { nearingActionLine: 3 * HOUR + 45 * MINUTE, actionLine: 4 * HOUR },
  contractions: { countAbove: 5, secondsAbove: 60, weakCountUpTo: 2, weakSecondsBelow: 20 },

  highBp: { systolicFrom: 140, diastolicFrom: 90 },
  severeBp: { systolicFrom: 160, diastolicFrom: 110 },
  lowBp: { systolicBelow: 90 },
  pulse: { below: 60, above: 120 },
  temp: { below: 35, from: 38 },
  breathing: { below: 12, above: 24, urgentBelow: 9, urgentFrom: 30 },
  dipstick: { plusesFrom: 2 },
  magnesium: { actsFor: 24 * HOUR, breathingBelow: 16 },
  urine: { mlBelow: 120, within: 4 * HOUR },

  latentPhase: { from: 8 * HOUR },
  rupture: { above: 12 * HOUR, urgentAbove: 24 * HOUR },
  secondStage: {
    firstBirth: { from: 2 * HOUR, urgentFrom: 3 * HOUR },
    laterBirth: { from: HOUR, urgentFrom: 2 * HOUR },
  },
  placenta: { above: 30 * MINUTE },

  bloodLoss: { mlFrom: 500, mlWithShockFrom: 300, furtherMl: 100 },
  shock: { pulseAbove: 100, systolicBelow: 100, diastolicBelow: 60 },
  tear: { degreeFrom: 3 },

  apgar: { below: 7 },
  birthWeight: { below: 2500, urgentBelow: 1500 },
  gestation: { below: 37, urgentBelow: 32 },
  babyBreathing: { below: 30, above: 60 },
  babyTemp: { below: 36.5, above: 37.5, urgentBelow: 35.5 },
};
