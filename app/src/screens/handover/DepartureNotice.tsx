import { isDepartureMissing } from '@lahira/domain';
import { Notice } from '@components/ui/Notice';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { useRecordNow } from '../birth/useRecordNow';

/** Stays from "I go with her" until someone records when the woman left. */
export function DepartureNotice({ labour }: LabourProps) {
  const { escort, fields } = useLocale().words;
  const leave = useRecordNow(labour, fields.leftAt, (leftAt) => ({
    entity: 'referral',
    before: labour.referral,
    fields: { leftAt },
  }));
  if (!isDepartureMissing(labour)) {
    return null;
  }
  return (
    <Notice
      icon="refer"
      message={escort.noDeparture}
      action={{ label: escort.leavingNow, onPress: leave }}
    />
  );
}
