import type { ReactElement } from 'react';

import { useChart } from '../../ChartContext';
import { useMountedRows } from '../../MountedRangeProvider';
import { TableRow } from '../Table/TableRow';
import { NameRow } from './NameRow';

export function PaneRows(): ReactElement[] {
  const Row = useChart().columns.length > 0 ? TableRow : NameRow;
  return useMountedRows().map(({ row, position }) => (
    <Row key={row.taskId} row={row} position={position} />
  ));
}
