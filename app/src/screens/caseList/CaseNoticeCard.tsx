import {
  closingEndsBabyChecks,
  DAY,
  isAhead,
  isBeingCorrected,
  isUnresolved,
  lastWriterOf,
  lateWarningsOf,
  recordsOf,
  type Labour,
} from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import { warningAppearance } from '@components/warningAppearance';
import type { LabourProps } from '@components/WithLabour';
import { useSession } from '@context/SessionContext';
import type { CaseNotice } from '@db/caseNotices';
import { useLabour } from '@hooks/queries/useLabours';
import { useAction } from '@hooks/useAction';
import { useAssessment } from '@hooks/useAssessment';
import { useColleagueEnding } from '@hooks/useColleagueEnding';
import { useGuardedAction } from '@hooks/useGuardedAction';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { titleOfWarning } from '@text/describeWarning';
import { layout } from '@theme/layout';
import { distinctTitles } from './describeWho';

interface Props {
  notice: CaseNotice;
  /** Every woman with a card or a notice, from whom her title must differ. */
  listed: Labour[];
  onRemove(): Promise<void>;
}

const MESSAGES = { ended: 'leftOpen', late: 'lateWarning', unseen: 'unseenEntries' } as const;

function hasWorkedOn(labour: Labour, userId: string): boolean {
  return labour.case.createdBy === userId || recordsOf(labour).map(lastWriterOf).includes(userId);
}

function LoadedCard({
  labour,
  notice: { caseId, kind, arrivedAt },
  listed,
  onRemove,
}: Props & LabourProps) {
  const locale = useLocale();
  const { words } = locale;
  const { endedCase } = words;
  const { navigate } = useNavigation();
  const { user } = useSession();
  const now = useNow();
  const ending = useColleagueEnding(labour);
  const remove = useAction(onRemove);
  const dismiss = useGuardedAction(onRemove);
  const unresolved = useAssessment(labour).warnings.filter(isUnresolved);
  const late = lateWarningsOf(labour, now);

  const hasEndedBabyChecks =
    labour.outcome !== undefined &&
    closingEndsBabyChecks(labour, Date.parse(labour.outcome.createdAt));
  const concernsHer =
    ending !== undefined &&
    (unresolved.length > 0 || hasEndedBabyChecks || hasWorkedOn(labour, user.id));
  // If she has closed it again since the notice came, she had those entries before her.
  const hasClosedUnaware =
    labour.outcome?.recordedBy === user.id &&
    !isAhead(Date.parse(labour.outcome.createdAt), Date.parse(arrivedAt));

  let isShown: boolean;
  if (late.length > 0) {
    // A case has one card at a time, and a late warning comes first.
    isShown = kind === 'late';
  } else if (kind === 'ended') {
    isShown = concernsHer;
  } else {
    isShown = kind === 'unseen' && hasClosedUnaware && unresolved.length > 0;
  }

  // One with nothing to say is kept for a day, since the rest of its case may be yet to arrive.
  const isSpent = !isShown && now - Date.parse(arrivedAt) > DAY;
  const removeSpent = useEffectEvent(() => remove.run());
  useEffect(() => {
    if (isSpent) {
      removeSpent();
    }
  }, [isSpent]);

  if (!isShown) {
    return null;
  }
  const warnings = kind === 'late' ? late : unresolved;
  const [worst] = warnings;
  const others = listed.map((other) => other.case).filter(({ id }) => id !== caseId);
  const titleOf = distinctTitles([labour.case, ...others], locale);
  const status = isBeingCorrected(labour) ? words.reopen.beingCorrected : words.entities.outcome;
  const titles = warnings.map((warning) => titleOfWarning(warning, words)).join('; ');

  return (
    <Card testID="case-notice">
      <View>
        <Text variant="heading" numberOfLines={1}>
          {titleOf(labour.case)}
        </Text>
        <Text variant="small" color="textSecondary" aria-live="polite">
          {ending ?? status}
        </Text>
      </View>
      {worst && (
        <Notice {...warningAppearance(worst)} message={endedCase[MESSAGES[kind]](titles)} />
      )}
      {hasEndedBabyChecks && <Notice icon="warning" message={endedCase.babyChecksEnded} />}
      {kind === 'late' ? (
        <Button
          size="sm"
          label={endedCase.seeWarning}
          onPress={() => navigate('Warnings', { caseId })}
        />
      ) : (
        <View style={layout.wrap}>
          <Button
            grow
            size="sm"
            variant="neutral"
            label={endedCase.open}
            onPress={() => navigate('Partograph', { caseId })}
          />
          <Button grow size="sm" variant="soft" label={endedCase.dismiss} onPress={dismiss.run} />
        </View>
      )}
    </Card>
  );
}

/** Stands in for the card of a case that has left the list, if there is something to tell her. */
export function CaseNoticeCard(props: Props) {
  const { data: labour } = useLabour(props.notice.caseId);
  return labour ? <LoadedCard {...props} labour={labour} /> : null;
}
