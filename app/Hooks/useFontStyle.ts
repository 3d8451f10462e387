import { FONT_FAMILIES, type FontWeight } from '@Constants/theme';
import { useContext } from 'react';
import { I18nContext } from 'react-i18next';
import { Platform, type TextStyle } from 'react-native';

const CJK_CHARACTER = /[\u2E80-\u9FFF\uAC00-\uD7AF\uFF00-\uFFEF]/;

/** iOS would otherwise choose the Han glyph forms by the device's language, not the app's. */
const IOS_CJK_FAMILIES: Partial<Record<string, string>> = {
  ja: 'Hiragino Sans',
  zh: 'PingFang SC',
  ko: 'Apple SD Gothic Neo',
};

/** Returns the bundled font, or the language's system font when `text` has CJK characters. */
export function useFontStyle(text: string, weight: FontWeight): TextStyle {
  // Every text calls this hook, so it avoids the subscription that `useLanguage` makes.
  const { i18n } = useContext(I18nContext);
  if (!CJK_CHARACTER.test(text)) return { fontFamily: FONT_FAMILIES[weight] };
  return {
    fontFamily: Platform.OS === 'ios' ? IOS_CJK_FAMILIES[i18n.language] : undefined,
    fontWeight: weight === 'semibold' ? '600' : '400',
  };
}
