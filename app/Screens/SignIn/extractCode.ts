export const CODE_LENGTH = 6;

/** Returns the code in typed or pasted `text`, which may be a whole mail or full-width digits. */
export function extractCode(text: string): string {
  const digitGroups: string[] = text.normalize('NFKC').match(/\d+/g) ?? [];
  const completeCode = digitGroups.find((digits) => digits.length === CODE_LENGTH);
  return completeCode ?? digitGroups.join('').slice(0, CODE_LENGTH);
}
