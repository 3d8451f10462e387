import { buildProject } from './changes.js';
import { createAddress } from './server.js';

export async function createProject(server) {
  const owner = await server.signIn();
  return { owner, project: await owner.createRecord(buildProject()) };
}

export function sendInvite(owner, project, email = createAddress(), role = 'viewer') {
  return owner.sendRequest('post', `/projects/${project.id}/invites`, { email, role });
}

/** Returns the device of a new active member, with its `memberId`. */
export async function addMember(owner, project, role) {
  const member = await owner.server.signIn();
  const { body } = await sendInvite(owner, project, member.user.email, role).expect(200);
  return Object.assign(member, { memberId: body.membership.id });
}

export async function createTeam(server) {
  const { owner, project } = await createProject(server);
  const [editor, viewer] = await Promise.all([
    addMember(owner, project, 'editor'),
    addMember(owner, project, 'viewer'),
  ]);
  return { owner, editor, viewer, project };
}
