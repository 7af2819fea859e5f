import type { ActiveDilation } from '../labour/progress';
import type { Reading } from '../labour/readings';
import type { Acknowledgement } from '../records/acknowledgement';
import type { WarningState } from '../records/storedWarning';
import type { RuleCode } from './ruleCodes';

interface FindingSource {
  /** The id of the record that it comes from. */
  id: string;
  at: number;
}

/** One abnormal fact that a warning is about. */
export type Finding =
  | Reading
  | ActiveDilation
  | (FindingSource & { type: 'blood_total'; ml: number })
  | (FindingSource & { type: 'urine_total'; ml: number })
  // Without `minute`, it is the score at five minutes.
  | (FindingSource & { type: 'apgar'; score: number; fetus: number; minute?: 1 })
  | (FindingSource & { type: 'baby_weight'; grams: number; fetus: number })
  | (FindingSource & { type: 'gestation'; weeks: number; fetus: number })
  | (FindingSource & { type: 'risk'; code: string })
  | (FindingSource & { type: 'tear'; degree: number })
  | (FindingSource & { type: 'incomplete_placenta' })
  | (FindingSource & { type: 'waiting'; since: number });

export interface UrgentFinding {
  finding: Finding;
  /** Another rule's finding that came after it, and made it urgent. */
  laterCause?: Finding;
}

/** Consecutive abnormal findings under one rule, about the mother or about one baby. */
export interface Episode {
  ruleCode: RuleCode;
  /** The oldest first. */
  findings: Finding[];
  first: Finding;
  latest: Finding;
  worst: Finding;
  urgent: boolean;
  /** When it first turned urgent. One that can only be urgent from its start may have none. */
  urgentSince?: number;
  /** The findings that make it urgent. Unset under a rule whose findings all do. */
  urgentFindings?: UrgentFinding[];
  resolvedAt?: number;
}

export interface Warning extends Episode {
  state: WarningState;
  /** The last one given for this episode, also when a newer finding has opened it again. */
  acknowledgement?: Acknowledgement;
  /** Set while twins share it: each one's own warning, those who are still in her care first. */
  sharedBy?: Warning[];
}

/** Each twin's own part of a warning that they share, or else the warning alone. */
export function splitByBaby(warning: Warning): Warning[] {
  return warning.sharedBy ?? [warning];
}

/** The findings as one episode, or none if there are none. By default the latest is the worst. */
export function episodesFrom(
  ruleCode: RuleCode,
  unsorted: Finding[],
  {
    worst,
    ...state
  }: Pick<Episode, 'urgent' | 'urgentSince' | 'urgentFindings' | 'resolvedAt'> & {
    worst?: Finding;
  },
): Episode[] {
  const findings = [...unsorted].sort((a, b) => a.at - b.at);
  const [first] = findings;
  if (!first) {
    return [];
  }
  const latest = findings.at(-1) ?? first;
  return [{ ruleCode, findings, first, latest, worst: worst ?? latest, ...state }];
}

export function urgentFindingsOf({ urgentFindings, findings }: Episode): UrgentFinding[] {
  return urgentFindings ?? findings.map((finding) => ({ finding }));
}

export function unresolvedEpisode(ruleCode: RuleCode, episodes: Episode[]): Episode | undefined {
  return episodes.find(
    (episode) => episode.ruleCode === ruleCode && episode.resolvedAt === undefined,
  );
}

export function isUnresolved({ state }: Pick<Warning, 'state'>): boolean {
  return state !== 'resolved';
}

/** Only a dilation in the active phase has a lag. */
export function lagOfFinding(finding: Finding): number | undefined {
  return 'lag' in finding ? finding.lag : undefined;
}

const NEWBORN_RULES: RuleCode[] = ['baby_danger', 'apgar_low', 'baby_small'];

/** The baby whom it is about, born or not. Undefined for the mother's warnings. */
export function babyOfFinding(ruleCode: RuleCode, finding: Finding): number | undefined {
  const isAboutBaby = ruleCode === 'fhr_abnormal' || NEWBORN_RULES.includes(ruleCode);
  return isAboutBaby && 'fetus' in finding ? finding.fetus : undefined;
}

export function babyOf({ ruleCode, worst }: Episode): number | undefined {
  return babyOfFinding(ruleCode, worst);
}

/** The born baby whom it is about. */
export function newbornOf(episode: Episode): number | undefined {
  return NEWBORN_RULES.includes(episode.ruleCode) ? babyOf(episode) : undefined;
}
