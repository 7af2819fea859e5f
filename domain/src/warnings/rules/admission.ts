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

function twinsKnownAt({ admittedAt, twinsFoundAt, firstBirthAt }: Milestones): number {
  if (twinsFoundAt === undefined) {
    return admittedAt;
  }
  // An unexpected twin may be added long after both were born.
  return Math.max(admittedAt, Math.min(twinsFoundAt, firstBirthAt ?? twinsFoundAt));
}

/** Any risk factor, until the last baby is born. */
export function admissionEpisodes(labour: Labour, milestones: Milestones, now: number): Episode[] {
  const { admittedAt, lastBirthAt } = milestones;
  const risks = risksOf(labour.case).map((code) => {
    const at = code === 'multiple_pregnancy' ? twinsKnownAt(milestones) : admittedAt;
    return { type: 'risk', id: labour.case.id, at, code } as const;
  });
  const urgentRisk = risks.find(({ code }) => URGENT_RISKS.includes(code));
  const isBorn = lastBirthAt !== undefined && !isAhead(lastBirthAt, now);
  return episodesFrom('admission_risk', risks, {
    urgent: urgentRisk !== undefined,
    worst: urgentRisk ?? risks[0],
    resolvedAt: isBorn ? Math.max(lastBirthAt, admittedAt) : undefined,
  });
}
