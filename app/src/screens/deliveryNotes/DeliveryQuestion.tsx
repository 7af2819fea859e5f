import { deliveryFieldType, type DeliveryField } from '@lahira/domain';
import { useWatch } from 'react-hook-form';
import { CheckboxField, ChoiceField } from '@components/form/ChoiceField';
import { TextField } from '@components/form/TextField';
import { TimeField } from '@components/form/TimeField';
import { useLocale } from '@hooks/useLocale';
import { labelOfField } from '@text/describeField';

/** A follow-up question is shown once one of the listed questions has a positive answer. */
const SHOWN_AFTER: Partial<Record<DeliveryField, DeliveryField[]>> = {
  episiotomyReason: ['episiotomy'],
  fetalDistressCare: ['fetalDistress'],
  shoulderDystociaCare: ['shoulderDystocia'],
  suture: ['tearDegree', 'episiotomy'],
  atonyCare: ['atony'],
  stage1Result: ['stage1Management'],
  stage2Management: ['stage2Problem', 'fetalDistress', 'shoulderDystocia'],
  stage2Result: ['stage2Management', 'fetalDistress', 'shoulderDystocia'],
  stage3Management: ['stage3Problem', 'placentaCare', 'atony'],
  stage3Result: ['stage3Management', 'placentaCare', 'atony'],
  newbornManagement: ['newbornProblem', 'birthDefect'],
  newbornResult: ['newbornManagement'],
  stage4Management: ['stage4Problem'],
  stage4Result: ['stage4Management'],
};

/** Not empty, not "no", and not a tear of degree 0. */
function isPositive(answer: unknown): boolean {
  if (Array.isArray(answer)) {
    return answer.length > 0;
  }
  return answer !== '' && answer !== false && answer !== '0';
}

export function DeliveryQuestion({ name }: { name: DeliveryField }) {
  const field = { name, label: labelOfField(name, useLocale().words) };
  const triggers = SHOWN_AFTER[name];
  const answers: unknown[] = useWatch({ name: [name, ...(triggers ?? [])] });
  if (triggers && !answers.some(isPositive)) {
    return null;
  }

  const question = deliveryFieldType(name);
  switch (question.kind) {
    case 'choice':
      return <ChoiceField {...field} isOptional options={question.options} />;
    case 'checkboxes':
      return <CheckboxField {...field} options={question.options} />;
    case 'time':
      return <TimeField {...field} canClear />;
    default:
      return <TextField {...field} />;
  }
}
