import type { PickedFile } from '@Services/DeviceServices';

/** The dialog lists these first, and still offers "All files". */
const SCHEDULE_EXTENSIONS = '.xlsx,.xlsm,.xls,.csv,.tsv,.txt,.xml';

export function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = SCHEDULE_EXTENSIONS;
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file ? toPickedFile(file) : null;
}
