import { toIso } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { useAsk } from '@hooks/useAsk';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { FieldFrame, useFieldBox, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touch } from './Touch';

export interface TimeBoxProps extends FieldProps {
  /** An ISO time, or empty. */
  value: string;
  onChange(value: string): void;
  mode?: 'date' | 'datetime';
  placeholder?: string;
  canClear?: boolean;
}

export function TimeBox({
  value,
  onChange,
  mode = 'datetime',
  placeholder,
  canClear,
  ...field
}: TimeBoxProps) {
  const { words, format } = useLocale();
  const { now } = useServices();
  const ask = useAsk();
  const describe = mode === 'date' ? format.date : format.dateTime;
  const shown = value ? describe(value) : (placeholder ?? words.common.pickTime);
  const isClearable = value !== '' && (canClear ?? field.isOptional);

  async function pick(): Promise<void> {
    const picked = await ask.forTime({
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
      <View style={useFieldBox(field.problem)}>
        <Touch
          aria-label={`${field.label}: ${shown}`}
          onPress={pick}
          style={[layout.row, layout.fill]}>
          <Text
            variant={mode === 'date' ? 'small' : 'body'}
            color={value ? 'text' : 'textSoft'}
            style={layout.fill}>
            {shown}
          </Text>
          {!isClearable && (
            <Icon name={mode === 'date' ? 'date' : 'time'} color="textSoft" size={18} />
          )}
        </Touch>
        {isClearable && (
          <IconButton
            icon="close"
            color="textSoft"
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
