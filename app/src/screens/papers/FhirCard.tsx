import { fhirBundleOf } from '@lahira/domain';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import type { LabourProps } from '@components/WithLabour';
import { fileNameOf } from '@documents/fileNameOf';
import { AppError } from '@errors/AppError';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useAction } from '@hooks/useAction';
import { useDocumentData } from '@hooks/useDocumentData';
import { useFacility } from '@hooks/useFacility';
import { useShare } from '@hooks/useShare';

export function FhirCard({ labour }: LabourProps) {
  const documentData = useDocumentData(labour);
  const { now, locale } = documentData;
  const facility = useFacility();
  const { papers } = locale.words;
  const { me, find } = useColleagues();
  const share = useShare();

  const shareBundle = useAction(async () => {
    // The file has no place to say that entries are missing from it.
    if (labour.unknownRecords.length > 0) {
      throw new AppError('needs_update');
    }
    const bundle = fhirBundleOf({ labour, facility, findMember: find, now });
    await share.json(fileNameOf('FHIR', documentData), bundle);
  });

  if (me.role !== 'coordinator') {
    return null;
  }
  return (
    <Card isList>
      <ListRow
        icon="share"
        title={papers.fhir}
        detail={papers.fhirHint}
        onPress={shareBundle.run}
      />
    </Card>
  );
}
