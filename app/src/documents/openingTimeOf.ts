import { minuteOf, type Warning } from '@lahira/domain';
import type { DocumentData } from './documentData';

/** Nobody was warned before her admission, nor of an answer before the delivery notes were begun. */
export function openingTimeOf({ first }: Warning, { labour, assessment }: DocumentData): number {
  const isAnswer = first.type === 'tear' || first.type === 'incomplete_placenta';
  if (isAnswer && labour.deliveryNotes) {
    return Math.max(first.at, minuteOf(labour.deliveryNotes.createdAt));
  }
  return Math.max(first.at, assessment.milestones.admittedAt);
}
