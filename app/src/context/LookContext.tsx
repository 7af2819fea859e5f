import { useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { usePreference } from '@hooks/usePreference';
import { useSession } from '@hooks/useSession';
import { createLocale, type Locale } from '@i18n/locale';
import { darkColors, lightColors, type Colors } from '@theme/colors';
import { requiredContext } from './requiredContext';

interface Look {
  locale: Locale;
  theme: { isDark: boolean; colors: Colors };
}

const [LookContext, useLook] = requiredContext<Look>('The look');
export { useLook };

/** Works out the language and the theme once, for every piece of text on the screen. */
export function LookProvider({ children }: PropsWithChildren) {
  const language = usePreference('language');
  const themeChoice = usePreference('theme');
  const systemScheme = useColorScheme();
  const timeZone = useSession().ward?.facility.timeZone ?? 'Asia/Jakarta';
  const isDark = (themeChoice === 'system' ? systemScheme : themeChoice) === 'dark';

  const locale = useMemo(() => createLocale(language, timeZone), [language, timeZone]);
  const look = useMemo(
    () => ({ locale, theme: { isDark, colors: isDark ? darkColors : lightColors } }),
    [locale, isDark],
  );
  return (
    <LookContext value={look}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </LookContext>
  );
}
