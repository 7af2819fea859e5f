import { lastWriterOf, type Labour } from '@lahira/domain';
import { useColleagues } from './queries/useColleagues';
import { useLocale } from './useLocale';
import { useServices } from './useServices';

function endingOf({ case: record, outcome }: Labour) {
  if (record.deleted) {
    return {
      how: 'deleted',
      by: lastWriterOf({ entity: 'case', record }),
      at: record.updatedAt,
    } as const;
  }
  return outcome
    ? ({ how: 'closed', by: outcome.recordedBy, at: outcome.createdAt } as const)
    : undefined;
}

/** Says who closed or deleted the case, and when. Undefined unless a colleague did. */
export function useColleagueEnding(labour: Labour): string | undefined {
  const { words, format } = useLocale();
  const { now } = useServices();
  const { me, nameOf } = useColleagues();
  const ending = endingOf(labour);
  if (!ending || ending.by === me.id) {
    return undefined;
  }
  return words.endedCase[ending.how](nameOf(ending.by), format.moment(ending.at, now()));
}
