import { flushUpdates } from './renderApp';

/** Moves the device's clock to the start of `date`, with the app left open. */
export async function advanceToDate(date: string) {
  jest.setSystemTime(new Date(`${date}T00:00:00`));
  await flushUpdates(60_000);
}
