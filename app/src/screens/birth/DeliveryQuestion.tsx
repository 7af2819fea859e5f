import { questionOf, type DeliveryField } from '@lahira/domain';
import { useWatch } from 'react-hook-form';
import { CheckboxField, ChoiceField } from '@components/form/ChoiceField';
import { TextField } from '@components/form/TextField';
import { TimeField } from '@components/form/TimeField';
import { useLocale } from '@hooks/useLocale';
import { labelOfField } from '@text/describeField';

/** A question that is put only once one of these has found something. */
const FOLLOWS: Partial<Record<DeliveryField, DeliveryField[]>> = {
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

const isFinding = (answer: unknown) => !['', 'false', '0'].includes(String(answer));

export function DeliveryQuestion({ name }: { name: DeliveryField }) {
  const field = { name, label: labelOfField(name, useLocale().words) };
  const leads = FOLLOWS[name];
  const answers: unknown[] = useWatch({ name: [name, ...(leads ?? [])] });
  if (leads && !answers.some(isFinding)) {
    return null;
  }

  const question = questionOf(name);
  switch (question.kind) {
    case 'choice':
      return <ChoiceField {...field} isOptional options={question.options} />;
    case 'ticks':
      return <CheckboxField {...field} options={question.options} />;
    case 'time':
      return <TimeField {...field} canClear />;
    case 'text':
      return <TextField {...field} />;
  }
}
