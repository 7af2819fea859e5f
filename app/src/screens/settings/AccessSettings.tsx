import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { useSession } from '@context/SessionContext';
import { useAction } from '@hooks/useAction';
import { useAuth } from '@hooks/useAuth';
import { useLocale } from '@hooks/useLocale';
import { useLock } from '@hooks/useLock';
import { useOverlays } from '@hooks/useOverlays';
import { isShared } from '@session/roster';
import { usePinSheets } from './usePinSheets';

/** Her PIN, and the colleagues and workplaces that this phone serves. */
export function AccessSettings() {
  const { pin, people } = useLocale().words;
  const { email } = useSession();
  const { hasPin, removePin, ask } = useLock();
  const { showToast } = useOverlays();
  const { askCurrentPin, askNewPin } = usePinSheets(email);
  const needsPin = isShared(useAuth());

  const set = useAction(async () => {
    if (await askNewPin(pin.set)) {
      showToast(pin.saved);
    }
  });
  const change = useAction(async () => {
    if ((await askCurrentPin(pin.change)) && (await askNewPin(pin.change))) {
      showToast(pin.saved);
    }
  });
  const remove = useAction(async () => {
    if (await askCurrentPin(pin.remove)) {
      await removePin(email);
      showToast(pin.removed);
    }
  });
  const addColleague = useAction(async () => {
    if (hasPin(email) || (await askNewPin(pin.set, pin.neededToShare))) {
      ask({ asks: 'sign_in' });
    }
  });

  return (
    <Card isList>
      {hasPin(email) ? (
        <ListRow icon="pin" title={pin.change} detail={pin.hint} onPress={change.run} />
      ) : (
        <ListRow icon="pin" title={pin.set} detail={pin.hint} onPress={set.run} />
      )}
      {hasPin(email) && !needsPin && (
        <ListRow icon="delete" title={pin.remove} onPress={remove.run} />
      )}
      <ListRow
        icon="addColleague"
        title={people.addColleague}
        detail={people.addColleagueHint}
        onPress={addColleague.run}
      />
      <ListRow
        icon="workplace"
        title={people.addWorkplace}
        detail={people.addWorkplaceHint}
        onPress={() => ask({ asks: 'new_workplace', email })}
      />
    </Card>
  );
}
