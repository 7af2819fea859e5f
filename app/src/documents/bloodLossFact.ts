import type { DocumentData } from './documentData';
import { fact, type Fact } from './html/blocks';

export function bloodLossFact({ assessment: { bloodLossMl }, locale }: DocumentData): Fact {
  const { words, format } = locale;
  return fact(
    words.birth.totalLoss,
    bloodLossMl === undefined ? '' : format.millilitres(bloodLossMl),
  );
}
