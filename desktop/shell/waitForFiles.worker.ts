// Posts a message once no other worker has a file of the origin's private file system open.
// expo-sqlite tries to open them only once per page, and only a worker can test for this.

/** TypeScript declares this method only for projects without the DOM library. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{ close(): void }>;
}

const RETRY_DELAY_MILLIS = 50;
const MAX_ATTEMPT_COUNT = 200;

async function probeFiles(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const handle of directory.values()) {
    if (handle instanceof FileSystemDirectoryHandle) await probeFiles(handle);
    else (await (handle as WorkerFileHandle).createSyncAccessHandle()).close();
  }
}

async function waitForFiles(): Promise<void> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    try {
      return await probeFiles(await navigator.storage.getDirectory());
    } catch {
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MILLIS));
    }
  }
}

void waitForFiles().then(() => self.postMessage(null));
