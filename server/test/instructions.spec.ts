import { buildChange, buildProject, DATE_TIME } from './support/changes.js';
import { expectError, setUpServer } from './support/server.js';
import { createTeam } from './support/team.js';

const TAP_TIME = '2026-01-05T09:00:00.000Z';
const LATER_TIME = '2026-01-05T10:00:00.000Z';

const server = setUpServer();
let owner, editor, viewer, project, instruction;

const issueInstruction = (fields) =>
  editor.createRecord(buildChange('instruction', project.id, fields));
const sendReceipt = (device, body?) =>
  device.sendRequest('post', `/instructions/${instruction.id}/receive`, body);

beforeEach(async () => {
  ({ owner, editor, viewer, project } = await createTeam(server));
  instruction = await issueInstruction({ toId: viewer.user.id });
});

describe('issuing', () => {
  it("uses the sender's account name in a shared project", async () => {
    expect(await viewer.pullRecord(instruction)).toMatchObject({
      fromId: editor.user.id,
      fromName: editor.user.displayName,
    });
  });

  it('accepts a repeated push although the server replaced the name', async () => {
    expect(await editor.pushChange(instruction)).toMatchObject({ status: 'accepted' });
  });

  it('mails the addressed member once, unless it arrives withdrawn', async () => {
    const instance = await server.startInstance();
    const sender = editor.cloneDevice(instance);
    const changes = [{}, { withdrawnAt: TAP_TIME }]
      .map((fields) => buildChange('instruction', project.id, { toId: owner.user.id, ...fields }))
      .map((change) => sender.createEdit(change, change.fields));
    await sender.pushChanges(changes);
    await sender.pushChanges(changes);
    await instance.stop();
    expect(instance.getMails(owner.user.email)).toMatchObject([
      { subject: '[Riverside Clinic] Instruction: Stop at noon' },
    ]);
  });

  it('sends all queued mails before a shutdown completes', async () => {
    const instance = await server.startInstance();
    await editor
      .cloneDevice(instance)
      .pushChanges(
        [1, 2, 3].map(() => buildChange('instruction', project.id, { toId: owner.user.id })),
      );
    await instance.stop();
    expect(instance.getMails(owner.user.email)).toHaveLength(3);
  });

  it('keeps an instruction whose recipient has left, as free text', async () => {
    await viewer.sendRequest('post', `/projects/${project.id}/leave`);
    const lateInstruction = await issueInstruction({ toId: viewer.user.id, toName: 'Kim' });
    expect(await owner.pullRecord(lateInstruction)).toMatchObject({ toId: null, toName: 'Kim' });
  });

  it("adopts a guest's instruction with its names, receipt and withdrawal", async () => {
    const guestProject = buildProject();
    const change = buildChange('instruction', guestProject.id, {
      receivedAt: TAP_TIME,
      receiptRecordedBy: 'Sato',
      withdrawnAt: LATER_TIME,
    });
    await owner.pushChanges([guestProject], { path: '/sync/adopt' });
    await owner.pushChanges([change], { path: '/sync/adopt' });
    expect(await owner.pullRecord(change)).toMatchObject({
      ...change.fields,
      fromId: owner.user.id,
    });
  });

  it.each([
    ['body', 'Changed'],
    ['toId', null],
    ['deleted', true],
  ])('refuses a later change of %s', async (field, value) => {
    expect(await editor.pushEdit(instruction, { [field]: value })).toMatchObject({
      code: 'instruction_immutable',
      field,
    });
  });
});

describe('a withdrawal', () => {
  it('is refused to anyone but the sender', async () => {
    expect(await owner.pushEdit(instruction, { withdrawnAt: TAP_TIME })).toMatchObject({
      code: 'forbidden',
    });
  });

  it('is permanent', async () => {
    await editor.pushEdit(instruction, { withdrawnAt: TAP_TIME });
    const { current } = await editor.pushEdit(instruction, { withdrawnAt: null });
    expect(current.record.withdrawnAt).toBe(TAP_TIME);
  });

  it('does not discard a receipt that was tapped offline', async () => {
    await editor.pushEdit(instruction, { withdrawnAt: LATER_TIME });
    await sendReceipt(viewer, { receivedAt: TAP_TIME });
    expect(await owner.pullRecord(instruction)).toMatchObject({
      receivedAt: TAP_TIME,
      withdrawnAt: LATER_TIME,
    });
  });
});

describe("a member's receipt", () => {
  it('keeps the time of the first tap', async () => {
    await sendReceipt(viewer, { receivedAt: TAP_TIME }).expect(200);
    await sendReceipt(viewer, { receivedAt: LATER_TIME }).expect(200);
    expect(await editor.pullRecord(instruction)).toMatchObject({ receivedAt: TAP_TIME });
  });

  it('is never earlier than the instruction', async () => {
    const { body } = await sendReceipt(viewer, { receivedAt: '2001-01-01T00:00:00.000Z' });
    expect(body.record.receivedAt).toBe(DATE_TIME);
  });

  it.each([undefined, { receivedAt: '2999-01-01T00:00:00.000Z' }])(
    "takes the server's time for the body %j",
    async (requestBody) => {
      const startTime = Date.now();
      const { body } = await sendReceipt(viewer, requestBody);
      expect(Date.parse(body.record.receivedAt)).toSatisfy(
        (millis) => millis >= startTime && millis <= Date.now(),
      );
    },
  );

  it("survives a repetition of the sender's push", async () => {
    await sendReceipt(viewer, { receivedAt: TAP_TIME });
    await editor.pushChange(instruction);
    expect(await owner.pullRecord(instruction)).toMatchObject({ receivedAt: TAP_TIME });
  });

  it('is refused to another member', async () => {
    expectError(await sendReceipt(owner), 403, 'forbidden');
  });

  it('cannot be forged by an edit', async () => {
    expect(await editor.pushEdit(instruction, { receivedAt: TAP_TIME })).toMatchObject({
      code: 'forbidden',
      field: 'receivedAt',
    });
  });

  it('cannot be forged on creation', async () => {
    const change = buildChange('instruction', project.id, {
      toId: viewer.user.id,
      receivedAt: TAP_TIME,
    });
    expect(await editor.pushChange(change)).toMatchObject({
      code: 'forbidden',
      field: 'receivedAt',
    });
  });
});

it("names the first user who records a free-text recipient's receipt", async () => {
  const freeText = await issueInstruction({});
  await owner.pushEdit(freeText, { receivedAt: TAP_TIME, receiptRecordedBy: 'Someone else' });
  await editor.pushEdit(freeText, { receivedAt: LATER_TIME, receiptRecordedBy: 'Editor' });
  expect(await viewer.pullRecord(freeText)).toMatchObject({
    receivedAt: TAP_TIME,
    receiptRecordedBy: owner.user.displayName,
  });
});
