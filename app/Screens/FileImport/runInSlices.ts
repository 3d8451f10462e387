import type { Steps } from '@Import/steps';

const SLICE_MILLIS = 40;

/** Resolves after the UI has had a turn to draw and to handle touches. */
function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `steps` in short time slices. Resolves to null when `signal` aborts it. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<Result | null> {
  await yieldToUi();
  while (!signal.aborted) {
    const sliceEndTime = Date.now() + SLICE_MILLIS;
    let step = steps.next();
    while (!step.done && Date.now() < sliceEndTime) step = steps.next();
    if (step.done) return step.value;
    onProgress(step.value);
    await yieldToUi();
  }
  return null;
}
