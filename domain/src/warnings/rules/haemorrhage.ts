import type { Timeline } from '../../labour/timeline';
import { isMeasured, type Reading } from '../../labour/readings';
import type { Episode, Finding } from '../warning';

const HAEMORRHAGE_ML = 500;
const HAEMORRHAGE_WITH_SHOCK_ML = 300;

type BloodTotal = Extract<Finding, { type: 'blood_total' }>;

function runningTotals(readings: Reading[]): BloodTotal[] {
  const totals: BloodTotal[] = [];
  for (const reading of readings) {
    if (isMeasured(reading, 'blood_loss') && reading.ml > 0) {
      const ml = (totals.at(-1)?.ml ?? 0) + reading.ml;
      totals.push({ type: 'blood_total', id: reading.id, at: reading.at, ml });
    }
  }
  return totals;
}

function isShockSign(vital: Reading): boolean {
  if (isMeasured(vital, 'pulse')) {
    return vital.bpm > 100;
  }
  if (isMeasured(vital, 'bp')) {
    return vital.systolic < 100 || vital.diastolic < 60;
  }
  if (vital.type === 'bp') {
    return vital.offScale !== 'above';
  }
  // What is left of the pulses are those outside the scale.
  return vital.type === 'pulse';
}

/** 500 mL, or 300 mL with a shock sign, whichever came first. */
function openingTime(totals: BloodTotal[], firstShockSign?: Reading): number | undefined {
  const times: number[] = [];
  const heavyLoss = totals.find(({ ml }) => ml >= HAEMORRHAGE_ML);
  if (heavyLoss) {
    times.push(heavyLoss.at);
  }
  const lossWithShock = totals.find(({ ml }) => ml >= HAEMORRHAGE_WITH_SHOCK_ML);
  if (lossWithShock && firstShockSign) {
    times.push(Math.max(lossWithShock.at, firstShockSign.at));
  }
  return times.length > 0 ? Math.min(...times) : undefined;
}

/**
 * It never resolves. A pulse above the systolic needs no check of its own: either the pulse is
 * above 100 or the systolic is below it.
 */
export function haemorrhageEpisodes({ readings, milestones }: Timeline): Episode[] {
  const { firstBirthAt } = milestones;
  const sinceBirth = readings.filter(({ at }) => firstBirthAt !== undefined && at >= firstBirthAt);
  const signs = sinceBirth.filter(isShockSign);
  const totals = runningTotals(readings);
  const opensAt = openingTime(totals, signs[0]);
  if (opensAt === undefined) {
    return [];
  }

  const totalAtOpening = totals.filter(({ at }) => at <= opensAt).at(-1) as BloodTotal;
  const first = { ...totalAtOpening, at: opensAt };
  const laterTotals = totals.filter(({ at }) => at > opensAt);
  const latest = laterTotals.at(-1) ?? first;
  const findings = [first, ...laterTotals, ...signs].sort((a, b) => a.at - b.at);
  return [{ ruleCode: 'haemorrhage', findings, first, latest, worst: latest, urgent: true }];
}
