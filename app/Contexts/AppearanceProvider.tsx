import { DARK_THEME, LIGHT_THEME } from '@Constants/theme';
import { usePreference } from '@Stores/hooks/usePreference';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { ThemeContext } from './ThemeContext';

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const [preference] = usePreference('theme');
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    // System dialogs, such as Android's date picker, then follow the choice. A browser lacks this.
    Appearance.setColorScheme?.(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  useEffect(() => {
    // The root view shows behind the screens during a rotation.
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
