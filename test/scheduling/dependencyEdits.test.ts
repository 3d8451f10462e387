import { addDependency } from '@Scheduling/index';

import {
  createChain,
  createData,
  createDependency,
  createTask,
  expectEditError,
  getRows,
  NEXT_MONDAY,
  THURSDAY,
  WEDNESDAY,
} from './fixtures';
import { formatId } from './largeProjects';
import { changeDependency, deleteDependency } from './predecessorEdits';

const chain = createChain();

describe('addDependency', () => {
  const data = createData(
    [...chain.tasks, createTask('phase'), createTask('child', { parentId: 'phase' })],
    chain.dependencies,
  );

  it('creates an FS dependency without lag and propagates it', () => {
    const { id, ...fields } = createDependency('a', 'phase');
    expect(addDependency(data, { id, fromTaskId: 'a', toTaskId: 'phase' })).toEqual([
      { type: 'dependency', id, fields },
      { type: 'task', id: 'child', fields: { propagatedStart: WEDNESDAY } },
    ]);
  });

  it('accepts a second type between the same tasks', () => {
    expect(
      addDependency(data, { id: 'new', fromTaskId: 'a', toTaskId: 'b', type: 'FF' }),
    ).toHaveLength(1);
  });

  it.each([
    ['FS', 'b', 'a', 'cycle'],
    ['SS', 'c', 'a', 'cycle'],
    ['FS', 'a', 'a', 'cycle'],
    ['FS', 'child', 'phase', 'cycle'],
    ['FS', 'phase', 'child', 'cycle'],
    ['FS', 'a', 'b', 'duplicateDependency'],
    ['SS', 'a', 'phase', 'summaryDependencyType'],
    ['FS', 'missing', 'a', 'recordMissing'],
  ])('refuses %s from %s to %s as %s', (type, fromTaskId, toTaskId, expectedCode) => {
    expectEditError(
      () => addDependency(data, { id: 'new', fromTaskId, toTaskId, type }),
      expectedCode,
    );
  });

  it('refuses a cycle when the new id is the smallest', () => {
    expectEditError(
      () => addDependency(data, { id: '0', fromTaskId: 'c', toTaskId: 'a' }),
      'cycle',
    );
  });

  it('refuses dependency 40,001', () => {
    const dependencies = Array.from({ length: 40_000 }, (_, index) =>
      createDependency('a', 'b', { id: formatId(index) }),
    );
    const dependency = { id: 'new', fromTaskId: 'a', toTaskId: 'c' };
    expectEditError(() => addDependency({ ...data, dependencies }, dependency), 'dependencyLimit');
  });
});

describe('changeDependency', () => {
  it('writes only the changed field', () => {
    expect(changeDependency(chain, 'a-b', { type: 'FS', lagDays: 1 })[0].fields).toEqual({
      lagDays: 1,
    });
  });

  it.each([
    [1, THURSDAY],
    [-1, WEDNESDAY],
  ])('to lag %i starts the successor on %s', (lagDays, expectedStart) => {
    expect(getRows(chain, changeDependency(chain, 'a-b', { lagDays })).b.start).toBe(expectedStart);
  });
});

it('leaves the successor on its date when a dependency is deleted', () => {
  expect(deleteDependency(chain, 'a-b')).toEqual([
    { type: 'dependency', id: 'a-b', fields: { deleted: true } },
    { type: 'task', id: 'b', fields: { propagatedStart: WEDNESDAY } },
  ]);
});

describe('after a merge has left a cycle', () => {
  const merged = createData(
    [...chain.tasks, createTask('d')],
    [...chain.dependencies, createDependency('c', 'a')],
  );

  it('accepts an unrelated dependency', () => {
    const changes = addDependency(merged, { id: 'new', fromTaskId: 'c', toTaskId: 'd' });
    expect(getRows(merged, changes).d.start).toBe(NEXT_MONDAY);
  });

  it('applies the ignored dependency once another of the cycle is deleted', () => {
    expect(getRows(merged, deleteDependency(merged, 'a-b')).a.start).toBe(NEXT_MONDAY);
  });
});
