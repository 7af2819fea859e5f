import { QUALITY_FIGURES, type Figure, type Figures, type QualityFigure } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useLocale } from '@hooks/useLocale';
import { describeFigure } from '@text/describeReport';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { ReportCard } from './ReportCard';
import { ShareBar } from './ShareBar';
import type { OpenCases } from './useOpenReportCases';

interface RowProps {
  name: QualityFigure;
  figure: Figure;
  onOpen?: OpenCases;
}

function FigureRow({ name, figure, onOpen }: RowProps) {
  const { title, value, detail, isWait } = describeFigure(name, figure, useLocale());
  const content = (
    <>
      <View style={layout.row}>
        <Text style={layout.fill}>{title}</Text>
        <Text variant="value">{value}</Text>
        {onOpen && <Icon name="forward" color="textSecondary" size={18} />}
      </View>
      {!isWait && figure.outOf > 0 && <ShareBar part={figure.done} whole={figure.outOf} />}
      <Text variant="small" color="textSecondary">
        {detail}
      </Text>
    </>
  );
  return onOpen ? (
    <Touchable onPress={() => onOpen(title, { tag: name })} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

interface Props {
  title: string;
  basis?: string;
  figures: Figures;
  onOpen?: OpenCases;
}

export function QualityCard({ figures, onOpen, ...heading }: Props) {
  return (
    <ReportCard {...heading}>
      {QUALITY_FIGURES.map((name) => (
        <FigureRow key={name} name={name} figure={figures[name]} onOpen={onOpen} />
      ))}
    </ReportCard>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs, paddingVertical: space.sm } });
