import type { RuleCode } from '@lahira/domain';

export interface FigureFormat {
  number(value: number): string;
  duration(milliseconds: number): string;
}

/** What opens each rule's warning and, where there is a second limit, what makes it urgent. */
export type LimitSentences = Record<RuleCode, { opens: string; urgent?: string }>;
