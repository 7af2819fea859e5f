import { Card } from '@components/ui/Card';
import { Header } from '@components/ui/Header';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { useMembers } from '@hooks/queries/useMembers';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';
import { JoinCodeCard } from './JoinCodeCard';
import { MemberRow } from './MemberRow';

export function MembersScreen() {
  const { words } = useLocale();
  const facility = useFacility();

  return (
    <Screen header={<Header title={words.members.title} subtitle={facility.name} />}>
      <QueryView query={useMembers()}>
        {({ members, joinCode, joinCodeExpiresAt }) => (
          <>
            <JoinCodeCard joinCode={joinCode} expiresAt={joinCodeExpiresAt} />
            <Card isList>
              {members.map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
