import { buildInstruction } from '@test/dailyRecords';
import { enterText, pressControl } from '@test/phone/actions';
import { advanceToDate } from '@test/phone/clock';
import { getRouteName, openScreen, renderApp } from '@test/phone/renderApp';
import { buildProject } from '@test/records';
import { act, screen } from '@testing-library/react-native';
import { Dimensions, Modal } from 'react-native';

function setWindowWidth(width: number) {
  const size = { width, height: 1180, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

beforeEach(() => setWindowWidth(820));

test('the side rail asks before it leaves a changed form', async () => {
  await renderApp();
  await pressControl('Add');
  await enterText('Site name', 'Oak Street House');

  await pressControl('Settings', 'tab');
  expect(getRouteName()).toBe('NewProject');
  await pressControl('Discard');

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  expect(getRouteName()).toBe('Settings');
});

test('a form keeps its input when the window becomes narrow', async () => {
  await renderApp();
  await pressControl('Add');
  await enterText('Site name', 'Oak Street House');

  await act(async () => setWindowWidth(400));

  expect(screen.queryByTestId('side-rail')).toBeNull();
  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Oak Street House');
});

test('a report stays open beside the list after a save, and saves again', async () => {
  const project = buildProject();
  const { readRecords } = await renderApp({ records: [project] });
  await openScreen('DailyReports', { projectId: project.id });
  await pressControl('Rain', 'radio');
  await pressControl('Save report');

  await enterText(/Notes/, 'Pour postponed');
  await pressControl('Save report');

  expect(screen.getByRole('button', { name: /Pour postponed/ })).toBeSelected();
  expect(await readRecords('dailyReport')).toMatchObject([
    { weather: 'rain', notes: 'Pour postponed' },
  ]);
});

test('a report beside the list keeps its date and input past midnight', async () => {
  const project = buildProject();
  await renderApp({ records: [project] });
  await openScreen('DailyReports', { projectId: project.id });
  await enterText(/Notes/, 'Night pour');

  await advanceToDate('2027-01-21');

  expect(screen.getByLabelText(/Notes/)).toHaveDisplayValue('Night pour');
});

test('an instruction opens beside the list', async () => {
  const project = buildProject();
  const instructions = [
    buildInstruction(project, {
      subject: 'Older',
      issuedAt: '2027-01-18T08:00:00.000Z',
    }),
    buildInstruction(project, {
      subject: 'Newer',
      issuedAt: '2027-01-19T08:00:00.000Z',
    }),
  ];
  await renderApp({ records: [project, ...instructions] });
  await openScreen('Instructions', { projectId: project.id });
  expect(await screen.findByRole('heading', { name: 'Newer' })).toBeOnTheScreen();

  await pressControl(/Older/);

  expect(screen.getByRole('heading', { name: 'Older' })).toBeOnTheScreen();
  expect(getRouteName()).toBe('Instructions');
});

test('the site menu is a dialog, and its Delete opens the only modal', async () => {
  await renderApp({ records: [buildProject()] });
  await pressControl('Menu: Riverside Clinic');
  expect(screen.getByTestId('sheet-dialog')).toBeOnTheScreen();

  await pressControl(/^Delete/);

  expect(screen.queryByTestId('sheet-dialog')).toBeNull();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});
