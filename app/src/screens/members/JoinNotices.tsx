import type { Member } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Notice } from '@components/ui/Notice';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useMemberChanges } from '@hooks/queries/useMembers';
import { useGuardedAction } from '@hooks/useGuardedAction';
import { useLocale } from '@hooks/useLocale';
import { layout } from '@theme/layout';

function JoinNotice({ member: { id, name, removed } }: { member: Member }) {
  const { members: words } = useLocale().words;
  const { navigate } = useNavigation();
  const { dismissJoinNotice, isPending } = useMemberChanges();
  const dismiss = useGuardedAction(() => dismissJoinNotice(id));

  return (
    <Card>
      <Notice
        icon="members"
        message={removed ? words.joinedAndGone(name) : words.joinNotice(name)}
      />
      <View style={layout.wrap}>
        {!removed && (
          <Button
            grow
            size="sm"
            variant="neutral"
            label={words.checkMember}
            onPress={() => navigate('Members')}
          />
        )}
        <Button
          grow
          size="sm"
          variant="neutral"
          label={words.dismissNotice}
          loading={isPending}
          onPress={dismiss.run}
        />
      </View>
    </Card>
  );
}

/** Tells a coordinator of each new member, until she dismisses it on any of her phones. */
export function JoinNotices() {
  const { me, newcomers } = useColleagues();
  if (me.role !== 'coordinator' || newcomers.length === 0) {
    return null;
  }
  return (
    <View style={layout.stack}>
      {newcomers.map((member) => (
        <JoinNotice key={member.id} member={member} />
      ))}
    </View>
  );
}
