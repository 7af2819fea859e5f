import { useMemo, useState, type PropsWithChildren } from 'react';
import { markedAsPractice } from '@documents/markedAsPractice';
import { wordsInPractice } from '@i18n/wordsInPractice';
import type { PracticeWard } from '@session/practice/openPractice';
import { createOverlayStore } from '@store/createOverlayStore';
import { AppContext, useAppContext, type AppContextValue } from './AppContext';
import { AppearanceContext, useAppearance } from './AppearanceContext';
import { QueryScope } from './QueryScope';
import { SessionContext } from './SessionContext';

/** Gives the screens inside it Practice's records, clock, words and marked documents. */
export function PracticeScope({
  ward: { session, clock },
  children,
}: PropsWithChildren<{ ward: PracticeWard }>) {
  const app = useAppContext();
  const { locale, theme } = useAppearance();
  const [practiceApp] = useState<AppContextValue>(() => ({
    ...app,
    services: {
      ...app.services,
      ...markedAsPractice(app.services, locale.words),
      clock,
      now: clock.now,
    },
    // Its own, because an open sheet in the real ward holds real reminders back.
    overlays: createOverlayStore(app.errorLog),
  }));
  const appearance = useMemo(
    () => ({ theme, locale: { ...locale, words: wordsInPractice(locale.words) } }),
    [theme, locale],
  );

  return (
    <AppContext value={practiceApp}>
      <AppearanceContext value={appearance}>
        <SessionContext value={session}>
          <QueryScope>{children}</QueryScope>
        </SessionContext>
      </AppearanceContext>
    </AppContext>
  );
}
