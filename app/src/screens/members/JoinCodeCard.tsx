import { StyleSheet, View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { useWard } from '@context/WardContext';
import { useMemberChanges } from '@hooks/queries/useMembers';
import { useAction } from '@hooks/useAction';
import { useAsk } from '@hooks/useAsk';
import { useLocale } from '@hooks/useLocale';
import { useShare } from '@hooks/useShare';
import { layout } from '@theme/layout';

export function JoinCodeCard({ joinCode }: { joinCode: string }) {
  const { members: words } = useLocale().words;
  const { facility } = useWard();
  const { replaceJoinCode } = useMemberChanges();
  const ask = useAsk();
  const share = useShare();
  const invite = useAction(() => share.text(words.invitation(facility.name, joinCode)));

  async function replace(): Promise<void> {
    if (
      await ask.toConfirm({
        title: words.newCode,
        message: words.newCodeMessage,
        yes: words.newCode,
      })
    ) {
      replaceJoinCode();
    }
  }

  return (
    <Card title={words.joinCode}>
      <Text
        testID="join-code"
        selectable
        variant="entry"
        color="action"
        align="center"
        allowFontScaling={false}
        style={styles.code}>
        {joinCode}
      </Text>
      <Text variant="small" color="textSoft">
        {words.joinHint}
      </Text>
      <View style={layout.wrap}>
        <Button grows tone="neutral" icon="sync" label={words.newCode} onPress={replace} />
        <Button grows icon="share" label={words.share} onPress={invite.run} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });
