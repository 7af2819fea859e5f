import { canMoveBack, type MovedEntry } from '@hooks/queries/useMovedEntries';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { ListRow } from '../ui/ListRow';
import { TickBox } from '../ui/TickBox';
import { Touchable } from '../ui/Touchable';
import { describeMoved } from './describeMoved';

interface Props {
  entry: MovedEntry;
  isTicked: boolean;
  onToggle(): void;
}

export function MovedEntryRow({ entry, isTicked, onToggle }: Props) {
  const locale = useLocale();
  const { words, format } = locale;
  const now = useNow();
  const title = describeMoved(entry, locale);
  const detail = words.clock.fromTo(
    format.moment(entry.stampedAt, now),
    format.moment(entry.movedTo, now),
  );
  if (!canMoveBack(entry)) {
    return <ListRow title={title} detail={detail} />;
  }
  return (
    <Touchable role="checkbox" aria-checked={isTicked} onPress={onToggle}>
      <ListRow title={title} detail={detail} trailing={<TickBox isTicked={isTicked} />} />
    </Touchable>
  );
}
