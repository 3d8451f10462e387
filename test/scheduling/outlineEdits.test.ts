import { relocateTasks } from '@Scheduling/edits/outlineEdits';
import { canRunOutlineCommand, ORDER_STEP, runOutlineCommand } from '@Scheduling/index';
import fc from 'fast-check';

import {
  createChain,
  createData,
  createDependency,
  createTask,
  expectEditError,
  getOutline,
  getRows,
  TUESDAY,
} from './fixtures';
import { createDeepOutlines, formatId } from './largeProjects';

const tasks = [
  createTask('a'),
  createTask('b', { parentId: 'a' }),
  createTask('c', { parentId: 'a' }),
  createTask('d'),
];
const data = createData(tasks);

describe('runOutlineCommand on several tasks', () => {
  it('has no target for tasks of different parents', () => {
    expect(canRunOutlineCommand(data, ['c', 'd'], 'indent')).toBe(false);
  });

  it('keeps their order, however little room the order values leave', () => {
    const orders = fc.uniqueArray(fc.nat(12), { minLength: 5, maxLength: 5 });
    const expectedOutlines = {
      indent: ['1 a', '1.1 b', '1.2 c', '2 d', '3 e'],
      moveUp: ['1 b', '2 c', '3 a', '4 d', '5 e'],
      moveDown: ['1 a', '2 d', '3 b', '4 c', '5 e'],
    };
    const command = fc.constantFrom(...Object.keys(expectedOutlines));

    fc.assert(
      fc.property(orders, command, (values, name) => {
        const sortedValues = [...values].sort((left, right) => left - right);
        const flat = createData(
          sortedValues.map((order, index) => createTask('abcde'[index], { order })),
        );

        expect(getOutline(flat, runOutlineCommand(flat, ['b', 'c'], name))).toEqual(
          expectedOutlines[name],
        );
      }),
      { seed: 1 },
    );
  });

  it('outdents them to follow their parent', () => {
    const changes = runOutlineCommand(data, ['b', 'c'], 'outdent');
    expect(getOutline(data, changes)).toEqual(['1 a', '2 b', '3 c', '4 d']);
  });
});

describe('runOutlineCommand', () => {
  it.each([
    ['indent', 'd', ['1 a', '1.1 b', '1.2 c', '1.3 d']],
    ['indent', 'c', ['1 a', '1.1 b', '1.1.1 c', '2 d']],
    ['outdent', 'b', ['1 a', '1.1 c', '2 b', '3 d']],
    ['moveUp', 'c', ['1 a', '1.1 c', '1.2 b', '2 d']],
    ['moveDown', 'a', ['1 d', '2 a', '2.1 b', '2.2 c']],
  ])('runs %s on %s', (command, taskId, expectedOutline) => {
    expect(canRunOutlineCommand(data, [taskId], command)).toBe(true);
    expect(getOutline(data, runOutlineCommand(data, [taskId], command))).toEqual(expectedOutline);
  });

  it.each([
    ['indent', 'b'],
    ['outdent', 'a'],
    ['moveUp', 'b'],
    ['moveDown', 'c'],
  ])('has no target for %s on %s', (command, taskId) => {
    expect(canRunOutlineCommand(data, [taskId], command)).toBe(false);
    expect(runOutlineCommand(data, [taskId], command)).toEqual([]);
  });

  it('refuses to indent a task under its predecessor', () => {
    expectEditError(() => runOutlineCommand(createChain(), ['b'], 'indent'), 'cycle');
  });

  it('refuses to make a summary of a task with an SS dependency', () => {
    const dependent = createData(tasks, [createDependency('b', 'd', { type: 'SS' })]);
    expectEditError(() => runOutlineCommand(dependent, ['c'], 'indent'), 'summaryDependencyType');
  });

  it("keeps the date that its parent's predecessor gave an outdented task", () => {
    const dependent = createData(tasks, [createDependency('d', 'a')]);
    expect(getRows(dependent, runOutlineCommand(dependent, ['c'], 'outdent')).c.start).toBe(
      TUESDAY,
    );
  });

  it('outdents a member of a parent cycle without moving the other', () => {
    const cyclic = createData([
      createTask('a', { parentId: 'b' }),
      createTask('b', { parentId: 'a' }),
    ]);
    expect(getOutline(cyclic, runOutlineCommand(cyclic, ['a'], 'outdent'))).toEqual(['1 b', '2 a']);
  });
});

describe('relocateTasks', () => {
  it('writes only the moved task when an order is free', () => {
    expect(relocateTasks(data, ['d'], { parentId: 'a', previousSiblingId: 'b' })).toEqual([
      { type: 'task', id: 'd', fields: { parentId: 'a', order: ORDER_STEP * 2.5 } },
    ]);
  });

  it('changes nothing for the current position', () => {
    expect(relocateTasks(data, ['c'], { parentId: 'a', previousSiblingId: 'b' })).toEqual([]);
  });

  it('refuses a position in its own subtree', () => {
    expectEditError(
      () => relocateTasks(data, ['a'], { parentId: 'b', previousSiblingId: null }),
      'cycle',
    );
  });

  describe('in an outline of 20 levels', () => {
    const deep = createData([...createDeepOutlines(20).tasks, createTask('leaf')]);
    const relocateToLevel = (level) =>
      relocateTasks(deep, ['leaf'], { parentId: formatId(level - 2), previousSiblingId: null });

    it('accepts level 20', () => {
      expect(getRows(deep, relocateToLevel(20)).leaf.depth).toBe(19);
    });

    it('refuses level 21', () => {
      expectEditError(() => relocateToLevel(21), 'depthLimit');
    });
  });
});
