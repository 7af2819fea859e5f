import {
  changedFields,
  closingNumberOf,
  editableFieldsOf,
  mayReopen,
  type DenialReason,
  type Labour,
  type Outcome,
  type Write,
} from '@lahira/domain';
import { clashingFields } from './disputedFields';
import { hasRight, type Writer } from './writer';

function replacesUnseenValues({ fields, base }: Write, reopened: Outcome): boolean {
  const changes = changedFields(reopened, editableFieldsOf('outcome', fields));
  return base !== undefined && clashingFields('outcome', changes, base, reopened).length > 0;
}

/** Each closing and reopening names the closing that it is about, so an outdated one undoes nothing. */
export function closingDenialOf(
  write: Write,
  editedAt: number,
  labour: Labour,
  writer: Writer,
): DenialReason | undefined {
  const { outcome, reopenedOutcome } = labour;
  const named = write.fields.closingNumber ?? 1;
  if (write.entity === 'outcome' && reopenedOutcome) {
    const isNext = named === closingNumberOf(reopenedOutcome) + 1;
    return isNext && !replacesUnseenValues(write, reopenedOutcome) ? undefined : 'case_closed';
  }

  const latest = outcome ?? reopenedOutcome;
  if (!latest) {
    return write.entity === 'outcome' ? undefined : 'unknown_record';
  }
  if (named !== closingNumberOf(latest)) {
    return 'case_closed';
  }
  if (
    write.entity === 'reopening' &&
    !hasRight(writer, (member) => mayReopen(member, labour, editedAt))
  ) {
    return 'too_late_to_reopen';
  }
  return undefined;
}
