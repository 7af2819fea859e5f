import { ListRow } from '@components/ui/ListRow';
import { Sheet } from '@components/ui/Sheet';
import { useAction } from '@hooks/useAction';
import { useAuth } from '@hooks/useAuth';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';
import { useLock } from '@hooks/useLock';
import { ownSignInsIn } from '@session/roster';
import { ColleagueRows } from './ColleagueRows';

export function SwitcherSheet({ title, close }: { title: string; close(): void }) {
  const { people: words } = useLocale().words;
  const auth = useAuth();
  const { hasPin, lock } = useLock();
  const here = useFacility();
  const changeWorkplace = useAction(auth.changeWorkplace);
  const email = auth.credentials?.email;
  const elsewhere = ownSignInsIn(auth).filter(({ facility }) => facility.id !== here.id);

  function lockNow(): void {
    close();
    lock();
  }

  return (
    <Sheet title={title} onClose={close}>
      {hasPin(email) && <ListRow icon="pin" title={words.lockNow} onPress={lockNow} />}
      {elsewhere.map(({ facility }) => (
        <ListRow
          key={facility.id}
          icon="workplace"
          title={facility.name}
          onPress={() => changeWorkplace.run(facility.id)}
        />
      ))}
      <ColleagueRows exceptEmail={email} close={close} />
    </Sheet>
  );
}
