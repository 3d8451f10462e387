import { buildProject } from '@test/records';
import { createWorkspace, readRecords } from '@test/workspace';

import { toggleFeature, toggleRequiredReportField } from './projectSettings';

const project = buildProject();

test('feature toggles in quick succession all apply', async () => {
  const workspace = await createWorkspace([project]);

  await Promise.all(
    ['todos', 'workload'].map((feature) => toggleFeature(workspace, project.id, feature)),
  );

  expect(await readRecords(workspace, 'project')).toMatchObject([
    { featureToggles: { dailyReports: true, instructions: true, workload: false, todos: false } },
  ]);
});

test('required field toggles in quick succession all apply', async () => {
  const workspace = await createWorkspace([project]);

  await Promise.all(
    ['weather', 'notes', 'tempC', 'notes'].map((field) =>
      toggleRequiredReportField(workspace, project.id, field),
    ),
  );

  expect(await readRecords(workspace, 'project')).toMatchObject([
    { requiredReportFields: ['weather', 'tempC'] },
  ]);
});
