import {
  escapeCell,
  formatAssignees,
  formatPredecessors,
  parseAssignees,
  parsePredecessors,
  unescapeCell,
} from '@Import/cellNotation';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };
const textArbitrary = fc.string({ unit: fc.constantFrom(...'\'"=+-@ \n\t;,[]01.eh%、日a') });

describe('cell escaping', () => {
  test.each([
    ['=1+1', "'=1+1"],
    ['@home', "'@home"],
    ['1.10', '="1.10"'],
    ['3-1', '="3-1"'],
    ['007', '="007"'],
    ['Mar 1', '="Mar 1"'],
  ])('escapes %s as %s', (text, expected) => {
    expect(escapeCell(text)).toBe(expected);
  });

  test.each(['1', '1.2', 'Pour slab', '<b>', "'tis", '1.2FS+1', ''])(
    'leaves "%s" alone',
    (text) => {
      expect(escapeCell(text)).toBe(text);
    },
  );

  test('unescaping restores any text', () => {
    const property = fc.property(textArbitrary, (text) => {
      expect(unescapeCell(escapeCell(text))).toBe(text);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('assignees', () => {
  test('are formatted with their hours', () => {
    const assignees = [
      { personName: 'Rebar crew', hoursPerDay: 8 },
      { personName: 'Ito', hoursPerDay: 4.5 },
    ];
    expect(formatAssignees(assignees)).toBe('Rebar crew [8h]; Ito [4.5h]');
  });

  test('parsing restores any list', () => {
    const assignee = fc.record({
      personName: textArbitrary,
      hoursPerDay: fc.nat(24 * 8).map((count) => count / 8),
    });
    const property = fc.property(fc.array(assignee), (assignees) => {
      expect(parseAssignees(formatAssignees(assignees))).toEqual(assignees);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a percentage is a share of a full day, which is the default', () => {
    expect(parseAssignees('Ito[50%],佐藤')).toEqual([
      { personName: 'Ito', hoursPerDay: 4 },
      { personName: '佐藤', hoursPerDay: 8 },
    ]);
  });
});

describe('predecessors', () => {
  test('are formatted by WBS number, with a lag other than 0', () => {
    const text = formatPredecessors([
      { wbs: '1.2', type: 'FS', lagDays: 1 },
      { wbs: '1.3', type: 'SS', lagDays: 0 },
      { wbs: '2', type: 'FF', lagDays: -2 },
    ]);
    expect(text).toBe('1.2FS+1; 1.3SS; 2FF-2');
  });

  test.each([
    ['3', '3', 'FS', 0, 'workingDays'],
    ['1.10SF-2', '1.10', 'SF', -2, 'workingDays'],
    ['3 ss + 2 days', '3', 'SS', 2, 'workingDays'],
    ['３ＦＦ＋１週', '3', 'FF', 1, 'weeks'],
    ['3CC+1,5 días', '3', 'SS', 1.5, 'workingDays'],
    ['3FS+50%', '3', 'FS', 50, 'percent'],
    ['A10+16h', 'A10', 'FS', 2, 'workingDays'],
    ['1-2', '1-2', 'FS', 0, 'workingDays'],
    ['Site access', 'Site access', 'FS', 0, 'workingDays'],
    ['Rebar (SS+1)', 'Rebar', 'SS', 1, 'workingDays'],
  ])('parses %s', (text, reference, type, amount, unit) => {
    expect(parsePredecessors(text)).toEqual([{ reference, type, lag: { amount, unit } }]);
  });

  test('a comma after a lag separates two predecessors', () => {
    expect(parsePredecessors('3FS+1,4').map(({ reference }) => reference)).toEqual(['3', '4']);
  });
});
