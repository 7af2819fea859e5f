import { trueFirst } from '../compare';
import { WARNING_STATES } from '../records/storedWarning';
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
