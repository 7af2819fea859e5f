import { useController } from 'react-hook-form';
import { useLocale } from '@hooks/useLocale';
import { describeFieldValue } from '@text/describeField';
import { ChoiceGroup } from '../ui/ChoiceGroup';

interface Props<Value> {
  name: string;
  label: string;
  options: readonly Value[];
  labelOf?(option: Value): string;
}

function useChoices<Value>({ name, label, options, labelOf }: Props<Value>) {
  const locale = useLocale();
  const { field, fieldState } = useController({ name });
  const describe = labelOf ?? ((option: Value) => describeFieldValue(option, locale));
  return {
    field,
    choices: { label, options, labelOf: describe, error: fieldState.error?.message },
  };
}

/** One of a few. In an optional field, a second tap takes the choice back. */
export function ChoiceField<Value>({
  isOptional,
  presumed,
  ...props
}: Props<Value> & {
  isOptional?: boolean;
  /** Shown as chosen while the field is empty. It is not stored. */
  presumed?: Value;
}) {
  const { field, choices } = useChoices(props);
  return (
    <ChoiceGroup
      {...choices}
      chosen={[field.value === '' ? (presumed ?? '') : field.value]}
      onPress={(option) => field.onChange(isOptional && option === field.value ? '' : option)}
    />
  );
}

export function CheckboxField<Value>(props: Props<Value>) {
  const { field, choices } = useChoices(props);
  const ticked: Value[] = field.value || [];
  // A tick from a newer release is not among the options, and gets a box of its own.
  const options = [...new Set([...props.options, ...ticked])];

  function toggle(pressed: Value): void {
    if (ticked.includes(pressed)) {
      field.onChange(ticked.filter((option) => option !== pressed));
    } else {
      field.onChange(options.filter((option) => option === pressed || ticked.includes(option)));
    }
  }
  return <ChoiceGroup {...choices} allowsMany options={options} chosen={ticked} onPress={toggle} />;
}
