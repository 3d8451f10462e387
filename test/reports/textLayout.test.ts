import { measureText, wrapText } from '@Reports/print/textLayout';
import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../scheduling/arbitraries';

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'aWi1  \n鉄っ。「한🚧'),
  maxLength: 200,
  size: 'max',
});
const widthArbitrary = fc.integer({ min: 30, max: 400 });

function removeSpaces(text) {
  return text.replace(/\s/g, '');
}

it('breaks Latin text between words', () => {
  expect(wrapText('Pour the ground slab', 80)).toEqual(['Pour the', 'ground', 'slab']);
});

it('starts no Japanese line with closing punctuation', () => {
  expect(wrapText('配筋検査。合格', 64)).toEqual(['配筋検', '査。合格']);
});

it('drops nothing but white space', () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, width) => {
      expect(removeSpaces(wrapText(text, width).join(''))).toBe(removeSpaces(text));
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps every line within the width', () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, width) => {
      expect(wrapText(text, width).filter((line) => measureText(line) > width + 1e-6)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
