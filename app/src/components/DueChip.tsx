import { twinNumberOf, type Case, type Due } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useTheme } from '@hooks/useTheme';
import { describeWait } from '@text/describeTime';
import { nameOfType } from '@text/describeReading';
import { VARIANTS } from '@theme/colors';
import { radius, space } from '@theme/metrics';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

/** The next observation, and how long until it is due or since it was. */
export function DueChip({ due, caseRecord }: { due: Due; caseRecord: Case }) {
  const locale = useLocale();
  const { colors } = useTheme();
  const wait = due.at - useNow();
  const { background, foreground } = VARIANTS[wait > 0 ? 'neutral' : 'warning'];

  return (
    <View testID="due" style={[styles.chip, { backgroundColor: colors[background] }]}>
      <Icon name={wait > 0 ? 'time' : 'late'} color={foreground} size={16} />
      <Text variant="caption" color={foreground} maxFontSizeMultiplier={1.15}>
        {`${nameOfType(due.type, locale.words, twinNumberOf(caseRecord, due.fetus))}\n${describeWait(wait, locale)}`}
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
