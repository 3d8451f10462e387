import { useConfirm } from '@Contexts/ConfirmProvider';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnloadGuard } from './useUnloadGuard';

export interface DiscardGuard {
  /** Resolves to true when there are no changes, or the user agrees to discard them. */
  confirmDiscard: () => Promise<boolean>;
  /** Lets the screen close without the question. Call it after a successful save. */
  disableGuard: () => void;
}

/** Asks before the screen closes while `isDirty`, whichever button or gesture closes it. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isDisabledRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    if (!isDirty || isDisabledRef.current) return true;
    return requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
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
