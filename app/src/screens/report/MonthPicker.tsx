import { addMonths, series } from '@lahira/domain';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Icon } from '@components/ui/Icon';
import { IconButton } from '@components/ui/IconButton';
import { Sheet } from '@components/ui/Sheet';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useDialogs } from '@components/ui/useDialogs';
import { useLocale } from '@hooks/useLocale';
import { layout } from '@theme/layout';

interface Props {
  month: string;
  thisMonth: string;
  onChoose(month: string): void;
}

interface StepProps extends PropsWithChildren {
  previous: string;
  next: string;
  isLast: boolean;
  onStep(step: 1 | -1): void;
}

function StepRow({ previous, next, isLast, onStep, children }: StepProps) {
  return (
    <View style={layout.row}>
      <IconButton icon="back" color="primary" label={previous} onPress={() => onStep(-1)} />
      <View style={layout.fill}>{children}</View>
      <IconButton
        icon="forward"
        color="primary"
        label={next}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

function MonthSheet({ month, thisMonth, onChoose }: Props) {
  const {
    words: { report },
    format,
  } = useLocale();
  const [january, setJanuary] = useState(`${month.slice(0, 4)}-01`);
  return (
    <Sheet title={report.chooseMonth} onClose={() => onChoose(month)}>
      <StepRow
        previous={report.previousYear}
        next={report.nextYear}
        isLast={addMonths(january, 12) > thisMonth}
        onStep={(step) => setJanuary(addMonths(january, 12 * step))}>
        <Text variant="heading" align="center">
          {format.month(january, { year: 'numeric' })}
        </Text>
      </StepRow>
      <View style={layout.wrap}>
        {series(12)
          .map((offset) => addMonths(january, offset))
          .map((each) => (
            <Button
              key={each}
              label={format.month(each, { month: 'short' })}
              aria-label={format.month(each)}
              variant={each === month ? 'primary' : 'neutral'}
              disabled={each > thisMonth}
              onPress={() => onChoose(each)}
              style={styles.month}
            />
          ))}
      </View>
    </Sheet>
  );
}

export function MonthPicker({ month, thisMonth, onChoose }: Props) {
  const {
    words: { report },
    format,
  } = useLocale();
  const dialogs = useDialogs();
  const ask = () =>
    dialogs.prompt<string>((answer) => (
      <MonthSheet month={month} thisMonth={thisMonth} onChoose={answer} />
    ));
  return (
    <StepRow
      previous={report.previous}
      next={report.next}
      isLast={month >= thisMonth}
      onStep={(step) => onChoose(addMonths(month, step))}>
      <Touchable
        aria-label={`${report.chooseMonth}: ${format.month(month)}`}
        onPress={() => ask().then(onChoose)}
        style={layout.row}>
        <Text variant="heading" color="primary" align="center" style={layout.shrink}>
          {format.month(month)}
        </Text>
        <Icon name="expand" color="primary" size={18} />
      </Touchable>
    </StepRow>
  );
}

const styles = StyleSheet.create({ month: { flexBasis: '30%', flexGrow: 1 } });
