import { babiesOf } from '@lahira/domain';
import { View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { BEFORE_BIRTH_TYPES } from '@observations/observationViews';
import { nameOfType } from '@text/describeReading';
import { layout } from '@theme/layout';
import type { EntryFlow } from '../entry/steps';
import { useOpenEntry } from '../entry/useOpenEntry';

/** For what she measured while her hands were busy. */
export function BeforeBirthCard({ labour, isDelivered }: LabourProps & { isDelivered: boolean }) {
  const { words } = useLocale();
  const title = words.entryTime.beforeBirth;
  const { add } = useOpenEntry(labour.case.id);
  // While a twin is still to come, the bar offers all but the heart rate of the one who is born.
  const offered: { name: string; flow: EntryFlow }[] = isDelivered
    ? BEFORE_BIRTH_TYPES.map((type) => ({ name: words.shortTypes[type], flow: type }))
    : babiesOf(labour).map(({ fetus }) => ({
        name: nameOfType('fhr', words, fetus),
        flow: { kind: 'fhr', fetus },
      }));

  return (
    <Card title={title}>
      <View style={layout.wrap}>
        {offered.map(({ name, flow }) => (
          <Button
            key={name}
            size="sm"
            variant="neutral"
            label={`+ ${name}`}
            aria-label={`${title}: ${name}`}
            onPress={() => add(flow)}
          />
        ))}
      </View>
    </Card>
  );
}
