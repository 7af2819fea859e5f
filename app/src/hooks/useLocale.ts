import { useAppearance } from '@context/AppearanceContext';
import type { Locale } from '@i18n/locale';

export function useLocale(): Locale {
  return useAppearance().locale;
}
