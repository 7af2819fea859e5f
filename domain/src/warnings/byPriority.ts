import { trueFirst } from '../compare';
import type { Labour } from '../labour/labour';
import { WARNING_STATES } from '../records/storedWarning';
import { isOvertaken } from './afterBirth';
import { RULE_CODES } from './ruleCodes';
import { isUnresolved, type Warning } from './warning';

/** An urgent warning stays above a mild one even once she has acknowledged it. */
export function byPriority(a: Warning, b: Warning): number {
  return (
    trueFirst(isUnresolved(a), isUnresolved(b)) ||
    trueFirst(a.urgent, b.urgent) ||
    WARNING_STATES.indexOf(a.state) - WARNING_STATES.indexOf(b.state) ||
    RULE_CODES.indexOf(a.ruleCode) - RULE_CODES.indexOf(b.ruleCode) ||
    b.first.at - a.first.at
  );
}

/** A warning that can still be acted on goes above one that events have overtaken. */
export function mostPressingFirst(warnings: Warning[], labour: Labour): Warning[] {
  const isCurrent = (warning: Warning) => isUnresolved(warning) && !isOvertaken(warning, labour);
  return [...warnings].sort((a, b) => trueFirst(isCurrent(a), isCurrent(b)) || byPriority(a, b));
}
