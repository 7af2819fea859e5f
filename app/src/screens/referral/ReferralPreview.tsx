import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { widthOf } from '@chart/axis';
import { PanelLabels } from '@components/chart/PanelLabels';
import { PanelStack } from '@components/chart/PanelStack';
import { Card } from '@components/ui/Card';
import { DetailRow } from '@components/ui/DetailRow';
import { Text } from '@components/ui/Text';
import type { LabourProps } from '@components/WithLabour';
import type { DocumentData } from '@documents/documentData';
import type { Letter } from '@documents/referral/letter';
import { referralChart } from '@documents/referral/referralChart';
import { useDocumentData } from '@hooks/useDocumentData';
import { layout } from '@theme/layout';

const CHART_SCALE = 0.85;

interface Props extends LabourProps {
  letterOf(documentData: DocumentData): Letter;
}

/** What the letter will say, beyond what she types. */
export const ReferralPreview = memo(({ labour, letterOf }: Props) => {
  const documentData = useDocumentData(labour);
  const { locale, now } = documentData;
  const sheets = useMemo(() => referralChart(labour, locale, now), [labour, locale, now]);

  return (
    <>
      {letterOf(documentData).sections.map(({ title, facts }) => (
        <Card key={title} title={title} style={layout.stack}>
          {facts.map(({ label, value }, index) => (
            <DetailRow key={index} label={label} value={value} />
          ))}
        </Card>
      ))}
      {sheets.map(({ axis, panels, dates }) => (
        <Card key={dates} title={locale.words.partograph.title}>
          <Text variant="small" color="textSecondary">
            {dates}
          </Text>
          <View aria-hidden style={styles.chart}>
            <PanelLabels panels={panels} scale={CHART_SCALE} />
            <ScrollView horizontal>
              <PanelStack panels={panels} left={0} width={widthOf(axis)} scale={CHART_SCALE} />
            </ScrollView>
          </View>
        </Card>
      ))}
    </>
  );
});

const styles = StyleSheet.create({ chart: { flexDirection: 'row' } });
