import { isUnresolved } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Icon } from '@components/ui/Icon';
import { Badge } from '@components/ui/Badge';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { warningAppearance } from '@components/warningAppearance';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { describeFinding, titleOfWarning } from '@text/describeWarning';
import { describeRisks } from '@text/describeCase';
import { joinParts } from '@utils/joinParts';
import { VARIANTS } from '@theme/colors';
import { layout } from '@theme/layout';
import { radius, space } from '@theme/metrics';

/** The most pressing warning or, while there is none, her risk factors. */
export function WarningBar({ labour }: LabourProps) {
  const locale = useLocale();
  const { words, format } = locale;
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const [top, ...others] = useAssessment(labour).warnings.filter(isUnresolved);
  const caseId = labour.case.id;

  if (!top) {
    const risks = describeRisks(labour.case, words);
    return risks ? (
      <View style={[layout.row, styles.row]}>
        <Badge variant="warning" icon="warning" label={risks} />
      </View>
    ) : null;
  }

  const { variant, icon } = warningAppearance(top);
  const { background, foreground } = VARIANTS[variant];
  return (
    <View style={[layout.columns, styles.row]}>
      <Touchable
        aria-live="polite"
        onPress={() => navigate('Warnings', { caseId })}
        style={[layout.row, styles.bar, { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={foreground} size={20} />
        <View style={layout.fill}>
          <Text variant="label" color={foreground}>
            {titleOfWarning(top, words)}
          </Text>
          <Text variant="caption" color={foreground} numberOfLines={1}>
            {joinParts([
              describeFinding(top.worst, labour.case, locale),
              top.worst.type !== 'waiting' && format.clock(top.worst.at),
              top.state === 'acknowledged' && words.warnings.acknowledged,
              top.state === 'open' && top.urgent && words.warnings.urgent,
            ])}
          </Text>
        </View>
        {others.length > 0 && <Text variant="label" color={foreground}>{`+${others.length}`}</Text>}
      </Touchable>
      {[top, ...others].some(({ urgent }) => urgent) && (
        <Button
          size="sm"
          variant="inverse"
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
