import { Strip } from '@components/ui/Strip';
import { useOffereeIds, type OfferSource } from '@hooks/queries/useOffereeIds';
import { useAction } from '@hooks/useAction';
import { useAuth } from '@hooks/useAuth';
import { useLocale } from '@hooks/useLocale';
import { useLock, useLockPrompt } from '@hooks/useLock';
import type { SignIn } from '@session/credentials';
import { joinParts } from '@utils/joinParts';

/** A bar for each of these members who is signed in on the phone. The lock shows it, so it names no patient. */
export function WaitingOffers({ offereeIds }: { offereeIds: string[] }) {
  const { people } = useLocale().words;
  const auth = useAuth();
  const { ask } = useLock();
  const prompt = useLockPrompt();
  const changeWorkplace = useAction(auth.changeWorkplace);
  const { credentials, signIns } = auth;

  /** Undefined while her PIN is already being asked for. */
  function wayTo({ email, facility }: SignIn): (() => void) | undefined {
    if (email === prompt?.email) {
      return undefined;
    }
    if (!prompt && email === credentials?.email) {
      return () => changeWorkplace.run(facility.id);
    }
    return () => ask({ asks: 'pin', email });
  }

  return signIns
    .filter(({ user }) => offereeIds.includes(user.id))
    .map((signIn) => {
      const { user, facility } = signIn;
      const isElsewhere = facility.id !== credentials?.facility?.id;
      const message = joinParts([people.handoverWaitsFor(user.name), isElsewhere && facility.name]);
      return <Strip key={user.id} icon="handover" message={message} onPress={wayTo(signIn)} />;
    });
}

function OffersAt({ workplace }: { workplace: OfferSource }) {
  return <WaitingOffers offereeIds={useOffereeIds(workplace)} />;
}

/** The same for workplaces whose Case List is not in view. */
export function WaitingOffersAt({ workplaces }: { workplaces: OfferSource[] }) {
  const { signIns } = useAuth();
  return workplaces.map((workplace) => {
    const { id } = workplace.facility.getState();
    const hasSignIn = signIns.some(({ facility }) => facility.id === id);
    return hasSignIn && <OffersAt key={id} workplace={workplace} />;
  });
}
