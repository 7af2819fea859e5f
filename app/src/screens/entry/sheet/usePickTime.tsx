import { DAY, isAhead, type Case } from '@lahira/domain';
import { View } from 'react-native';
import { Button } from '@components/ui/Button';
import { KeyPad } from '@components/ui/KeyPad';
import { Sheet } from '@components/ui/Sheet';
import { Text } from '@components/ui/Text';
import { useDialogs } from '@components/ui/useDialogs';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { describeCase } from '@text/describeCase';
import { layout } from '@theme/layout';

const MINUTES_BACK = [0, 5, 10, 15, 20, 30];

interface Question {
  title: string;
  message?: string;
  /** Where the pickers start. */
  value: number;
  labelOfKey(minutesBack: number): string;
}

/** A key's minutes, or which picker to show. */
type Choice = number | 'time' | 'datetime' | undefined;

type Answer = { minutesBack: number } | { time: number };

function TimeChoices({
  title,
  subtitle,
  message,
  labelOfKey,
  choose,
}: Question & { subtitle: string; choose(choice: Choice): void }) {
  const { words } = useLocale();
  const keys = MINUTES_BACK.map((minutes) => ({
    label: labelOfKey(minutes),
    isChosen: false,
    onPress: () => choose(minutes),
  }));
  return (
    <Sheet title={title} subtitle={subtitle} onClose={() => choose(undefined)}>
      {message !== undefined && <Text>{message}</Text>}
      <KeyPad label={words.entry.time} keys={keys} columns={3} />
      <View style={layout.columns}>
        <Button
          grow
          variant="soft"
          icon="time"
          label={words.entry.pickClock}
          onPress={() => choose('time')}
        />
        <Button
          grow
          variant="soft"
          icon="date"
          label={words.entry.pickDay}
          onPress={() => choose('datetime')}
        />
      </View>
    </Sheet>
  );
}

/** Asks for an entry's time, with keys for the nearest ones. Undefined if she backs out. */
export function usePickTime(caseRecord: Case): (question: Question) => Promise<Answer | undefined> {
  const { words, format } = useLocale();
  const { now } = useServices();
  const dialogs = useDialogs();
  const subtitle = describeCase(caseRecord, words);

  /** The clock picker keeps the day. Where she may mean the other side of midnight, she is asked. */
  async function confirmDay(picked: number, shown: number): Promise<number | undefined> {
    const { dayTitle: title, aheadMessage, yesterday, dayMessage } = words.entryTime;
    const clock = format.clock(picked);
    if (isAhead(picked, now()) && format.date(picked) === format.date(now())) {
      const isYesterday = await dialogs.confirm({
        title,
        subtitle,
        message: aheadMessage(clock),
        yes: yesterday,
      });
      return isYesterday ? picked - DAY : undefined;
    }

    const nextDay = picked + DAY;
    if (shown - picked <= DAY / 2 || isAhead(nextDay, now())) {
      return picked;
    }
    const isNextDay = await dialogs.ask({
      title,
      subtitle,
      message: dayMessage(clock),
      yes: format.date(nextDay),
      no: format.date(picked),
    });
    if (isNextDay === undefined) {
      return undefined;
    }
    return isNextDay ? nextDay : picked;
  }

  return async (question) => {
    const choice = await dialogs.prompt<Choice>((choose) => (
      <TimeChoices {...question} subtitle={subtitle} choose={choose} />
    ));
    if (choice === undefined) {
      return undefined;
    }
    if (typeof choice === 'number') {
      return { minutesBack: choice };
    }
    const { title, value } = question;
    const picked = await dialogs.pickTime({ mode: choice, title, value });
    const time =
      choice === 'time' && picked !== undefined ? await confirmDay(picked, value) : picked;
    return time === undefined ? undefined : { time };
  };
}
