import { useServices } from '@Contexts/RuntimeContext';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True while VoiceOver or TalkBack is on. A browser cannot tell, so it is false on a PC. */
export function useIsScreenReaderEnabled(): boolean {
  const { deskInput } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    if (deskInput) return undefined;
    void AccessibilityInfo.isScreenReaderEnabled().then((isOn) => isOn && setIsEnabled(true));
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, [deskInput]);

  return isEnabled;
}
