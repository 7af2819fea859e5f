import { isUnresolved, type Assessment } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@components/ui/Badge';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { warningAppearance } from '@components/warningAppearance';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { titleOfWarning } from '@text/describeWarning';
import { VARIANTS } from '@theme/colors';
import { space } from '@theme/metrics';
import { joinParts } from '@utils/joinParts';

/** The foot of a card: her most pressing warning, and how many are open. */
export function WarningBand({
  assessment: { warnings, unknownRecords },
}: {
  assessment: Assessment;
}) {
  const { words } = useLocale();
  const { colors } = useTheme();
  const worst = warnings.find(isUnresolved);
  const openCount = warnings.filter(({ state }) => state === 'open').length;
  const needsUpdate = unknownRecords.length > 0;

  if (!worst && !needsUpdate) {
    return (
      <View style={[styles.band, styles.calm, { borderColor: colors.border }]}>
        <Icon name="ticked" color="primary" size={14} />
        <Text variant="caption" color="textSecondary">
          {words.caseList.noOpenWarnings}
        </Text>
      </View>
    );
  }

  const { background } = VARIANTS[worst ? warningAppearance(worst).variant : 'info'];
  return (
    <View
      style={[
        styles.band,
        { backgroundColor: colors[background], borderColor: colors[background] },
      ]}>
      {worst && (
        <Badge
          {...warningAppearance(worst)}
          label={joinParts([
            worst.state === 'open' && openCount > 1 && String(openCount),
            titleOfWarning(worst, words),
          ])}
        />
      )}
      {worst?.state === 'acknowledged' && openCount > 0 && (
        <View>
          <Badge variant="danger" icon="warning" label={words.warnings.countOpen(openCount)} />
        </View>
      )}
      {needsUpdate && <Badge variant="info" icon="notice" label={words.common.needsUpdate} />}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
  },
  calm: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
