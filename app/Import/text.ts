const LINE_BREAKS = /\r\n?/g;
const CONTROL_CHARACTERS = /[\0-\x08\x0B\x0C\x0E-\x1F\x7F]/g;
/** NFC on a whole text would also replace the variant kanji in Japanese names. */
const DECOMPOSED_CHARACTERS = /.[\u0300-\u036F\u3099\u309A]+|[\u1100-\u11FF]+/g;

/** Unifies line breaks, removes control characters and composes separate accents. */
export function cleanText(text: string): string {
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .replace(DECOMPOSED_CHARACTERS, (characters) => characters.normalize('NFC'));
}

export function toSingleLine(text: string): string {
  return text.replace(/[\n\t\u00A0]+/g, ' ');
}
