import { StyleSheet, Switch, View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { Touchable } from '@components/ui/Touchable';
import {
  useAskOrOpenSettings,
  useHasBatterySaver,
  useMissingPermissions,
} from '@hooks/queries/useReminderPermissions';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useChangePreferences, usePreference } from '@hooks/usePreference';
import { useServices } from '@hooks/useServices';
import { useTheme } from '@hooks/useTheme';
import { TEST_REMINDER } from '@reminders/planReminders';

/** Long enough to lock the screen. */
const TEST_DELAY = 5000;

export function ReminderSettings() {
  const { reminders: words } = useLocale().words;
  const { colors, isDark } = useTheme();
  const { reminders, clock } = useServices();
  const { showToast } = useOverlays();
  const { data: missingPermissions = [] } = useMissingPermissions();
  const { data: hasBatterySaver } = useHasBatterySaver();
  const askOrOpenSettings = useAskOrOpenSettings();
  const isOn = usePreference('remindersOn');
  const change = useChangePreferences();

  const sendTest = useAction(async () => {
    const text = { title: words.testTitle, body: words.testBody, channel: words.channel };
    await reminders.schedule(TEST_REMINDER, TEST_REMINDER, clock.phoneTime() + TEST_DELAY, text);
    showToast(words.testSent);
  });

  // The whole row is the control, since the switch alone is smaller than a thumb.
  const toggle = (
    <View aria-hidden style={styles.toggle}>
      <Switch
        value={isOn}
        trackColor={{ true: colors.primary, false: colors.borderStrong }}
        thumbColor={isDark ? colors.text : colors.surface}
      />
    </View>
  );
  return (
    <Card>
      <Touchable
        role="switch"
        aria-label={words.title}
        aria-checked={isOn}
        onPress={() => change({ remindersOn: !isOn })}>
        <ListRow icon="reminder" title={words.title} detail={words.hint} trailing={toggle} />
      </Touchable>
      {isOn &&
        missingPermissions.map((permission) => (
          <Notice
            key={permission}
            message={words[permission]}
            action={{ label: words.allow, onPress: () => askOrOpenSettings(permission) }}
          />
        ))}
      {isOn && hasBatterySaver && (
        <Notice
          message={words.battery_saver}
          action={{ label: words.open, onPress: () => askOrOpenSettings('battery_saver') }}
        />
      )}
      {isOn && !missingPermissions.includes('notifications') && (
        <Button size="sm" variant="soft" label={words.test} onPress={sendTest.run} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ toggle: { pointerEvents: 'none' } });
