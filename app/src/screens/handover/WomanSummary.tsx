import { View } from 'react-native';
import { Text } from '@components/ui/Text';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { layout } from '@theme/layout';
import { handoverSummary } from './handoverSummary';

export function WomanSummary({ labour }: LabourProps) {
  const assessment = useAssessment(labour);
  const lines = handoverSummary({ labour, assessment, locale: useLocale(), now: useNow() });
  const warningColor = assessment.warnings.some(({ state }) => state === 'open')
    ? 'danger'
    : 'warning';

  return (
    <View style={layout.stack}>
      {lines.map(({ label, value, isWarning }) => (
        <View key={label} accessible>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="small" color={isWarning ? warningColor : 'text'}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
