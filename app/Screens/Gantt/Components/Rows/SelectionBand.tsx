import { createStyles } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useChart } from '../../ChartContext';
import { listSelectedRows } from '../../model/selection';

/** Tints the selected rows, across the chart. */
export function SelectionBand(): ReactElement | null {
  const styles = useStyles();
  const { model, bounds, selectionStore } = useChart();
  const selection = useStore(selectionStore, (state) => state.selection);
  const rows = listSelectedRows(model, selection);
  if (rows.length === 0) return null;
  const top = model.layout.positions[rows[0].rowIndex] * bounds.rowHeight;
  return <View style={[styles.band, { top, height: rows.length * bounds.rowHeight - 1 }]} />;
}

const useStyles = createStyles(({ colors }) => ({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: `${colors.primaryText}1A`,
    pointerEvents: 'none',
  },
}));
