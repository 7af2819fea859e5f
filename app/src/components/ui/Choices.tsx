import { View } from 'react-native';
import { layout } from '@theme/layout';
import { Button } from './Button';
import { FieldFrame } from './FieldFrame';

export interface ChoicesProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  chosen: readonly unknown[];
  onPress(option: NoInfer<Value>): void;
  allowsMany?: boolean;
  problem?: string;
}

export function Choices<Value>({
  label,
  options,
  labelOf,
  chosen,
  onPress,
  allowsMany,
  problem,
}: ChoicesProps<Value>) {
  return (
    <FieldFrame label={label} problem={problem}>
      <View role={allowsMany ? 'group' : 'radiogroup'} aria-label={label} style={layout.wrap}>
        {options.map((option) => (
          <Button
            key={String(option)}
            isSmall
            role={allowsMany ? 'checkbox' : 'radio'}
            aria-checked={chosen.includes(option)}
            tone={chosen.includes(option) ? 'action' : 'neutral'}
            icon={allowsMany && chosen.includes(option) ? 'ticked' : undefined}
            label={labelOf(option)}
            onPress={() => onPress(option)}
            grows={!allowsMany}
            style={layout.shrink}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
