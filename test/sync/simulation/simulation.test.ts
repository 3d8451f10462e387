import { computeSchedule } from '@Scheduling/index';

import { launchSignedInDevice, syncDevices } from '../NetworkDevice';
import { server } from '../realServerSetUp';
import { Simulation } from './Simulation';
import { generateSteps } from './steps';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

async function readState(device, projectId) {
  const { rows, ignoredDependencyIds } = computeSchedule(await device.readProjectData(projectId));
  return {
    rows,
    ignoredDependencyIds,
    tasks: await device.readRecords('task'),
    dependencies: await device.readRecords('dependency'),
    baselineTasks: await device.readRecords('baselineTask'),
    textConflicts: await device.readRecords('textConflict'),
    pendingCount: await device.countPendingChanges(),
    rejectedChanges: await device.readRejectedChanges(),
    reportedErrors: device.services.reportError.mock.calls,
  };
}

test.each(SEEDS)('three devices converge on the latest edits with seed %i', async (seed) => {
  const simulation = new Simulation();
  const { devices, oracle, project } = simulation;
  await simulation.launchDevices(server);

  for (const step of generateSteps(seed)) await simulation.runStep(step);
  await syncDevices(...devices);

  // A new device holds exactly what the server has.
  const newDevice = await launchSignedInDevice(server, devices[0].user.email);
  const expectedState = await readState(newDevice, project.id);
  for (const device of devices) expect(await readState(device, project.id)).toEqual(expectedState);

  const keptMemos = expectedState.textConflicts.map(({ text }) => text);
  for (const { id, field, values } of oracle.listExpectations()) {
    const task = await newDevice.readRecord({ type: 'task', id });
    expect(values).toContain(task[field]);
    keptMemos.push(task.memo);
  }
  expect(keptMemos).toEqual(expect.arrayContaining(oracle.listUnreplacedValues('memo')));
});
