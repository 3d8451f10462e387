import { renderApp } from '@test/phone/renderApp';
import { buildProject, MONDAY, TODAY } from '@test/records';
import { buildTodo } from '@test/todoRecords';
import { screen } from '@testing-library/react-native';

test('the To-do tab counts the open to-dos that are due today or overdue', async () => {
  const todos = [
    { dueDate: MONDAY },
    { dueDate: TODAY },
    { dueDate: TODAY, done: true },
    { dueDate: '2027-01-21' },
    {},
  ];

  await renderApp({ records: todos.map((fields) => buildTodo(fields)) });

  expect(screen.getByLabelText(/ due$/)).toHaveTextContent('2');
});

test('the To-do tab does not count a site that has to-dos switched off', async () => {
  const featureToggles = { dailyReports: true, instructions: true, workload: true, todos: false };
  const project = buildProject({ featureToggles });

  await renderApp({ records: [project, buildTodo({ projectId: project.id, dueDate: TODAY })] });

  expect(screen.queryByLabelText(/ due$/)).toBeNull();
});
