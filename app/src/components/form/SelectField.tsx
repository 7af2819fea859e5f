import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import type { Words } from '@i18n/locale';
import { layout } from '@theme/layout';
import { size } from '@theme/metrics';
import { fonts, MAX_TEXT_SCALE, textStyles } from '@theme/typography';
import { FieldFrame, useFieldBox } from '../ui/FieldFrame';
import { Icon } from '../ui/Icon';

interface Props {
  name: string;
  label: string;
  options: readonly (keyof Words['codes'])[];
}

const Chevron = () => <Icon name="expand" color="textSecondary" size={18} />;

/** One of several, in the phone's own picker. */
export function SelectField({ name, label, options }: Props) {
  const { field, fieldState } = useController({ name });
  const { words } = useLocale();
  const { colors, isDark } = useTheme();
  const error = fieldState.error?.message;
  const input = { ...styles.input, color: colors.text };

  return (
    <FieldFrame label={label} error={error}>
      <View style={useFieldBox(error)}>
        <View style={layout.fill}>
          <PickerSelect
            value={field.value}
            onValueChange={(value) => field.onChange(value)}
            items={options.map((value) => ({ value, label: words.codes[value] }))}
            placeholder={{ value: '', label: words.common.choose }}
            doneText={words.common.done}
            darkTheme={isDark}
            Icon={Chevron}
            useNativeAndroidPickerStyle={false}
            fixAndroidTouchableBug
            pickerProps={{ 'aria-label': label }}
            touchableWrapperProps={{ role: 'combobox', 'aria-label': label }}
            // Without this the text box takes the tap on iOS, and the picker never opens.
            textInputProps={{ pointerEvents: 'none', maxFontSizeMultiplier: MAX_TEXT_SCALE }}
            style={{
              inputIOS: input,
              inputAndroid: input,
              iconContainer: styles.icon,
              placeholder: { color: colors.textSecondary },
            }}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.touch,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
  },
  icon: { height: '100%', justifyContent: 'center', pointerEvents: 'none' },
});
