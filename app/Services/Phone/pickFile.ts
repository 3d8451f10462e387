import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from '../DeviceServices';

export async function pickFile(): Promise<PickedFile | null> {
  // Android's content URI is readable as it is. A copy would be made on the UI thread, before the
  // size check, in a directory to which Expo Go denies access.
  const copyToCacheDirectory = Platform.OS !== 'android';
  // No type filter: file providers report XML and CSV under many different MIME types.
  const result = await getDocumentAsync({ copyToCacheDirectory });
  if (result.canceled) return null;
  const [asset] = result.assets;
  const file = new File(asset.uri);
  return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
}
