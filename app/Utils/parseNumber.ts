const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}\.\d{3}$/;

/**
 * Parses a number as typed on any supported keyboard: full-width digits, a decimal comma and a
 * typographic minus are accepted. Returns null when `text` is not a number, or when its separator
 * could be either a decimal or a thousands separator ("1,000").
 */
export function parseNumber(text: string): number | null {
  const normalized = text
    .normalize('NFKC')
    .trim()
    .replace(/^[−ー–]/, '-')
    .replace(/[,、。]/, '.');
  if (!DECIMAL_PATTERN.test(normalized) || THOUSANDS_PATTERN.test(normalized)) return null;
  return Number(normalized);
}
