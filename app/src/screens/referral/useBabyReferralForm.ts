import {
  isUnresolved,
  newbornOf,
  splitByBaby,
  toIso,
  type Birth,
  type BirthFields,
} from '@lahira/domain';
import { useState } from 'react';
import type { z } from 'zod';
import { useLiveRecordForm } from '@components/form/useLiveRecordForm';
import type { LocalLabour } from '@db/localLabour';
import type { DocumentData } from '@documents/documentData';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useBegunAt } from '@hooks/queries/useFormStart';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { titleOfWarning } from '@text/describeWarning';
import { babyReferralSchema } from '../birth/babySchema';
import { useSaveLetter } from './useSaveLetter';

export function useBabyReferralForm(labour: LocalLabour, birth: Birth) {
  const { words } = useLocale();
  const { now } = useServices();
  const { me } = useColleagues();
  const { warnings } = useAssessment(labour);
  const begunAt = useBegunAt(labour);
  const saveLetter = useSaveLetter(labour);

  const [atOpening, setAtOpening] = useState((): Partial<BirthFields> | undefined => ({
    referredBy: me.id,
    referralCause: warnings
      .flatMap(splitByBaby)
      .filter((warning) => isUnresolved(warning) && newbornOf(warning) === birth.fetus)
      .map((warning) => titleOfWarning(warning, words))
      .join('; '),
  }));
  if (atOpening && birth.referredAt !== undefined) {
    setAtOpening(undefined);
  }
  const suggestion = atOpening ? { ...atOpening, referredAt: toIso(begunAt) } : undefined;
  const { form, unsaved, editsIn, restartFrom } = useLiveRecordForm(
    babyReferralSchema(birth, now),
    {
      ...birth,
      ...suggestion,
    },
    birth,
  );

  async function store(
    answers: z.output<ReturnType<typeof babyReferralSchema>>,
  ): Promise<DocumentData> {
    const { edits, editedFrom } = editsIn(answers);
    const saved = await saveLetter({
      entity: 'birth',
      before: suggestion ? birth : { ...birth, ...editedFrom },
      fields: { ...suggestion, ...edits },
    });
    restartFrom(answers);
    return saved;
  }

  return { form, unsaved, store };
}
