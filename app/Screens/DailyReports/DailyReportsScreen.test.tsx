import { buildDailyReport, buildOverwrittenNotes } from '@test/dailyRecords';
import { moveSlider, pickDate, pressControl } from '@test/phone/actions';
import { openScreen, renderApp } from '@test/phone/renderApp';
import { buildProject, buildTask, MONDAY } from '@test/records';
import { screen } from '@testing-library/react-native';

const project = buildProject();
const rebar = buildTask(project, { name: 'Rebar', progress: 40 });

test('a day without a report is written from its row, which then shows the report', async () => {
  await renderApp({ records: [project, rebar] });
  await openScreen('DailyReports', { projectId: project.id });

  await pressControl(/Mon/);
  await pressControl('Snow', 'radio');
  await moveSlider('Progress: Rebar', 45);
  await pressControl('Save report');

  expect(screen.getByRole('button', { name: /Mon/ })).toHaveTextContent(/Snow.*Rebar 45%/);
});

test('the picker opens any earlier date', async () => {
  await renderApp({ records: [project] });
  await openScreen('DailyReports', { projectId: project.id });

  await pressControl('Choose a date');
  await pickDate('2026-11-02');

  expect(await screen.findByText(/2 Nov 2026/)).toBeOnTheScreen();
});

test('a report with overwritten notes is marked', async () => {
  const report = buildDailyReport(project, { date: MONDAY });
  await renderApp({ records: [project, report, buildOverwrittenNotes(report, 'Drains passed')] });

  await openScreen('DailyReports', { projectId: project.id });

  expect(screen.getByRole('button', { name: /Mon/ })).toHaveTextContent(/Two versions/);
});
