import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { Sheet } from '@components/ui/Sheet';
import { Text } from '@components/ui/Text';
import { useAskOrOpenSettings, useMissingPermissions } from '@hooks/queries/useReminderPermissions';
import { useLocale } from '@hooks/useLocale';
import type { SettingsPage } from '@services/reminderScheduler';
import { layout } from '@theme/layout';

interface Props {
  steps: SettingsPage[];
  close(): void;
}

/** Leads her through the steps one at a time, and moves on by itself as each is granted. */
export function RingingSetUpSheet({ steps, close }: Props) {
  const { reminders: words } = useLocale().words;
  const { data: missingPermissions = steps } = useMissingPermissions();
  const askOrOpenSettings = useAskOrOpenSettings();
  const [passed, setPassed] = useState<SettingsPage[]>([]);
  const [opened, setOpened] = useState<SettingsPage>();

  const needed: SettingsPage[] = [...missingPermissions, 'battery_saver'];
  const step = steps.find((each) => needed.includes(each) && !passed.includes(each));
  useEffect(() => {
    if (!step) {
      close();
    }
  }, [step, close]);
  if (!step) {
    return null;
  }

  const buttons = (
    <View style={layout.wrap}>
      <Button
        grow
        variant="neutral"
        // Only she can tell that the battery saver is set.
        label={opened === 'battery_saver' ? words.setUp.done : words.setUp.skip}
        onPress={() => setPassed([...passed, step])}
      />
      <Button
        grow
        label={step === 'notifications' ? words.allow : words.setUp.openSettings}
        onPress={() => {
          setOpened(step);
          askOrOpenSettings(step);
        }}
      />
    </View>
  );
  return (
    <Sheet
      title={words.setUp.title}
      subtitle={
        steps.length > 1 ? words.setUp.step(steps.indexOf(step) + 1, steps.length) : undefined
      }
      footer={buttons}
      onClose={close}>
      <Notice icon="reminder" message={words[step]} />
      <Text>{words.setUp[step]}</Text>
    </Sheet>
  );
}
