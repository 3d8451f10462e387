import { navigationRef } from '@Routes/navigationRef';
import { pressControl } from '@test/phone/actions';
import { renderApp } from '@test/phone/renderApp';
import { buildProjects, listSheetLabels, renderSharedProject } from '@test/phone/sites';
import { buildProject, TODAY } from '@test/records';

async function openSheet() {
  await pressControl('Settings', 'tab');
  await pressControl('Add');
}

test("with one site, Daily report opens that site's report for today", async () => {
  const project = buildProject();
  await renderApp({ records: [project] });
  await openSheet();

  await pressControl('Daily report');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'DailyReportEditor',
    params: { projectId: project.id, date: TODAY },
  });
});

test('with several sites, Instruction asks which one', async () => {
  const projects = buildProjects(2);
  await renderApp({ records: projects });
  await openSheet();

  await pressControl('Instruction');
  await pressControl('Site 2', 'radio');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'NewInstruction',
    params: { projectId: projects[1].id },
  });
});

test('a viewer is offered only a to-do and a site', async () => {
  await renderSharedProject('viewer');

  await openSheet();

  expect(listSheetLabels('What would you like to add?')).toEqual(['To-do', 'Site']);
});
