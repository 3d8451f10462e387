import { buildChange, buildWithParent, CHILD_TYPES } from './support/changes.js';
import { createAddress, setUpServer } from './support/server.js';
import { addMember, createProject, sendInvite } from './support/team.js';

const server = setUpServer();

const WRITERS = ['owner', 'editor'];
const MEMBERS = ['owner', 'editor', 'viewer'];
const ACTORS = [...MEMBERS, 'invited', 'removed', 'stranger'];

/** Record type, who reads it, who pushes it. */
const RECORD_RIGHTS = [
  ['project', MEMBERS, WRITERS],
  ['membership', MEMBERS, []],
  ['calendarException', MEMBERS, WRITERS],
  ['workType', MEMBERS, WRITERS],
  ['group', MEMBERS, WRITERS],
  ['task', MEMBERS, WRITERS],
  ['dependency', MEMBERS, WRITERS],
  ['assignment', MEMBERS, WRITERS],
  ['dailyReport', MEMBERS, WRITERS],
  ['baselineTask', MEMBERS, WRITERS],
  ['reportEntry', MEMBERS, WRITERS],
  ['instruction', MEMBERS, WRITERS],
  ['todo', WRITERS, WRITERS],
  ['memo', WRITERS, WRITERS],
  ['textConflict', WRITERS, WRITERS],
];

/** Method, path, the expected status for each of `ACTORS`, body. */
const ROUTE_RIGHTS = [
  [
    'post',
    '/projects/:project/invites',
    [200, 403, 403, 403, 403, 403],
    () => ({ email: createAddress(), role: 'editor' }),
  ],
  [
    'post',
    '/projects/:project/transfer',
    [204, 403, 403, 403, 403, 403],
    (ids) => ({ memberId: ids.member }),
  ],
  ['post', '/projects/:project/leave', [409, 204, 204, 403, 403, 403], () => ({})],
  ['patch', '/members/:member', [204, 403, 403, 403, 403, 403], () => ({ role: 'viewer' })],
  ['delete', '/members/:member', [204, 403, 403, 403, 403, 403], () => ({})],
  ['delete', '/members/:invite', [204, 403, 403, 403, 403, 403], () => ({})],
  ['post', '/members/:invite/resend', [200, 403, 403, 403, 403, 403], () => ({})],
  ['post', '/instructions/:instruction/receive', [200, 200, 200, 403, 403, 403], () => ({})],
];

/** Creates a project with a colleague, a pending invite and an instruction to the actor. */
async function createScenario(actorName) {
  const { owner, project } = await createProject(server);
  let actor = owner;
  if (actorName === 'stranger') actor = await server.signIn();
  else if (actorName !== 'owner') {
    actor = await addMember(owner, project, actorName === 'viewer' ? 'viewer' : 'editor');
  }

  const [colleague, invite, instruction] = await Promise.all([
    addMember(owner, project, 'editor'),
    sendInvite(owner, project),
    owner.createRecord(buildChange('instruction', project.id, { toId: actor.user.id })),
  ]);
  if (actorName === 'removed') {
    await owner.sendRequest('delete', `/members/${actor.memberId}`).expect(204);
  }
  if (actorName === 'invited') {
    // Sign-in activates an invite, so only SQL can give a signed-in user a pending one.
    await server.runQuery(
      "UPDATE memberships SET status = 'invited', user_id = NULL WHERE id = $1",
      [actor.memberId],
    );
  }
  const ids = {
    project: project.id,
    member: colleague.memberId,
    invite: invite.body.membership.id,
    instruction: instruction.id,
  };
  return { owner, colleague, actor, ids };
}

describe.each(ACTORS)('%s', (actorName) => {
  const getExpectedResult = (writers) =>
    writers.includes(actorName)
      ? { status: 'accepted' }
      : { status: 'rejected', code: 'forbidden' };
  let owner, colleague, actor, ids;

  beforeAll(async () => {
    ({ owner, colleague, actor, ids } = await createScenario(actorName));
    const changes = CHILD_TYPES.map((type) => buildChange(type, ids.project));
    await owner.pushChanges(changes);
    await colleague.pushEdit(
      changes.find(({ type }) => type === 'memo'),
      { text: 'Concurrent text' },
    );
  });

  it.each(ROUTE_RIGHTS)('is checked on %s %s', async (method, pattern, statuses, createBody) => {
    const scenario = await createScenario(actorName);
    const path = pattern.replace(/:(\w+)/, (_match, name) => scenario.ids[name]);
    const response = await scenario.actor.sendRequest(method, path, createBody(scenario.ids));
    expect(response.status).toBe(statuses[ACTORS.indexOf(actorName)]);
  });

  it.each(RECORD_RIGHTS)('is checked when pulling a %s', async (type, readers) => {
    expect((await actor.pullRecords(type)).length > 0).toBe(readers.includes(actorName));
  });

  it('pulls addresses and invites only as the owner', async () => {
    const memberships = await actor.pullRecords('membership');
    expect(memberships.some(({ email }) => email !== null)).toBe(actorName === 'owner');
    expect(memberships.some(({ id }) => id === ids.invite)).toBe(actorName === 'owner');
  });

  it.each(['todo', 'memo'])("pulls the owner's global %s only as its author", async (type) => {
    const record = await owner.createRecord(buildChange(type, null));
    expect(Boolean(await actor.pullRecord(record))).toBe(actorName === 'owner');
  });

  describe.each(['/sync/push', '/sync/adopt'])('on %s', (path) => {
    const editExistingRecord = async (type, fields) => {
      const { id } = (await owner.pullRecords(type)).find(({ projectId }) => projectId !== null);
      return (await actor.pushChanges([{ type, id, projectId: ids.project, fields }], { path }))
        .results[0];
    };

    it.each(CHILD_TYPES)('is checked when creating a %s', async (type) => {
      const { results } = await actor.pushChanges(buildWithParent(type, ids.project), { path });
      expect(results.at(-1)).toMatchObject(getExpectedResult(WRITERS));
    });

    it.each(RECORD_RIGHTS)('is checked when editing a %s', async (type, _readers, writers) => {
      expect(await editExistingRecord(type, { deleted: false })).toMatchObject(
        getExpectedResult(writers),
      );
    });

    it.each(RECORD_RIGHTS)('gets a rejected %s back only as a reader', async (type, readers) => {
      const { current } = await editExistingRecord(type, { deleted: 'invalid' });
      expect(Boolean(current)).toBe(readers.includes(actorName));
    });
  });
});
