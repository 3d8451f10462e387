import { useUser } from '@Stores/hooks/useWorkspaceState';
import { Fragment, type PropsWithChildren, type ReactElement, useState } from 'react';

/**
 * Mounts `children` afresh when an account is left, so that the next user gets none of their state.
 * A guest's screens stay mounted at sign-in, since the guest's data moves into that account.
 */
export function AccountBoundary({ children }: PropsWithChildren): ReactElement {
  const userId = useUser()?.id ?? null;
  const [mount, setMount] = useState({ userId, key: 0 });
  if (userId !== mount.userId) {
    setMount({ userId, key: mount.userId === null ? mount.key : mount.key + 1 });
  }
  return <Fragment key={mount.key}>{children}</Fragment>;
}
