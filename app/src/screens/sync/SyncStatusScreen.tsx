import { iconOfFailure } from '@components/iconOfFailure';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { Header } from '@components/ui/Header';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import { useSession } from '@context/SessionContext';
import type { LocalLabour } from '@db/localLabour';
import { useOpenLabours } from '@hooks/queries/useLabours';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { describeCase } from '@text/describeCase';
import { describeLastSync } from '@text/describeTime';
import { joinParts } from '@utils/joinParts';
import { ConflictCard } from './ConflictCard';
import { DeniedWriteCard } from './DeniedWriteCard';
import { describeCopy } from './describeCopy';

const MAX_WAITING_SHOWN = 30;

function UnsyncedWrites({ labours }: { labours: LocalLabour[] }) {
  const locale = useLocale();
  const { words, format } = locale;
  const now = useNow();
  const conflicts = labours.flatMap((labour) =>
    labour.conflicts.map((conflict) => (
      <ConflictCard key={conflict.mine.id} caseRecord={labour.case} conflict={conflict} />
    )),
  );
  const deniedWrites = labours.flatMap((labour) =>
    labour.deniedWrites.map((denied) => (
      <DeniedWriteCard key={denied.write.writeId} labour={labour} denied={denied} />
    )),
  );
  const waiting = labours.flatMap((labour) =>
    labour.queuedWrites
      .filter(({ state }) => state === 'pending')
      .map((own) => ({ ...own, caseRecord: labour.case })),
  );

  if (conflicts.length + deniedWrites.length + waiting.length === 0) {
    return <EmptyMessage icon="synced" message={words.sync.allSent} />;
  }
  return (
    <>
      {conflicts}
      {deniedWrites}
      {waiting.length > 0 && (
        <Card title={`${words.syncStates.pending}: ${format.number(waiting.length)}`}>
          {waiting.slice(0, MAX_WAITING_SHOWN).map(({ write, copy, caseRecord }) => (
            <ListRow
              key={write.writeId}
              icon="pending"
              title={describeCopy(write.entity, copy, caseRecord, locale)}
              detail={joinParts([
                format.moment(write.editedAt, now),
                describeCase(caseRecord, words),
              ])}
            />
          ))}
          {waiting.length > MAX_WAITING_SHOWN && (
            <Text color="textSecondary">
              {words.sync.andMore(waiting.length - MAX_WAITING_SHOWN)}
            </Text>
          )}
        </Card>
      )}
    </>
  );
}

export function SyncStatusScreen() {
  const locale = useLocale();
  const { words } = locale;
  const { sync } = useSession();
  const failure = useSyncStatus('failure');
  const isSyncing = useSyncStatus('isSyncing');
  const lastSync = describeLastSync(useSyncStatus('syncedAt'), useNow(), locale);

  return (
    <Screen
      header={<Header title={words.sync.title} subtitle={lastSync} />}
      footer={
        <Button
          grow
          icon="sync"
          label={words.sync.syncNow}
          loading={isSyncing}
          onPress={sync.syncNow}
        />
      }>
      {failure && (
        <Notice variant="inverse" icon={iconOfFailure(failure)} message={words.errors[failure]} />
      )}
      <QueryView query={useOpenLabours()}>
        {(labours) => <UnsyncedWrites labours={labours} />}
      </QueryView>
    </Screen>
  );
}
