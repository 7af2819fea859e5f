import { StyleSheet, Switch, View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { Touch } from '@components/ui/Touch';
import { useLiftRingObstacles, useRingObstacles } from '@hooks/queries/useRingObstacles';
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
  const { reminders, now } = useServices();
  const { showToast } = useOverlays();
  const { data: obstacles = [] } = useRingObstacles();
  const { lift } = useLiftRingObstacles();
  const isOn = usePreference('remindersOn');
  const change = useChangePreferences();

  const sendTest = useAction(async () => {
    const text = { title: words.testTitle, body: words.testBody, channel: words.channel };
    await reminders.schedule(TEST_REMINDER, TEST_REMINDER, now() + TEST_DELAY, text);
    showToast(words.testSent);
  });

  // The whole row is the control, since the switch alone is smaller than a thumb.
  const toggle = (
    <View aria-hidden style={styles.toggle}>
      <Switch
        value={isOn}
        trackColor={{ true: colors.action, false: colors.outline }}
        thumbColor={isDark ? colors.text : colors.card}
      />
    </View>
  );
  return (
    <Card>
      <Touch
        role="switch"
        aria-label={words.title}
        aria-checked={isOn}
        onPress={() => change({ remindersOn: !isOn })}>
        <ListRow icon="reminder" title={words.title} detail={words.hint} trailing={toggle} />
      </Touch>
      {isOn &&
        obstacles.map((obstacle) => (
          <Notice
            key={obstacle}
            message={words[obstacle]}
            action={{ label: words.allow, onPress: () => lift(obstacle) }}
          />
        ))}
      {isOn && !obstacles.includes('permission') && (
        <Button isSmall tone="calm" label={words.test} onPress={sendTest.run} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ toggle: { pointerEvents: 'none' } });
