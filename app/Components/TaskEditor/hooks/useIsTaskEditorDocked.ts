import { useWindowLayout } from '@Hooks/useWindowLayout';
import { useWindowDimensions } from 'react-native';

/** A narrower window, such as a tablet in portrait, would have no room left for the chart. */
const DOCKING_MIN_WIDTH = 1000;

/** True when the Task Editor opens beside the chart, and false when it covers it. */
export function useIsTaskEditorDocked(): boolean {
  const { width } = useWindowDimensions();
  return useWindowLayout().isWide && width >= DOCKING_MIN_WIDTH;
}
