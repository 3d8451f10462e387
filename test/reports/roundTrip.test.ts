import { parseScheduleFile } from '@Import/index';
import { indexTaskDetails, listRowDependencies } from '@Reports/taskDetails';
import { getSchedule } from '@Scheduling/index';
import { LANGUAGES } from '@Types/language';
import fc from 'fast-check';

import { dataArbitrary, PROPERTY_OPTIONS } from '../scheduling/arbitraries';
import { exportFixture } from './fixtures';

const FRAGMENTS = ['Rebar', '鉄筋', '공정', 'ñ', '=1+1', '<b>', '1.10', '3/4', ...'-+@\'",;| '];
const nameArbitrary = fc
  .string({ unit: fc.constantFrom(...FRAGMENTS), minLength: 1, maxLength: 4 })
  .map((name) => name.trim() || 'Task');
const detailArbitrary = fc.record({
  name: nameArbitrary,
  memo: fc.array(nameArbitrary, { maxLength: 3 }).map((lines) => lines.join('\n')),
  categoryId: fc.constantFrom('category', null),
  assignees: fc.uniqueArray(
    fc.record({ personName: nameArbitrary, hoursPerDay: fc.constantFrom(0, 4.5, 8) }),
    { maxLength: 2, selector: ({ personName }) => personName },
  ),
});

const projectArbitrary = fc
  .tuple(
    dataArbitrary,
    fc.array(detailArbitrary, { minLength: 12, maxLength: 12 }),
    nameArbitrary,
    nameArbitrary,
  )
  .map(([data, details, workTypeName, groupName]) => ({
    ...data,
    workTypes: [{ id: 'category', name: workTypeName }],
    groups: [{ id: 'category', name: groupName }],
    tasks: data.tasks.map((task, index) => {
      const { name, memo, categoryId } = details[index];
      return { ...task, name, memo, workTypeId: categoryId, groupId: categoryId };
    }),
    assignments: data.tasks.flatMap(({ id }, index) =>
      details[index].assignees.map((assignee) => ({ id, taskId: id, ...assignee })),
    ),
  }));

/** Omits the ids, which an import replaces. */
function describeSchedule(data) {
  const getTaskDetail = indexTaskDetails(data);
  const tasks = getSchedule(data).rows.map((row) => {
    const { task, assignments, workType, group } = getTaskDetail(row);
    const assignees = assignments
      .map(({ personName, hoursPerDay }) => [personName, hoursPerDay])
      .sort();
    return [
      row.wbs,
      task.name,
      row.start,
      row.end,
      row.durationDays,
      row.isEndOfDay,
      row.totalFloat,
      row.progress,
      assignees,
      workType?.name,
      group?.name,
      task.memo,
    ];
  });
  const dependencies = listRowDependencies(data).map(
    ({ from, to, type, lagDays }) => `${from.wbs} ${to.wbs} ${type} ${lagDays}`,
  );
  return { tasks, dependencies: dependencies.sort() };
}

it('returns the same tasks and dependencies from an export followed by an import', () => {
  fc.assert(
    fc.property(
      projectArbitrary,
      fc.constantFrom(...LANGUAGES),
      fc.constantFrom('.', ','),
      (data, language, decimalSeparator) => {
        const { fileName, text } = exportFixture('schedule', { data, language }, decimalSeparator);
        const imported = parseScheduleFile({
          fileName,
          bytes: new TextEncoder().encode(text),
          calendar: data.calendar,
        });
        expect(describeSchedule(imported)).toEqual(describeSchedule(data));
      },
    ),
    PROPERTY_OPTIONS,
  );
});
