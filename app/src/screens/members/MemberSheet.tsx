import type { Member } from '@lahira/domain';
import { ListRow } from '@components/ui/ListRow';
import { Sheet } from '@components/ui/Sheet';
import { useDialogs } from '@components/ui/useDialogs';
import { useMemberChanges } from '@hooks/queries/useMembers';
import { useLocale } from '@hooks/useLocale';
import { describeCode } from '@text/describeCode';

interface Props {
  member: Pick<Member, 'id' | 'name' | 'role'>;
  /** She cannot remove herself here. Leaving, in Settings, sends her entries first. */
  isMe: boolean;
  close(): void;
}

export function MemberSheet({ member: { id, name, role }, isMe, close }: Props) {
  const { words: allWords } = useLocale();
  const words = allWords.members;
  const changes = useMemberChanges();
  const dialogs = useDialogs();
  const isCoordinator = role === 'coordinator';

  const swapLabel = isCoordinator ? words.demote : words.appoint;

  async function swapRole(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: swapLabel,
      message: isCoordinator ? words.demoteMessage(name) : words.appointMessage(name),
      yes: words.changeRole,
    });
    if (isConfirmed) {
      changes.changeRole(id, isCoordinator ? 'midwife' : 'coordinator');
      close();
    }
  }

  async function remove(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: words.remove,
      message: words.removeMessage(name),
      yes: words.removeNow,
    });
    if (isConfirmed) {
      changes.remove(id);
      close();
    }
  }

  return (
    <Sheet title={name} subtitle={describeCode(allWords.codes, role, allWords)} onClose={close}>
      <ListRow icon="members" title={swapLabel} onPress={swapRole} />
      {!isMe && <ListRow icon="denied" title={words.remove} onPress={remove} />}
    </Sheet>
  );
}
