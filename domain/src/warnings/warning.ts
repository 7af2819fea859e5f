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
  | (FindingSource & { type: 'apgar'; score: number; fetus: number })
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
  resolvedAt?: number;
}

export interface Warning extends Episode {
  state: WarningState;
  /** The last one given for this episode, also when a newer finding has opened it again. */
  acknowledgement?: Acknowledgement;
}

export function startEpisode(ruleCode: RuleCode, finding: Finding, urgent: boolean): Episode {
  return { ruleCode, findings: [finding], first: finding, latest: finding, worst: finding, urgent };
}

export function isUnresolved({ state }: Pick<Warning, 'state'>): boolean {
  return state !== 'resolved';
}

/** Only a dilation in the active phase has a lag. */
export function lagOfFinding(finding: Finding): number | undefined {
  return 'lag' in finding ? finding.lag : undefined;
}
