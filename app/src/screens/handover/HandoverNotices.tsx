import { compact, offereeOf, responsibilityOf } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { Strip } from '@components/ui/Strip';
import { syncStatesOf, type LocalLabour } from '@db/localLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useAuth } from '@hooks/useAuth';
import { useLocale } from '@hooks/useLocale';
import { describeWho } from '../caseList/describeWho';
import { useOpenResponsibility } from './useOpenResponsibility';
import { useWard } from './useWard';
import { WaitingOffers, WaitingOffersAt } from './WaitingOffers';

function hasUnsentOffer(labour: LocalLabour): boolean {
  const { offer } = responsibilityOf(labour);
  return offer !== undefined && syncStatesOf(labour).has(offer.id);
}

/** The bars below Case List for handovers that are not finished. */
export function HandoverNotices({ labours }: { labours: LocalLabour[] }) {
  const locale = useLocale();
  const words = locale.words.handover;
  const { navigate } = useNavigation();
  const { me, nameOf } = useColleagues();
  const { otherWorkplaces } = useAuth();
  const openResponsibility = useOpenResponsibility();
  const { mine, offeredToMe, withoutMidwife } = useWard(labours);

  const namesOf = (userIds: string[]) => [...new Set(userIds)].map(nameOf).join(', ');
  const offeredBy = offeredToMe.map((labour) => responsibilityOf(labour).midwifeId);
  const declinedBy = compact(mine.map((labour) => responsibilityOf(labour).declinedBy));
  const waiting = mine.filter((labour) => responsibilityOf(labour).offer);
  const otherOffereeIds = compact(labours.map(offereeOf)).filter((userId) => userId !== me.id);
  const [firstWithoutMidwife] = withoutMidwife;

  return (
    <>
      {firstWithoutMidwife && (
        <Strip
          icon="handover"
          message={words.needsMidwife(describeWho(firstWithoutMidwife.case, locale))}
          onPress={() => openResponsibility(firstWithoutMidwife.case.id)}
        />
      )}
      {declinedBy.length > 0 && (
        <Strip
          icon="handover"
          message={words.declinedBy(namesOf(declinedBy))}
          onPress={() => navigate('HandOver')}
        />
      )}
      {waiting.length > 0 && (
        <Strip
          icon="handover"
          message={waiting.some(hasUnsentOffer) ? words.notSent : words.stillYours(waiting.length)}
          onPress={() => navigate('HandOver')}
        />
      )}
      <WaitingOffers offereeIds={otherOffereeIds} />
      <WaitingOffersAt workplaces={otherWorkplaces} />
      {offeredToMe.length > 0 && (
        <Strip
          icon="handover"
          variant="primary"
          message={words.incoming(namesOf(offeredBy), offeredToMe.length)}
          onPress={() => navigate('AcceptHandover')}
        />
      )}
    </>
  );
}
