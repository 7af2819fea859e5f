import { groupBy, HOUR } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { joinParts } from '@utils/joinParts';
import { changesNothing, type AuditLine } from './auditLines';

interface AuditHour {
  start: number;
  lines: AuditLine[];
}

/** The writes of each hour. Hours and their lines come newest first. */
export function auditHours(oldestFirst: AuditLine[]): AuditHour[] {
  const hourOf = ({ editedAt }: AuditLine) => Math.floor(Date.parse(editedAt) / HOUR) * HOUR;
  return [...groupBy([...oldestFirst].reverse(), hourOf)]
    .map(([start, lines]) => ({ start, lines }))
    .sort((a, b) => b.start - a.start);
}

/** What a folded hour says, so that no change or refusal is hidden in it. */
export function summariseHour(
  lines: AuditLine[],
  nameOf: (userId: string) => string,
  { words }: Locale,
): string {
  const changes = lines.filter((line) => line.before !== undefined && !changesNothing(line)).length;
  const states = lines
    .filter(({ state }) => state !== 'synced')
    .map(({ state }) => words.syncStates[state]);
  const names = new Set(lines.map(({ userId }) => nameOf(userId)));
  return joinParts([
    words.auditSections.lines(lines.length),
    changes > 0 && words.auditSections.changed(changes),
    ...new Set(states),
    lines.some(({ late }) => late) && words.entry.late,
    [...names].join(', '),
  ]);
}
