import { MINUTE, type Case } from '@lahira/domain';
import { View } from 'react-native';
import { Button } from '@components/ui/Button';
import { KeyPad } from '@components/ui/KeyPad';
import { Sheet } from '@components/ui/Sheet';
import { useAsk } from '@hooks/useAsk';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { describeWoman } from '@i18n/describeWoman';
import { layout } from '@theme/layout';
import { mostRecent } from './mostRecent';

const MINUTES_AGO = [0, 5, 10, 15, 20, 30];

/** Minutes ago, or which picker to show. */
type Answer = number | 'time' | 'datetime' | undefined;

function TimeChoices({ patient, answer }: { patient: Case; answer(given: Answer): void }) {
  const { words, format } = useLocale();
  const keys = MINUTES_AGO.map((minutes) => ({
    label: minutes === 0 ? words.entry.now : words.common.ago(format.duration(minutes * MINUTE)),
    isChosen: false,
    onPress: () => answer(minutes),
  }));
  return (
    <Sheet
      title={words.entry.time}
      subtitle={describeWoman(patient, words)}
      onClose={() => answer(undefined)}>
      <KeyPad label={words.entry.time} keys={keys} columns={3} />
      <View style={layout.columns}>
        <Button
          grows
          tone="calm"
          icon="time"
          label={words.entry.pickClock}
          onPress={() => answer('time')}
        />
        <Button
          grows
          tone="calm"
          icon="date"
          label={words.entry.pickDay}
          onPress={() => answer('datetime')}
        />
      </View>
    </Sheet>
  );
}

interface Props {
  patient: Case;
  /** Undefined means now. */
  time?: number;
  onChoose(time?: number): void;
}

export function TimeButton({ patient, time, onChoose }: Props) {
  const { words, format } = useLocale();
  const { now } = useServices();
  const ask = useAsk();
  const shown = time === undefined ? words.entry.now : format.moment(time, now());

  async function choose(): Promise<void> {
    const given = await ask.inSheet<Answer>((answer) => (
      <TimeChoices patient={patient} answer={answer} />
    ));
    if (typeof given === 'number') {
      onChoose(given === 0 ? undefined : now() - given * MINUTE);
    } else if (given) {
      const picked = await ask.forTime({
        mode: given,
        title: words.entry.time,
        value: time ?? now(),
      });
      if (picked !== undefined) {
        onChoose(given === 'time' ? mostRecent(picked, now()) : picked);
      }
    }
  }

  return (
    <Button
      isSmall
      tone={time === undefined ? 'neutral' : 'inverse'}
      icon="time"
      label={shown}
      aria-label={`${words.entry.time}: ${shown}`}
      onPress={choose}
    />
  );
}
