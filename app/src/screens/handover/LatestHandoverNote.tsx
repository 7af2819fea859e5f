import { handoverNotesOf } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { size, space } from '@theme/metrics';
import { HandoverNote } from './HandoverNote';
import { useOpenResponsibility } from './useOpenResponsibility';

interface Props extends LabourProps {
  /** Fits it beside her latest values. */
  isNarrow?: boolean;
}

/** The start of it above the chart, which has no more room. A tap shows every note whole. */
export function LatestHandoverNote({ labour, isNarrow }: Props) {
  const { words } = useLocale();
  const { colors } = useTheme();
  const openResponsibility = useOpenResponsibility();
  const [latest] = handoverNotesOf(labour);
  if (!latest || labour.outcome) {
    return null;
  }
  return (
    <Touchable onPress={() => openResponsibility(labour.case.id)}>
      {isNarrow ? (
        <View style={[styles.narrow, { backgroundColor: colors.primaryLight }]}>
          <Text variant="caption" color="primary" numberOfLines={1}>
            {words.entities.handover}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {latest.note}
          </Text>
        </View>
      ) : (
        <HandoverNote handover={latest} numberOfLines={1} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  narrow: {
    width: 2 * size.touch,
    marginLeft: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: space.sm,
  },
});
