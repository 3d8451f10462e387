// Lines are broken here, not by the web engine, so that every engine gives the same pages.
import { FONT_SIZE, type TextStyle } from './svg';

/** Advance widths in em: the larger of Helvetica's (which Arial shares) and Roboto's. */
const WIDTH_CLASSES: [width: number, characters: string][] = [
  [0.28, " !',.:;I[]ijl|í·"],
  [0.36, '"()-`frt{}'],
  [0.53, '*/\\^cksvxyz'],
  [0.57, '$0123456789?JL_abdeghnopquáéñóúü'],
  [0.62, '#+<=>FTZ'],
  [0.68, '&ABEKPSVXY~–'],
  [0.73, 'CDHNRU'],
  [0.78, 'GOQw'],
  [0.89, '%Mm'],
];
const WIDTHS_BY_CHARACTER = new Map(
  WIDTH_CLASSES.flatMap(([width, characters]) =>
    [...characters].map((character) => [character, width] as const),
  ),
);
/** CJK characters have this width, and it bounds the letters of other scripts. */
const FULL_WIDTH = 1;
const EMOJI_WIDTH = 1.4;
const BOLD_FACTOR = 1.1;
const ELLIPSIS = '…';

const ZERO_WIDTH_CHARACTER = /[\u0300-\u036F\u200B-\u200D\u3099\u309A\uFE00-\uFE0F]/;
const EMOJI = /[\u2300-\u2BFF\uD83C-\uD83E]/;
const LINE_BREAK = /\r\n?|\n/;
const CJK_RANGES = '\\u2E80-\\u9FFF\\uF900-\\uFAFF\\uFF00-\\uFFEF';
/** A word or one CJK character, with the brackets and punctuation that must stay beside it. */
const UNBREAKABLE_RUN = new RegExp(
  `[（「『【《]*(?:[^\\s${CJK_RANGES}]+|\\S)[、。，．・：；？！ー）」』】》ゃゅょっャュョッ]*\\s*|\\s+`,
  'g',
);

function getCharacterWidth(character: string, isBold = false): number {
  const width = WIDTHS_BY_CHARACTER.get(character);
  if (width !== undefined) return isBold ? width * BOLD_FACTOR : width;
  if (ZERO_WIDTH_CHARACTER.test(character)) return 0;
  return EMOJI.test(character) ? EMOJI_WIDTH : FULL_WIDTH;
}

/** Estimates the width of `text` from above. */
export function measureText(text: string, { size = FONT_SIZE, isBold }: TextStyle = {}): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character, isBold);
  return width * size;
}

function wrapParagraph(paragraph: string, maxWidth: number, style: TextStyle): string[] {
  if (measureText(paragraph, style) <= maxWidth) return [paragraph];
  const runs = (paragraph.match(UNBREAKABLE_RUN) ?? []).flatMap((run) =>
    measureText(run.trimEnd(), style) > maxWidth ? [...run] : run,
  );
  const lines = [''];
  let lineWidth = 0;
  for (const run of runs) {
    if (lineWidth > 0 && lineWidth + measureText(run.trimEnd(), style) > maxWidth) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += run;
    lineWidth += measureText(run, style);
  }
  return lines.map((line) => line.trimEnd());
}

/** Returns at least one line. Only white space is dropped. */
export function wrapText(text: string, maxWidth: number, style: TextStyle = {}): string[] {
  return text
    .trimEnd()
    .split(LINE_BREAK)
    .flatMap((paragraph) => wrapParagraph(paragraph, maxWidth, style));
}

export function truncateText(text: string, maxWidth: number, style: TextStyle): string {
  if (measureText(text, style) <= maxWidth) return text;
  return wrapText(text, maxWidth - measureText(ELLIPSIS, style), style)[0] + ELLIPSIS;
}
