import { buildDailyReport, buildInstruction, buildReportEntry } from '@test/dailyRecords';
import { pickDate, pressControl } from '@test/phone/actions';
import { getRouteName, openScreen, renderApp } from '@test/phone/renderApp';
import {
  buildAssignment,
  buildMembership,
  buildProject,
  buildTask,
  buildUser,
} from '@test/records';
import { readPageTexts } from '@test/reports/fixtures';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { WebView } from 'react-native-webview';

const paidUser = buildUser({ plan: 'paid' });

function buildSite(projectFields = {}) {
  const project = buildProject(projectFields);
  const rebar = buildTask(project, { name: 'Rebar', order: 1, progress: 60 });
  const report = buildDailyReport(project, { notes: 'Pump booked' });
  return [
    project,
    rebar,
    buildAssignment(rebar),
    buildTask(project, { name: 'Drains', order: 2 }),
    buildTask(project, { name: 'Steel frame', order: 3, start: '2027-03-01' }),
    report,
    buildReportEntry(report, rebar, { progress: 60 }),
    buildInstruction(project),
  ];
}

async function openReport({ records = buildSite(), ...options } = {}) {
  const app = await renderApp({ records, ...options });
  await openScreen('Report', { projectId: records[0].id });
  return app;
}

function readPreviewPages() {
  return readPageTexts(screen.UNSAFE_getByType(WebView).props.source.html);
}

async function showAllPages() {
  await pressControl(/Show all pages/);
  return readPreviewPages();
}

describe('@acceptance-11', () => {
  it('previews the schedule, daily report and instruction pages of one week', async () => {
    await openReport({ user: paidUser });
    await pressControl('This week', 'radio');
    await pressControl('A3', 'radio');
    expect(await showAllPages()).toEqual([
      expect.arrayContaining(['Construction schedule', '18 Jan 2027 – 24 Jan 2027', 'Rebar']),
      expect.arrayContaining(['Daily reports', 'Pump booked', '0% → 60%']),
      expect.arrayContaining(['Instruction log', 'Keep gate B clear']),
    ]);
  });

  it('saves the previewed pages as an A3 PDF', async () => {
    const { services } = await openReport({ user: paidUser });
    await showAllPages();
    await pressControl('Save PDF');
    expect(services.printer.savePdf).toHaveBeenCalledWith({
      name: 'Riverside Clinic_Report_2027-01-18_2027-01-24',
      html: screen.UNSAFE_getByType(WebView).props.source.html,
      width: 1191,
      height: 842,
    });
  });
});

it('@acceptance-12 exports all tasks as CSV on the free plan', async () => {
  const { services } = await openReport();
  await pressControl('CSV');
  await pressControl(/3 tasks/);
  expect(services.saveCsvFile.mock.lastCall[0].text.split('\r\n')).toEqual([
    expect.stringContaining('WBS,Name,Start,End,Duration,Progress,Assignees'),
    '1,Rebar,2027-01-18,2027-01-22,5,60%,Rebar crew [8h],,,,',
    expect.stringContaining('2,Drains'),
    expect.stringContaining('3,Steel frame'),
  ]);
});

describe('options', () => {
  it('splits the whole project by month', async () => {
    await openReport();
    await pressControl('Whole project', 'radio');
    expect((await showAllPages())[1]).toEqual(
      expect.arrayContaining(['March 2027', 'Steel frame']),
    );
  });

  it('moves the end of the range when the start passes it', async () => {
    await openReport();
    await pressControl(/^From/);
    await pickDate('2027-03-02');
    expect(readPreviewPages()[0]).toContain('2 Mar 2027 – 2 Mar 2027');
  });

  it('filters by assignee', async () => {
    await openReport();
    await pressControl(/Group or assignee/);
    await pressControl(/Rebar crew/, 'radio');
    expect(readPreviewPages()[0]).toContain('Assignee: Rebar crew');
    expect(readPreviewPages()[0]).not.toContain('Drains');
  });

  it('keeps the options when Back closes the enlarged preview', async () => {
    await openReport();
    await pressControl(/Instructions/, 'switch');
    await showAllPages();
    await pressControl('Back');
    expect(screen.getByText('A3 landscape · 2 pages')).toBeOnTheScreen();
  });

  it('omits a feature that is switched off', async () => {
    const featureToggles = { dailyReports: false, instructions: true, workload: true, todos: true };
    await openReport({ records: buildSite({ featureToggles }) });
    expect(screen.queryByRole('switch', { name: /Daily reports/ })).toBeNull();
    expect((await showAllPages()).flat()).not.toContain('Pump booked');
  });
});

describe('access', () => {
  it('opens the Plan screen instead of printing on the free plan', async () => {
    const { services } = await openReport();
    await pressControl('Print');
    expect(getRouteName()).toBe('Plan');
    expect(services.printer.printDocument).not.toHaveBeenCalled();
  });

  it('lets a viewer with a paid plan print on A4', async () => {
    const records = buildSite({ ownerId: buildUser().id });
    records.push(buildMembership(records[0], paidUser, { role: 'viewer' }));
    const { services } = await openReport({ records, user: paidUser });
    await pressControl('A4', 'radio');
    await pressControl('Print');
    expect(services.printer.printDocument).toHaveBeenCalledWith(
      expect.objectContaining({ width: 842, height: 595 }),
    );
  });
});

describe('states', () => {
  it('has nothing to print for an empty site', async () => {
    await openReport({ records: [buildProject()] });
    expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save PDF' })).toBeDisabled();
  });

  it('advises on a report past the page limit', async () => {
    const project = buildProject();
    const instructions = [1, 2, 3, 4].map(() =>
      buildInstruction(project, { body: 'a\n'.repeat(5000) }),
    );
    await openReport({ records: [project, ...instructions] });
    expect(screen.getByText('More than 300 pages')).toBeOnTheScreen();
  });

  it('disables printing while a PDF is being made', async () => {
    const { services } = await openReport({ user: paidUser });
    services.printer.savePdf.mockReturnValue(new Promise(() => undefined));
    await pressControl('Save PDF');
    expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
  });

  it('shows a failed PDF', async () => {
    const { services } = await openReport({ user: paidUser, services: { reportError: jest.fn() } });
    services.printer.savePdf.mockRejectedValue(new Error('ENOSPC'));
    await pressControl('Save PDF');
    expect(await screen.findByText(/Could not create the pages/)).toBeOnTheScreen();
  });
});

it.each([
  { width: 820, height: 1180, isAboveForm: true },
  { width: 1180, height: 820, isAboveForm: false },
])(
  'at $width points, the preview is above the form: $isAboveForm',
  async ({ isAboveForm, ...size }) => {
    Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
    await openReport();

    expect(screen.queryByText('Show all pages') !== null).toBe(isAboveForm);
  },
);
