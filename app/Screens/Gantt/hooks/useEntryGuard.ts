import { useDiscardGuard } from '@Hooks/useDiscardGuard';
import { useUnloadGuard } from '@Hooks/useUnloadGuard';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useChart } from '../ChartContext';
import { HIDDEN_POSITION } from '../model/rowLayout';
import { findPosition } from '../model/selection';

/** Saves an open cell when the table or the app is left, and asks before refused text is lost. */
export function useEntryGuard(): void {
  const { model, table } = useChart();
  const { queue, selectionStore } = table;
  const { entry, unsavedCells } = useStore(queue.store);

  useUnloadGuard(entry !== null || unsavedCells.some(({ message }) => message === null));
  useDiscardGuard(
    unsavedCells.some(
      ({ taskId, message }) => message !== null && findPosition(model, taskId) !== HIDDEN_POSITION,
    ),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') queue.commitEntry();
    });
    return () => {
      subscription.remove();
      queue.commitEntry();
      // An input that unmounts reports no blur.
      selectionStore.setState({ isTableFocused: false });
    };
  }, [queue, selectionStore]);
}
