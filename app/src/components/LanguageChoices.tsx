import { useLocale } from '@hooks/useLocale';
import { useChangePreferences } from '@hooks/usePreference';
import { LANGUAGE_NAMES, LANGUAGES } from '@i18n/locale';
import { ChoiceGroup } from './ui/ChoiceGroup';

export function LanguageChoices() {
  const locale = useLocale();
  const change = useChangePreferences();
  return (
    <ChoiceGroup
      label={locale.words.settings.language}
      options={LANGUAGES}
      labelOf={(language) => LANGUAGE_NAMES[language]}
      chosen={[locale.language]}
      onPress={(language) => change({ language })}
    />
  );
}
