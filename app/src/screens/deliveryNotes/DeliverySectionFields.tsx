import {
  unaskedAnswersIn,
  type DeliveryField,
  type DeliveryNotes,
  type DeliverySection,
} from '@lahira/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { DetailRow } from '@components/ui/DetailRow';
import { FoldingSection } from '@components/ui/FoldingSection';
import { useLocale } from '@hooks/useLocale';
import { DeliveryQuestion } from './DeliveryQuestion';
import { describeAnswers } from './describeAnswers';

interface Props {
  section: DeliverySection;
  fields: readonly DeliveryField[];
  /** The notes as she found them, which may hold answers that the form no longer asks. */
  stored?: DeliveryNotes;
  startsOpen: boolean;
}

/** One section of the form, which lists its answers while it is folded. */
export function DeliverySectionFields({ section, fields, stored, startsOpen }: Props) {
  const locale = useLocale();
  const { errors } = useFormState();
  const values = useWatch();
  const unasked = describeAnswers(unaskedAnswersIn(section, stored), stored, locale);
  const answers = [...unasked, ...describeAnswers(fields, values, locale)];
  return (
    <FoldingSection
      title={locale.words.deliveryNotes[section]}
      summary={answers.map(({ label, value }) => `${label}: ${value}`).join('\n')}
      startsOpen={startsOpen}
      mustOpen={fields.some((name) => name in errors)}>
      {unasked.map(({ name, label, value }) => (
        <DetailRow key={name} label={label} value={value} />
      ))}
      {fields.map((name) => (
        <DeliveryQuestion key={name} name={name} />
      ))}
    </FoldingSection>
  );
}
