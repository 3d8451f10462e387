import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import type { DateFormatter } from '@Utils/dateFormatter';

import type { CellWriter } from '../hooks/useCellWriter';
import type { ChartModel } from '../hooks/useChartModel';
import type { PasteRows } from '../hooks/usePasteRows';
import type { ScheduleCommands } from '../hooks/useScheduleCommands';
import type { ChartBounds, Viewport } from '../model/viewport';
import type { TableColumn } from './columns';

/** The values of the latest render. A queued command reads them when it runs. */
export interface TableContext {
  model: ChartModel;
  bounds: ChartBounds;
  viewport: Viewport;
  columns: readonly TableColumn[];
  commands: ScheduleCommands;
  updateView: UpdateGanttView;
  onOpenTask: (taskId: string) => void;
  formatDate: DateFormatter['formatDate'];
  cellWriter: CellWriter;
  pasteRows: PasteRows;
}
