import RNDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import type { DateTimePickerProps } from '@services/dateTimePicker';

/** iOS has no switch for the 24-hour clock. It follows the locale, and both of these use it. */
const LOCALES = { id: 'id-ID', en: 'en-GB' };

export function IosDateTimePicker({
  mode,
  title,
  value,
  timeZone,
  onPick,
  onCancel,
}: DateTimePickerProps) {
  const { language, words } = useLocale();
  const { isDark } = useTheme();
  const [shown, setShown] = useState(new Date(value));

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={words.common.done} onPress={() => onPick(shown.getTime())} />}>
      <RNDateTimePicker
        accessibilityLabel={title}
        display="spinner"
        mode={mode}
        value={shown}
        onValueChange={(_event, picked) => setShown(picked)}
        timeZoneName={timeZone}
        locale={LOCALES[language]}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.wheels}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
