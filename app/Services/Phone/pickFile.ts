import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '../DeviceServices';

export async function pickFile(): Promise<PickedFile | null> {
  // No type filter: file providers report XML and CSV under many different MIME types.
  const result = await getDocumentAsync({ copyToCacheDirectory: true });
  if (result.canceled) return null;
  const [asset] = result.assets;
  const file = new File(asset.uri);
  return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
}
