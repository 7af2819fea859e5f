import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { describeUnknownRecords } from '@text/describeUnknownRecords';
import { Notice } from './ui/Notice';
import type { LabourProps } from './WithLabour';

export function UnknownDataNotice({ labour }: LabourProps) {
  const message = describeUnknownRecords(labour, useNow(), useLocale());
  return message === '' ? null : <Notice message={message} />;
}
