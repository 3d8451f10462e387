import { normalizeText } from '@Utils/text';

import { parseCellNumber } from './numberColumns';

const CANONICAL_CODE = /^[1-9]\d*(\.[1-9]\d*)*$/;

/** Returns one spelling for an id or WBS number: "1-2", "1,2", "01.02." and "1.2.0" are "1.2". */
export function normalizeCode(text: string): string {
  if (text === '' || CANONICAL_CODE.test(text)) return text;
  const code = /e[+-]/i.test(text) ? String(parseCellNumber(text) ?? text) : text;
  const segments = normalizeText(code)
    .split(/[.,\-−–ー]/)
    .map((segment) => segment.trim().replace(/^0+(?=\d)/, ''));
  while (segments.length > 1 && (segments.at(-1) === '' || segments.at(-1) === '0')) segments.pop();
  return segments.join('.');
}
