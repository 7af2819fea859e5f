import { judgeLabour, type Judgement } from '@lahira/domain';
import type { LocalLabour } from '@db/localLabour';
import { useNow } from './useNow';

const lastJudged = new WeakMap<LocalLabour, { now: number; judgement: Judgement }>();

/** The list, the chart's screen, a sheet and the reminders all ask; one of them does the work. */
export function judgementOf(labour: LocalLabour, now: number): Judgement {
  const last = lastJudged.get(labour);
  const judgement = last?.now === now ? last.judgement : judgeLabour(labour, now, labour.rival);
  lastJudged.set(labour, { now, judgement });
  return judgement;
}

export function useJudgement(labour: LocalLabour): Judgement {
  return judgementOf(labour, useNow());
}
