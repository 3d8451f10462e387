import { enterText, pressControl } from '@test/phone/actions';
import { openScreen, renderApp } from '@test/phone/renderApp';
import { buildLateSite, TODAY } from '@test/records';
import { screen } from '@testing-library/react-native';

const { project, records: lateRecords } = buildLateSite();

describe('a rain day from the daily report', () => {
  async function openRainDay() {
    const app = await renderApp({ records: lateRecords });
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

  test('asks before it discards a typed reason', async () => {
    await openRainDay();

    await enterText('Reason', 'Road blocked');
    await pressControl('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
