import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import {
  buildDailyReport,
  buildInstruction,
  buildReportEntry,
  getInstant,
} from '@test/dailyRecords';
import { buildAssignment, buildProject, buildTask } from '@test/records';
import { extractText, getDocumentProxy } from 'unpdf';

import { launchApp, test } from './support/fixtures';
import { buyPlan } from './support/plan';
import { getPrintPreview } from './support/report';
import { createEmail, signIn, test as serverTest } from './support/serverFixtures';

const project = buildProject();
const rebar = buildTask(project, { name: 'Rebar <b>', progress: 60 });
const report = buildDailyReport(project, { notes: 'Pump booked' });
const records = [
  project,
  rebar,
  buildAssignment(rebar),
  report,
  buildReportEntry(report, rebar, { progress: 60 }),
  buildInstruction(project, { receivedAt: getInstant('08:20') }),
];
const path = `/sites/${project.id}/report`;

/** Prints `html` in Chromium. Returns the paper size in points and the text of each page. */
async function renderPdf(appPage: Page, html: string) {
  const page = await appPage.context().newPage();
  await page.setContent(html);
  const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return { size: [width, height].map(Math.round), pageTexts: (await extractText(pdf)).text };
}

serverTest(
  'a paid account previews a week on A3 and saves it as a PDF',
  { tag: '@acceptance-11' },
  async ({ page, server }) => {
    await launchApp(page, { records });
    await signIn(page, server, { email: createEmail(), name: 'Aiko' });
    await buyPlan(page);
    await page.goto(path);
    await page.getByRole('radio', { name: 'This week' }).click();
    await page.context().setOffline(true);
    await page.getByRole('radio', { name: 'A3' }).click();
    await page.getByRole('button', { name: 'Show all pages' }).click();
    await expect(getPrintPreview(page).contentFrame().locator('section')).toContainText([
      'Construction schedule',
      'Daily reports',
      'Instruction log',
    ]);

    await page.getByRole('button', { name: 'Save PDF' }).click();

    expect(
      await renderPdf(page, await page.locator('#print-frame').getAttribute('srcdoc')),
    ).toEqual({
      size: [1191, 842],
      pageTexts: [
        expect.stringMatching(/Rebar <b>.*60%.*Page 1 of 3/s),
        expect.stringMatching(/Pump booked.*Page 2 of 3/s),
        expect.stringMatching(/08:05.*Keep gate B clear.*08:20.*Page 3 of 3/s),
      ],
    });
  },
);

test('a long report prints whole, on the A4 pages that the preview counts', async ({ page }) => {
  const names = Array.from({ length: 60 }, (_, index) => `Pour-${index + 1}`);
  const tasks = names.map((name, order) => buildTask(project, { name, order }));
  const longReport = buildDailyReport(project, { notes: '配筋検査。'.repeat(2000) });
  await launchApp(page, { records: [project, ...tasks, longReport], path });
  await page.getByRole('radio', { name: 'A4' }).click();
  await page.getByRole('button', { name: 'Show all pages' }).click();

  const { size, pageTexts } = await renderPdf(
    page,
    await getPrintPreview(page).getAttribute('srcdoc'),
  );

  expect(size).toEqual([842, 595]);
  await expect(page.getByText(`A4 landscape · ${pageTexts.length} pages`)).toBeVisible();
  expect(pageTexts.join().match(/Pour-\d+/g)).toEqual(names);
  expect(pageTexts.join().match(/配/g)).toHaveLength(2000);
});

test('a guest exports the tasks as CSV', { tag: '@acceptance-12' }, async ({ page }) => {
  await launchApp(page, { records, path });
  await page.getByRole('button', { name: 'CSV' }).click();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('dialog').getByRole('button', { name: 'Schedule' }).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('Riverside Clinic_Schedule_2027-01-20.csv');
  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    '\uFEFFWBS,Name,Start,End,Duration,Progress,Assignees,Predecessors,Work type,Group,Memo',
    '1,Rebar <b>,2027-01-18,2027-01-22,5,60%,Rebar crew [8h],,,,',
  ]);
});
