import type { Labour } from '../../labour/labour';
import type { Milestones } from '../../labour/milestones';
import { risksOf, type Risk } from '../../records/case';
import { isAhead } from '../../time';
import { episodesFrom, type Episode } from '../warning';

const URGENT_RISKS: Risk[] = ['cord_prolapse', 'bleeding'];

/** Para 0, or a parity that is not known. */
export function mayBeFirstBirth({ case: { para } }: Labour): boolean {
  return para === undefined || para === 0;
}

/** Any risk factor, until the last baby is born. */
export function admissionEpisodes(
  labour: Labour,
  { admittedAt, lastBirthAt }: Milestones,
  now: number,
): Episode[] {
  const risks = risksOf(labour.case).map(
    (code) => ({ type: 'risk', id: labour.case.id, at: admittedAt, code }) as const,
  );
  const urgentRisk = risks.find(({ code }) => URGENT_RISKS.includes(code));
  const isBorn = lastBirthAt !== undefined && !isAhead(lastBirthAt, now);
  return episodesFrom('admission_risk', risks, {
    urgent: urgentRisk !== undefined,
    worst: urgentRisk ?? risks[0],
    resolvedAt: isBorn ? Math.max(lastBirthAt, admittedAt) : undefined,
  });
}
