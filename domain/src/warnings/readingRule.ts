import type { Measured } from '../labour/readings';
import type { OffScale } from '../observations/defineObservation';
import type { ObservationType } from '../observations/observationTypes';
import type { RuleCode } from './ruleCodes';

/** What else was true when a reading was taken. */
export interface Circumstances {
  onOxytocin: boolean;
  onMagnesium: boolean;
  activePhaseBegun: boolean;
  mayBeFirstBirth: boolean;
}

/** Rules with one code share a warning, which resolves once the latest reading of each is normal. */
export interface ReadingRule<Type extends ObservationType> {
  code: RuleCode;
  type: Type;
  /** At other times an abnormal reading neither opens the warning nor resolves it. */
  opensOnlyWhen?(circumstances: Circumstances): boolean;
  isAbnormal(reading: Measured<Type>): boolean;
  isUrgent?(reading: Measured<Type>, circumstances: Circumstances): boolean;
  /** What resolves the warning, where that is narrower than "not abnormal". */
  isNormal?(reading: Measured<Type>): boolean;
  /** Higher is worse. Without it, the latest reading of an episode counts as its worst. */
  severity?(reading: Measured<Type>): number;
  /** The codes that open the warning, as urgent, in place of a number. */
  offScale?: OffScale[];
  resolvesAtBirth?: boolean;
}

export const always = (): boolean => true;
