import type { ReportCount } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { TintedIcon } from '@components/ui/TintedIcon';
import { Touchable } from '@components/ui/Touchable';
import { useLocale } from '@hooks/useLocale';
import { describeShare } from '@text/describeReport';
import type { IconName } from '@theme/icons';
import { layout } from '@theme/layout';
import type { ReportPartProps } from './useOpenReportCases';

interface Headline {
  tag: string;
  icon: IconName;
  label: string;
  value: string;
  detail?: string;
}

export function HeadlineTiles({ report, onOpen }: ReportPartProps) {
  const { words, format } = useLocale();
  const checks = report.quality.checksOnTime;
  const ofCount = (tag: ReportCount, icon: IconName) => ({
    tag,
    icon,
    label: words.reportCounts[tag],
    value: format.number(report[tag]),
  });
  const headlines: Headline[] = [
    ofCount('cases', 'labours'),
    ofCount('births', 'birth'),
    ofCount('referrals', 'refer'),
    {
      tag: 'checksOnTime',
      icon: 'time',
      label: words.qualityFigures.checksOnTime.title,
      value: describeShare(checks),
      detail: words.quality.outOf(format.number(checks.outOf)),
    },
  ];

  return (
    <View style={layout.wrap}>
      {headlines.map(({ tag, icon, label, value, detail }) => (
        <Touchable key={tag} onPress={() => onOpen(label, { tag })} style={styles.tile}>
          <Card style={styles.card}>
            <View style={layout.row}>
              <Text variant="title" style={layout.fill}>
                {value}
              </Text>
              <TintedIcon name={icon} />
            </View>
            <Text variant="label">{label}</Text>
            {detail !== undefined && (
              <Text variant="small" color="textSecondary">
                {detail}
              </Text>
            )}
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1, gap: 0 },
});
