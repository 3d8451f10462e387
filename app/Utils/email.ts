/** Folds the full-width characters of a Japanese keyboard, letter case and outer spaces. */
export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

/** Catches typing errors without a connection. The server decides which addresses are valid. */
export function hasEmailForm(text: string): boolean {
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(normalizeEmail(text));
}
