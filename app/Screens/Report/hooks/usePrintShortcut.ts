import { useServices } from '@Contexts/RuntimeContext';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onPrint` on Ctrl+P, which would otherwise print the window instead of the report. */
export function usePrintShortcut(onPrint: () => void): void {
  const { deskInput } = useServices();
  const isFocused = useIsFocused();
  const handleKey = useEffectEvent((chord: string) => {
    if (chord !== 'Ctrl+P') return false;
    onPrint();
    return true;
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    return deskInput?.subscribeToKeyboard({ onKey: (chord) => handleKey(chord) });
  }, [deskInput, isFocused]);
}
