// SQLite's worker opens its files exclusively, so one window at a time may run the app. A window
// keeps the Web Lock until it unloads, because only unloading ends that worker.
import { unsavedFormCount } from '../services/unsavedInput';

export type TakeOverResult = 'acquired' | 'unsavedInput' | 'noResponse';
type Message = 'takeOver' | 'forceTakeOver' | 'refusal';

const LOCK_NAME = 'mizuito.database';
/** After a reload, the previous page can hold the lock a moment longer. */
const LAUNCH_TIMEOUT_MILLIS = 1500;
const TAKE_OVER_TIMEOUT_MILLIS = 20_000;

const channel = new BroadcastChannel(LOCK_NAME);

function postMessage(message: Message): void {
  channel.postMessage(message);
}

/** Resolves to whether the lock was granted. */
function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise<never>(() => undefined);
      })
      .catch((error) => (options.signal?.aborted ? resolve(false) : reject(error)));
  });
}

/** Waits until the holder has unloaded and its worker, which can outlive it briefly, has ended. */
async function waitForLock(signal: AbortSignal): Promise<boolean> {
  if (!(await requestLock({ signal }))) return false;
  const worker = new Worker(new URL('./waitForFiles.worker', window.location.href));
  await new Promise((resolve) => {
    worker.addEventListener('message', resolve);
    // Opening the database then reports the cause.
    worker.addEventListener('error', resolve);
  });
  worker.terminate();
  return true;
}

/** Resolves to false when another window runs the app. */
export async function acquireLock(): Promise<boolean> {
  if (await requestLock({ ifAvailable: true })) return true;
  return waitForLock(AbortSignal.timeout(LAUNCH_TIMEOUT_MILLIS));
}

/** Asks the holder to unload. With unsaved input it refuses, unless `isForced`. */
export async function takeOverLock(isForced: boolean): Promise<TakeOverResult> {
  const refusal = new AbortController();
  const signal = AbortSignal.any([refusal.signal, AbortSignal.timeout(TAKE_OVER_TIMEOUT_MILLIS)]);
  function handleMessage({ data }: MessageEvent<Message>): void {
    if (data === 'refusal') refusal.abort();
  }
  channel.addEventListener('message', handleMessage, { signal });
  postMessage(isForced ? 'forceTakeOver' : 'takeOver');
  if (await waitForLock(signal)) return 'acquired';
  return refusal.signal.aborted ? 'unsavedInput' : 'noResponse';
}

/** For the holder: calls `listener` when it must unload. Returns a function that unsubscribes. */
export function subscribeToTakeOver(listener: () => void): () => void {
  function handleMessage({ data }: MessageEvent<Message>): void {
    if (data === 'takeOver' && unsavedFormCount.getState() > 0) postMessage('refusal');
    else if (data !== 'refusal') listener();
  }
  channel.addEventListener('message', handleMessage);
  return () => channel.removeEventListener('message', handleMessage);
}
