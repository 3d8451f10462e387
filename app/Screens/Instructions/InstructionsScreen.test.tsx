import { buildInstruction, getInstant } from '@test/dailyRecords';
import { enterText, pressControl } from '@test/phone/actions';
import { flushUpdates, openScreen, renderApp } from '@test/phone/renderApp';
import {
  buildAssignment,
  buildMembership,
  buildProject,
  buildTask,
  buildUser,
} from '@test/records';
import { MemoryServer } from '@test/sync/MemoryServer';
import { screen } from '@testing-library/react-native';

const owner = buildUser();
const viewer = buildUser({ displayName: 'Mori Plumbing' });
const guestProject = buildProject();

function buildSharedProject(fields = {}) {
  const project = buildProject({ ownerId: owner.id, ...fields });
  return [project, buildMembership(project, viewer, { role: 'viewer' })];
}

async function openList(records, user = undefined) {
  const app = await renderApp({ records, user });
  await openScreen('Instructions', { projectId: records[0].id });
  return app;
}

async function issueAsGuest() {
  await pressControl('New instruction');
  await enterText('Your name', 'Aiko');
  await enterText('To', 'Rebar crew');
  await enterText('Subject', 'Add spacers');
  await pressControl('Issue instruction');
}

describe('the form', () => {
  test('a new instruction is listed as not received', async () => {
    await openList([guestProject]);

    await issueAsGuest();

    expect(screen.getByRole('button', { name: /Add spacers/ })).toHaveTextContent(
      /Not received.*You.*Rebar crew.*Today 10:00/,
    );
  });

  test("a guest's name is asked for once", async () => {
    await openList([guestProject]);
    await issueAsGuest();

    await pressControl('New instruction');

    expect(screen.queryByLabelText('Your name')).toBeNull();
  });

  test('a suggested member is addressed by user id', async () => {
    const app = await openList(buildSharedProject(), owner);

    await pressControl('New instruction');
    await pressControl('Mori Plumbing');
    await enterText('Subject', 'Cap the drains');
    await pressControl('Issue instruction');

    expect(await app.readRecords('instruction')).toMatchObject([
      { fromId: owner.id, fromName: 'Site office', toId: viewer.id, toName: 'Mori Plumbing' },
    ]);
  });

  test("editing a member's name makes the recipient free text", async () => {
    const app = await openList(buildSharedProject(), owner);

    await pressControl('New instruction');
    await pressControl('Mori Plumbing');
    await enterText('To', 'Mori Roofing');
    await enterText('Subject', 'Cap the drains');
    await pressControl('Issue instruction');

    expect(await app.readRecords('instruction')).toMatchObject([{ toId: null }]);
  });

  test('earlier recipients and assignees are suggested', async () => {
    const task = buildTask(guestProject);
    const assignment = buildAssignment(task, { personName: 'Joiners' });
    await openList([guestProject, task, assignment, buildInstruction(guestProject)]);

    await pressControl('New instruction');

    expect(screen.getAllByRole('button', { name: /^(Rebar crew|Joiners)$/ })).toHaveLength(2);
  });

  test('leaving with typed text asks first', async () => {
    await openList([guestProject]);
    await pressControl('New instruction');
    await enterText('Details', 'Before the pour');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the log', () => {
  test('names who recorded the receipt of a free-text recipient', async () => {
    await openList([guestProject]);
    await issueAsGuest();
    await pressControl(/Add spacers/);

    await pressControl('Record receipt');
    await pressControl('Record receipt');

    expect(screen.getByText('Recorded by Aiko')).toBeOnTheScreen();
  });

  test('shows a withdrawal', async () => {
    await openList([guestProject, buildInstruction(guestProject)]);
    await pressControl(/Keep gate B clear/);

    await pressControl('Withdraw');
    await pressControl('Withdraw');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: /Keep gate B clear/ })).toHaveTextContent(
      /WithdrawnToday 10:00/,
    );
  });

  test('filters to the instructions that are not received', async () => {
    const received = { subject: 'Cover the spoil heap', receivedAt: getInstant('09:00') };
    const instructions = [buildInstruction(guestProject), buildInstruction(guestProject, received)];
    await openList([guestProject, ...instructions]);

    await pressControl('Not received 1');

    expect(screen.getByText('Keep gate B clear')).toBeOnTheScreen();
    expect(screen.queryByText('Cover the spoil heap')).toBeNull();
  });
});

