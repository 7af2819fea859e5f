import { usePreventRemove } from '@react-navigation/native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Header } from '@components/ui/Header';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import { useAction } from '@hooks/useAction';
import { useAuth } from '@hooks/useAuth';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';

export function LeaveFacilityScreen() {
  const { membership: words, common } = useLocale().words;
  const facility = useFacility();
  const { showToast } = useOverlays();
  const leave = useAction(useAuth().leaveFacility);
  // An entry saved while the server ends her membership would have to wait for a coordinator.
  usePreventRemove(leave.isRunning, () => showToast(common.loading));

  return (
    <Screen
      header={<Header title={words.leave} subtitle={facility.name} />}
      footer={<Button grow label={words.leaveNow} loading={leave.isRunning} onPress={leave.run} />}>
      <Card>
        <Text>{words.leaveMessage}</Text>
        <Text variant="small" color="textSecondary">
          {words.leaveHint}
        </Text>
      </Card>
    </Screen>
  );
}
