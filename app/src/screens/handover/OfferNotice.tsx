import { responsibilityOf } from '@lahira/domain';
import { Notice } from '@components/ui/Notice';
import type { LabourProps } from '@components/WithLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useSaveHandovers } from '@hooks/queries/useSaveHandovers';
import { useGuardedAction } from '@hooks/useGuardedAction';
import { useLocale } from '@hooks/useLocale';

/** What has become of the last offer, unless it was accepted. Its author can withdraw it. */
export function OfferNotice({ labour }: LabourProps) {
  const { handover: words } = useLocale().words;
  const { me, nameOf } = useColleagues();
  const saveHandovers = useSaveHandovers();
  const withdraw = useGuardedAction(() =>
    saveHandovers([{ caseId: labour.case.id, step: 'withdrawn' }]),
  );
  const { midwifeId, offer, declinedBy } = responsibilityOf(labour);
  const isMine = midwifeId === me.id;

  if (offer?.offeredTo) {
    return (
      <Notice
        icon="handover"
        message={words.waitingFor(nameOf(offer.offeredTo))}
        action={isMine ? { label: words.withdraw, onPress: withdraw.run } : undefined}
      />
    );
  }
  if (declinedBy && isMine) {
    return (
      <Notice
        icon="handover"
        message={words.declinedBy(nameOf(declinedBy))}
        action={{ label: words.withdraw, onPress: withdraw.run }}
      />
    );
  }
  return null;
}
