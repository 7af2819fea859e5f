import { isBeingCorrected } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@components/ui/Notice';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { describeDeaths } from '@text/describeBirth';
import { space } from '@theme/metrics';
import { neededAdmissionFields } from '../caseForm/admissionGaps';
import { useReopen } from '../reopen/useReopen';

/** A death, an admission that is still to be filled in, and a reopened case that does not ring. */
export function RecordNotices({ labour }: LabourProps) {
  const locale = useLocale();
  const { arrival, reopen } = locale.words;
  const { navigate } = useNavigation();
  const deaths = describeDeaths(labour, locale);
  const isIncomplete = !labour.outcome && neededAdmissionFields(labour).length > 0;
  const resumeCare = useReopen(labour);
  const isSilent = isBeingCorrected(labour);
  if (deaths.length === 0 && !isIncomplete && !isSilent) {
    return null;
  }

  return (
    <View style={styles.notices}>
      {deaths.length > 0 && <Notice variant="neutral" message={deaths.join('\n')} />}
      {isIncomplete && (
        <Notice
          icon="edit"
          message={arrival.incomplete}
          action={{
            label: arrival.fillIn,
            onPress: () => navigate('EditCase', { caseId: labour.case.id }),
          }}
        />
      )}
      {isSilent && (
        <Notice
          variant="neutral"
          message={reopen.nothingRings}
          action={resumeCare ? { label: reopen.resumeCare, onPress: resumeCare } : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { paddingVertical: space.xs, gap: space.xs } });
