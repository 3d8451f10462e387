import fc from 'fast-check';

/** A step makes at most two edits, and an edit's number must be a valid progress value. */
const STEP_COUNT = 50;

const ACTION_WEIGHTS = {
  editTask: 12,
  changeNetwork: 6,
  editDuringPush: 2,
  restartDuringPush: 1,
  redeliverOldPush: 1,
  changeClock: 1,
  addTask: 1,
  addDependency: 1,
  saveBaseline: 2,
};

export interface Step {
  deviceIndex: number;
  action: keyof typeof ACTION_WEIGHTS;
  field: 'name' | 'memo' | 'start' | 'progress' | 'deleted';
  network: 'passRequest' | 'dropRequest' | 'dropResponse' | 'repeatRequest';
  skewDays: number;
  /** Selects the task, the report date or the old request. */
  choice: number;
}

export function generateSteps(seed: number): Step[] {
  const actions = Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
    arbitrary: fc.constant(action),
    weight,
  }));
  const step = fc.record({
    deviceIndex: fc.nat(2),
    action: fc.oneof(...actions),
    field: fc.constantFrom('name', 'memo', 'start', 'progress', 'deleted'),
    network: fc.constantFrom(
      'passRequest',
      'dropRequest',
      'dropRequest',
      'dropResponse',
      'repeatRequest',
    ),
    skewDays: fc.integer({ min: -1, max: 1 }),
    choice: fc.nat(10_000),
  });
  return fc.sample(step, { seed, numRuns: STEP_COUNT, unbiased: true });
}
