import { extractCode } from './extractCode';

test.each([
  ['123', '123'],
  ['123 456', '123456'],
  ['１２３４５６', '123456'],
  ['Valid for 10 minutes:\n048213\n', '048213'],
  ['1234567', '123456'],
  ['abc', ''],
])('%j gives the code %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
