import type { Language } from '@Types/language';

import type { PaperSize } from '../types';
import { type Box, PRINT_COLORS } from './paper';
import { drawElement, escapeMarkup, FONT_SIZE } from './svg';

/** The space around each page on screen, in CSS pixels. */
export const PREVIEW_PADDING = 12;

/** System fonts of iOS, Windows and Android. `textLayout.ts` holds the Latin fonts' widths. */
const LATIN_FONTS = 'Helvetica, Arial, Roboto';
const CJK_FONTS: Partial<Record<Language, string>> = {
  ja: '"Hiragino Sans", "Yu Gothic", "Noto Sans CJK JP"',
  zh: '"PingFang SC", "Microsoft YaHei", "Noto Sans CJK SC"',
  ko: '"Apple SD Gothic Neo", "Malgun Gothic", "Noto Sans CJK KR"',
};

interface HtmlInput {
  title: string;
  language: Language;
  paperSize: PaperSize;
  pageBox: Box;
  pageMarkups: readonly string[];
}

/**
 * Each page is one `svg` as wide as the paper. It has no absolute size, because WebKit and Chromium
 * map CSS pixels to points differently.
 */
export function buildHtml({ title, language, paperSize, pageBox, pageMarkups }: HtmlInput): string {
  const { width, height } = pageBox;
  const attributes = {
    viewBox: `0 0 ${width} ${height}`,
    'font-size': FONT_SIZE,
    fill: PRINT_COLORS.text,
  };
  const fonts = [LATIN_FONTS, CJK_FONTS[language], 'sans-serif'].filter(Boolean).join(', ');
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=8">
<meta name="format-detection" content="telephone=no, date=no">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeMarkup(title)}</title>
<style>
@page { size: ${paperSize} landscape; margin: 0; }
body { margin: 0; font-family: ${fonts}; text-rendering: geometricPrecision; -webkit-text-size-adjust: none; }
section { break-inside: avoid; }
section + section { break-before: page; }
section > svg { display: block; width: 100%; }
@media screen {
  section { margin: ${PREVIEW_PADDING}px; background: ${PRINT_COLORS.background}; box-shadow: 0 1px 4px ${PRINT_COLORS.shadow}; }
}
</style>
</head>
<body>
${pageMarkups.map((markup) => `<section>${drawElement('svg', attributes, markup)}</section>`).join('\n')}
</body>
</html>`;
}
