import { HOUR, MINUTE } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/ui/Button';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { usePractice } from '@hooks/usePractice';
import { layout } from '@theme/layout';

const STEPS = [5 * MINUTE, 15 * MINUTE, 30 * MINUTE, HOUR, 2 * HOUR, 4 * HOUR];

export function ClockSteps({ onMoved }: { onMoved?(): void }) {
  const { format } = useLocale();
  const { ward } = usePractice();
  const move = useAction(async (step: number) => {
    await ward?.moveClockOn(step);
    onMoved?.();
  });

  return (
    <View style={layout.wrap}>
      {STEPS.map((step) => (
        <Button
          key={step}
          grow
          size="sm"
          variant="soft"
          label={`+${format.duration(step)}`}
          style={styles.step}
          onPress={() => move.run(step)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ step: { flexBasis: '30%', paddingHorizontal: 0 } });
