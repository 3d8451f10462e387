import { useServices } from '@Contexts/RuntimeContext';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useLayoutEffect, useState } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import type { SelectionState } from '../model/selection';
import { createTaskTable, type TaskTable } from '../table/createTaskTable';
import type { TableContext } from '../table/TableContext';
import { useCellWriter } from './useCellWriter';
import { usePasteRows } from './usePasteRows';

export function useTaskTable(
  selectionStore: StoreApi<SelectionState>,
  chartContext: Omit<TableContext, 'formatDate' | 'cellWriter' | 'pasteRows'>,
): TaskTable {
  const { deskInput } = useServices();
  const { formatDate } = useDateFormatter();
  const cellWriter = useCellWriter(chartContext.model);
  const pasteRows = usePasteRows(chartContext.model.data);
  const context = { ...chartContext, formatDate, cellWriter, pasteRows };
  const [table] = useState(() => createTaskTable(selectionStore, context, deskInput !== undefined));
  // React renders a store update in a microtask, so this runs before the next queued command.
  useLayoutEffect(() => table.setContext(context));
  return table;
}
