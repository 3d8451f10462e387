import fc from 'fast-check';

import { packTimestamps, unpackTimestamps } from './packedTimestamps';

const FIELDS = ['deleted', 'name', 'memo'];
const CREATED = '1799500000000-0000-a1b2c3d4e5f6';
const EDITED = '1799500900000-0000-0f1e2d3c4b5a';

test('the timestamp of unedited fields is stored once', () => {
  const packed = packTimestamps({ deleted: CREATED, name: CREATED, memo: EDITED }, FIELDS);
  expect(packed).toEqual({ common: CREATED, memo: EDITED });
});

test('written and unwritten fields survive storage', () => {
  const timestampSets = fc.dictionary(fc.constantFrom(...FIELDS), fc.constantFrom(CREATED, EDITED));
  fc.assert(
    fc.property(timestampSets, (timestamps) => {
      const column = JSON.stringify(packTimestamps(timestamps, FIELDS));
      expect(unpackTimestamps(JSON.parse(column), FIELDS)).toEqual(timestamps);
    }),
    { seed: 1 },
  );
});
