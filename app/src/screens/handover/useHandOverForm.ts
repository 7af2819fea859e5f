import { zodResolver } from '@hookform/resolvers/zod';
import { handoversInOrder, requiredText, text, type Labour } from '@lahira/domain';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { LocalLabour } from '@db/localLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useSaveHandovers } from '@hooks/queries/useSaveHandovers';
import { useAction } from '@hooks/useAction';
import { assessmentOf } from '@hooks/useAssessment';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useShare } from '@hooks/useShare';
import { joinParts } from '@utils/joinParts';
import { handoverText } from './handoverSummary';
import { useTicks } from './useTicks';

const formSchema = z.object({
  offeredTo: requiredText('line'),
  /** By case id. */
  notes: z.record(z.string(), text('paragraph').optional()),
});

/** What she wrote in an offer that nobody has taken up, so that she need not type it again. */
function unacceptedNoteOf(labour: Labour): string {
  const steps = handoversInOrder(labour).filter(
    ({ step }) => step !== 'declined' && step !== 'withdrawn',
  );
  return steps.at(-1)?.note ?? '';
}

export function useHandOverForm(women: LocalLabour[]) {
  const locale = useLocale();
  const now = useNow();
  const facility = useFacility();
  const share = useShare();
  const { me, colleagues, nameOf } = useColleagues();
  const saveHandovers = useSaveHandovers();
  const ticks = useTicks(women);
  const form = useForm({
    shouldFocusError: false,
    resolver: zodResolver(formSchema),
    defaultValues: {
      offeredTo: colleagues.length === 1 ? colleagues[0]?.id : '',
      notes: Object.fromEntries(women.map((labour) => [labour.case.id, unacceptedNoteOf(labour)])),
    },
  });

  function offer({ offeredTo, notes }: z.output<typeof formSchema>): Promise<void> {
    return saveHandovers(
      ticks.ticked.map(({ case: { id } }) => ({
        caseId: id,
        step: 'offered',
        offeredTo,
        note: notes[id] || undefined,
      })),
    );
  }

  const shareText = useAction(() => {
    const { offeredTo, notes } = form.getValues();
    const heading = joinParts([
      locale.words.entities.handover,
      offeredTo ? `${me.name} → ${nameOf(offeredTo)}` : me.name,
      facility.name,
      locale.format.dateTime(now),
    ]);
    const parts = ticks.ticked.map((labour) =>
      handoverText(
        { labour, assessment: assessmentOf(labour, now), locale, now },
        notes[labour.case.id]?.trim(),
      ),
    );
    return share.text([heading, ...parts].join('\n\n'));
  });

  return { form, ticks, offer, shareText };
}
