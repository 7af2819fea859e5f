import { compact } from '../../compact';
import { earliest } from '../../earliest';
import { isMeasured, measuredOf, type Reading } from '../../labour/readings';
import type { Timeline } from '../../labour/timeline';
import { LIMITS } from '../limits';
import type { Episode, Finding } from '../warning';

const { bloodLoss, shock } = LIMITS;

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

/** A pulse above the systolic needs no check of its own, since one of the two is then past its limit. */
function isShockSign(vital: Reading): boolean {
  if (isMeasured(vital, 'pulse')) {
    return vital.bpm > shock.pulseAbove;
  }
  if (isMeasured(vital, 'bp')) {
    return vital.systolic < shock.systolicBelow || vital.diastolic < shock.diastolicBelow;
  }
  if (vital.type === 'bp') {
    return vital.offScale !== 'above';
  }
  // A pulse that was not measured is absent or outside the scale.
  return vital.type === 'pulse';
}

/** A heavy loss, or a smaller one with a shock sign, whichever came first. */
function openingTime(totals: BloodTotal[], firstShockSign?: Reading): number | undefined {
  const times: number[] = [];
  const heavyLoss = totals.find(({ ml }) => ml >= bloodLoss.mlFrom);
  if (heavyLoss) {
    times.push(heavyLoss.at);
  }
  const lossWithShock = totals.find(({ ml }) => ml >= bloodLoss.mlWithShockFrom);
  if (lossWithShock && firstShockSign) {
    times.push(Math.max(lossWithShock.at, firstShockSign.at));
  }
  return earliest(times);
}

/** The total that makes it a haemorrhage, dated at the moment when it did. */
function openingTotal(totals: BloodTotal[], firstShockSign?: Reading): BloodTotal | undefined {
  const opensAt = openingTime(totals, firstShockSign);
  if (opensAt === undefined) {
    return undefined;
  }
  const soFar = totals.filter(({ at }) => at <= opensAt);
  const total = soFar.find(({ ml }) => ml >= bloodLoss.mlFrom) ?? (soFar.at(-1) as BloodTotal);
  return { ...total, at: opensAt };
}

/** The totals that are each well above the last one that counted. A trickle is not a new finding. */
function furtherLosses(totals: BloodTotal[], mlAtOpening: number): BloodTotal[] {
  const further: BloodTotal[] = [];
  for (const total of totals) {
    if (total.ml >= (further.at(-1)?.ml ?? mlAtOpening) + bloodLoss.furtherMl) {
      further.push(total);
    }
  }
  return further;
}

/** It never resolves, and its worst finding is the whole loss so far. */
export function haemorrhageEpisodes({ readings, milestones }: Timeline): Episode[] {
  const { firstBirthAt } = milestones;
  const sinceBirth = readings.filter(({ at }) => firstBirthAt !== undefined && at >= firstBirthAt);
  const shockSigns = sinceBirth.filter(isShockSign);
  const heavyBleeds = measuredOf(readings, 'sign').filter(({ code }) => code === 'heavy_bleeding');
  const totals = runningTotals(readings);

  const [first] = compact([heavyBleeds[0], openingTotal(totals, shockSigns[0])]).sort(
    (a, b) => a.at - b.at,
  );
  if (!first) {
    return [];
  }
  const totalAtOpening =
    first.type === 'blood_total' ? first : totals.filter(({ at }) => at < first.at).at(-1);
  const findings = [
    first,
    ...furtherLosses(totals, totalAtOpening?.ml ?? 0),
    ...heavyBleeds.filter((bleed) => bleed !== first),
    ...shockSigns,
  ].sort((a, b) => a.at - b.at);
  const latest = findings.at(-1) ?? first;
  // A shock sign or a smaller loss from before it opened was not urgent by itself.
  const urgentIds = readings.filter(({ at }) => at >= first.at).map(({ id }) => id);
  const urgentFindings = findings.filter(({ id }) => urgentIds.includes(id));
  return [
    {
      ruleCode: 'haemorrhage',
      findings,
      first,
      latest,
      worst: totals.at(-1) ?? first,
      urgent: true,
      urgentFindings: urgentFindings.map((finding) => ({ finding })),
    },
  ];
}
