import { useStore } from 'zustand';

import { useChart } from '../ChartContext';
import type { ChartRange } from '../model/chartRange';

/** Renders again only when the selected part of the range changes. */
export function useChartRange<Value>(selectValue: (range: ChartRange) => Value): Value {
  return useStore(useChart().rangeStore, selectValue);
}
