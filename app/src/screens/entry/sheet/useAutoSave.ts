import { useState } from 'react';
import { useOverlays } from '@hooks/useOverlays';
import type { EntryInput, InputGesture, InputValues } from '@observations/inputs';
import type { Step } from '../steps';

interface Options {
  step: Step;
  inputs: EntryInput[];
  /** Without it, every value waits for Save. */
  needsNoSave?(step: Step, values: InputValues): boolean;
  save(step: Step, values: InputValues): void;
}

/**
 * Stores a sheet at the key that fills its last input, if the value needs no Save. A sheet gets one
 * try: keys meant for the next sheet must not turn a waiting abnormal value into a normal one.
 */
export function useAutoSave({ step, inputs, needsNoSave, save }: Options) {
  const { guardAgainstDoubleTap } = useOverlays();
  const [state, setState] = useState<'ready' | 'off' | 'held back'>('ready');

  /** True if it began to save the values. */
  function afterChange(values: InputValues, gesture: InputGesture): boolean {
    if (!needsNoSave || state !== 'ready' || gesture === 'first key') {
      return false;
    }
    if (gesture === 'typed or stepped') {
      setState('off');
      return false;
    }
    const isOffScale = Boolean(values.code) && !inputs.some(({ name }) => name === 'code');
    if (!isOffScale && !inputs.every(({ name }) => values[name])) {
      return false;
    }
    if (isOffScale || !needsNoSave(step, values)) {
      setState('held back');
      return false;
    }
    setState('off');
    guardAgainstDoubleTap();
    save(step, values);
    return true;
  }

  return { afterChange, isHeldBack: state === 'held back' };
}
