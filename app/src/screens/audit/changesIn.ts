import {
  applyChanges,
  caseFieldsSchema,
  givenFields,
  isEntity,
  isSameValue,
  knownAttendantOf,
  risksOf,
  type Fields,
  type Labour,
} from '@lahira/domain';
import type { DocumentData } from '@documents/documentData';
import type { FromAudit } from '@documents/timedAccount/timedAccountHtml';
import { describeCode } from '@text/describeCode';
import { joinParts } from '@utils/joinParts';
import { changesNothing, isUnknownEdit, type AuditLine } from './auditLines';
import { describeWrite } from './describeWrite';

/** Their defaults read as answers: the entry stands, the baby lived, she has no other risk. */
const ANSWERED_BY_DEFAULT = ['deleted', 'liveBirth', 'riskNotes'];

function isRefused({ state }: AuditLine): boolean {
  return state === 'denied' || state === 'conflict';
}

function repeats(line: AuditLine, refused: AuditLine): boolean {
  const isSameRecord = line.entity === refused.entity && line.id === refused.id;
  const record = applyChanges(line.before ?? {}, line.fields);
  return (
    isSameRecord &&
    Object.entries(refused.fields).every(([name, value]) => isSameValue(record[name], value))
  );
}

/**
 * Keep mine, Send again and Take into the record each repeat a refused write as a new one.
 * On a shared phone, a colleague may be the one who repeats it.
 */
function refusalsOverturned(lines: AuditLine[]): AuditLine[] {
  return lines.filter(
    (line, index) =>
      isRefused(line) &&
      lines.slice(index + 1).some((later) => !isRefused(later) && repeats(later, line)),
  );
}

/** Filling in a blank, such as a sex that was unknown, corrects nothing. */
function isCorrection(line: AuditLine): boolean {
  const { entity, fields, before } = line;
  if (!before) {
    return fields.deleted === true;
  }
  const given = isEntity(entity) ? givenFields(entity, before) : before;
  const answered = [...Object.keys(given), ...ANSWERED_BY_DEFAULT];
  return isUnknownEdit(line) || answered.some((name) => name in fields);
}

function countRisks(admission: Fields): number {
  const { data } = caseFieldsSchema.safeParse(admission);
  return data ? risksOf(data).length : 0;
}

/** A risk's warning is dated at the admission, so only this write says when it became known. */
function addsRisk({ entity, fields, before }: AuditLine): boolean {
  if (entity !== 'case' || !before) {
    return false;
  }
  return countRisks(applyChanges(before, fields)) > countRisks(before);
}

/** Until someone is named, the papers give the birth's recorder, so that is no blank. */
function replacesPresumedAttendant({ id, fields, before }: AuditLine, labour: Labour): boolean {
  const birth = labour.births.find((record) => record.id === id);
  if (!birth || !before || !('attendedBy' in fields)) {
    return false;
  }
  const presumed = knownAttendantOf({ ...birth, attendedBy: undefined }, labour);
  return presumed !== undefined && presumed !== fields.attendedBy;
}

/** The record holds only the latest closing. */
function closingsTakenBack(lines: AuditLine[]): AuditLine[] {
  const accepted = lines.filter((line) => !isRefused(line));
  const lastReopening = accepted.map(({ entity }) => entity).lastIndexOf('reopening');
  return accepted.filter(
    (line, index) => line.entity === 'outcome' && index < lastReopening && !changesNothing(line),
  );
}

/** The writes that a reader of the record as it stands would not know of, by their time. */
export function changesIn(
  lines: AuditLine[],
  { labour, locale, nameOf }: DocumentData,
): FromAudit['changes'] {
  const { words } = locale;
  const takenBack = closingsTakenBack(lines);
  const overturned = refusalsOverturned(lines);
  return lines
    .filter((line) => !overturned.includes(line))
    .filter(
      (line) =>
        isRefused(line) ||
        isCorrection(line) ||
        addsRisk(line) ||
        replacesPresumedAttendant(line, labour) ||
        line.late ||
        takenBack.includes(line),
    )
    .sort((a, b) => Date.parse(a.editedAt) - Date.parse(b.editedAt))
    .map((line) => {
      const { action, title, details } = describeWrite(line, locale, {
        caseRecord: labour.case,
        nameOf,
      });
      const text = joinParts([
        `${action}: ${title}`,
        ...details,
        line.late && words.entry.late,
        isRefused(line) && words.timedAccount.notAccepted,
        line.reason && describeCode(words.denials, line.reason, words),
      ]);
      return { editedAt: line.editedAt, userId: line.userId, text };
    });
}
