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
  return (
    'offScale' in vital &&
    (vital.type === 'pulse' || (vital.type === 'bp' && vital.offScale !== 'above'))
  );
}

/**
 * It never resolves. A pulse above the systolic needs no check of its own: either the pulse is
 * above 100 or the systolic is below it.
 */
export function haemorrhageEpisodes({ readings, milestones }: Timeline): Episode[] {
  const { firstBirthAt = Infinity } = milestones;
  const totals = runningTotals(readings);
  const signs = readings.filter((reading) => reading.at >= firstBirthAt && isShockSign(reading));
  const reached = (threshold: number) => totals.find(({ ml }) => ml >= threshold)?.at ?? Infinity;
  const opensAt = Math.min(
    reached(HAEMORRHAGE_ML),
    Math.max(reached(HAEMORRHAGE_WITH_SHOCK_ML), signs[0]?.at ?? Infinity),
  );
  const totalAtOpening = totals.filter(({ at }) => at <= opensAt).at(-1);
  if (opensAt === Infinity || !totalAtOpening) {
    return [];
  }

  const first = { ...totalAtOpening, at: opensAt };
  const laterTotals = totals.filter(({ at }) => at > opensAt);
  const latest = laterTotals.at(-1) ?? first;
  const findings = [first, ...laterTotals, ...signs].sort((a, b) => a.at - b.at);
  return [{ ruleCode: 'haemorrhage', findings, first, latest, worst: latest, urgent: true }];
}
