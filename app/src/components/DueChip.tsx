import { twinOf, type Case, type Due } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useTheme } from '@hooks/useTheme';
import { describeWait } from '@i18n/describeTime';
import { nameOfType } from '@i18n/describeReading';
import { TONES } from '@theme/colors';
import { radius, space } from '@theme/metrics';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

/** The next observation, and how long until it is due or since it was. */
export function DueChip({ due, patient }: { due: Due; patient: Case }) {
  const locale = useLocale();
  const { colors } = useTheme();
  const wait = due.at - useNow();
  const { ground, ink } = TONES[wait > 0 ? 'neutral' : 'caution'];

  return (
    <View testID="due" style={[styles.chip, { backgroundColor: colors[ground] }]}>
      <Icon name={wait > 0 ? 'time' : 'late'} color={ink} size={16} />
      <Text variant="caption" color={ink} maxFontSizeMultiplier={1.15}>
        {`${nameOfType(due.type, locale.words, twinOf(patient, due.fetus))}\n${describeWait(wait, locale)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});
