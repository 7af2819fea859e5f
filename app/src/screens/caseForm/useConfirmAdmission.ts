import { changedFields, DAY, type CaseFields } from '@lahira/domain';
import { useDialogs } from '@components/ui/useDialogs';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { describeParity } from '@text/describeCase';
import { describeAge } from '@text/describeTime';

type Admission = Pick<CaseFields, 'gravida' | 'para' | 'abortus' | 'admittedAt'>;

/** Asks about what may be true but is more often a slip, unless it was already so `before`. */
export function useConfirmAdmission(
  before: Partial<Admission>,
): (admission: Admission) => Promise<boolean> {
  const locale = useLocale();
  const { doubts, common } = locale.words;
  const { now } = useServices();
  const dialogs = useDialogs();
  const ask = (title: string, message: string) =>
    dialogs.confirm({ title, message, yes: doubts.isRight, no: common.edit });
  const isUnchanged = (fields: Partial<Admission>) =>
    Object.keys(changedFields(before, fields)).length === 0;

  async function confirmParity({ gravida, para, abortus }: Admission): Promise<boolean> {
    if (gravida === undefined || para === undefined) {
      return true;
    }
    const parity = { gravida, para, abortus };
    if (para + (abortus ?? 0) < gravida || isUnchanged(parity)) {
      return true;
    }
    return ask(doubts.parityTitle(describeParity(parity)), doubts.parityMessage);
  }

  async function confirmDay({ admittedAt }: Admission): Promise<boolean> {
    const age = now() - Date.parse(admittedAt);
    if (age < DAY || isUnchanged({ admittedAt })) {
      return true;
    }
    return ask(
      doubts.admissionTitle,
      doubts.admissionMessage(locale.format.dateTime(admittedAt), describeAge(age, locale)),
    );
  }

  return async (admission) => (await confirmParity(admission)) && confirmDay(admission);
}
