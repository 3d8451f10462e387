import { buildInstruction, getInstant } from '@test/dailyRecords';
import { buildMembership, buildProject, buildUser } from '@test/records';
import { createWorkspace, readRecords } from '@test/workspace';

import { issueInstruction, receiveInstruction, withdrawInstruction } from './instructions';

const NOW = getInstant('10:00');
const [owner, editor, viewer] = [buildUser(), buildUser(), buildUser()];
const project = buildProject({ ownerId: owner.id });
const records = [
  project,
  buildMembership(project, editor),
  buildMembership(project, viewer, { role: 'viewer' }),
];

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

/** Runs `action` as `user` on an instruction from the owner, and returns the stored result. */
async function runAction(action, user, fields = {}) {
  const instruction = buildInstruction(project, { fromId: owner.id, ...fields });
  const workspace = await createWorkspace([...records, instruction], user);
  await action(workspace, { id: instruction.id, projectId: project.id }, 'Mori');
  return (await readRecords(workspace, 'instruction'))[0];
}

function expectRefusal(result) {
  return expect(result).rejects.toMatchObject({ code: 'readOnlyRole' });
}

describe('issuing', () => {
  const { fields } = buildInstruction(project);

  it('records the sender and the time', async () => {
    const workspace = await createWorkspace(records, editor);
    await issueInstruction(workspace, fields);
    expect(await readRecords(workspace, 'instruction')).toMatchObject([
      { fromId: editor.id, issuedAt: NOW },
    ]);
  });

  it('refuses a viewer', async () => {
    await expectRefusal(issueInstruction(await createWorkspace(records, viewer), fields));
  });
});

describe('the receipt', () => {
  it('is set by the viewer addressed', async () => {
    expect(await runAction(receiveInstruction, viewer, { toId: viewer.id })).toMatchObject({
      receivedAt: NOW,
      receiptRecordedBy: null,
    });
  });

  it('keeps its first time', async () => {
    const fields = { toId: viewer.id, receivedAt: getInstant('09:00') };
    expect(await runAction(receiveInstruction, viewer, fields)).toMatchObject(fields);
  });

  it('of a member cannot be set by the sender', async () => {
    await expectRefusal(runAction(receiveInstruction, owner, { toId: viewer.id }));
  });

  it('of a free-text recipient names who recorded it', async () => {
    expect(await runAction(receiveInstruction, editor)).toMatchObject({
      receivedAt: NOW,
      receiptRecordedBy: 'Mori',
    });
  });

  it('of a free-text recipient cannot be recorded by a viewer', async () => {
    await expectRefusal(runAction(receiveInstruction, viewer));
  });

  it('cannot follow a withdrawal', async () => {
    await expectRefusal(runAction(receiveInstruction, owner, { withdrawnAt: NOW }));
  });
});

describe('withdrawal', () => {
  it('by the sender keeps the instruction, with the time', async () => {
    expect(await runAction(withdrawInstruction, owner)).toMatchObject({ withdrawnAt: NOW });
  });

  it('by another editor is refused', async () => {
    await expectRefusal(runAction(withdrawInstruction, editor));
  });
});
