import { useNavigation } from '@react-navigation/native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { TopHeader } from '@components/ui/Header';
import { ListRow } from '@components/ui/ListRow';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import { useDialogs } from '@components/ui/useDialogs';
import { NO_RECORDER, RecorderContext } from '@context/RecorderContext';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { usePractice } from '@hooks/usePractice';
import { ClockSteps } from './ClockSteps';

/** Takes the place of Settings, which is all about the real account and phone. */
export function PracticeScreen() {
  const { words, format } = useLocale();
  const { help, practice } = words;
  const { navigate } = useNavigation();
  const { confirm } = useDialogs();
  const { leave, clear } = usePractice();
  const now = useNow();
  const clearing = useAction(async () => {
    const { clearTitle: title, clearMessage: message, clearYes: yes } = practice;
    if (await confirm({ title, message, yes })) {
      await clear();
    }
  });

  return (
    <Screen
      isTab
      header={
        <RecorderContext value={NO_RECORDER}>
          <TopHeader title={practice.title} />
        </RecorderContext>
      }
      footer={<Button grow icon="labours" label={practice.leave} onPress={leave} />}>
      <Card>
        <ListRow icon="time" title={practice.clock} detail={format.dateTime(now)} />
        <ClockSteps />
      </Card>
      <Card isList>
        <ListRow icon="delete" title={practice.clear} onPress={clearing.run} />
        <ListRow icon="help" title={help.title} onPress={() => navigate('Help')} />
      </Card>
      <Text variant="small" color="textSecondary">
        {practice.neverRings}
      </Text>
    </Screen>
  );
}
