import { splitByBaby, type Warning } from '@lahira/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { LocalLabour } from '@db/localLabour';
import { describeCase } from '@text/describeCase';
import { describeWarning } from '@text/describeWarning';
import { joinParts } from '@utils/joinParts';
import { assessmentOf } from './useAssessment';
import { useIsForeground } from './useIsForeground';
import { useLocale } from './useLocale';
import { useIsBehindLock } from './useLock';
import { useNow } from './useNow';
import { useServices } from './useServices';

interface OpenWarning {
  labour: LocalLabour;
  warning: Warning;
}

function openWarningsIn(labours: LocalLabour[], now: number): OpenWarning[] {
  return labours.flatMap((labour) =>
    assessmentOf(labour, now)
      .warnings.flatMap(splitByBaby)
      .filter(({ state }) => state === 'open')
      .map((warning) => ({ labour, warning })),
  );
}

/** It has just opened, gained a finding or become urgent. */
function isNews({ labour, warning }: OpenWarning, known: OpenWarning[]): boolean {
  return !known.some(
    (before) =>
      before.labour.case.id === labour.case.id &&
      before.warning.ruleCode === warning.ruleCode &&
      before.warning.first.id === warning.first.id &&
      before.warning.findings.length >= warning.findings.length &&
      (before.warning.urgent || !warning.urgent),
  );
}

/** Buzzes for each new warning and has a screen reader say it, whichever screen is open. */
export function useWarningFeedback(labours?: LocalLabour[]): void {
  const { feedback } = useServices();
  const locale = useLocale();
  const { words } = locale;
  const now = useNow();
  const isForeground = useIsForeground();
  const isLocked = useIsBehindLock();
  const known = useRef<OpenWarning[]>(undefined);

  const describe = ({ labour, warning }: OpenWarning) =>
    joinParts(
      [
        warning.urgent && words.warnings.urgent,
        describeCase(labour.case, words),
        describeWarning(warning, labour.case, now, locale),
      ],
      '. ',
    );

  const tell = useEffectEvent((news: OpenWarning[]) => {
    if (news.length > 0 && isForeground) {
      const details = isLocked ? [] : news.map(describe);
      feedback.buzz('warning');
      feedback.announce([words.announcements.newWarning, ...details].join('. '));
    }
  });

  useEffect(() => {
    if (labours) {
      const open = openWarningsIn(labours, now);
      // Those that are open when the app starts are not new.
      const before = known.current ?? open;
      known.current = open;
      tell(open.filter((each) => isNews(each, before)));
    }
  }, [labours, now]);
}
