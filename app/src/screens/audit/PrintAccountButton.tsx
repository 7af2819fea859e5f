import { Button } from '@components/ui/Button';
import type { LabourProps } from '@components/WithLabour';
import { timedAccountHtml } from '@documents/timedAccount/timedAccountHtml';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useShareDocument } from '@hooks/useShareDocument';
import type { AuditLine } from './auditLines';
import { changesIn } from './changesIn';
import { knownWritesIn } from './knownWritesIn';

interface Props extends LabourProps {
  lines: AuditLine[];
  isPhoneCopy: boolean;
}

export function PrintAccountButton({ labour, lines, isPhoneCopy }: Props) {
  const { timedAccount } = useLocale().words;
  const shareDocument = useShareDocument(labour);
  const print = useAction(() =>
    shareDocument(timedAccount.title, (documentData, paper) =>
      timedAccountHtml(
        {
          changes: changesIn(lines, documentData),
          writes: knownWritesIn(lines, labour),
          isPhoneCopy,
        },
        documentData,
        paper,
      ),
    ),
  );

  return (
    <Button
      grow
      icon="print"
      label={timedAccount.print}
      loading={print.isRunning}
      onPress={print.run}
    />
  );
}
