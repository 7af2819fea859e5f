import { ActivityIndicator } from 'react-native';
import { ListRow } from '@components/ui/ListRow';
import type { LabourProps } from '@components/WithLabour';
import { referralHtml } from '@documents/referral/referralHtml';
import { useAction } from '@hooks/useAction';
import { useDocumentData } from '@hooks/useDocumentData';
import { useLocale } from '@hooks/useLocale';
import { useShare } from '@hooks/useShare';

/** The letter that goes with a referred baby. The Referral screen would refer the mother too. */
export function ShareSummaryRow({ labour }: LabourProps) {
  const { referral } = useLocale().words;
  const share = useShare();
  const documentData = useDocumentData(labour);
  const sharePdf = useAction(() =>
    share.pdf(referral.title, (paper) => referralHtml(documentData, paper)),
  );

  return (
    <ListRow
      icon="share"
      title={referral.title}
      detail={referral.sharePdf}
      trailing={sharePdf.isRunning && <ActivityIndicator />}
      onPress={sharePdf.run}
    />
  );
}
