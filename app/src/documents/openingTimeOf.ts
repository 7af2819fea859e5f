import { abnormalAnswerSavedAt, type Warning } from '@lahira/domain';
import type { DocumentData } from './documentData';

/** Nobody was warned before her admission, nor of an answer in the delivery notes before it was saved. */
export function openingTimeOf(
  { ruleCode, first }: Warning,
  { labour, assessment }: DocumentData,
): number {
  const isAnswer = ruleCode === 'tear_severe' || ruleCode === 'placenta_incomplete';
  if (isAnswer && labour.deliveryNotes) {
    return Math.max(first.at, abnormalAnswerSavedAt(ruleCode, labour.deliveryNotes));
  }
  return Math.max(first.at, assessment.milestones.admittedAt);
}
