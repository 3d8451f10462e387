import type { HexColor } from '@Types/records';
import { mixColors } from '@Utils/colors';

export const FONT_FAMILIES = {
  medium: 'SpaceGrotesk_500Medium',
  semibold: 'SpaceGrotesk_600SemiBold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  title: { fontSize: 26, lineHeight: 34, weight: 'semibold' },
  figure: { fontSize: 20, lineHeight: 26, weight: 'semibold' },
  heading: { fontSize: 17, lineHeight: 23, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 21, weight: 'medium' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'medium' },
  small: { fontSize: 11, lineHeight: 15, weight: 'medium' },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** A header does not scroll, so larger text there would leave too little of the screen. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export const RADIUS = { card: 15, sheet: 20 } as const;
export const SPACING = { page: 16, gap: 12 } as const;
export const SIZE = { touchTarget: 44, field: 50, icon: 20, contentMaxWidth: 720 } as const;

/** Records store the `light` value. Red is left out: it means critical, late or destructive. */
export const ACCENTS = [
  { name: 'blue', light: '#405DF0', dark: '#8FA2FF' },
  { name: 'teal', light: '#0B7F8C', dark: '#4FC9D6' },
  { name: 'purple', light: '#8348D6', dark: '#BE9BF5' },
  { name: 'amber', light: '#A85B00', dark: '#F2AC55' },
  { name: 'green', light: '#2B7F3F', dark: '#72CF88' },
  { name: 'magenta', light: '#B0369A', dark: '#F096E0' },
  { name: 'sky', light: '#0A72B8', dark: '#6FC0F7' },
  { name: 'olive', light: '#66760A', dark: '#BCCF5A' },
  { name: 'brown', light: '#7D5A44', dark: '#D0AC95' },
  { name: 'navy', light: '#33418F', dark: '#B4BDEE' },
  { name: 'gold', light: '#876C00', dark: '#E6CB57' },
  { name: 'slate', light: '#566672', dark: '#AEBDC8' },
] as const;

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F1F1F0',
  line: '#E2E3E3',
  text: '#303334',
  secondaryText: '#5F6466',
  primary: '#405DF0',
  onPrimary: '#FFFFFF',
  primaryText: '#3A55DD',
  danger: '#C4281F',
  warning: '#9A5B00',
  success: '#14753C',
  dayOff: '#E9EAE9',
  /** Translucent, so that it does not cut the today line. */
  rowLine: '#5F64661C',
  switchTrack: '#858A8C',
  tabBar: '#3B3B3B',
  tabBarText: '#FFFFFF',
  tabBarSecondaryText: '#BFC3C5',
  backdrop: '#00000080',
  shadow: '#00000033',
};

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#303334',
  surface: '#3F4145',
  line: '#46494B',
  text: '#FFFFFF',
  secondaryText: '#BFC3C5',
  primaryText: '#A3B2FF',
  danger: '#FF9A92',
  warning: '#FFC566',
  success: '#6FDB9A',
  dayOff: '#262829',
  rowLine: '#BFC3C518',
  switchTrack: '#8C9193',
  tabBar: '#232526',
};

export type ThemeColors = typeof LIGHT_COLORS;

/** The theme colours that text may take. */
export type Tone = 'text' | 'secondaryText' | 'primaryText' | 'danger' | 'warning' | 'success';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  /** Returns this theme's variant of a record's colour. `colors.background` is legible on it. */
  getAccent: (color: HexColor) => HexColor;
  /** Returns an opaque tint of `color` on the background; `share` is the part of `color`. */
  getTint: (color: HexColor, share?: number) => HexColor;
}

function createTheme(colors: ThemeColors, scheme: 'light' | 'dark'): Theme {
  return {
    isDark: scheme === 'dark',
    colors,
    getAccent: (color) => ACCENTS.find(({ light }) => light === color)?.[scheme] ?? color,
    getTint: (color, share = 0.1) => mixColors(color, colors.background, share),
  };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, 'light');
export const DARK_THEME = createTheme(DARK_COLORS, 'dark');
