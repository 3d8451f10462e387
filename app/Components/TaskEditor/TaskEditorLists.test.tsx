import { enterText, pressControl } from '@test/phone/actions';
import { dependency, formwork, openEditor, project, rebar } from '@test/phone/taskEditor';
import {
  buildAssignment,
  buildDependency,
  buildMembership,
  buildProject,
  buildTask,
  buildUser,
} from '@test/records';
import { screen } from '@testing-library/react-native';

jest.mock('@Screens/Gantt/GanttScreen', () => ({
  GanttScreen: jest.requireActual('@test/phone/TaskEditorHost').TaskEditorHost,
}));

describe('assignees', () => {
  test('a typed name is saved with its hours', async () => {
    const { readRecords } = await openEditor(formwork);

    await pressControl('Add assignee');
    await enterText('Find or add a person or crew', 'Carpentry crew');
    await pressControl('Add “Carpentry crew”');
    await enterText('Hours a day: Carpentry crew', '6,5');
    await pressControl('Save');

    expect(await readRecords('assignment')).toMatchObject([
      { taskId: formwork.id, personName: 'Carpentry crew', memberId: null, hoursPerDay: 6.5 },
    ]);
  });

  test('a name from another site is suggested', async () => {
    const otherProject = buildProject();
    const otherTask = buildTask(otherProject);
    await openEditor(formwork, [otherProject, otherTask, buildAssignment(otherTask)]);

    await pressControl('Add assignee');

    expect(screen.getByRole('radio', { name: 'Rebar crew' })).toBeOnTheScreen();
  });

  test('choosing a member stores the membership', async () => {
    const membership = buildMembership(project, buildUser({ displayName: 'Aiko' }));
    const { readRecords } = await openEditor(formwork, [membership]);

    await pressControl('Add assignee');
    await pressControl(/^Aiko/, 'radio');
    await pressControl('Save');

    expect(await readRecords('assignment')).toMatchObject([
      { personName: 'Aiko', memberId: membership.id },
    ]);
  });

  test('removing one assignee keeps the next with its hours', async () => {
    const assignments = [
      buildAssignment(formwork),
      buildAssignment(formwork, { personName: 'Aiko', hoursPerDay: 4 }),
    ];
    const { readRecords } = await openEditor(formwork, assignments);

    await pressControl('Remove: Rebar crew');
    await pressControl('Save');

    expect(await readRecords('assignment')).toMatchObject([{ personName: 'Aiko', hoursPerDay: 4 }]);
  });
});

describe('predecessors', () => {
  test('a new predecessor with a type and lag moves the task', async () => {
    const { readTask } = await openEditor(rebar);

    await pressControl('Add predecessor');
    await pressControl(/^1 Formwork/, 'radio');
    await pressControl('SS', 'radio');
    await enterText('Lag (working days): 1 Formwork', '2');
    expect(await screen.findByText('Ends Tue 26 Jan 2027')).toBeOnTheScreen();
    await pressControl('Save');

    expect(await readTask(rebar)).toMatchObject({ propagatedStart: '2027-01-20' });
  });

  test('a predecessor that would close a cycle is refused', async () => {
    await openEditor(formwork, [dependency]);

    await pressControl('Add predecessor');
    await pressControl(/^2 Rebar/, 'radio');
    await pressControl('Back');

    expect(screen.getByText('This would create a loop.')).toBeOnTheScreen();
    expect(screen.queryByText('2 Rebar')).toBeNull();
  });

  test('removing a predecessor does not move the task back', async () => {
    const { readTask, readRecords } = await openEditor(rebar, [dependency]);

    await pressControl('Remove: 1 Formwork');
    await pressControl('Save');

    expect(await readRecords('dependency')).toEqual([]);
    expect(await readTask(rebar)).toMatchObject({ propagatedStart: '2027-01-25' });
  });

  test('a dependency that a merge made cyclic is marked as ignored', async () => {
    await openEditor(formwork, [dependency, buildDependency(rebar, formwork)]);

    expect(screen.getByText(/^Ignored/)).toBeOnTheScreen();
  });

  test('search finds a task far past the rows that the picker has mounted', async () => {
    const tasks = Array.from({ length: 2000 }, (_, index) =>
      buildTask(project, { name: `Pile ${index}` }),
    );
    await openEditor(formwork, tasks);
    await pressControl('Add predecessor');
    expect(screen.getAllByRole('radio').length).toBeLessThan(50);

    await enterText('Find a task by name or number', 'pile 1999');

    expect(await screen.findByRole('radio', { name: /^2002 Pile 1999/ })).toBeOnTheScreen();
  });
});
