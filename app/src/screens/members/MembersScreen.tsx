import { Card } from '@components/ui/Card';
import { Header } from '@components/ui/Header';
import { ListRow } from '@components/ui/ListRow';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { useSession } from '@context/SessionContext';
import { useMembers } from '@hooks/queries/useMembers';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useOverlays } from '@hooks/useOverlays';
import { describeCode } from '@text/describeCode';
import { describeLastSync } from '@text/describeTime';
import { JoinCodeCard } from './JoinCodeCard';
import { MemberSheet } from './MemberSheet';

export function MembersScreen() {
  const locale = useLocale();
  const { words } = locale;
  const { user } = useSession();
  const facility = useFacility();
  const { openSheet } = useOverlays();
  const now = useNow();

  return (
    <Screen header={<Header title={words.members.title} subtitle={facility.name} />}>
      <QueryView query={useMembers()}>
        {({ members, joinCode }) => (
          <>
            <JoinCodeCard joinCode={joinCode} />
            <Card isList>
              {members.map((member) => (
                <ListRow
                  key={member.id}
                  title={member.id === user.id ? words.members.you(member.name) : member.name}
                  detail={`${describeCode(words.codes, member.role, words)}\n${describeLastSync(member.lastSyncAt, now, locale)}`}
                  onPress={() =>
                    openSheet((close) => <MemberSheet member={member} close={close} />)
                  }
                />
              ))}
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
