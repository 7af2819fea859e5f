import { countChecksDone, REQUIRED_CHECKS } from '@lahira/domain';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useTextScale } from '@hooks/useTextScale';
import { useTheme } from '@hooks/useTheme';
import { describeChecks } from '@text/describeChecks';
import type { ColorName } from '@theme/colors';
import { space } from '@theme/metrics';
import { joinParts } from '@utils/joinParts';
import type { LabourViewProps } from '../partograph/LabourViewProps';

const CELL = { width: 79, height: 38 };

/** A column for each check, with the newest in view. */
export function ChecksTable({ labour, onTapEntries }: LabourViewProps) {
  const locale = useLocale();
  const { colors } = useTheme();
  const assessment = useAssessment(labour);
  const scrollView = useRef<ScrollView>(null);
  const { titles, checks } = describeChecks(assessment, locale);
  const done = Math.min(countChecksDone(assessment), REQUIRED_CHECKS);

  const textScale = useTextScale();
  const cellSize = { width: CELL.width * textScale, height: CELL.height * textScale };
  const cell = (text: string, color: ColorName, key?: number) => (
    <View key={key} style={[styles.cell, cellSize, { borderColor: colors.border }]}>
      <Text variant="caption" color={color} numberOfLines={2}>
        {text}
      </Text>
    </View>
  );

  return (
    <Card testID="checks" title={`${locale.words.birth.checks} · ${done}/${REQUIRED_CHECKS}`}>
      <View style={styles.table}>
        <View>
          {[locale.words.chart.time, ...titles].map((title, row) =>
            cell(title, 'textSecondary', row),
          )}
        </View>
        <ScrollView
          horizontal
          ref={scrollView}
          onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}>
          {checks.map(({ time, ids, cells }) => (
            <Touchable
              key={ids.join()}
              aria-label={joinParts(
                [time, ...cells.map(({ text }, row) => text && `${titles[row]} ${text}`)],
                ', ',
              )}
              onPress={() => onTapEntries(ids)}>
              {cell(time, 'primary')}
              {cells.map(({ text, isAbnormal }, row) =>
                cell(text, isAbnormal ? 'danger' : 'text', row),
              )}
            </Touchable>
          ))}
        </ScrollView>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row' },
  cell: {
    justifyContent: 'center',
    paddingRight: space.xs,
    borderTopWidth: 1,
  },
});
