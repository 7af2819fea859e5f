import { MINUTE, type Case } from '@lahira/domain';
import { View } from 'react-native';
import { Button } from '@components/ui/Button';
import { KeyPad } from '@components/ui/KeyPad';
import { Sheet } from '@components/ui/Sheet';
import { useDialogs } from '@components/ui/useDialogs';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { describeCase } from '@text/describeCase';
import { layout } from '@theme/layout';
import { mostRecent } from './mostRecent';

const MINUTES_AGO = [0, 5, 10, 15, 20, 30];

/** Minutes ago, or which picker to show. */
type Answer = number | 'time' | 'datetime' | undefined;

function TimeChoices({ caseRecord, answer }: { caseRecord: Case; answer(given: Answer): void }) {
  const { words, format } = useLocale();
  const keys = MINUTES_AGO.map((minutes) => ({
    label: minutes === 0 ? words.entry.now : words.common.ago(format.duration(minutes * MINUTE)),
    isChosen: false,
    onPress: () => answer(minutes),
  }));
  return (
    <Sheet
      title={words.entry.time}
      subtitle={describeCase(caseRecord, words)}
      onClose={() => answer(undefined)}>
      <KeyPad label={words.entry.time} keys={keys} columns={3} />
      <View style={layout.columns}>
        <Button
          grow
          variant="soft"
          icon="time"
          label={words.entry.pickClock}
          onPress={() => answer('time')}
        />
        <Button
          grow
          variant="soft"
          icon="date"
          label={words.entry.pickDay}
          onPress={() => answer('datetime')}
        />
      </View>
    </Sheet>
  );
}

interface Props {
  caseRecord: Case;
  /** Undefined means now. */
  time?: number;
  onChoose(time?: number): void;
}

export function TimeButton({ caseRecord, time, onChoose }: Props) {
  const { words, format } = useLocale();
  const { now } = useServices();
  const dialogs = useDialogs();
  const shown = time === undefined ? words.entry.now : format.moment(time, now());

  async function choose(): Promise<void> {
    const given = await dialogs.prompt<Answer>((answer) => (
      <TimeChoices caseRecord={caseRecord} answer={answer} />
    ));
    if (typeof given === 'number') {
      onChoose(given === 0 ? undefined : now() - given * MINUTE);
    } else if (given) {
      const picked = await dialogs.pickTime({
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
      size="sm"
      variant={time === undefined ? 'neutral' : 'inverse'}
      icon="time"
      label={shown}
      aria-label={`${words.entry.time}: ${shown}`}
      onPress={choose}
    />
  );
}
