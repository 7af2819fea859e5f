import type { ActiveDilation } from '../labour/progress';
import type { Reading } from '../labour/readings';
import type { SignCode } from '../observations/observationTypes';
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
  | (FindingSource & { type: 'gestation'; weeks: number })
  | (FindingSource & { type: 'risk'; code: string })
  | (FindingSource & { type: 'tear'; degree: number })
  | (FindingSource & { type: 'incomplete_placenta' })
  | (FindingSource & { type: 'waiting'; since: number });

/** Consecutive abnormal findings under one rule. */
export interface Episode {
  ruleCode: RuleCode;
  /** The oldest first. */
  findings: Finding[];
  first: Finding;
  latest: Finding;
  worst: Finding;
  urgent: boolean;
  /** When it turned urgent. Only episodes of readings and of time limits have it. */
  urgentSince?: number;
  /** Only episodes of readings have it. */
  latestUrgent?: Finding;
  resolvedAt?: number;
}

export interface Warning extends Episode {
  state: WarningState;
  /** The last one given for this episode, also when a newer finding has opened it again. */
  acknowledgement?: Acknowledgement;
}

/** The findings as one episode, or none if there are none. By default the latest is the worst. */
export function episodesFrom(
  ruleCode: RuleCode,
  unsorted: Finding[],
  { worst, ...state }: Pick<Episode, 'urgent' | 'urgentSince' | 'resolvedAt'> & { worst?: Finding },
): Episode[] {
  const findings = [...unsorted].sort((a, b) => a.at - b.at);
  const [first] = findings;
  if (!first) {
    return [];
  }
  const latest = findings.at(-1) ?? first;
  return [{ ruleCode, findings, first, latest, worst: worst ?? latest, ...state }];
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

const LABOUR_RULES: RuleCode[] = [
  'fhr_abnormal',
  'alert_line',
  'action_line',
  'moulding_severe',
  'contractions_excessive',
  'contractions_frequent',
  'contractions_long',
];
const LABOUR_SIGNS: SignCode[] = [
  'cord_prolapse',
  'obstruction',
  'shoulder_dystocia',
  'foul_liquor',
];

/** An urgent warning that stays listed after the birth, though the birth has ended its urgency. */
export function isUrgentOnlyInLabour({ ruleCode, findings }: Episode): boolean {
  if (ruleCode !== 'danger_sign') {
    return LABOUR_RULES.includes(ruleCode);
  }
  return findings.every(
    (finding) => 'code' in finding && LABOUR_SIGNS.some((code) => code === finding.code),
  );
}

const NEWBORN_RULES: RuleCode[] = ['baby_danger', 'apgar_low', 'baby_small'];

/** The born baby whom its worst finding is about. Undefined for the mother's warnings. */
export function newbornOf({ ruleCode, worst }: Episode): number | undefined {
  if (!NEWBORN_RULES.includes(ruleCode)) {
    return undefined;
  }
  return 'fetus' in worst ? worst.fetus : 1;
}

/** Twins share one warning for each rule. An early birth names no baby, and is about them all. */
export function isAboutNewborn(warning: Episode, fetus: number): boolean {
  return (
    newbornOf(warning) !== undefined &&
    warning.findings.some((finding) => !('fetus' in finding) || finding.fetus === fetus)
  );
}

const ENDED_BY_BIRTH: RuleCode[] = [...LABOUR_RULES, 'liquor_abnormal', 'contractions_weak'];

/** A baby's warning is no reason to refer her. Nor, after the last birth, is how the labour went. */
export function isReasonToReferMother(
  warning: Episode,
  decidedAt: number,
  lastBirthAt: number | undefined,
): boolean {
  const hasGivenBirth = lastBirthAt !== undefined && lastBirthAt <= decidedAt;
  if (hasGivenBirth && ENDED_BY_BIRTH.includes(warning.ruleCode)) {
    return false;
  }
  return newbornOf(warning) === undefined;
}
