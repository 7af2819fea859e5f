import type { ListedMember } from '@lahira/domain';
import { ListRow } from '@components/ui/ListRow';
import { useSession } from '@context/SessionContext';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useOverlays } from '@hooks/useOverlays';
import { describeCode } from '@text/describeCode';
import { describeLastSync } from '@text/describeTime';
import { joinParts } from '@utils/joinParts';
import { MemberSheet } from './MemberSheet';

export function MemberRow({ member }: { member: ListedMember }) {
  const locale = useLocale();
  const { words, format } = locale;
  const { openSheet } = useOverlays();
  const now = useNow();
  const isMe = member.id === useSession().user.id;
  const lines = [
    joinParts([describeCode(words.codes, member.role, words), member.regNumber]),
    member.email,
    words.members.joined(format.date(Date.parse(member.joinedAt))),
    describeLastSync(member.lastSyncAt, now, locale),
  ];

  return (
    <ListRow
      title={isMe ? words.members.you(member.name) : member.name}
      detail={lines.join('\n')}
      onPress={() =>
        openSheet((close) => <MemberSheet member={member} isMe={isMe} close={close} />)
      }
    />
  );
}
