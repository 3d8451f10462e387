import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import type { Orientation } from '../DeviceServices';

const TABLET_MIN_SIDE = 600;

/** Locks a phone to `orientation`. A tablet has room for every screen, and rotates freely. */
export async function lockOrientation(orientation: Orientation): Promise<void> {
  const { width, height } = Dimensions.get('screen');
  if (Math.min(width, height) >= TABLET_MIN_SIDE) return;
  await lockAsync(
    orientation === 'landscape' ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP,
  );
}
