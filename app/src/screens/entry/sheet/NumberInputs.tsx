import { parseNumber, series } from '@lahira/domain';
import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { DoubleTapShield } from '@components/ui/DoubleTapShield';
import { KeyPad } from '@components/ui/KeyPad';
import { Stepper } from '@components/ui/Stepper';
import { useLocale } from '@hooks/useLocale';
import type { InputGesture, InputValues, NumberInput } from '@observations/inputs';
import { splitIntoKeys, splitPair, stepped, withLastDigit } from './numberKeys';

interface Props {
  inputs: NumberInput[];
  values: InputValues;
  onChange(changes: InputValues, gesture: InputGesture): void;
}

/** One stepper for the sheet's numbers, and under it keys that reach a common value in two taps. */
export function NumberInputs({ inputs, values, onChange }: Props) {
  const { words, format } = useLocale();
  const firstEmpty = inputs.findIndex(({ name }) => !values[name]);
  // After the 120 of a blood pressure the keys are the diastolic's, but a last digit still makes 124.
  const [focus, setFocus] = useState<{ index: number; awaitsDigit?: number }>({
    index: firstEmpty === -1 ? 0 : firstEmpty,
  });
  const lastBox = useRef<TextInput>(null);
  const lastIndex = inputs.length - 1;
  const active = inputs[focus.index];
  // The number that the stepper and the last digit change.
  const adjusted = inputs[focus.awaitsDigit ?? focus.index];
  if (!active || !adjusted) {
    return null;
  }

  const valueOf = ({ name }: NumberInput) => parseNumber(values[name] ?? '');
  const enter = ({ name }: NumberInput, value: number, gesture: InputGesture) =>
    onChange({ [name]: format.plainNumber(value) }, gesture);

  function valueKeys(input: NumberInput) {
    const { name, label, lastDigit } = input;
    const index = inputs.indexOf(input);
    const value = valueOf(input);
    const chosen = lastDigit && value ? splitIntoKeys(value, lastDigit).first : value;
    const keys = input.keys.map((key) => ({
      label: input.keyLabel?.(key) ?? format.plainNumber(key),
      isChosen: key === chosen,
      onPress() {
        enter(input, key, lastDigit ? 'first key' : 'last key');
        setFocus(lastDigit ? { index: lastIndex, awaitsDigit: index } : { index });
      },
    }));
    // Keys above a last digit always take two rows, so that the digits keep their place.
    const hasTwoRows = keys.length > 7 || lastDigit !== undefined;
    return (
      <KeyPad
        key={name}
        label={label}
        showsLabel={inputs.length > 1 && !lastDigit}
        keys={keys}
        columns={input.columns ?? (hasTwoRows ? Math.ceil(keys.length / 2) : keys.length)}
      />
    );
  }

  function lastDigitKeys(input: NumberInput, lastDigit: number) {
    const value = valueOf(input) || 0;
    const hasDigit = value > 0 && focus.awaitsDigit === undefined;
    const keys = series(10).map((digit) => ({
      label: lastDigit < 1 ? `${format.decimalMark}${digit}` : String(digit),
      isChosen: hasDigit && splitIntoKeys(value, lastDigit).digit === digit,
      isDisabled: value === 0,
      onPress() {
        const gesture = input === inputs[lastIndex] ? 'last key' : 'first key';
        enter(input, withLastDigit(value, digit, lastDigit), gesture);
        setFocus({ index: lastIndex });
      },
    }));
    return <KeyPad label={words.entry.lastDigit} variant="soft" keys={keys} columns={5} />;
  }

  function typeIn({ name, isHalfOfPair }: NumberInput, text: string): void {
    const pair = isHalfOfPair ? splitPair(text) : undefined;
    onChange(pair ?? { [name]: text }, 'typed or stepped');
    if (pair) {
      lastBox.current?.focus();
    }
  }

  const boxes = inputs.map((input, index) => ({
    label: input.label,
    caption: input.caption,
    value: values[input.name] ?? '',
    isActive: input === active,
    ref: index === lastIndex ? lastBox : undefined,
    onChange: (text: string) => typeIn(input, text),
    onFocus: () => setFocus({ index }),
  }));

  return (
    <>
      <Stepper
        boxes={boxes}
        steppedLabel={adjusted.label}
        onStep={(direction) =>
          enter(adjusted, stepped(valueOf(adjusted), adjusted, direction), 'typed or stepped')
        }
      />
      {adjusted.lastDigit === undefined ? (
        inputs.map(valueKeys)
      ) : (
        <>
          <View>
            {valueKeys(active)}
            {focus.index > 0 && <DoubleTapShield />}
          </View>
          {lastDigitKeys(adjusted, adjusted.lastDigit)}
        </>
      )}
    </>
  );
}