describe('the list', () => {
  test('is searched by the name of a recipient', async () => {
    const toJoiners = { subject: 'Protect the stairs', toName: 'Joiners' };
    await openList([
      guestProject,
      buildInstruction(guestProject),
      buildInstruction(guestProject, toJoiners),
    ]);

    await pressControl('Search');
    await enterText('Search by text or name', 'joiner');

    expect(screen.getByText('Protect the stairs')).toBeOnTheScreen();
    expect(screen.queryByText('Keep gate B clear')).toBeNull();
  });

  test('shows the recipient the whole text above Received', async () => {
    const [project, membership] = buildSharedProject();
    const fields = { fromId: owner.id, toId: viewer.id, body: 'The pump arrives at 7.' };

    await openList([project, membership, buildInstruction(project, fields)], viewer);

    expect(screen.getByText(fields.body)).not.toHaveProp('numberOfLines', expect.any(Number));
  });

  test('marks an instruction as not sent until the server has it', async () => {
    const server = new MemoryServer();
    server.failures.set('/sync/push', { status: 503 });
    const project = buildProject({ ownerId: server.user.id });
    await renderApp({
      records: [project, buildInstruction(project, { fromId: server.user.id })],
      user: server.user,
      services: { httpClient: server.createHttpClient(), reportError: jest.fn() },
    });
    await openScreen('Instructions', { projectId: project.id });
    expect(screen.getByText(/^Not sent/)).toBeOnTheScreen();

    server.failures.clear();
    await flushUpdates(10_000);

    expect(screen.queryByText(/^Not sent/)).toBeNull();
  });

  test("does not mark a guest's instruction as not sent", async () => {
    await openList([guestProject, buildInstruction(guestProject)]);

    expect(screen.getByRole('button', { name: /Keep gate B clear/ })).not.toHaveTextContent(
      /Not sent/,
    );
  });
});

describe('sharing', () => {
  test('is offered after issuing to a recipient without the app', async () => {
    const { services } = await openList([guestProject]);
    await issueAsGuest();

    await pressControl('Share');

    expect(services.shareText).toHaveBeenCalledWith(
      'Instruction · Riverside Clinic\nFrom Aiko to Rebar crew\n\nAdd spacers',
    );
  });

  test('says so when it fails', async () => {
    const shareText = jest.fn().mockRejectedValue(new Error('Write permission denied.'));
    const instruction = buildInstruction(guestProject);
    await renderApp({
      records: [guestProject, instruction],
      services: { shareText, reportError: jest.fn() },
    });
    await openScreen('InstructionDetail', {
      projectId: guestProject.id,
      instructionId: instruction.id,
    });

    await pressControl('Share');

    expect(screen.getByText(/^It could not be shared/)).toBeOnTheScreen();
  });
});

describe('an instruction to a viewer', () => {
  const MESSAGE = '1 instruction is waiting for you';

  async function openToday(...projectFields) {
    const records = projectFields.flatMap((fields) => {
      const [project, membership] = buildSharedProject(fields);
      return [
        project,
        membership,
        buildInstruction(project, { fromId: owner.id, toId: viewer.id }),
      ];
    });
    const app = await renderApp({ records, user: viewer });
    await pressControl(/Today/, 'tab');
    return app;
  }

  test('is counted on the Today tab until the viewer taps Received', async () => {
    await openToday({});
    expect(screen.getByLabelText(MESSAGE)).toHaveTextContent('1');

    await pressControl(MESSAGE);
    await pressControl('Received');
    await pressControl('Back');

    expect(screen.queryByLabelText(MESSAGE)).toBeNull();
  });

  test('on one of several sites is reached through a choice of site', async () => {
    await openToday({}, { name: 'Oak Street House' });

    await pressControl('2 instructions are waiting for you');
    await pressControl(/Oak Street House/, 'radio');

    expect(screen.getByRole('button', { name: 'To me 1' })).toBeSelected();
  });

  test('is absent from Today but kept when instructions are switched off', async () => {
    const featureToggles = { ...guestProject.fields.featureToggles, instructions: false };

    const app = await openToday({ featureToggles });

    expect(screen.queryByText(MESSAGE)).toBeNull();
    expect(screen.queryByLabelText(MESSAGE)).toBeNull();
    expect(await app.readRecords('instruction')).toHaveLength(1);
  });
});
