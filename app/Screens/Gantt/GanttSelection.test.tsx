import { pressControl } from '@test/phone/actions';
import { firePan, getBarDates, getBarPoint, listRowLabels, renderGantt } from '@test/phone/gantt';
import { buildDependency, buildProject, buildTask } from '@test/records';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const project = buildProject();
const [survey, formwork, rebar, pour] = ['Survey', 'Formwork', 'Rebar', 'Pour'].map((name) =>
  buildTask(project, { name, durationDays: 1 }),
);
const records = [project, survey, formwork, rebar, pour];

function holdName(taskName) {
  const point = { ...getBarPoint(taskName), x: 100 };
  return firePan(point, point, { testId: 'gantt-long-press-pan' });
}

async function selectLastThreeRows(otherRecords = []) {
  await renderGantt([...records, ...otherRecords]);
  await pressControl('2 Formwork');
  await holdName('Pour');
}

test('holding a name selects nothing without a selection', async () => {
  await renderGantt(records);

  await holdName('Pour');

  expect(screen.queryByLabelText('Clear selection')).toBeNull();
});

test('selected rows are indented together, and stay selected', async () => {
  await selectLastThreeRows();

  await pressControl('Indent');

  expect(listRowLabels()).toEqual(['1 Survey', '1.1 Formwork', '1.2 Rebar', '1.3 Pour']);
  expect(screen.getByLabelText('3 rows selected')).toBeOnTheScreen();
});

test('selected rows are deleted as one undo step', async () => {
  await selectLastThreeRows();

  await pressControl('Delete rows');
  expect(listRowLabels()).toEqual(['1 Survey']);
  fireEvent.press(screen.getByText('Undo'));

  await waitFor(() => expect(listRowLabels()).toHaveLength(4));
});

test('chaining selected rows keeps a dependency that two of them have', async () => {
  await selectLastThreeRows([buildDependency(rebar, pour, { type: 'SS' })]);

  await pressControl('Link in order');

  expect(['Formwork', 'Rebar', 'Pour'].map(getBarDates)).toEqual(['18 Jan', '19 Jan', '19 Jan']);
});

test('a chain that would form a cycle is refused whole', async () => {
  await selectLastThreeRows([buildDependency(pour, rebar)]);

  await pressControl('Link in order');

  expect(screen.getByText('This would create a loop.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});
