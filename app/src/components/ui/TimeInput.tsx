import { toIso } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from './useDialogs';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { FieldFrame, useFieldBox, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TimeInputProps extends FieldProps {
  /** An ISO time, or empty. */
  value: string;
  onChange(value: string): void;
  mode?: 'date' | 'datetime';
  placeholder?: string;
  canClear?: boolean;
}

export function TimeInput({
  value,
  onChange,
  mode = 'datetime',
  placeholder,
  canClear,
  ...field
}: TimeInputProps) {
  const { words, format } = useLocale();
  const { now } = useServices();
  const dialogs = useDialogs();
  const describe = mode === 'date' ? format.date : format.dateTime;
  const shown = value ? describe(value) : (placeholder ?? words.common.pickTime);
  const isClearable = value !== '' && (canClear ?? field.isOptional);

  async function pick(): Promise<void> {
    const picked = await dialogs.pickTime({
      mode,
      title: field.label,
      value: value ? Date.parse(value) : now(),
    });
    if (picked !== undefined) {
      onChange(toIso(picked));
    }
  }

  return (
    <FieldFrame {...field}>
      <View style={useFieldBox(field.error)}>
        <Touchable
          aria-label={`${field.label}: ${shown}`}
          onPress={pick}
          style={[layout.row, layout.fill]}>
          <Text
            variant={mode === 'date' ? 'small' : 'body'}
            color={value ? 'text' : 'textSecondary'}
            style={layout.fill}>
            {shown}
          </Text>
          {!isClearable && (
            <Icon name={mode === 'date' ? 'date' : 'time'} color="textSecondary" size={18} />
          )}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            color="textSecondary"
            label={words.common.clear(field.label)}
            onPress={() => onChange('')}
            style={styles.clear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ clear: { marginHorizontal: -space.md } });
