import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, Android's back button calls `onBack` and does not leave the screen. */
export function useHardwareBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  // The last listener added runs first, so subscribing once keeps nested overlays in order.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
