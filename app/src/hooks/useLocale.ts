import { useLook } from '@context/LookContext';
import type { Locale } from '@i18n/locale';

export function useLocale(): Locale {
  return useLook().locale;
}
