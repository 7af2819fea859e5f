import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { plotOf } from '@chart/chartModel';
import type { ChartPlace, Size } from '@chart/overview';
import { countEntriesOutside, overviewSpan } from '@chart/span';
import { Badge } from '@components/ui/Badge';
import { IconButton } from '@components/ui/IconButton';
import { Screen } from '@components/ui/Screen';
import { TitleBlock } from '@components/ui/TitleBlock';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useServices } from '@hooks/useServices';
import { useTheme } from '@hooks/useTheme';
import { nameOfPatient } from '@text/describeCase';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { WholeChart } from './WholeChart';

interface Props extends LabourProps {
  onTap(place: ChartPlace): void;
  onClose(): void;
}

/** The whole labour on one screen, as on paper. */
export function Overview({ labour, onTap, onClose }: Props) {
  const { words } = useLocale();
  const { colors } = useTheme();
  const { backButton } = useServices();
  const [size, setSize] = useState<Size>();
  const plot = useMemo(() => plotOf(labour), [labour]);
  const span = overviewSpan(plot, useNow());
  const entriesOutside = countEntriesOutside(span, plot);

  useFocusEffect(useCallback(() => backButton.intercept(onClose), [backButton, onClose]));

  return (
    <Screen scrollsItself>
      <View style={styles.header}>
        <TitleBlock
          title={nameOfPatient(labour.case, words)}
          titleLines={2}
          subtitle={words.overview.hint}
        />
        <IconButton icon="close" label={words.common.close} onPress={onClose} />
      </View>
      {entriesOutside > 0 && <Badge icon="table" label={words.offChart.seeTable(entriesOutside)} />}
      <View
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={[layout.fill, { backgroundColor: colors.surface }]}>
        {size && (
          <WholeChart plot={plot} {...span} width={size.width} height={size.height} onTap={onTap} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.gutter },
});
