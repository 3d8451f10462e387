import { Dialog } from '@Components/Dialog';
import { type PropsWithChildren, type ReactElement, useCallback, useState } from 'react';

import { createRequiredContext } from './createRequiredContext';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** iOS presents one modal at a time, so do not call this while a `Dialog` is open. */
type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface PendingConfirmation {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

const [ConfirmContext, useConfirm] = createRequiredContext<RequestConfirmation>('ConfirmContext');
export { useConfirm };

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) => new Promise((resolve) => setPending({ confirmation, resolve })),
    [],
  );

  function resolvePending(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {pending && (
        <Dialog
          {...pending.confirmation}
          onConfirm={() => resolvePending(true)}
          onCancel={() => resolvePending(false)}
        />
      )}
    </ConfirmContext>
  );
}
