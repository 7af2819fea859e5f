import { ListRow } from '@components/ui/ListRow';
import { useAuth } from '@hooks/useAuth';
import { useLock } from '@hooks/useLock';
import { peopleIn } from '@session/roster';

/** Everyone else on this phone. A tap asks for her PIN. */
export function ColleagueRows({ exceptEmail, close }: { exceptEmail?: string; close(): void }) {
  const { ask } = useLock();
  const colleagues = peopleIn(useAuth()).filter(({ email }) => email !== exceptEmail);

  function askPinOf(email: string): void {
    close();
    ask({ asks: 'pin', email });
  }

  return colleagues.map(({ email, user, facility }) => (
    <ListRow
      key={email}
      icon="midwife"
      title={user.name}
      detail={facility.name}
      onPress={() => askPinOf(email)}
    />
  ));
}
