import { useLanguage } from '@Hooks/useLanguage';
import { useTheme } from '@Hooks/useTheme';
import { useLayoutEffect } from 'react';

/** Gives the app's language and theme to the browser: glyph forms, scrollbars and the title bar. */
export function useDocumentAppearance(): void {
  const language = useLanguage();
  const { colors, isDark } = useTheme();

  useLayoutEffect(() => {
    document.documentElement.lang = language === 'zh' ? 'zh-Hans' : language;
  }, [language]);

  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = isDark ? 'dark' : 'light';
    style.setProperty('--background', colors.background);
    style.setProperty('--accent', colors.primaryText);
    document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.tabBar);
  }, [colors, isDark]);
}
