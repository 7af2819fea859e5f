import { twinOf, type Case, type Due } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useTheme } from '@hooks/useTheme';
import { nameOfType } from '@i18n/describeReading';
import { TONES } from '@theme/colors';
import { radius, space } from '@theme/metrics';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

/** The next observation, and how long until it is due or since it was. */
export function DueChip({ due, patient }: { due: Due; patient: Case }) {
  const { words, format } = useLocale();
  const { colors } = useTheme();
  const wait = due.at - useNow();
  const { ground, ink } = TONES[wait > 0 ? 'neutral' : 'caution'];
  const distance = (wait > 0 ? words.due.in : words.due.late)(format.duration(Math.abs(wait)));

  return (
    <View testID="due" style={[styles.chip, { backgroundColor: colors[ground] }]}>
      <Icon name={wait > 0 ? 'time' : 'late'} color={ink} size={16} />
      <Text variant="caption" color={ink} maxFontSizeMultiplier={1.15}>
        {`${nameOfType(due.type, words, twinOf(patient, due.fetus))}\n${wait === 0 ? words.due.now : distance}`}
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
