import { Button } from '@components/ui/Button';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { Notice } from '@components/ui/Notice';
import { useDialogs } from '@components/ui/useDialogs';
import { useKeptAtSignOut } from '@hooks/queries/useKeptAtSignOut';
import { useActiveLabours } from '@hooks/queries/useLabours';
import { useAction } from '@hooks/useAction';
import { useAuth } from '@hooks/useAuth';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';
import type { SignIn } from '@session/credentials';
import { ownSignInsIn } from '@session/roster';

interface SheetProps {
  /** Her other workplaces that she signs out of too. */
  elsewhere: SignIn[];
  onAnswer(isConfirmed?: boolean): void;
}

/** It opens without waiting for the network, and changes its words when the server answers. */
function SignOutSheet({ elsewhere, onAnswer }: SheetProps) {
  const { settings, people, signOut: words } = useLocale().words;
  const here = useFacility();
  const signInsHere = useAuth().signIns.filter(({ facility }) => facility.id === here.id);
  const hasColleagueHere = signInsHere.length > 1;
  const { kept, hasSynced } = useKeptAtSignOut(elsewhere);
  const { data: labours = [] } = useActiveLabours();

  let message = words.unconfirmed;
  if (hasColleagueHere) {
    message = people.recordsStay;
  } else if (kept?.everything) {
    message = words.onlyCopy;
  } else if (kept && kept.writes > 0) {
    message = words.waiting(kept.writes);
  } else if (kept && hasSynced) {
    message = words.allSent;
  }

  return (
    <ConfirmationSheet
      title={words.title}
      details={
        <>
          {labours.length > 0 && !hasSynced && !hasColleagueHere && (
            <Notice variant="inverse" icon="offline" message={words.noWayBack(labours.length)} />
          )}
          {elsewhere.map(({ facility }) => (
            <Notice
              key={facility.id}
              icon="workplace"
              message={people.alsoSignsOutOf(facility.name)}
            />
          ))}
        </>
      }
      message={message}
      yes={settings.signOut}
      onAnswer={onAnswer}
    />
  );
}

export function SignOutButton() {
  const { settings, people } = useLocale().words;
  const auth = useAuth();
  const here = useFacility();
  const { prompt } = useDialogs();
  const elsewhere = ownSignInsIn(auth).filter(({ facility }) => facility.id !== here.id);

  const confirm = (alsoLeaving: SignIn[]) =>
    prompt<boolean | undefined>((answer) => (
      <SignOutSheet elsewhere={alsoLeaving} onAnswer={answer} />
    ));
  const signOut = useAction(async () => {
    if (await confirm(elsewhere)) {
      await auth.signOut();
    }
  });
  const signOutHere = useAction(async () => {
    if (await confirm([])) {
      await auth.signOutHere();
    }
  });

  return (
    <>
      <Button
        variant="neutral"
        icon="signOut"
        label={settings.signOut}
        loading={signOut.isRunning}
        onPress={signOut.run}
      />
      {elsewhere.length > 0 && (
        <Button
          size="sm"
          variant="ghost"
          label={people.signOutOnlyOf(here.name)}
          loading={signOutHere.isRunning}
          onPress={signOutHere.run}
        />
      )}
    </>
  );
}
