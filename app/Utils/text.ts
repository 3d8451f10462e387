/** Folds letter case, character width and spacing, so that equal names compare as equal. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim().replace(/\s+/g, ' ');
}

export function matchesQuery(text: string, query: string): boolean {
  return normalizeText(text).includes(normalizeText(query));
}
