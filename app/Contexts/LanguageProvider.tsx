import { createI18n, findSupportedLanguage } from '@Locales/i18n';
import { usePreference } from '@Stores/hooks/usePreference';
import { useLocales } from 'expo-localization';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { LanguageContext } from './LanguageContext';

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const [preference] = usePreference('language');
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = preference ?? findSupportedLanguage(deviceLanguageCodes);
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </I18nextProvider>
  );
}
