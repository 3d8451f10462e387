type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs the operations given to it one at a time, in order. */
export function createSerialQueue(): SerialQueue {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    // The caller receives the rejection; it must not fail the operations queued after it.
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
