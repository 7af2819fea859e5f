import { toIso } from '@lahira/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { v7 as uuid } from 'uuid';
import { canBeCorrected, correctStamp, keptTimeOf, stampNow } from '@clock/stamp';
import type { FormEdit } from '@db/unsavedForms';
import { useSheetRoute } from '@hooks/queries/useSheetRoute';
import { useUnsavedEdits } from '@hooks/queries/useUnsavedEdits';
import { useOverlays } from '@hooks/useOverlays';
import { useServices } from '@hooks/useServices';
import type { InputValues } from '@observations/inputs';
import type { Step } from '../steps';

const TIME_PATH = 'time';

interface Options {
  caseId: string;
  /** The sheet in hand. */
  step?: Step;
  reopenedId?: string;
  /** Undefined means now. */
  time?: number;
  followsClock: boolean;
  restoreTime(time: number, followsClock: boolean): void;
}

/**
 * Keeps what she enters in a sheet on the phone, so that the sheet comes back if the app is ended.
 * A reading is kept with its time, so that it cannot pass for a fresh one.
 */
export function useUnsavedEntry({
  caseId,
  step,
  reopenedId,
  time,
  followsClock,
  restoreTime,
}: Options) {
  const { showError } = useOverlays();
  const { clock, now } = useServices();
  const isNoteOrDrug = step?.kind === 'note' || step?.kind === 'drug';
  // A new round starts empty, and must not overwrite a reading that still waits to come back.
  const [readingId] = useState(() => uuid());
  const id = reopenedId ?? (isNoteOrDrug ? `${step.kind}/${caseId}` : readingId);
  const copy = useUnsavedEdits(id, useSheetRoute(caseId, step ? { id, ...step } : undefined));
  const [restored, setRestored] = useState<InputValues>();
  const entered = useRef<InputValues>(undefined);

  function timeEdit(): FormEdit {
    const stamp = { ...stampNow(clock), at: time ?? now() };
    return {
      path: TIME_PATH,
      from: '',
      to: toIso(stamp.at),
      stamp: followsClock ? stamp : undefined,
    };
  }

  function keep(values: InputValues): void {
    entered.current = values;
    const filled = Object.entries(values).filter(([, value]) => value);
    const edits = filled.map(([path, to]) => ({ path, from: '', to }));
    copy.replace(isNoteOrDrug || edits.length === 0 ? edits : [...edits, timeEdit()]);
  }

  function restoreTimeIn({ to, stamp }: FormEdit): void {
    if (!stamp) {
      restoreTime(Date.parse(String(to)), false);
      return;
    }
    const state = clock.state.getState();
    const { at, mark } = correctStamp(stamp, state, now());
    restoreTime(keptTimeOf(at, mark, state), canBeCorrected(mark, state));
  }

  const restore = useEffectEvent(async () => {
    const edits = await copy.take();
    if (edits.length === 0) {
      return;
    }
    const valueEdits = edits.filter(({ path }) => path !== TIME_PATH);
    const keptTime = edits.find(({ path }) => path === TIME_PATH);
    entered.current = Object.fromEntries(valueEdits.map(({ path, to }) => [path, String(to)]));
    setRestored(entered.current);
    if (keptTime) {
      restoreTimeIn(keptTime);
    }
    copy.replace(edits);
  });

  const mayHaveCopy = isNoteOrDrug || reopenedId !== undefined;
  useEffect(() => {
    if (mayHaveCopy) {
      restore().catch(showError);
    }
  }, [mayHaveCopy, showError]);

  const keepWithNewTime = useEffectEvent(() => {
    if (entered.current) {
      keep(entered.current);
    }
  });
  useEffect(() => keepWithNewTime(), [time]);

  return {
    restored,
    keep,
    /** Call it once the entry is saved or discarded. */
    forget(): void {
      setRestored(undefined);
      keep({});
    },
  };
}
