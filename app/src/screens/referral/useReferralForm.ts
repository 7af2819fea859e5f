import {
  CALLED_OFF_FIELDS,
  isReasonToReferMother,
  isReferred,
  isUnresolved,
  referralDecisionOf,
  SUMMARY_FIELDS,
  toIso,
  withSuggestions,
  type ReferralFields,
} from '@lahira/domain';
import { useState } from 'react';
import { useLiveRecordForm } from '@components/form/useLiveRecordForm';
import type { LocalLabour } from '@db/localLabour';
import type { Draft } from '@db/saveDrafts';
import type { DocumentData } from '@documents/documentData';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useBegunAt } from '@hooks/queries/useFormStart';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { titleOfWarning } from '@text/describeWarning';
import { referralFormSchema, type Answers } from './referralFormSchema';
import { useSaveLetter } from './useSaveLetter';

type Changes = Partial<ReferralFields>;

const SUGGESTED_FIELDS = [
  ['referralReason', 'suggestedReason'],
  ['decidedAt', 'suggestedDecidedAt'],
  ['referredBy', 'suggestedReferredBy'],
] as const;

/** A suggestion that she left alone is stored as one. What she typed or cleared replaces it. */
function fieldsToStore(edits: Changes, suggestion?: Changes): Changes {
  const fields = { ...suggestion, ...edits };
  for (const [typed, suggested] of SUGGESTED_FIELDS) {
    if (typed in edits) {
      fields[suggested] = undefined;
    }
  }
  return fields;
}

function onlySummary(edits: Changes): Changes {
  return Object.fromEntries(
    Object.entries(edits).filter(([name]) => SUMMARY_FIELDS.includes(name)),
  );
}

/**
 * A closing as referred is the decision. Where a summary or a called-off referral began the record
 * before it, the record must say so, or it would date the decision from its own beginning.
 */
function suggestionFromClosing(labour: LocalLabour): Changes | undefined {
  const { referral } = labour;
  const decision = referralDecisionOf(labour);
  if (!referral || !decision || referral.decidedAt || referral.createdAt >= decision.decidedAt) {
    return undefined;
  }
  return { suggestedDecidedAt: decision.decidedAt, suggestedReferredBy: decision.referredBy };
}

export function useReferralForm(labour: LocalLabour, isSummary: boolean) {
  const { words } = useLocale();
  const { now } = useServices();
  const { me } = useColleagues();
  const { warnings, milestones } = useAssessment(labour);
  const begunAt = useBegunAt(labour);
  const saveLetter = useSaveLetter(labour);

  /** A referral starts from her unresolved warnings, so that in a hurry she need type nothing. */
  function suggest(decidedAt: number): Changes {
    const titles = warnings
      .filter(isUnresolved)
      .filter((warning) => isReasonToReferMother(warning, decidedAt, milestones.lastBirthAt))
      .map((warning) => titleOfWarning(warning, words));
    return {
      suggestedReason: titles.join('; ') || undefined,
      suggestedDecidedAt: toIso(decidedAt),
      suggestedReferredBy: me.id,
    };
  }

  const [atOpening, setAtOpening] = useState(() => (isSummary ? undefined : suggest(begunAt)));
  // Once it is decided, here or by a colleague, calling it off must not bring the suggestion back.
  if (atOpening && isReferred(labour)) {
    setAtOpening(undefined);
  }
  const suggestion = atOpening
    ? { ...atOpening, suggestedDecidedAt: toIso(begunAt) }
    : suggestionFromClosing(labour);
  const shown = withSuggestions({ ...labour.referral, ...suggestion });
  const { form, unsaved, editsIn, restartFrom } = useLiveRecordForm(
    referralFormSchema({ now, admittedAt: labour.case.admittedAt, shown }),
    shown,
    labour.referral,
  );

  async function saveFields(
    fields: Changes,
    editedFrom?: Changes,
    others: Draft[] = [],
  ): Promise<DocumentData> {
    const before = labour.referral ? { ...labour.referral, ...editedFrom } : undefined;
    const saved = await saveLetter({ entity: 'referral', before, fields }, ...others);
    restartFrom(saved.labour.referral ?? {});
    return saved;
  }

  function saveAnswers(answers: Answers, suggested?: Changes): Promise<DocumentData> {
    const { edits, editedFrom } = editsIn(answers);
    if (!suggested && !isReferred(labour)) {
      // She may have typed into a referral that a colleague has called off since.
      return saveFields(onlySummary(edits), editedFrom);
    }
    return saveFields(fieldsToStore(edits, suggested), editedFrom);
  }

  function callOff(): Promise<DocumentData> {
    const cleared = Object.fromEntries(CALLED_OFF_FIELDS.map((name) => [name, undefined]));
    // The step releases every escort, also one whom this phone has not heard of yet.
    const callOffStep: Draft = { entity: 'handover', fields: { step: 'referral_called_off' } };
    return saveFields(cleared, {}, [callOffStep]);
  }

  return {
    form,
    unsaved,
    isReferring: suggestion !== undefined || isReferred(labour),
    store: (answers: Answers) => saveAnswers(answers, suggestion),
    refer: (answers: Answers) => saveAnswers(answers, suggest(now())),
    callOff,
  };
}
