import { isUnresolved, type Assessment } from '@lahira/domain';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@components/ui/Badge';
import { TitleBlock } from '@components/ui/TitleBlock';
import { NO_RECORDER, RecorderContext } from '@context/RecorderContext';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import type { Variant } from '@theme/colors';
import { layout } from '@theme/layout';
import { size, space } from '@theme/metrics';
import { SwitcherButton } from '../switcher/SwitcherButton';

interface Props {
  /** One for each woman in the facility's care, and for each whose baby stayed when she left. */
  assessments: Assessment[];
  womenCount: number;
}

/** All three counts always show, so that a change in one moves no card. */
function WardSummary({ assessments, womenCount }: Props) {
  const { home } = useLocale().words;
  const now = useNow();
  const inCare = assessments.filter(({ milestones }) => milestones.closedAt === undefined);
  const unresolved = inCare.flatMap(({ warnings }) => warnings.filter(isUnresolved));
  const overdue = assessments.filter(({ due }) => due.some(({ at }) => at < now));

  let warningVariant: Variant = 'neutral';
  if (unresolved.some(({ state }) => state === 'open')) {
    warningVariant = 'danger';
  } else if (unresolved.length > 0) {
    warningVariant = 'warning';
  }

  return (
    <View accessible testID="ward-summary" style={[layout.wrap, styles.counts]}>
      <Badge variant="soft" label={home.women(womenCount)} />
      <Badge variant={warningVariant} label={home.warnings(unresolved.length)} />
      <Badge
        variant={overdue.length > 0 ? 'warning' : 'neutral'}
        label={home.overdue(overdue.length)}
      />
    </View>
  );
}

/** Who is signed in, where, and how the ward stands. Its children stand beside her name. */
export function HomeHeader({ assessments, womenCount, children }: PropsWithChildren<Props>) {
  const { home } = useLocale().words;
  const { me } = useColleagues();
  const facility = useFacility();

  return (
    <View style={[layout.column, styles.header]}>
      <View style={[layout.row, styles.greeting]}>
        {/* These titles already name both. */}
        <RecorderContext value={NO_RECORDER}>
          <TitleBlock title={home.greeting(me.name)} subtitle={facility.name} />
        </RecorderContext>
        {children}
        <SwitcherButton />
      </View>
      {assessments.length > 0 && <WardSummary assessments={assessments} womenCount={womenCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  greeting: { minHeight: size.touch + space.xs },
  counts: { gap: space.xs },
});
