import type { Labour } from '@lahira/domain';
import { useState } from 'react';
import { useDialogs } from '@components/ui/useDialogs';
import { useLocale } from '@hooks/useLocale';
import { describeCase } from '@text/describeCase';

const USUAL_GRAMS = { min: 1500, max: 4500 };

/** Asks once about a weight that may be a slip of the finger. True if it stands. */
export function useConfirmWeight(labour: Labour): (grams?: number) => Promise<boolean> {
  const { words, format } = useLocale();
  const dialogs = useDialogs();
  const [confirmed] = useState(() => new Set(labour.births.map(({ weightGrams }) => weightGrams)));

  return async (grams) => {
    if (
      grams === undefined ||
      confirmed.has(grams) ||
      (grams >= USUAL_GRAMS.min && grams <= USUAL_GRAMS.max)
    ) {
      return true;
    }
    const stands = await dialogs.confirm({
      title: words.birth.unlikelyWeightTitle,
      subtitle: describeCase(labour.case, words),
      message: words.birth.unlikelyWeightMessage(`${format.number(grams)} g`),
      yes: words.doubts.isRight,
      no: words.common.edit,
    });
    if (stands) {
      confirmed.add(grams);
    }
    return stands;
  };
}
