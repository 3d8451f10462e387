import type { Workspace } from '@Stores/workspace';

import { createRequiredContext } from './createRequiredContext';

export const [WorkspaceContext, useWorkspace] =
  createRequiredContext<Workspace>('WorkspaceContext');
