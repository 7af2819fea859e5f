import { compact } from '../compact';
import { assessLabour } from '../labour/assessLabour';
import { cameAfterCareEnded, outcomeOfCare } from '../labour/closings';
import { recordsOf } from '../labour/entries';
import type { Labour } from '../labour/labour';
import { applyChanges } from '../records/changes';
import type { EntryMetadata } from '../records/metadata';
import { mostPressingFirst } from './byPriority';
import { shareBetweenTwins } from './shareBetweenTwins';
import { findingKey, toStoredFinding } from './storedEpisodes';
import { splitByBaby, type Finding, type Warning } from './warning';
import { withUrgentTimes } from './withUrgentTimes';

const isLate = (record: object) => 'late' in record && record.late === true;

function withoutLateEntries(labour: Labour): Labour {
  /** Undefined for a record that came late as a whole. */
  function asAtClosing<Entry extends EntryMetadata>(record: Entry): Entry | undefined {
    if (!cameAfterCareEnded(record, labour)) {
      return record;
    }
    return record.beforeLateEdits ? applyChanges(record, record.beforeLateEdits) : undefined;
  }

  const { observations, medications, births, deliveryNotes } = labour;
  return {
    ...labour,
    case: { ...labour.case, closedWarnings: undefined },
    observations: compact(observations.map(asAtClosing)),
    medications: compact(medications.map(asAtClosing)),
    births: compact(births.map(asAtClosing)),
    deliveryNotes: deliveryNotes ? asAtClosing(deliveryNotes) : undefined,
  };
}

/** Without its time, which a late time for the birth or the placenta can move. */
const keyOf = (finding: Finding) => findingKey(toStoredFinding({ ...finding, at: 0 }));

/** The open warnings that whoever closed the case could not have seen in full, until her care goes on. */
export function lateWarningsOf(labour: Labour, now: number): Warning[] {
  if (!outcomeOfCare(labour) || !recordsOf(labour).some(({ record }) => isLate(record))) {
    return [];
  }
  const atClosing = assessLabour(withoutLateEntries(labour), now).warnings.flatMap(splitByBaby);
  const stoodAtClosing = ({ ruleCode, urgent, findings }: Warning) =>
    atClosing.some(
      (earlier) =>
        earlier.ruleCode === ruleCode &&
        earlier.urgent === urgent &&
        findings.every((finding) => earlier.findings.map(keyOf).includes(keyOf(finding))),
    );
  const late = withUrgentTimes(labour, assessLabour(labour, now), now).filter(
    (warning) => warning.state === 'open' && !stoodAtClosing(warning),
  );
  return mostPressingFirst(shareBetweenTwins(late, labour), labour);
}
