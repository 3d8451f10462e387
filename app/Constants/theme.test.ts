import { ACCENTS, DARK_THEME, LIGHT_THEME } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const TONES = ['text', 'secondaryText', 'primaryText', 'danger', 'warning', 'success'] as const;

/** The relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor: string, backgroundColor: string) {
  const luminances = [textColor, backgroundColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(textColors: string[], backgroundColors: string[]) {
  return textColors
    .flatMap((text) => backgroundColors.map((background) => ({ text, background })))
    .filter(({ text, background }) => getContrast(text, background) < MIN_TEXT_CONTRAST);
}

test('#767676 is the lightest grey that has enough contrast on white', () => {
  expect(findLowContrastPairs(['#767676', '#777777'], ['#FFFFFF'])).toEqual([
    { text: '#777777', background: '#FFFFFF' },
  ]);
});

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme has a text contrast of 4.5:1', (_name, { colors, getAccent, getTint }) => {
  const toneColors = TONES.map((tone) => colors[tone]);
  const accents = ACCENTS.map(({ name, light }) => ({ name, color: getAccent(light) }));

  test.each(['background', 'surface'] as const)('for every tone on %s', (fill) => {
    expect(findLowContrastPairs(toneColors, [colors[fill]])).toEqual([]);
  });

  test('for every tone on the tint of every tone', () => {
    const tints = toneColors.map((color) => getTint(color));
    expect(findLowContrastPairs(toneColors, tints)).toEqual([]);
  });

  test('on a day off', () => {
    expect(findLowContrastPairs([colors.text, colors.secondaryText], [colors.dayOff])).toEqual([]);
  });

  test('on the primary fill', () => {
    expect(findLowContrastPairs([colors.onPrimary], [colors.primary])).toEqual([]);
  });

  test('on the tab bar', () => {
    const textColors = [colors.tabBarText, colors.tabBarSecondaryText];
    expect(findLowContrastPairs(textColors, [colors.tabBar])).toEqual([]);
  });

  test.each(accents)('between the $name accent and the background', ({ color }) => {
    expect(findLowContrastPairs([color], [colors.background])).toEqual([]);
  });

  test.each(accents)('for every tone on the tint of the $name accent', ({ color }) => {
    expect(findLowContrastPairs(toneColors, [getTint(color)])).toEqual([]);
  });
});

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('a switch that is off stands out from its card in the %s theme', (_name, { colors }) => {
  expect(getContrast(colors.switchTrack, colors.surface)).toBeGreaterThan(MIN_CONTROL_CONTRAST);
});
