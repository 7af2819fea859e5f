import { useMemo, useRef } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { CaseNotice } from '@db/caseNotices';
import { useActiveLabours, useLabours } from '@hooks/queries/useLabours';
import { space } from '@theme/metrics';
import { CaseNoticeCard } from './CaseNoticeCard';

interface Props {
  notices: CaseNotice[];
  onRemove(notice: CaseNotice): Promise<void>;
  /** Goes by their height, since a notice with nothing to tell draws no card. */
  onGrow(): void;
}

export function CaseNotices({ notices, onRemove, onGrow }: Props) {
  const height = useRef(0);
  const { data: active = [] } = useActiveLabours();
  const noticeIds = useMemo(() => [...new Set(notices.map(({ caseId }) => caseId))], [notices]);
  const { labours: noticed = [] } = useLabours(noticeIds);
  const listed = [...noticed, ...active.filter((labour) => !noticeIds.includes(labour.case.id))];

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > height.current) {
      onGrow();
    }
    height.current = layout.height;
  }

  return (
    <View onLayout={onLayout} style={styles.notices}>
      {notices.map((notice) => (
        <CaseNoticeCard
          key={notice.kind + notice.caseId}
          notice={notice}
          listed={listed}
          onRemove={() => onRemove(notice)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: space.md } });
