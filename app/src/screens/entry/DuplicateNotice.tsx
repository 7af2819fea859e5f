import { cameAfterCareEnded, possibleDuplicatesIn } from '@lahira/domain';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@components/ui/Notice';
import type { LabourProps } from '@components/WithLabour';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { describeEntry } from '@text/describeRecord';
import { space } from '@theme/metrics';
import { useDuplicates } from './questions/useDuplicates';

/** Stays until someone says whether two midwives' entries were one event or two. */
export function DuplicateNotice({ labour }: LabourProps) {
  const locale = useLocale();
  const { duplicate } = locale.words;
  const { showToast } = useOverlays();
  const ask = useAction(useDuplicates(labour).askIfOne);
  const pairs = useMemo(() => possibleDuplicatesIn(labour), [labour]);
  // Whoever closed the case had every pair in front of her, except one with a late entry.
  const pair = pairs.find(
    ({ kept, extra }) =>
      !labour.outcome || [kept, extra].some(({ record }) => cameAfterCareEnded(record, labour)),
  );
  if (!pair) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Notice
        message={duplicate.notice(describeEntry(pair.kept, labour, locale))}
        action={{
          label: duplicate.check,
          onPress: () => (labour.outcome ? showToast(duplicate.closed) : ask.run(pair)),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: space.xs } });
