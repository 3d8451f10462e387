import { OptionRow } from '@Components/OptionRow';
import { usePreference } from '@Stores/hooks/usePreference';
import { type Language, LANGUAGES } from '@Types/language';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const NATIVE_NAMES: Record<Language, string> = {
  ja: '日本語',
  en: 'English',
  zh: '简体中文',
  ko: '한국어',
  es: 'Español',
};

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = usePreference('language');
  return (
    <OptionRow
      icon={Languages}
      title={t('settings.language')}
      options={[
        { value: null, label: t('settings.deviceDefault') },
        ...LANGUAGES.map((value) => ({ value, label: NATIVE_NAMES[value] })),
      ]}
      value={language}
      onChange={setLanguage}
    />
  );
}
