import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { createStore, useStore } from 'zustand';
import { createLocale, type Locale } from '@i18n/locale';
import { darkColors, lightColors, type Colors } from '@theme/colors';
import { useAppContext } from './AppContext';
import { requiredContext } from './requiredContext';
import { useReducesMotion } from './useReducesMotion';

interface Appearance {
  locale: Locale;
  theme: { isDark: boolean; colors: Colors; reducesMotion: boolean };
}

export const [AppearanceContext, useAppearance] = requiredContext<Appearance>('AppearanceContext');

const signedOutFacility = createStore(() => ({ timeZone: 'Asia/Jakarta' as const }));

/** Works out the language and the theme once, for every piece of text on the screen. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const { preferences, auth, services } = useAppContext();
  const { language, theme: themeChoice } = useStore(preferences);
  const reducesMotion = useReducesMotion();
  const systemScheme = useColorScheme();
  const { session } = useStore(auth);
  const timeZone = useStore(
    session?.facility ?? signedOutFacility,
    (facility) => facility.timeZone,
  );
  const isDark = (themeChoice === 'system' ? systemScheme : themeChoice) === 'dark';

  const locale = useMemo(() => createLocale(language, timeZone), [language, timeZone]);
  const appearance = useMemo(
    () => ({ locale, theme: { isDark, colors: isDark ? darkColors : lightColors, reducesMotion } }),
    [locale, isDark, reducesMotion],
  );
  useEffect(() => services.display.setTheme(themeChoice), [services, themeChoice]);

  return (
    <AppearanceContext value={appearance}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </AppearanceContext>
  );
}
