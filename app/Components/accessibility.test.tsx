import { pressControl } from '@test/phone/actions';
import { flushUpdates, openScreen, renderApp } from '@test/phone/renderApp';
import { buildLateSite, buildProject, buildUser, buildViewerAccess } from '@test/records';
import { buildTodo } from '@test/todoRecords';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';

async function pressSettingsRow(name: RegExp) {
  await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl(name);
}

describe('a sheet', () => {
  it('hides the screen below it from screen readers', async () => {
    await pressSettingsRow(/^Theme/);

    expect(screen.queryByRole('button', { name: 'About' })).toBeNull();
  });

  it("gives the screen back after VoiceOver's escape gesture", async () => {
    await pressSettingsRow(/^Theme/);

    fireEvent(screen.getByRole('radio', { name: 'Dark' }), 'accessibilityEscape');

    expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();
    expect(screen.getByRole('button', { name: 'About' })).toBeOnTheScreen();
  });
});

test('a side panel is modal for VoiceOver', async () => {
  const { project, records } = buildLateSite();
  await renderApp({ records });
  await openScreen('ProjectStatus', { projectId: project.id });

  await pressControl('Reschedule to forecast');

  expect(screen.getByLabelText('Reschedule to forecast')).toHaveProp(
    'accessibilityViewIsModal',
    true,
  );
});

test.each([
  ['is gone after 10 seconds', false, 0],
  ['stays longer with a screen reader', true, 1],
])("a toast's action %s", async (_description, isEnabled, expectedCount) => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isEnabled);
  await renderApp({ records: [buildTodo({ text: 'Book the pump' })] });
  await pressControl(/^To-do/, 'tab');
  await pressControl('Book the pump', 'checkbox');

  await flushUpdates(10_000);

  expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expectedCount);
});

test('a validation message is announced', async () => {
  await renderApp();
  await openScreen('NewProject');

  await pressControl('Create site');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Fill in this field.');
});

test("a dialog's field takes the focus at once on iOS, and once the dialog is up on Android", async () => {
  await pressSettingsRow(/^Your name/);
  const { instance, props } = screen.UNSAFE_getByType(TextInput);
  instance.focus.mockClear();

  await flushUpdates(500);

  expect(props.autoFocus).toBe(Platform.OS === 'ios');
  expect(instance.focus).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

test('the days of a read-only calendar are labelled, and are not buttons', async () => {
  const project = buildProject();
  const user = buildUser();
  await renderApp({ user, records: [project, ...buildViewerAccess(project, user)] });

  await openScreen('ProjectCalendar', { projectId: project.id });

  expect(screen.getByLabelText('Saturday, 23 January, Day off')).not.toHaveProp('role', 'button');
});
