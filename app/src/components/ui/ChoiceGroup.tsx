import { View } from 'react-native';
import { layout } from '@theme/layout';
import { Button } from './Button';
import { FieldFrame } from './FieldFrame';

export interface ChoiceGroupProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  chosen: readonly unknown[];
  onPress(option: NoInfer<Value>): void;
  allowsMany?: boolean;
  error?: string;
}

export function ChoiceGroup<Value>({
  label,
  options,
  labelOf,
  chosen,
  onPress,
  allowsMany,
  error,
}: ChoiceGroupProps<Value>) {
  return (
    <FieldFrame label={label} error={error}>
      <View role={allowsMany ? 'group' : 'radiogroup'} aria-label={label} style={layout.wrap}>
        {options.map((option) => (
          <Button
            key={String(option)}
            size="sm"
            role={allowsMany ? 'checkbox' : 'radio'}
            aria-checked={chosen.includes(option)}
            variant={chosen.includes(option) ? 'primary' : 'neutral'}
            icon={allowsMany && chosen.includes(option) ? 'ticked' : undefined}
            label={labelOf(option)}
            onPress={() => onPress(option)}
            grow={!allowsMany}
            style={layout.shrink}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
