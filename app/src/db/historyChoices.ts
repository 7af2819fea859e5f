import {
  assessLabour,
  babiesOf,
  compact,
  isReferred,
  outcomeOfCare,
  type Outcome,
  type RuleCode,
  type StoredWarning,
} from '@lahira/domain';
import type { Database } from '@services/database';
import type { LocalLabour } from './localLabour';
import { readLabour } from './readLabour';

export interface HistoryChoices {
  outcome?: Outcome['mode'];
  referral?: 'referred' | 'babyReferred' | 'notReferred';
  warning?: 'anyWarning' | 'urgentWarning' | RuleCode;
}

type WarningChoice = NonNullable<HistoryChoices['warning']>;
type HadWarning = Pick<StoredWarning, 'ruleCode' | 'urgent'>;

const REFERRAL_TRACES = {
  referred: "entity = 'referral' OR (entity = 'outcome' AND instr(record, 'referred_out'))",
  babyReferred: "entity = 'birth' AND instr(record, 'referredAt')",
  notReferred: undefined,
};

function warningTrace(choice: WarningChoice): string {
  if (choice === 'anyWarning') {
    return "entity = 'warning'";
  }
  const text = choice === 'urgentWarning' ? '"urgent":true' : choice;
  return `entity = 'warning' AND instr(record, '${text}')`;
}

/**
 * Conditions in SQL, each of which one record of a matching case meets. They spare reading most
 * cases, and `matchesChoices` decides on the rest. They hold only codes, and nothing that she typed.
 */
export function tracesOf({ outcome, referral, warning }: HistoryChoices): string[] {
  return compact([
    outcome ? `entity = 'outcome' AND instr(record, '${outcome}')` : undefined,
    referral ? REFERRAL_TRACES[referral] : undefined,
    warning ? warningTrace(warning) : undefined,
  ]);
}

/** The server's warnings know nothing of her unsent entries. */
async function warningsOf(db: Database, outline: LocalLabour): Promise<HadWarning[]> {
  const unsent = outline.queuedWrites.at(-1);
  if (!unsent) {
    return outline.storedWarnings;
  }
  const labour = await readLabour(db, outline.case.id);
  return labour ? assessLabour(labour, Date.parse(unsent.write.editedAt)).warnings : [];
}

function isChosen({ ruleCode, urgent }: HadWarning, choice: WarningChoice): boolean {
  return choice === 'anyWarning' || choice === ruleCode || (choice === 'urgentWarning' && urgent);
}

export async function matchesChoices(
  db: Database,
  outline: LocalLabour,
  { outcome, referral, warning }: HistoryChoices,
): Promise<boolean> {
  const referred = isReferred(outline);
  const babyReferred = babiesOf(outline).some(({ referredAt }) => referredAt !== undefined);
  const referrals = { referred, babyReferred, notReferred: !referred && !babyReferred };
  if (referral && !referrals[referral]) {
    return false;
  }
  if (outcome && outcomeOfCare(outline)?.mode !== outcome) {
    return false;
  }
  return !warning || (await warningsOf(db, outline)).some((had) => isChosen(had, warning));
}
