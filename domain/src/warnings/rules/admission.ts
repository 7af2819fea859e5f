import { earliest } from '../../earliest';
import type { Labour } from '../../labour/labour';
import type { Milestones } from '../../labour/milestones';
import { risksOf, type Risk } from '../../records/case';
import { answeredSince } from '../../records/earlierAnswers';
import { isAhead } from '../../time';
import { episodesFrom, type Episode } from '../warning';

const URGENT_RISKS: Risk[] = ['cord_prolapse', 'bleeding'];

/** Para 0, or a parity that is not known. */
export function mayBeFirstBirth({ case: { para } }: Labour): boolean {
  return para === undefined || para === 0;
}

/** From the edit that added it. One that was added after the birth can have been a risk only until then. */
export function riskKnownSince(risk: Risk, labour: Labour, milestones: Milestones): number {
  const { admittedAt, fetusFoundAt, lastBirthAt = Infinity } = milestones;
  if (risk === 'multiple_pregnancy') {
    return fetusFoundAt[2] ?? admittedAt;
  }
  const addedAt = answeredSince(labour.case, (answers) => risksOf(answers).includes(risk));
  return Math.max(admittedAt, Math.min(addedAt ?? admittedAt, lastBirthAt));
}

/** Any risk factor, until the last baby is born. */
export function admissionEpisodes(labour: Labour, milestones: Milestones, now: number): Episode[] {
  const { admittedAt, lastBirthAt } = milestones;
  const risks = risksOf(labour.case).map((code) => {
    const at = riskKnownSince(code, labour, milestones);
    return { type: 'risk', id: labour.case.id, at, code } as const;
  });
  const urgentRisks = risks.filter(({ code }) => URGENT_RISKS.includes(code));
  const isBorn = lastBirthAt !== undefined && !isAhead(lastBirthAt, now);
  return episodesFrom('admission_risk', risks, {
    urgent: urgentRisks.length > 0,
    urgentSince: earliest(urgentRisks.map(({ at }) => at)),
    urgentFindings: urgentRisks.map((finding) => ({ finding })),
    worst: urgentRisks[0] ?? risks[0],
    resolvedAt: isBorn ? Math.max(lastBirthAt, admittedAt) : undefined,
  });
}
