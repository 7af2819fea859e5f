import {
  applyChanges,
  CALLED_OFF_FIELDS,
  changedFields,
  pickFields,
  withoutFields,
  type Fields,
  type Write,
} from '@lahira/domain';

function isCalledOff(referral: Fields): boolean {
  return CALLED_OFF_FIELDS.every((name) => referral[name] === undefined);
}

function hasDecisionTime({ decidedAt, suggestedDecidedAt }: Fields): boolean {
  return decidedAt !== undefined || suggestedDecidedAt !== undefined;
}

/** The fields that nobody had filled, where her phone showed a suggestion. */
function onlySuggestedIn(base: Fields): string[] {
  const suggestions: Fields = {
    referralReason: base.suggestedReason,
    decidedAt: base.suggestedDecidedAt,
    referredBy: base.suggestedReferredBy,
  };
  return Object.keys(suggestions).filter((name) => base[name] === suggestions[name]);
}

/**
 * One midwife calls off a referral while another adds to it. Field by field, half of it would be
 * left. It stays or goes whole: the newer edit decides, except that a departure always keeps it.
 */
export function keepReferralWhole(
  { base = {}, fields }: Write,
  changes: Fields,
  current: Fields,
  isOlder: boolean,
): Fields {
  if (!hasDecisionTime(base)) {
    return changes;
  }
  const hers = applyChanges(base, fields);
  const keepTheirs = withoutFields(changes, CALLED_OFF_FIELDS);
  const takeHers = {
    ...keepTheirs,
    ...changedFields(current, pickFields(hers, CALLED_OFF_FIELDS)),
  };
  const recordsDeparture = ({ leftAt }: Fields) => leftAt !== undefined && leftAt !== base.leftAt;

  if (isCalledOff(current)) {
    return isOlder && !recordsDeparture(hers) ? keepTheirs : takeHers;
  }
  if (!isCalledOff(hers)) {
    return changes;
  }
  // If each made a referral of her own, she calls off only hers.
  const clearHerOwn = withoutFields(changes, onlySuggestedIn(base));
  if (hasDecisionTime(applyChanges(current, clearHerOwn))) {
    return clearHerOwn;
  }
  return isOlder || recordsDeparture(current) ? keepTheirs : takeHers;
}
