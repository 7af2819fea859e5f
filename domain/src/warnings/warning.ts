import type { ActiveDilation } from '../labour/progress';
import type { Reading } from '../labour/readings';
import type { Acknowledgement } from '../records/acknowledgement';
import type { RuleCode } from './ruleCodes';

interface Sourced {
  /** The record that it comes from. */
  id: string;
  at: number;
}

/** What a warning points at. */
export type Finding =
  | Reading
  | ActiveDilation
  | (Sourced & { type: 'blood_total'; ml: number })
  | (Sourced & { type: 'apgar'; score: number; fetus: number })
  | (Sourced & { type: 'waiting'; since: number });

/** Abnormal findings in a row under one rule, the oldest first. */
export interface Episode {
  ruleCode: RuleCode;
  findings: Finding[];
  first: Finding;
  latest: Finding;
  worst: Finding;
  urgent: boolean;
  resolvedAt?: number;
}

export type WarningState = 'open' | 'acknowledged' | 'resolved';

export interface Warning extends Episode {
  state: WarningState;
  /** The last one given for this run, also when a newer finding has opened it again. */
  acknowledgement?: Acknowledgement;
}

export function startEpisode(ruleCode: RuleCode, finding: Finding, urgent: boolean): Episode {
  return { ruleCode, findings: [finding], first: finding, latest: finding, worst: finding, urgent };
}

export function isUnresolved({ state }: Pick<Warning, 'state'>): boolean {
  return state !== 'resolved';
}
