import { View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { useLocale } from '@hooks/useLocale';
import { BEFORE_BIRTH_TYPES } from '@observations/observationViews';
import { layout } from '@theme/layout';
import { useOpenEntry } from '../entry/useOpenEntry';

/** For what she measured while her hands were busy. */
export function BeforeBirthCard({ caseId }: { caseId: string }) {
  const { entryTime, shortTypes } = useLocale().words;
  const { add } = useOpenEntry(caseId);
  return (
    <Card title={entryTime.beforeBirth}>
      <View style={layout.wrap}>
        {BEFORE_BIRTH_TYPES.map((type) => (
          <Button
            key={type}
            size="sm"
            variant="neutral"
            label={`+ ${shortTypes[type]}`}
            aria-label={`${entryTime.beforeBirth}: ${shortTypes[type]}`}
            onPress={() => add(type)}
          />
        ))}
      </View>
    </Card>
  );
}
