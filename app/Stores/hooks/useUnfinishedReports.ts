import type { RecordType, TextConflict } from '@Types/records';

import {
  listUnmergedConflicts,
  loadUnfinishedReports,
  type UnfinishedReport,
} from '../unfinishedReports';
import { useFocusedQuery } from './useFocusedQuery';
import { useTextConflicts } from './useSync';

const TRIGGERS: readonly RecordType[] = ['dailyReport', 'textConflict'];

/** Covers all projects, also those that the user cannot edit. */
export function useUnfinishedReports(): UnfinishedReport[] {
  const state = useFocusedQuery(TRIGGERS, loadUnfinishedReports);
  return state.status === 'ready' ? state.data : [];
}

/** Returns the overwritten texts of a record that are not part of its current `text`. */
export function useUnmergedConflicts(recordId: string, text: string): TextConflict[] {
  const state = useTextConflicts(recordId);
  return state.status === 'ready' ? listUnmergedConflicts(state.data, text) : [];
}
