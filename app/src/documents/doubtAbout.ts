import { doubtfulAnswers, type DeliveryField } from '@lahira/domain';
import type { DocumentData } from './documentData';
import { fact, type Fact } from './html/blocks';

/** The line that follows a No of the delivery notes if her record contradicts it. */
export function doubtAbout(
  field: DeliveryField,
  { labour, assessment, locale }: DocumentData,
): Fact[] {
  const { review, fields } = locale.words;
  return doubtfulAnswers(labour, assessment)
    .filter((question) => question === field)
    .map((question) => fact(review.doubtful, fields[question]));
}
