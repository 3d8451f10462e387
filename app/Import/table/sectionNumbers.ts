// Reads an outline from section numbers that change their style at each level: 一, (一), 1, (1).
const NUMERAL = '[一二三四五六七八九十]+|[가나다라마바사아자차카타파하]|[IVX]+|[A-Za-z]';
const SECTION_NUMBER = new RegExp(
  `^[(第]?(?:${NUMERAL}|\\d+)(?:[.-]?\\d+)?(?:[.-]\\d+)*(?:\\)|章|节|節|部分|阶段)?$`,
);
const NAME_PREFIX = /^(?:[①-⑳]|[(（]\S{1,3}?[)）]|\d+(?:\.\d+)+|\S{1,5}?(?=[、.．\s]))/;
/** As in "I beam" or "A block". */
const ONE_LETTER_WORD = /^[A-Za-z] /;
const CIRCLED_NUMBER = /^[①-⑳]$/;
/** The styles of WBS numbers, which nest by their value instead. */
const WBS_STYLE = /^1([.-]1)*$/;

/** Returns the number that starts a name such as "一、基础工程" or "1.2 Rebar"; empty without one. */
export function getNamePrefix(name: string): string {
  if (ONE_LETTER_WORD.test(name)) return '';
  const prefix = NAME_PREFIX.exec(name)?.[0] ?? '';
  return SECTION_NUMBER.test(prefix.normalize('NFKC')) ? prefix : '';
}

/** Returns the first number of the same style: "(一)" for "（三）". Null for any other text. */
function getNumberStyle(text: string, hasLetterSeries: boolean): string | null {
  if (text === '') return '1';
  if (CIRCLED_NUMBER.test(text)) return '①';
  const number = text.normalize('NFKC').replace(/[、.]$/, '');
  if (!SECTION_NUMBER.test(number)) return null;
  return number
    .replace(/[一二三四五六七八九十]+/, '一')
    .replace(/[가-하]/, '가')
    .replace(/[A-Z]+/, (letters) => (/^[IVX]/.test(letters) && !hasLetterSeries ? 'I' : 'A'))
    .replace(/[a-z]/, 'a')
    .replace(/\d+/g, '1');
}

/** Returns each row's level; all 0 unless `numbers` are section numbers that open with a section. */
export function readSectionLevels(numbers: readonly string[]): number[] {
  // After an "H", "I" is a letter and not a Roman numeral.
  const hasLetterSeries = numbers.some((number) => number.startsWith('H'));
  const getStyle = (number = ''): string | null => getNumberStyle(number, hasLetterSeries);
  const flatLevels = numbers.map(() => 0);
  const firstStyles = [getStyle(numbers[0]), getStyle(numbers[1])];
  const isWbs = firstStyles.every((style) => WBS_STYLE.test(style ?? ''));
  if (isWbs || firstStyles[0] === firstStyles[1]) return flatLevels;

  const styles = numbers.map((number) => getStyle(number));
  if (styles.includes(null)) return flatLevels;
  let openStyles: (string | null)[] = [];
  return styles.map((style, index) => {
    // A row without a number stays beside a task, which has a digit in its number.
    if (numbers[index] === '' && /[1①]/.test(openStyles.at(-1) ?? '')) return openStyles.length - 1;
    const level = openStyles.includes(style) ? openStyles.indexOf(style) : openStyles.length;
    openStyles = [...openStyles.slice(0, level), style];
    return level;
  });
}
