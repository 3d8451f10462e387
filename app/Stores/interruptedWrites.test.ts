// A phone can end the app, or run out of space, between any two statements.
import { selectQueueKeys } from '@Database/pendingQueue';
import { dragTask } from '@Scheduling/index';
import { adoptGuestData } from '@Sync/adoptGuestData';
import { buildLateSite, buildUser } from '@test/records';
import { createWorkspace, readRecords } from '@test/workspace';
import { indexById } from '@Utils/collections';

import { editSchedule } from './edits';

const { project, rebar, records } = buildLateSite();

async function readState(workspace) {
  return {
    tasks: indexById(await readRecords(workspace, 'task')),
    queue: indexById(await workspace.database.read(selectQueueKeys)),
  };
}

/** Runs `operation` so that its statement `statementIndex` fails. Returns whether it reached that. */
async function interruptAt(statementIndex, workspaces, operation) {
  const interruption = new Error('Interrupted');
  let statementCount = 0;
  for (const { database } of workspaces) {
    const sql = await database.read(async (connection) => connection);
    for (const [name, method] of Object.entries(sql)) {
      jest.spyOn(sql, name).mockImplementation(async (...args) => {
        if (statementCount++ === statementIndex) throw interruption;
        return method(...args);
      });
    }
  }
  await operation().catch((error) => expect(error).toBe(interruption));
  jest.restoreAllMocks();
  return statementCount > statementIndex;
}

test('a move that fails at any statement changes nothing', async () => {
  const workspace = await createWorkspace(records);
  const expected = await readState(workspace);
  const moveTask = () =>
    editSchedule(workspace, project.id, (data) => dragTask(data, rebar.id, 'move', 2));

  for (let index = 0; await interruptAt(index, [workspace], moveTask); index++) {
    expect(await readState(workspace)).toEqual(expected);
  }

  expect(await readState(workspace)).not.toEqual(expected);
});

test('an adoption that fails at any statement is completed by the next', async () => {
  for (let index = 0, isInterrupted = true; isInterrupted; index++) {
    const guest = await createWorkspace(records);
    const account = await createWorkspace([], buildUser());
    const expected = await readState(guest);
    const adoptData = () => adoptGuestData(guest.database, account.database);

    isInterrupted = await interruptAt(index, [guest, account], adoptData);
    await adoptData();

    expect(await readState(account)).toEqual(expected);
    expect(await readRecords(guest, 'task')).toEqual([]);
  }
});
