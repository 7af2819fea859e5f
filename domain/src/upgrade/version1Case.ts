import { assembleLabour, storedWarningsIn, type CaseRow } from '../labour/assembleLabour';
import type { Acknowledgement } from '../records/acknowledgement';
import type { EntityRecord } from '../records/entities';
import { byAcknowledgedAt, withOnlyNewFindings } from '../warnings/acknowledge';
import { isVersion1Seen, upgradeSeen } from './version1Findings';
import { closedWarningsOfVersion1 } from './version1Warnings';

function upgradeAcknowledgements(acknowledgements: Acknowledgement[]): Acknowledgement[] {
  const upgraded: Acknowledgement[] = [];
  for (const old of [...acknowledgements].sort(byAcknowledgedAt)) {
    if (isVersion1Seen(old.seen)) {
      const { seen } = withOnlyNewFindings({ ...old, seen: upgradeSeen(old.seen) }, upgraded);
      upgraded.push({ ...old, seen });
    }
  }
  return upgraded;
}

/** The records of one case that change from version 1 to version 2, on the phone and the server alike. */
export function upgradeVersion1Case(rows: CaseRow[]): EntityRecord[] {
  const labour = assembleLabour(rows);
  if (!labour) {
    return [];
  }
  const changed: EntityRecord[] = upgradeAcknowledgements(labour.acknowledgements).map(
    (record) => ({ entity: 'acknowledgement', record }),
  );
  if (labour.outcome && !labour.case.closedWarnings) {
    const closedWarnings = closedWarningsOfVersion1(
      labour,
      storedWarningsIn(rows),
      labour.outcome.createdAt,
    );
    changed.push({ entity: 'case', record: { ...labour.case, closedWarnings } });
  }
  return changed;
}
