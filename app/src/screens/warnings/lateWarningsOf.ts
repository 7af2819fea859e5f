import { assessLabour, recordsOf, type Labour, type Warning } from '@lahira/domain';

const isLate = (record: object) => 'late' in record && record.late === true;
const isInTime = (record: object) => !isLate(record);

function withoutLateEntries(labour: Labour): Labour {
  const { observations, medications, births, deliveryNotes } = labour;
  return {
    ...labour,
    case: { ...labour.case, closedWarnings: undefined },
    observations: observations.filter(isInTime),
    medications: medications.filter(isInTime),
    births: births.filter(isInTime),
    deliveryNotes: deliveryNotes?.late ? undefined : deliveryNotes,
  };
}

/** A closed case's open warnings that whoever closed it could not have seen in full. */
export function lateWarningsOf(labour: Labour, now: number): Warning[] {
  if (!labour.outcome || !recordsOf(labour).some(({ record }) => isLate(record))) {
    return [];
  }
  const atClosing = assessLabour(withoutLateEntries(labour), now).warnings;
  const stoodAtClosing = ({ ruleCode, urgent, findings }: Warning) =>
    atClosing.some(
      (earlier) =>
        earlier.ruleCode === ruleCode &&
        earlier.urgent === urgent &&
        findings.every(({ id }) => earlier.findings.some((finding) => finding.id === id)),
    );
  return assessLabour(labour, now).warnings.filter(
    (warning) => warning.state === 'open' && !stoodAtClosing(warning),
  );
}
