import { enterText, moveSlider, pickDate, pressControl } from '@test/phone/actions';
import {
  dependency,
  formwork,
  openEditor,
  project,
  queryPanel,
  rebar,
} from '@test/phone/taskEditor';
import { buildCategory, buildTask, TODAY } from '@test/records';
import { screen } from '@testing-library/react-native';

jest.mock('@Screens/Gantt/GanttScreen', () => ({
  GanttScreen: jest.requireActual('@test/phone/TaskEditorHost').TaskEditorHost,
}));

describe('fields', () => {
  test('Save writes the name, start, duration, progress and memo, and closes', async () => {
    const { readTask } = await openEditor(formwork);

    await enterText('Name', ' Slab formwork ');
    await pressControl(/^Start:/);
    await pickDate('2027-02-01');
    await enterText('Duration (working days)', '１２');
    await moveSlider('Progress', 60);
    await enterText('Memo', 'Crane booked');
    await pressControl('Save');

    expect(await readTask(formwork)).toMatchObject({
      name: 'Slab formwork',
      start: '2027-02-01',
      durationDays: 12,
      progress: 60,
      progressDate: TODAY,
      memo: 'Crane booked',
    });
    expect(queryPanel()).toBeNull();
  });

  test('the end date follows the duration across a weekend', async () => {
    await openEditor(formwork);

    await pressControl('Increase: Duration (working days)');

    expect(screen.getByText('Ends Mon 25 Jan 2027')).toBeOnTheScreen();
  });

  test('an invalid duration is named at the field and nothing is saved', async () => {
    const { readTask } = await openEditor(formwork);

    await enterText('Duration (working days)', '2.5');
    await pressControl('Save');

    expect(screen.getByText('Enter a whole number from 0 to 9999.')).toBeOnTheScreen();
    expect(await readTask(formwork)).toMatchObject({ durationDays: 5 });
  });

  test('a negative duration gets one message', async () => {
    await openEditor(formwork);

    await enterText('Duration (working days)', '-3');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 0 to 9999.');
  });

  test("a duration that delays a successor names the site's new finish", async () => {
    await openEditor(formwork, [dependency]);

    await pressControl('Increase: Duration (working days)');

    expect(screen.getByText('The site’s finish moves to Mon 1 Feb 2027.')).toBeOnTheScreen();
  });

  test('a duration of 0 is a milestone that can sit at the end of its day', async () => {
    const { readTask } = await openEditor(formwork);

    await enterText('Duration (working days)', '0');
    await pressControl('End of day', 'radio');
    await pressControl('Save');

    expect(await readTask(formwork)).toMatchObject({ durationDays: 0, isEndOfDay: true });
  });

  test.each([
    ['2027-01-19', 'Its predecessors allow Mon 25 Jan at the earliest, so it will start then.'],
    ['2027-01-30', 'That is a day off, so it will start on Mon 1 Feb.'],
    ['2099-12-30', 'Dates must stay between 1990 and 2099.'],
  ])('the start %s gets "%s"', async (start, message) => {
    await openEditor(rebar, [dependency]);

    await pressControl(/^Start:/);
    await pickDate(start);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a work type can be chosen', async () => {
    const workType = buildCategory('workType', project);
    const { readTask } = await openEditor(formwork, [workType]);

    await pressControl('Work type: None');
    await pressControl('Concrete', 'radio');
    await pressControl('Save');

    expect(await readTask(formwork)).toMatchObject({ workTypeId: workType.id });
  });

  test('a group can be created from its picker', async () => {
    const { readTask, readRecords } = await openEditor(formwork);

    await pressControl('Group: None');
    await enterText('Find or add a group', 'East wing');
    await pressControl('Add “East wing”');
    await pressControl('Save');

    const { groupId } = await readTask(formwork);
    expect(await readRecords('group')).toMatchObject([{ id: groupId, name: 'East wing' }]);
  });

  test('a summary shows its derived figures instead of their fields', async () => {
    const child = buildTask(project, { parentId: formwork.id, durationDays: 8, progress: 25 });
    await openEditor(formwork, [child]);

    expect(screen.getByText('8 days')).toBeOnTheScreen();
    expect(screen.getByText('25%')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Duration (working days)')).toBeNull();
  });
});

test('a save does not make the covered Sites screen recompute its summary', async () => {
  const { connection } = await openEditor(formwork);

  await enterText('Duration (working days)', '7');
  await pressControl('Save');

  expect(await connection.getAllAsync('SELECT key FROM schedule_cache', [])).toEqual([]);
});
