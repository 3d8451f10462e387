import { buildChange, buildProject } from './support/changes.js';
import { setUpServer } from './support/server.js';
import { addMember } from './support/team.js';

const server = setUpServer();
let owner, editor, oldestProject, fourthProject;

const buildProjects = (days) =>
  days.map((day) => buildProject({ createdAt: `2026-01-0${day}T00:00:00.000Z` }));
const readFlag = async (device, project) => (await device.pullRecord(project)).isBeyondFreeLimit;
const transferProject = ({ id }, { memberId }) =>
  owner.sendRequest('post', `/projects/${id}/transfer`, { memberId }).expect(204);

beforeEach(async () => {
  owner = await server.signIn();
  const projects = buildProjects([4, 1, 2, 3]);
  await owner.pushChanges(projects);
  [fourthProject, oldestProject] = projects;
  editor = await addMember(owner, fourthProject, 'editor');
});

describe('isBeyondFreeLimit', () => {
  it("is set for the projects after the owner's three oldest", async () => {
    const projects = await owner.pullRecords('project');
    expect(projects.filter((project) => project.isBeyondFreeLimit)).toMatchObject([
      { id: fourthProject.id },
    ]);
  });

  it('is cleared for a member when an older project is deleted', async () => {
    expect(await readFlag(editor, fourthProject)).toBe(true);
    await owner.pushEdit(oldestProject, { deleted: true });
    expect(await readFlag(editor, fourthProject)).toBe(false);
  });

  it('is cleared when an older project is transferred', async () => {
    await transferProject(oldestProject, await addMember(owner, oldestProject, 'editor'));
    expect(await readFlag(editor, fourthProject)).toBe(false);
  });

  it("follows the new owner's projects after a transfer", async () => {
    await transferProject(fourthProject, editor);
    expect(await readFlag(owner, fourthProject)).toBe(false);
  });

  it('cannot be pushed', async () => {
    expect(await owner.pushEdit(fourthProject, { isBeyondFreeLimit: false })).toMatchObject({
      code: 'invalid_record',
      field: 'isBeyondFreeLimit',
    });
  });

  it('makes the server refuse no work', async () => {
    expect(await editor.pushChange(buildChange('task', fourthProject.id))).toMatchObject({
      status: 'accepted',
    });
  });
});
