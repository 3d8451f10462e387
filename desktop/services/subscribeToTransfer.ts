import type { TransferListener } from '@Services/DeviceServices';

import { toPickedFile } from './pickFile';

/** Reports a paste outside a text field, and a drop. Returns a function that unsubscribes. */
export function subscribeToTransfer(listener: TransferListener): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal };

  function handleTransfer(event: Event, transfer: DataTransfer | null): void {
    const isInField = event.target instanceof Element && event.target.matches('input, textarea');
    if (!transfer || isInField) return;
    event.preventDefault();
    // Excel copies cells both as text and as an image file.
    const text = transfer.getData('text/plain');
    const file = transfer.files.item(0);
    listener(file && text === '' ? toPickedFile(file) : text);
  }

  document.addEventListener(
    'paste',
    (event) => handleTransfer(event, event.clipboardData),
    options,
  );
  document.addEventListener('drop', (event) => handleTransfer(event, event.dataTransfer), options);
  document.addEventListener('dragover', (event) => event.preventDefault(), options);
  return () => controller.abort();
}
