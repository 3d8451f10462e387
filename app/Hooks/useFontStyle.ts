import { FONT_FAMILIES, type FontWeight } from '@Constants/theme';
import { Platform, type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { useLanguage } from './useLanguage';

const CJK_CHARACTER = /[\u2E80-\u9FFF\uAC00-\uD7AF\uFF00-\uFFEF]/;

const bundledFonts = StyleSheet.create({
  medium: { fontFamily: FONT_FAMILIES.medium },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
});

const systemWeights = StyleSheet.create({
  medium: { fontWeight: '400' },
  semibold: { fontWeight: '600' },
});

/** iOS would otherwise choose the Han glyph forms by the device's language, not the app's. */
const iosCjkFonts: Partial<Record<string, TextStyle>> = StyleSheet.create({
  ja: { fontFamily: 'Hiragino Sans' },
  zh: { fontFamily: 'PingFang SC' },
  ko: { fontFamily: 'Apple SD Gothic Neo' },
});

/** Returns the bundled font, or the language's system font when `text` has CJK characters. */
export function useFontStyle(text: string, weight: FontWeight): StyleProp<TextStyle> {
  const language = useLanguage();
  if (!CJK_CHARACTER.test(text)) return bundledFonts[weight];
  return [systemWeights[weight], Platform.OS === 'ios' && iosCjkFonts[language]];
}
