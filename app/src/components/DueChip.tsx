import type { Case, Due } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useTheme } from '@hooks/useTheme';
import { describeDue } from '@text/describeDue';
import { VARIANTS } from '@theme/colors';
import { radius, space } from '@theme/metrics';
import { keepUnitsTogether } from '@utils/keepTogether';
import { Text } from './ui/Text';

/** The next observation, and how long until it is due or since it was. */
export function DueChip({ due, caseRecord }: { due: Due; caseRecord: Case }) {
  const locale = useLocale();
  const { colors } = useTheme();
  const now = useNow();
  const { background, foreground } = VARIANTS[due.at > now ? 'neutral' : 'warning'];

  return (
    <View testID="due" style={[styles.chip, { backgroundColor: colors[background] }]}>
      <Text variant="caption" color={foreground} align="center">
        {keepUnitsTogether(describeDue(due, caseRecord, now, locale))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    // A longer text wraps, which leaves room for her name beside it.
    maxWidth: 124,
    paddingHorizontal: space.sm,
    // No vertical padding, so that three lines still fit the header.
    minHeight: 36,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
