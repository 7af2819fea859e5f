import { parseNumber, series } from '@lahira/domain';
import { useState } from 'react';
import { KeyPad } from '@components/ui/KeyPad';
import { Stepper } from '@components/ui/Stepper';
import { useLocale } from '@hooks/useLocale';
import type { InputValues, NumberInput } from '@observations/inputs';
import { splitIntoKeys, stepped, withLastDigit } from './numberKeys';

interface Props {
  inputs: NumberInput[];
  values: InputValues;
  onChange(changes: InputValues): void;
}

/** One stepper for the sheet's numbers, and under it keys that reach a common value in two taps. */
export function NumberInputs({ inputs, values, onChange }: Props) {
  const { words, format } = useLocale();
  const firstEmpty = inputs.findIndex(({ name }) => !values[name]);
  const [activeIndex, setActiveIndex] = useState(firstEmpty === -1 ? 0 : firstEmpty);
  const active = inputs[activeIndex];
  if (!active) {
    return null;
  }

  const valueOf = ({ name }: NumberInput) => parseNumber(values[name] ?? '');
  const enter = ({ name }: NumberInput, value: number) =>
    onChange({ [name]: format.plainNumber(value) });

  function valueKeys(input: NumberInput) {
    const { name, label, lastDigit } = input;
    const value = valueOf(input);
    const chosen = lastDigit && value ? splitIntoKeys(value, lastDigit).first : value;
    const keys = input.keys.map((key) => ({
      label: input.keyLabel?.(key) ?? format.plainNumber(key),
      isChosen: key === chosen,
      onPress() {
        enter(input, key);
        setActiveIndex(inputs.indexOf(input));
      },
    }));
    return (
      <KeyPad
        key={name}
        label={label}
        showsLabel={inputs.length > 1 && !lastDigit}
        keys={keys}
        columns={input.columns ?? (keys.length > 7 ? Math.ceil(keys.length / 2) : keys.length)}
      />
    );
  }

  function lastDigitKeys(input: NumberInput, lastDigit: number) {
    const value = valueOf(input) || 0;
    const keys = series(10).map((digit) => ({
      label: lastDigit < 1 ? `${format.decimalMark}${digit}` : String(digit),
      isChosen: value > 0 && splitIntoKeys(value, lastDigit).digit === digit,
      isDisabled: value === 0,
      onPress() {
        enter(input, withLastDigit(value, digit, lastDigit));
        setActiveIndex(inputs.length - 1);
      },
    }));
    return <KeyPad label={words.entry.lastDigit} variant="soft" keys={keys} columns={5} />;
  }

  const boxes = inputs.map(({ name, label, caption }, index) => ({
    label,
    caption,
    value: values[name] ?? '',
    onChange: (text: string) => onChange({ [name]: text }),
    onFocus: () => setActiveIndex(index),
  }));

  return (
    <>
      <Stepper
        boxes={boxes}
        activeLabel={active.label}
        onStep={(direction) => enter(active, stepped(valueOf(active), active, direction))}
      />
      {(active.lastDigit ? [active] : inputs).map(valueKeys)}
      {active.lastDigit !== undefined && lastDigitKeys(active, active.lastDigit)}
    </>
  );
}
