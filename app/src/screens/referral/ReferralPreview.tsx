import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { widthOf } from '@chart/axis';
import { PanelLabels } from '@components/chart/PanelLabels';
import { PanelStack } from '@components/chart/PanelStack';
import { Card } from '@components/ui/Card';
import { DetailRow } from '@components/ui/DetailRow';
import type { LabourProps } from '@components/WithLabour';
import { referralChart } from '@documents/referral/referralChart';
import { filled, summarise } from '@documents/referral/summarise';
import { useDocumentData } from '@hooks/useDocumentData';
import { layout } from '@theme/layout';

/** A very long labour is drawn smaller, since Android makes one bitmap of each panel. */
const WIDEST_CHART = 1000;

/** What the referral will say, beyond what she types. */
export const ReferralPreview = memo(({ labour }: LabourProps) => {
  const documentData = useDocumentData(labour);
  const { locale, now } = documentData;
  const { referral, ...generated } = summarise(documentData);
  const { axis, panels } = useMemo(() => referralChart(labour, locale, now), [labour, locale, now]);
  const scale = Math.min(0.85, WIDEST_CHART / widthOf(axis));

  return (
    <>
      {filled(Object.values(generated)).map(({ title, facts }) => (
        <Card key={title} title={title} style={layout.stack}>
          {facts.map(({ label, value }, index) => (
            <DetailRow key={index} label={label} value={value} />
          ))}
        </Card>
      ))}
      <Card title={locale.words.partograph.title}>
        <View aria-hidden style={styles.chart}>
          <PanelLabels panels={panels} scale={scale} />
          <ScrollView horizontal>
            <PanelStack panels={panels} left={0} width={widthOf(axis)} scale={scale} />
          </ScrollView>
        </View>
      </Card>
    </>
  );
});

const styles = StyleSheet.create({ chart: { flexDirection: 'row' } });
