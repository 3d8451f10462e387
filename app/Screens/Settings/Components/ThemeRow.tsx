import { OptionRow } from '@Components/OptionRow';
import { usePreference } from '@Stores/hooks/usePreference';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function ThemeRow(): ReactElement {
  const { t } = useTranslation();
  const [theme, setTheme] = usePreference('theme');
  return (
    <OptionRow
      icon={SunMoon}
      title={t('settings.theme.title')}
      options={[
        { value: 'system', label: t('settings.deviceDefault') },
        { value: 'light', label: t('settings.theme.light') },
        { value: 'dark', label: t('settings.theme.dark') },
      ]}
      value={theme}
      onChange={setTheme}
    />
  );
}
