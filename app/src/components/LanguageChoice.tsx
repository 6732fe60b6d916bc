import { useTranslation } from 'react-i18next';

import { chooseLanguage, LANGUAGES } from '../i18n';
import { ChipChoice } from './ChipChoice';

export function LanguageChoice() {
  const { t, i18n } = useTranslation();
  return (
    <ChipChoice
      testID="language"
      label={t('account.language')}
      choices={LANGUAGES}
      value={i18n.language}
      onChoose={(language) => void chooseLanguage(language)}
    />
  );
}
