import { enterText, pressControl } from '@test/phone/actions';
import { openScreen, renderApp } from '@test/phone/renderApp';
import { buildLateSite, buildTask, TODAY } from '@test/records';
import { screen } from '@testing-library/react-native';

const { project, records: lateRecords } = buildLateSite();

describe('a rain day from the daily report', () => {
  async function openRainDay(records = lateRecords) {
    const app = await renderApp({ records });
    await openScreen('DailyReportEditor', { projectId: project.id, date: TODAY });
    await enterText('Notes', 'Pump delayed');
    await pressControl('Snow', 'radio');
    await pressControl('Make this a rain day');
    return app;
  }

  test('closes the day with the weather as its reason, and keeps the draft', async () => {
    await openRainDay();
    expect(screen.getByText('Tue 9 Feb → Wed 10 Feb')).toBeOnTheScreen();

    await pressControl('Close this day');

    expect(screen.getByText('Site closed: Snow')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Pump delayed');
  });

  test('previews that an indoor task moves nothing', async () => {
    await openRainDay();

    await pressControl('1 Rebar', 'switch');

    expect(screen.getByText('No task moves')).toBeOnTheScreen();
  });

  test('lists a finished one-day task, which cannot stay on a day off', async () => {
    const fields = { name: 'Survey', start: TODAY, durationDays: 1, progress: 100 };

    await openRainDay([project, buildTask(project, fields)]);

    expect(screen.getByText('1 Survey')).toBeOnTheScreen();
  });

  test('asks before it discards a typed reason', async () => {
    await openRainDay();

    await enterText('Reason', 'Road blocked');
    await pressControl('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
