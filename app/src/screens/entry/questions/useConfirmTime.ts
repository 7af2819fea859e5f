import {
  babiesOf,
  checkEntryTime,
  isOnServer,
  startOfMinute,
  toIso,
  type EntryTimeVerdict,
} from '@lahira/domain';
import { isFromClock } from '@clock/moveWrites';
import { useDialogs } from '@components/ui/useDialogs';
import type { LocalLabour } from '@db/localLabour';
import type { Draft } from '@db/saveDrafts';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useServices } from '@hooks/useServices';
import { describeCase } from '@text/describeCase';

interface ConfirmedTime {
  time: number;
  /** To be saved with the entry: the move of her admission, if she agreed to one. */
  drafts: Draft[];
}

export function verdictOnTime(time: number, labour: LocalLabour, now: number): EntryTimeVerdict {
  // What was done between a birth elsewhere and her arrival must not move her admission.
  const birthTimes = babiesOf(labour).map(({ birthAt }) => Date.parse(birthAt));
  return checkEntryTime(time, Math.min(Date.parse(labour.case.admittedAt), ...birthTimes), now);
}

/** Checks an entry's time, and asks her what to do if it is wrong. Undefined means do not save. */
export function useConfirmTime(labour: LocalLabour) {
  const { words, format } = useLocale();
  const { clock, now } = useServices();
  const { showToast } = useOverlays();
  const dialogs = useDialogs();
  const admittedAt = Date.parse(labour.case.admittedAt);
  const isAdmissionSent = isOnServer(labour.case);
  const subtitle = describeCase(labour.case, words);

  /** A clock that reads earlier than the case's creation is slow. A sync corrects its entries. */
  function isFromSlowClock(time: number): boolean {
    const isUnchecked = clock.state.getState().trust !== 'measured';
    const isBehind = isAdmissionSent && now() < Date.parse(labour.case.createdAt);
    return isUnchecked && isBehind && isFromClock(toIso(time), toIso(now()));
  }

  async function offerToMoveAdmission(time: number): Promise<ConfirmedTime | undefined> {
    const agrees = await dialogs.confirm({
      title: words.entry.moveAdmissionTitle,
      subtitle,
      message: words.entry.moveAdmissionMessage(
        format.moment(admittedAt, now()),
        format.moment(time, now()),
      ),
      yes: words.entry.moveAdmission,
    });
    const move: Draft = {
      entity: 'case',
      before: labour.case,
      // A clock correction leaves a whole minute alone, so it stays before the entries already sent.
      fields: { admittedAt: toIso(isAdmissionSent ? startOfMinute(time) : time) },
    };
    return agrees ? { time, drafts: [move] } : undefined;
  }

  async function confirmTime(time: number): Promise<ConfirmedTime | undefined> {
    switch (verdictOnTime(time, labour, now())) {
      case 'fine':
        return { time, drafts: [] };
      case 'before_admission':
        return isFromSlowClock(time) ? { time, drafts: [] } : offerToMoveAdmission(time);
      case 'ahead':
        showToast(words.validation.time_ahead);
        return undefined;
    }
  }

  return confirmTime;
}
