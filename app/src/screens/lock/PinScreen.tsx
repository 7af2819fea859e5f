import { compact } from '@lahira/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EndedSignInNotice } from '@components/EndedSignInNotice';
import { Button } from '@components/ui/Button';
import { TopHeader } from '@components/ui/Header';
import { ListRow } from '@components/ui/ListRow';
import { Screen } from '@components/ui/Screen';
import { Sheet } from '@components/ui/Sheet';
import { useAuth } from '@hooks/useAuth';
import { useLocale } from '@hooks/useLocale';
import { useLock } from '@hooks/useLock';
import { useOverlays } from '@hooks/useOverlays';
import type { Credentials } from '@session/credentials';
import { isShared } from '@session/roster';
import { space } from '@theme/metrics';
import { WaitingOffersAt } from '../handover/WaitingOffers';
import { ColleagueRows } from '../switcher/ColleagueRows';

interface Props extends PropsWithChildren {
  person: Credentials;
  closeButton: ReactNode;
}

function OtherPeopleSheet({ email, close }: { email: string; close(): void }) {
  const { people: words } = useLocale().words;
  const { ask } = useLock();

  function signIn(): void {
    close();
    ask({ asks: 'sign_in' });
  }

  return (
    <Sheet title={words.changeMidwife} onClose={close}>
      <ListRow icon="addColleague" title={words.signInByEmail} onPress={signIn} />
      <ColleagueRows exceptEmail={email} close={close} />
    </Sheet>
  );
}

/** Says whose PIN is wanted, with the pad at the bottom. */
export function PinScreen({ person, closeButton, children }: Props) {
  const { people: words } = useLocale().words;
  const { openSheet } = useOverlays();
  const auth = useAuth();
  const hasColleagues = isShared(auth);
  const showOthers = () =>
    openSheet((close) => <OtherPeopleSheet email={person.email} close={close} />);

  return (
    <Screen
      header={
        <>
          <TopHeader title={person.user?.name ?? person.email} subtitle={person.facility?.name}>
            {closeButton}
          </TopHeader>
          {/* Up here, its coming does not move the keys. */}
          <WaitingOffersAt workplaces={compact([auth.session, ...auth.otherWorkplaces])} />
        </>
      }>
      {hasColleagues && (
        <Button
          size="sm"
          variant="soft"
          icon="switcher"
          label={words.changeMidwife}
          onPress={showOthers}
        />
      )}
      <EndedSignInNotice />
      <View style={styles.bottom}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bottom: { flexGrow: 1, justifyContent: 'flex-end', gap: space.md },
});
