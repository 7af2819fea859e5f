import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Header } from '@components/ui/Header';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { Placard } from '@components/ui/Placard';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import { useWard } from '@context/WardContext';
import { useOpenLabours } from '@hooks/queries/useLabours';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { describeLastSync } from '@i18n/describeTime';
import { describeWoman } from '@i18n/describeWoman';
import { joinParts } from '@i18n/joinParts';
import { Loaded } from '@components/ui/Loaded';
import type { LocalLabour } from '@db/localLabour';
import { ConflictCard } from './ConflictCard';
import { describeCopy } from './describeCopy';
import { RefusalCard } from './RefusalCard';

const MOST_WAITING_SHOWN = 30;

function Unsettled({ labours }: { labours: LocalLabour[] }) {
  const locale = useLocale();
  const { words, format } = locale;
  const now = useNow();
  const conflicts = labours.flatMap((labour) =>
    labour.conflicts.map((conflict) => (
      <ConflictCard key={conflict.mine.id} patient={labour.case} conflict={conflict} />
    )),
  );
  const refusals = labours.flatMap((labour) =>
    labour.refusals.map((refusal) => (
      <RefusalCard key={refusal.write.writeId} patient={labour.case} refusal={refusal} />
    )),
  );
  const waiting = labours.flatMap((labour) =>
    labour.ownWrites
      .filter(({ state }) => state === 'pending')
      .map((own) => ({ ...own, patient: labour.case })),
  );

  if (conflicts.length + refusals.length + waiting.length === 0) {
    return <Placard icon="synced" message={words.sync.allSent} />;
  }
  return (
    <>
      {conflicts}
      {refusals}
      {waiting.length > 0 && (
        <Card title={`${words.syncStates.pending}: ${format.number(waiting.length)}`}>
          {waiting.slice(0, MOST_WAITING_SHOWN).map(({ write, copy, patient }) => (
            <ListRow
              key={write.writeId}
              icon="pending"
              title={describeCopy(write.entity, copy, locale)}
              detail={joinParts([
                format.moment(write.editedAt, now),
                describeWoman(patient, words),
              ])}
            />
          ))}
          {waiting.length > MOST_WAITING_SHOWN && (
            <Text color="textSoft">{words.sync.andMore(waiting.length - MOST_WAITING_SHOWN)}</Text>
          )}
        </Card>
      )}
    </>
  );
}

export function SyncStatusScreen() {
  const locale = useLocale();
  const { words } = locale;
  const { sync } = useWard();
  const failure = useSyncStatus('failure');
  const isSyncing = useSyncStatus('isSyncing');
  const lastSync = describeLastSync(useSyncStatus('syncedAt'), useNow(), locale);

  return (
    <Screen
      header={<Header title={words.sync.title} subtitle={lastSync} />}
      footer={
        <Button
          grows
          icon="sync"
          label={words.sync.syncNow}
          isBusy={isSyncing}
          onPress={sync.syncNow}
        />
      }>
      {failure && <Notice tone="inverse" icon="offline" message={words.errors[failure]} />}
      <Loaded query={useOpenLabours()}>{(labours) => <Unsettled labours={labours} />}</Loaded>
    </Screen>
  );
}
