/** Work that can be paused. It yields its progress from 0 to 1. */
export type Steps<Result> = Generator<number, Result, void>;

const ITEMS_PER_STEP = 250;

/** Runs `steps` to the end without pausing. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Maps the progress of `steps` onto the range from `start` to `end`. */
export function* scaleSteps<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) yield start + step.value * (end - start);
  return step.value;
}

export function* iterateInSteps<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Steps<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_STEP === 0) yield index / items.length;
    visitItem(items[index], index);
  }
}
