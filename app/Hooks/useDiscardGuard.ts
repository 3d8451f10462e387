import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';
import { useUnloadGuard } from './useUnloadGuard';

export interface DiscardGuard {
  /** Resolves to true when there are no changes, or the user agrees to discard them. */
  confirmDiscard: () => Promise<boolean>;
  /** Lets the screen close without the question. Call it after a successful save. */
  disableGuard: () => void;
}

/** Asks before the screen closes while `isDirty`, whichever button or gesture closes it. */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => Promise<void>): DiscardGuard {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDiscard();
  const isDisabledRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    if (!isDirty || isDisabledRef.current) return true;
    const isConfirmed = await requestConfirmation();
    if (isConfirmed) await onDiscard?.();
    return isConfirmed;
  }

  useUnloadGuard(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  function disableGuard(): void {
    isDisabledRef.current = true;
  }

  return { confirmDiscard, disableGuard };
}
