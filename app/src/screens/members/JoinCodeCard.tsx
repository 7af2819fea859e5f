import { StyleSheet, View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { useDialogs } from '@components/ui/useDialogs';
import { useFetchJoinCode, useMemberChanges } from '@hooks/queries/useMembers';
import { useAction } from '@hooks/useAction';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';
import { useShare } from '@hooks/useShare';
import { layout } from '@theme/layout';

export function JoinCodeCard({ joinCode, expiresAt }: { joinCode: string; expiresAt: string }) {
  const {
    words: { members: words },
    format,
  } = useLocale();
  const fetchJoinCode = useFetchJoinCode();
  const facility = useFacility();
  const { replaceJoinCode } = useMemberChanges();
  const dialogs = useDialogs();
  const share = useShare();
  // A colleague may have replaced the code since this phone's last sync.
  const invite = useAction(async () =>
    share.text(words.invitation(facility.name, await fetchJoinCode())),
  );

  async function replace(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: words.newCode,
      message: words.newCodeMessage,
      yes: words.newCode,
    });
    if (isConfirmed) {
      replaceJoinCode();
    }
  }

  return (
    <Card title={words.joinCode}>
      <Text
        testID="join-code"
        selectable
        variant="entry"
        color="primary"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.code}>
        {joinCode}
      </Text>
      <Text variant="small" color="textSecondary">
        {words.joinHint} {words.worksUntil(format.dateTime(expiresAt))}
      </Text>
      <View style={layout.wrap}>
        <Button grow variant="neutral" icon="sync" label={words.newCode} onPress={replace} />
        <Button grow icon="share" label={words.share} onPress={invite.run} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });
