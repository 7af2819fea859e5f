import { OFF_SCALE_CODES, type OffScaleType } from '@lahira/domain';
import { KeyPad } from '@components/ui/KeyPad';
import { Input } from '@components/ui/Input';
import { useLocale } from '@hooks/useLocale';
import { describeOffScale } from '@text/describeReading';
import type { CodeInput, EntryInput, EntryKind, InputValues, TextInput } from './inputs';
import { NumberInputs } from './NumberInputs';

interface Props {
  kind: EntryKind;
  inputs: EntryInput[];
  values: InputValues;
  onChange(changes: InputValues): void;
}

export function EntryInputs({ kind, inputs, values, onChange }: Props) {
  const { words } = useLocale();
  const offScaleCodes = OFF_SCALE_CODES[kind as OffScaleType];

  const codeKeys = ({ name, label, options }: CodeInput) => {
    const chosen = values[name] ?? '';
    const keys = options.map(([code, keyLabel]) => ({
      label: keyLabel,
      isChosen: chosen === code,
      onPress: () => onChange({ [name]: code }),
    }));
    return (
      <KeyPad
        key={name}
        label={label}
        showsLabel={label !== words.types[kind]}
        keys={keys}
        columns={kind === 'liquor' ? 2 : keys.length}
      />
    );
  };

  const textBox = ({ name, label, isOptional, isLong }: TextInput) => (
    <Input
      key={name}
      label={label}
      isOptional={isOptional}
      multiline={isLong}
      value={values[name] ?? ''}
      onChangeText={(text) => onChange({ [name]: text })}
    />
  );

  // A number and a finding outside the scale rule each other out.
  return (
    <>
      {inputs.filter((input) => input.control === 'code').map(codeKeys)}
      {inputs.filter((input) => input.control === 'text').map(textBox)}
      <NumberInputs
        inputs={inputs.filter((input) => input.control === 'number')}
        values={values}
        onChange={(changes) => onChange(offScaleCodes ? { ...changes, code: '' } : changes)}
      />
      {offScaleCodes && (
        <KeyPad
          label={words.entry.offScale}
          columns={offScaleCodes.length}
          keys={offScaleCodes.map((code) => ({
            label: describeOffScale(kind as OffScaleType, code, words),
            isChosen: values.code === code,
            onPress: () => onChange({ code, valueNum: '', valueNum2: '' }),
          }))}
        />
      )}
    </>
  );
}
