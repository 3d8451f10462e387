import {
  finishAnimations,
  getBarDates,
  measureInChart,
  renderGantt,
  rotateToLandscape,
} from '@test/phone/gantt';
import { buildProject, buildTask } from '@test/records';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

const project = buildProject();
const records = [
  project,
  ...['Formwork', 'Rebar'].map((name) => buildTask(project, { name, durationDays: 1 })),
];

async function renderTable(options = {}) {
  await renderGantt(records, options);
  await rotateToLandscape({ width: 1440, height: 900 });
  await finishAnimations();
}

async function pasteIntoStartColumn(text) {
  const listeners = new Set();
  const deskInput = {
    hasFinePointer: () => true,
    subscribeToMouse: () => () => undefined,
    subscribeToKeyboard: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  await renderTable({ services: { deskInput } });
  fireEvent.press(screen.getAllByText(/18 Jan/)[0]);
  await finishAnimations();
  await act(async () => listeners.forEach((listener) => listener.onPaste?.(text, false)));
  await finishAnimations();
}

afterEach(() => {
  initialWindowMetrics.insets.left = 0;
});

test('a row starts right of the safe area, as its header does', async () => {
  initialWindowMetrics.insets.left = 40;

  await renderTable();

  expect(measureInChart(screen.getAllByTestId('task-table-row')[0]).x).toBe(40);
});

test('a pasted column of dates has one order of day and month', async () => {
  await pasteIntoStartColumn('3/1/2027\r\n3/15/2027\r\n');

  expect(['Formwork', 'Rebar'].map(getBarDates)).toEqual(['1 Mar', '15 Mar']);
});

test('a pasted value below an empty cell goes into its own row', async () => {
  await pasteIntoStartColumn('\r\n2027-03-15\r\n');

  expect(['Formwork', 'Rebar'].map(getBarDates)).toEqual(['18 Jan', '15 Mar']);
});
