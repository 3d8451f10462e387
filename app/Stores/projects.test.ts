import { createI18n } from '@Locales/i18n';
import { buildMembership, buildProject, buildUser, MONDAY } from '@test/records';
import { createWorkspace, readRecords } from '@test/workspace';
import { INDUSTRY_PRESETS } from '@Types/records';
import { sortByOrder } from '@Utils/collections';
import { createId } from '@Utils/ids';

import { buildProjectChanges, createProject, deleteProject } from './projects';

function buildPresetProject(industryPreset, language = 'en') {
  const values = { name: 'Oak Street', startDate: MONDAY, color: '#405DF0', workWeek: [1, 2, 3] };
  return buildProjectChanges(createId(), { ...values, industryPreset }, createI18n(language).t);
}

test('a preset sets the feature toggles and the required report fields', async () => {
  const workspace = await createWorkspace(buildPresetProject('renovation'));

  expect(await readRecords(workspace, 'project')).toMatchObject([
    { featureToggles: { dailyReports: true, workload: false }, requiredReportFields: ['notes'] },
  ]);
});

test("a preset's work types are created in order, in the user's language", async () => {
  const workspace = await createWorkspace(buildPresetProject('general', 'ja'));

  const workTypes = sortByOrder(await readRecords(workspace, 'workType'));
  expect(workTypes.map(({ name }) => name)).toEqual(['準備', '本工事', '仕上げ', '検査']);
});

test.each(INDUSTRY_PRESETS)('no two work types of the %s preset share a colour', (preset) => {
  const workTypes = buildPresetProject(preset).filter(({ type }) => type === 'workType');

  expect(new Set(workTypes.map(({ fields }) => fields.color)).size).toBe(workTypes.length);
});

test('a fourth project on the free plan is refused, and none of its records is written', async () => {
  const workspace = await createWorkspace([buildProject(), buildProject(), buildProject()]);

  await expect(createProject(workspace, buildPresetProject('general'))).rejects.toMatchObject({
    code: 'planProjectLimit',
  });
  expect(await readRecords(workspace, 'workType')).toEqual([]);
});

test("another owner's project does not count towards the limit", async () => {
  const projects = [buildProject(), buildProject(), buildProject({ ownerId: createId() })];
  const workspace = await createWorkspace(projects, buildUser());

  await createProject(workspace, buildPresetProject('general'));

  expect(await readRecords(workspace, 'project')).toHaveLength(4);
});

test('an editor cannot delete the project', async () => {
  const user = buildUser();
  const sharedProject = buildProject({ ownerId: createId() });
  const workspace = await createWorkspace(
    [sharedProject, buildMembership(sharedProject, user)],
    user,
  );
  const [project] = await readRecords(workspace, 'project');

  await expect(deleteProject(workspace, project)).rejects.toMatchObject({ code: 'readOnlyRole' });
});
