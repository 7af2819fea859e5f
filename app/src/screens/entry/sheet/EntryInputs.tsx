import { OBSERVATIONS, type OffScaleType } from '@lahira/domain';
import { Input } from '@components/ui/Input';
import { KeyPad } from '@components/ui/KeyPad';
import { Readout } from '@components/ui/Stepper';
import { useLocale } from '@hooks/useLocale';
import type {
  CodeInput,
  EntryInput,
  InputGesture,
  InputValues,
  TextInput,
} from '@observations/inputs';
import { describeOffScale } from '@text/describeReading';
import { isObservationKind, type EntryKind } from '../inputs';
import { NumberInputs } from './NumberInputs';

interface Props {
  kind: EntryKind;
  inputs: EntryInput[];
  values: InputValues;
  /** Puts a lone pad of codes where other sheets have their first keys. */
  alignsKeys?: boolean;
  onChange(changes: InputValues, gesture: InputGesture): void;
}

export function EntryInputs({ kind, inputs, values, alignsKeys, onChange }: Props) {
  const { words } = useLocale();
  const offScaleCodes = isObservationKind(kind) ? OBSERVATIONS[kind].offScale : [];
  const loneCode =
    inputs.length === 1 ? inputs.find((input) => input.control === 'code') : undefined;
  const hasOffScale = offScaleCodes.length > 0;

  const codeKeys = ({ name, label, options, columns }: CodeInput) => {
    const chosen = values[name] ?? '';
    const keys = options.map(({ code, label: keyLabel }) => ({
      label: keyLabel,
      isChosen: chosen === code,
      onPress: () => onChange({ [name]: code }, 'last key'),
    }));
    return (
      <KeyPad
        key={name}
        label={label}
        showsLabel={label !== words.types[kind]}
        keys={keys}
        columns={columns}
      />
    );
  };

  const textBox = ({ name, label, multiline }: TextInput) => (
    <Input
      key={name}
      label={label}
      multiline={multiline}
      value={values[name] ?? ''}
      onChangeText={(text) => onChange({ [name]: text }, 'typed or stepped')}
    />
  );

  // Entering a number clears an off-scale code, and the other way round.
  return (
    <>
      {alignsKeys && loneCode && (
        <Readout
          caption={loneCode.label}
          value={loneCode.options.find(({ code }) => code === values[loneCode.name])?.label}
        />
      )}
      {inputs.filter((input) => input.control === 'code').map(codeKeys)}
      {inputs.filter((input) => input.control === 'text').map(textBox)}
      <NumberInputs
        inputs={inputs.filter((input) => input.control === 'number')}
        values={values}
        onChange={(changes, gesture) =>
          onChange(hasOffScale ? { ...changes, code: '' } : changes, gesture)
        }
      />
      {hasOffScale && (
        <KeyPad
          label={words.entry.offScale}
          keys={offScaleCodes.map((code) => ({
            label: describeOffScale(kind as OffScaleType, code, words),
            isChosen: values.code === code,
            onPress: () => onChange({ code, valueNum: '', valueNum2: '' }, 'last key'),
          }))}
        />
      )}
    </>
  );
}
