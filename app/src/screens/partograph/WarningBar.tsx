import { isUnresolved } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Icon } from '@components/ui/Icon';
import { Pill } from '@components/ui/Pill';
import { Text } from '@components/ui/Text';
import { Touch } from '@components/ui/Touch';
import { warningLook } from '@components/warningLook';
import type { LabourProps } from '@components/WithLabour';
import { useJudgement } from '@hooks/useJudgement';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { describeFinding, titleOfWarning } from '@i18n/describeWarning';
import { describeRisks } from '@i18n/describeWoman';
import { joinParts } from '@i18n/joinParts';
import { TONES } from '@theme/colors';
import { layout } from '@theme/layout';
import { radius, space } from '@theme/metrics';

/** The most pressing warning or, while there is none, her risk factors. */
export function WarningBar({ labour }: LabourProps) {
  const locale = useLocale();
  const { words, format } = locale;
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const [worst, ...others] = useJudgement(labour).warnings.filter(isUnresolved);
  const caseId = labour.case.id;

  if (!worst) {
    const risks = describeRisks(labour.case, words);
    return risks ? (
      <View style={[layout.row, styles.row]}>
        <Pill tone="caution" icon="warning" label={risks} />
      </View>
    ) : null;
  }

  const { tone, icon } = warningLook(worst);
  const { ground, ink } = TONES[tone];
  const state =
    worst.state === 'acknowledged'
      ? words.warnings.acknowledged
      : worst.urgent && words.warnings.urgent;
  return (
    <View style={[layout.columns, styles.row]}>
      <Touch
        aria-live="polite"
        onPress={() => navigate('Warnings', { caseId })}
        style={[layout.row, styles.bar, { backgroundColor: colors[ground] }]}>
        <Icon name={icon} color={ink} size={20} />
        <View style={layout.fill}>
          <Text variant="label" color={ink}>
            {titleOfWarning(worst, words)}
          </Text>
          <Text variant="caption" color={ink} numberOfLines={1}>
            {joinParts([
              describeFinding(worst.worst, labour.case, locale),
              worst.worst.type !== 'waiting' && format.clock(worst.worst.at),
              state,
            ])}
          </Text>
        </View>
        {others.length > 0 && <Text variant="label" color={ink}>{`+${others.length}`}</Text>}
      </Touch>
      {[worst, ...others].some(({ urgent }) => urgent) && (
        <Button
          isSmall
          tone="inverse"
          label={words.warnings.refer}
          onPress={() => navigate('Referral', { caseId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.xs },
  bar: {
    flex: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});
