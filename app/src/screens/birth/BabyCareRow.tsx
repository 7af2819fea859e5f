import { careTimeOf, wasTickedInNotes, type BabyCareField, type Birth } from '@lahira/domain';
import { ListRow } from '@components/ui/ListRow';
import { Text } from '@components/ui/Text';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { nameOfTwin } from '@text/describeBirth';
import { joinParts } from '@utils/joinParts';
import { birthDraft } from './birthDraft';
import { RowButton } from './RowButton';
import { useRecordNow } from './useRecordNow';

interface Props extends LabourProps {
  birth: Birth;
  name: BabyCareField;
  mayRecord: boolean;
}

/** One item of newborn care: its time, or a button that records it in one tap. */
export function BabyCareRow({ labour, birth, name, mayRecord }: Props) {
  const { words, format } = useLocale();
  const now = useNow();
  const title = words.fields[name];
  const what = joinParts([title, nameOfTwin(labour.case, birth.fetus, words)]);
  const record = useRecordNow(labour, what, (at) =>
    birthDraft(labour, birth.fetus, { [name]: at }),
  );
  const time = careTimeOf(name, birth, labour);

  if (time !== undefined) {
    return (
      <ListRow title={title} trailing={<Text variant="label">{format.moment(time, now)}</Text>} />
    );
  }
  if (wasTickedInNotes(name, labour.deliveryNotes)) {
    return <ListRow title={title} detail={words.baby.tickedInNotes} />;
  }
  if (!mayRecord) {
    return <ListRow title={title} detail={words.common.notRecorded} />;
  }
  return (
    <ListRow
      title={title}
      trailing={<RowButton what={what} label={words.baby.recordNow} onPress={record} />}
    />
  );
}
