import { responsibilityOf } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@components/ui/Button';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { Header } from '@components/ui/Header';
import { Screen } from '@components/ui/Screen';
import type { LocalLabour } from '@db/localLabour';
import { useSaveHandovers } from '@hooks/queries/useSaveHandovers';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { HandoverNote } from './HandoverNote';
import { useTicks } from './useTicks';
import { useWard } from './useWard';
import { WithActiveLabours } from './WithActiveLabours';
import { WomanCard } from './WomanCard';

function Offers({ labours }: { labours: LocalLabour[] }) {
  const { handover: words, handoverSteps } = useLocale().words;
  const { goBack } = useNavigation();
  const { showToast } = useOverlays();
  const saveHandovers = useSaveHandovers();
  const { offeredToMe } = useWard(labours);
  const { ticked, isTicked, toggle } = useTicks(offeredToMe);
  const count = ticked.length;

  const answer = useAction(async (step: 'accepted' | 'declined') => {
    await saveHandovers(ticked.map((labour) => ({ caseId: labour.case.id, step })));
    showToast(handoverSteps[step]);
    if (count === offeredToMe.length) {
      goBack();
    }
  });

  const header = <Header title={words.incomingTitle} />;
  if (offeredToMe.length === 0) {
    return (
      <Screen header={header}>
        <EmptyMessage icon="handover" message={words.noneIncoming} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            variant="neutral"
            label={words.decline}
            disabled={count === 0}
            onPress={() => answer.run('declined')}
          />
          <Button
            grow
            label={words.accept(count)}
            disabled={count === 0}
            onPress={() => answer.run('accepted')}
          />
        </>
      }>
      {offeredToMe.map((labour) => {
        const { offer } = responsibilityOf(labour);
        return (
          <WomanCard
            key={labour.case.id}
            labour={labour}
            isTicked={isTicked(labour)}
            onToggle={() => toggle(labour)}>
            {offer && <HandoverNote handover={offer} />}
          </WomanCard>
        );
      })}
    </Screen>
  );
}

export function AcceptHandoverScreen() {
  const { words } = useLocale();
  return (
    <WithActiveLabours title={words.handover.incomingTitle}>
      {(labours) => <Offers labours={labours} />}
    </WithActiveLabours>
  );
}
