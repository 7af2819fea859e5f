import { MINUTE } from '@lahira/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDialogs } from '@components/ui/useDialogs';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { usePractice } from '@hooks/usePractice';
import { useServices } from '@hooks/useServices';
import { everySecond } from '@utils/everySecond';

const LONGEST_PAUSE = 5 * MINUTE;

/**
 * Whoever picks the phone up after a pause may not know that it is in Practice. It asks rather than
 * leaves, or a student could go on with her exercise in the real ward. Call the result at each touch.
 */
export function useAskAfterPause(): () => void {
  const { stillTitle, stillMessage, leave: yes, stay: no } = useLocale().words.practice;
  const { uptime } = useServices();
  const { confirm } = useDialogs();
  const { leave } = usePractice();
  const touchedAt = useRef(uptime());

  function noteTouch(): void {
    touchedAt.current = uptime();
  }

  const ask = useAction(async () => {
    const wantsRealWard = await confirm({ title: stillTitle, message: stillMessage, yes, no });
    noteTouch();
    if (wantsRealWard) {
      leave();
    }
  });

  function askIfPaused(): void {
    if (uptime() - touchedAt.current >= LONGEST_PAUSE) {
      ask.run();
    }
  }

  const onTick = useEffectEvent(askIfPaused);
  useEffect(() => everySecond(() => onTick()), []);

  return () => {
    // Timers pause in the background, so her first touch can come before a tick.
    askIfPaused();
    noteTouch();
  };
}
